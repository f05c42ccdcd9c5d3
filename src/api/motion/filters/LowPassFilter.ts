import { addScaled, interpolate, scale, subtract, ZERO_VECTOR, type Vector } from '../vector';

/**
 * A second-order Butterworth low-pass, integrated by the trapezoidal rule so that it is stable and
 * keeps its cutoff for any sequence of time steps. Its delay is 225 ms / `cutoffHz`.
 */
export class LowPassFilter {
  private readonly angularFrequency: number;
  private readonly warmUpS: number;
  private elapsedS = 0;
  private warmUpSampleCount = 0;
  private previousInput = ZERO_VECTOR;
  private output = ZERO_VECTOR;
  /** The output's derivative divided by `angularFrequency`. */
  private slope = ZERO_VECTOR;

  constructor(cutoffHz: number) {
    this.angularFrequency = 2 * Math.PI * cutoffHz;
    this.warmUpS = 0.5 / cutoffHz;
  }

  update(input: Vector, dtS: number): Vector {
    this.elapsedS += dtS;
    if (this.elapsedS < this.warmUpS || this.warmUpSampleCount === 0) {
      // A running mean forgets the vibration in the first sample sooner than the filter would.
      this.warmUpSampleCount += 1;
      this.output = interpolate(this.output, input, 1 / this.warmUpSampleCount);
    } else {
      const gain = (this.angularFrequency * dtS) / 2;
      const divisor = 1 + Math.SQRT2 * gain + gain * gain;
      const error = subtract(interpolate(this.previousInput, input, 0.5), this.output);
      // `divisor` times the mean of the slopes before and after this step.
      const scaledMeanSlope = addScaled(this.slope, error, gain);
      this.output = addScaled(this.output, scaledMeanSlope, (2 * gain) / divisor);
      this.slope = subtract(scale(scaledMeanSlope, 2 / divisor), this.slope);
    }
    this.previousInput = input;
    return this.output;
  }
}
