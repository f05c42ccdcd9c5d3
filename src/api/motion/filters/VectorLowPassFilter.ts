import type { Vector } from '../vector';
import { LowPassFilter } from './LowPassFilter';

export class VectorLowPassFilter {
  private readonly x: LowPassFilter;
  private readonly y: LowPassFilter;
  private readonly z: LowPassFilter;

  constructor(cutoffHz: number) {
    this.x = new LowPassFilter(cutoffHz);
    this.y = new LowPassFilter(cutoffHz);
    this.z = new LowPassFilter(cutoffHz);
  }

  update({ x, y, z }: Vector, dtS: number): Vector {
    return { x: this.x.update(x, dtS), y: this.y.update(y, dtS), z: this.z.update(z, dtS) };
  }
}
