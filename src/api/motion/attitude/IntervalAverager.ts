import { addScaled, getDistance, scale, subtract, ZERO_VECTOR, type Vector } from '../vector';
import type { VehicleSample } from '../VehicleSampler';

/** Just under 200 ms, so that ten samples at 50 Hz complete an interval despite rounding. */
const MIN_INTERVAL_S = 0.195;

/** The means of a few consecutive samples. */
export interface Interval {
  durationS: number;
  /** Force minus the estimated gravity. */
  accelerationG: Vector;
  /** In rad/s. */
  rate: Vector;
  /** The sum of (vibration above 2 Hz × time step)², in (g·s)². */
  vibrationSquareSum: number;
}

/** Reduces samples to about 5 Hz, which is enough for the Kalman filter and a tenth of the cost. */
export class IntervalAverager {
  private durationS = 0;
  private accelerationSum = ZERO_VECTOR;
  private rateSum = ZERO_VECTOR;
  private vibrationSquareSum = 0;

  /** Returns the interval that `sample` completes, or null. */
  addSample({ dtS, force, smoothForce, rate }: VehicleSample, up: Vector): Interval | null {
    this.durationS += dtS;
    this.accelerationSum = addScaled(this.accelerationSum, subtract(force, up), dtS);
    this.rateSum = addScaled(this.rateSum, rate, dtS);
    this.vibrationSquareSum += (getDistance(force, smoothForce) * dtS) ** 2;
    if (this.durationS < MIN_INTERVAL_S) {
      return null;
    }
    const interval = {
      durationS: this.durationS,
      accelerationG: scale(this.accelerationSum, 1 / this.durationS),
      rate: scale(this.rateSum, 1 / this.durationS),
      vibrationSquareSum: this.vibrationSquareSum,
    };
    this.clear();
    return interval;
  }

  clear(): void {
    this.durationS = 0;
    this.accelerationSum = ZERO_VECTOR;
    this.rateSum = ZERO_VECTOR;
    this.vibrationSquareSum = 0;
  }
}
