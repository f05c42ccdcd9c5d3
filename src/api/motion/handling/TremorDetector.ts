import { toRadians } from '../../angles';
import { getSmoothingGain } from '../filters/smoothing';
import { getLength, interpolate, subtract, ZERO_VECTOR, type Vector } from '../vector';
import type { VehicleSample } from '../VehicleSampler';

/** A 3 Hz corner: above the rocking of a vehicle, at the low end of hand tremor. */
const HIGH_PASS_TIME_CONSTANT_S = 0.05;
const MEMORY_S = 0.4;
/** Mean absolute rate, in rad/s, on the quietest axis. A vehicle hardly trembles in yaw. */
const MIN_TREMOR_RATE = toRadians(1);
/** An arm isolates the phone from vibration. A mount that trembles is being shaken harder. */
const MAX_VIBRATION_G = 0.05;
/** In rad/s per g. A trembling vehicle accelerates the phone, which is far from its axes. */
const MIN_RATE_PER_VIBRATION = toRadians(50);

/** Two first-order high-pass stages, so that even a fast lean leaves almost nothing. */
class HighPassFilter {
  private firstMean: Vector | null = null;
  private secondMean = ZERO_VECTOR;

  update(input: Vector, gain: number): Vector {
    this.firstMean = interpolate(this.firstMean ?? input, input, gain);
    const firstOutput = subtract(input, this.firstMean);
    this.secondMean = interpolate(this.secondMean, firstOutput, gain);
    return subtract(firstOutput, this.secondMean);
  }
}

/** Recognizes a hand: quick small rotations about all axes, with little vibration. */
export class TremorDetector {
  private readonly rateHighPass = new HighPassFilter();
  private readonly forceHighPass = new HighPassFilter();
  private tremorRate = ZERO_VECTOR;
  private vibrationG = 0;

  /** Returns whether the phone seems to be in a hand. */
  update({ dtS, rate, force }: VehicleSample): boolean {
    const highPassGain = getSmoothingGain(HIGH_PASS_TIME_CONSTANT_S, dtS);
    const memoryGain = getSmoothingGain(MEMORY_S, dtS);
    const { x, y, z } = this.rateHighPass.update(rate, highPassGain);
    // Each discrete stage passes only 1 - gain / 2 of the highest frequency.
    const correction = 1 / (1 - highPassGain / 2) ** 2;
    const absoluteRate = {
      x: Math.abs(x) * correction,
      y: Math.abs(y) * correction,
      z: Math.abs(z) * correction,
    };
    this.tremorRate = interpolate(this.tremorRate, absoluteRate, memoryGain);
    const vibrationG = getLength(this.forceHighPass.update(force, highPassGain)) * correction;
    this.vibrationG += (vibrationG - this.vibrationG) * memoryGain;

    const quietestRate = Math.min(this.tremorRate.x, this.tremorRate.y, this.tremorRate.z);
    return (
      this.vibrationG < MAX_VIBRATION_G &&
      quietestRate > Math.max(MIN_TREMOR_RATE, MIN_RATE_PER_VIBRATION * this.vibrationG)
    );
  }
}
