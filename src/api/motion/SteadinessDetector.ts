import { toRadians } from '../angles';
import { getSmoothingGain } from './filters/smoothing';
import { getDistance, getLength, interpolate, ZERO_VECTOR } from './vector';
import type { VehicleSample } from './VehicleSampler';

/** An idling car stays within 0.005 g of its mean below 2 Hz; a gentle start leaves this band. */
const MAX_FORCE_CHANGE_G = 0.02;
/** In rad/s, below 2 Hz. */
const MAX_RATE_CHANGE = toRadians(0.8);
/** A constant rate below this, in rad/s, can be gyroscope drift since calibration. */
const MAX_MEAN_RATE = toRadians(1);
/** The means cover the whole steady period up to this length, then forget exponentially. */
const MEAN_TIME_CONSTANT_S = 3;
const MIN_STEADY_DURATION_S = 1;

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

  update({ dtS, smoothForce, smoothRate }: VehicleSample): void {
    const isUnchanged =
      dtS > 0 &&
      getDistance(smoothForce, this.meanForce) < MAX_FORCE_CHANGE_G &&
      getDistance(smoothRate, this.meanRate) < MAX_RATE_CHANGE;
    if (isUnchanged) {
      const gain = getSmoothingGain(Math.min(this.durationS, MEAN_TIME_CONSTANT_S), dtS);
      this.meanForce = interpolate(this.meanForce, smoothForce, gain);
      this.meanRate = interpolate(this.meanRate, smoothRate, gain);
      this.durationS += dtS;
    } else {
      this.meanForce = smoothForce;
      this.meanRate = smoothRate;
      this.durationS = 0;
    }
  }

  isSteady(): boolean {
    return this.durationS >= MIN_STEADY_DURATION_S && getLength(this.meanRate) < MAX_MEAN_RATE;
  }
}
