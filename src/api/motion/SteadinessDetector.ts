import { toRadians } from '../angles';
import { getSmoothingGain } from './filters/smoothing';
import { getDistance, getLength, interpolate, ZERO_VECTOR } from './vector';
import type { VehicleSample } from './VehicleSampler';

/** In rad/s, below 2 Hz. */
const MAX_RATE_CHANGE = toRadians(0.8);
/** A constant rate below this, in rad/s, can be gyroscope drift since calibration. */
const MAX_MEAN_RATE = toRadians(0.9);
/** The means cover the whole steady period up to this length, then forget exponentially. */
const MEAN_MEMORY_S = 3;
const NOISE_MEMORY_S = 0.7;
const MIN_STEADY_DURATION_S = 1.5;

/**
 * Detects constant force without rotation. A parked vehicle is steady, but so is one that cruises
 * or accelerates evenly on a very smooth road.
 */
export class SteadinessDetector {
  /** How long the current steady period has lasted. */
  durationS = 0;
  /** Means over the current steady period. */
  meanForce = ZERO_VECTOR;
  meanRate = ZERO_VECTOR;
  /** The recent mean distance of the vertical force below 2 Hz from `meanForce.z`. */
  verticalNoiseG = 0;

  /** `maxForceChangeG` is how far the force below 2 Hz may stray from its mean. */
  constructor(private readonly maxForceChangeG: number) {}

  update({ dtS, smoothForce, smoothRate }: VehicleSample): void {
    const isUnchanged =
      dtS > 0 &&
      getDistance(smoothForce, this.meanForce) < this.maxForceChangeG &&
      getDistance(smoothRate, this.meanRate) < MAX_RATE_CHANGE;
    if (isUnchanged) {
      const gain = getSmoothingGain(Math.min(this.durationS, MEAN_MEMORY_S), dtS);
      this.meanForce = interpolate(this.meanForce, smoothForce, gain);
      this.meanRate = interpolate(this.meanRate, smoothRate, gain);
      this.durationS += dtS;
    } else {
      this.meanForce = smoothForce;
      this.meanRate = smoothRate;
      this.durationS = 0;
    }
    const verticalChangeG = Math.abs(smoothForce.z - this.meanForce.z);
    this.verticalNoiseG +=
      (verticalChangeG - this.verticalNoiseG) * getSmoothingGain(NOISE_MEMORY_S, dtS);
  }

  isSteady(): boolean {
    return this.durationS >= MIN_STEADY_DURATION_S && getLength(this.meanRate) < MAX_MEAN_RATE;
  }
}
