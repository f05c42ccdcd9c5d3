import { toRadians } from '../../angles';
import { getSmoothingGain } from '../filters/smoothing';
import { interpolate, ZERO_VECTOR, type Vector } from '../vector';
import { MEASUREMENT_NOISE } from './tuning';

/** Separates the tilting of the terrain from the rocking of the suspension. */
const TERRAIN_TIME_CONSTANT_S = 1;
const TERRAIN_MEMORY_S = 8;
/** In rad/s. Ground that keeps tilting a vehicle faster than this is driven at a crawl. */
const CRAWL_TILT_RATE = toRadians(2);
const ACCELERATION_MEMORY_S = 2;

/** Estimates how much of the forward force may be the vehicle's own acceleration. */
export class ManoeuvreModel {
  private terrainRate = ZERO_VECTOR;
  private meanSquareTiltRate = 0;
  private meanSquareAccelerationG = 0;
  private squareAccelerationG = 0;

  update(rate: Vector, forwardAccelerationG: number, dtS: number): void {
    const terrainGain = getSmoothingGain(TERRAIN_TIME_CONSTANT_S, dtS);
    this.terrainRate = interpolate(this.terrainRate, rate, terrainGain);
    const squareTiltRate = this.terrainRate.x ** 2 + this.terrainRate.y ** 2;
    this.meanSquareTiltRate +=
      (squareTiltRate - this.meanSquareTiltRate) * getSmoothingGain(TERRAIN_MEMORY_S, dtS);

    this.squareAccelerationG = forwardAccelerationG ** 2;
    this.meanSquareAccelerationG +=
      (this.squareAccelerationG - this.meanSquareAccelerationG) *
      getSmoothingGain(ACCELERATION_MEMORY_S, dtS);
  }

  /** In g²·s. Apparent acceleration within `pitchVariance` counts as pitch error instead. */
  getAccelerationNoisePower(pitchVariance: number): number {
    const { roadAccelerationG, crawlAccelerationG, manoeuvreShare } = MEASUREMENT_NOISE;
    const roadShare = 1 / (1 + this.meanSquareTiltRate / CRAWL_TILT_RATE ** 2);
    const recentSquareG = Math.max(this.meanSquareAccelerationG, this.squareAccelerationG);
    return (
      crawlAccelerationG ** 2 +
      (roadShare * roadAccelerationG) ** 2 +
      manoeuvreShare ** 2 * Math.max(0, recentSquareG - pitchVariance)
    );
  }
}
