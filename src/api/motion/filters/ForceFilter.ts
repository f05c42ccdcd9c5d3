import type { Vector } from '../vector';
import { MOTION_CUTOFF_HZ, type VehicleSample } from '../VehicleSampler';
import { LowPassFilter } from './LowPassFilter';
import { MedianFilter } from './MedianFilter';
import { SpikeLimiter } from './SpikeLimiter';

const MEDIAN_WINDOW_MS = 500;

/** Removes mount wobble at washboard frequencies from the tilt, for 50 ms of delay. */
const TILT_CUTOFF_HZ = 4.5;

class AxisFilter {
  private readonly spikeLimiter = new SpikeLimiter();
  private readonly lowPass = new LowPassFilter(MOTION_CUTOFF_HZ);
  private readonly median = new MedianFilter(MEDIAN_WINDOW_MS);
  private readonly tiltLowPass = new LowPassFilter(TILT_CUTOFF_HZ);
  /** The running sum of the changes of gravity on this axis. */
  private tiltG = 0;
  private smoothRemainderG = 0;

  update(forceG: number, gravityChangeG: number, { t, dtS }: VehicleSample): number {
    this.tiltG += gravityChangeG;
    const remainderG = forceG - this.tiltG;
    const baselineG = dtS > 0 ? this.smoothRemainderG : remainderG;
    const limitedG = this.spikeLimiter.update(remainderG, baselineG, dtS);
    this.smoothRemainderG = this.lowPass.update(limitedG, dtS);
    return this.median.update(this.smoothRemainderG, t) + this.tiltLowPass.update(this.tiltG, dtS);
  }
}

/**
 * The 2 Hz low-pass and 0.5 s median, without their 360 ms of delay on a lean: the change of
 * gravity that the gyroscope measured is taken out before them and put back after them.
 */
export class ForceFilter {
  private readonly x = new AxisFilter();
  private readonly y = new AxisFilter();
  private readonly z = new AxisFilter();

  /** `gravityChange` is the change of the up vector that rotation caused during `sample`. */
  update(sample: VehicleSample, gravityChange: Vector): Vector {
    return {
      x: this.x.update(sample.force.x, gravityChange.x, sample),
      y: this.y.update(sample.force.y, gravityChange.y, sample),
      z: this.z.update(sample.force.z, gravityChange.z, sample),
    };
  }
}
