/**
 * A second-order Butterworth low-pass, integrated by the trapezoidal rule so that it is stable and
 * keeps its cutoff for any sequence of time steps. Its delay is 225 ms / `cutoffHz`.
 */
export class LowPassFilter {
  private readonly halfAngularFrequency: number;
  private warmUpRemainingS: number;
  private warmUpSampleCount = 0;
  private previousInput = 0;
  private output = 0;
  /** The output's derivative divided by the angular frequency. */
  private slope = 0;

  constructor(cutoffHz: number) {
    this.halfAngularFrequency = Math.PI * cutoffHz;
    this.warmUpRemainingS = 0.5 / cutoffHz;
  }

  /** `dtS` is 0 for the first sample. */
  update(input: number, dtS: number): number {
    if (this.warmUpRemainingS > 0) {
      // A running mean forgets the vibration in the first sample sooner than the filter would.
      this.warmUpRemainingS -= dtS;
      this.warmUpSampleCount += 1;
      this.output += (input - this.output) / this.warmUpSampleCount;
    } else {
      const gain = this.halfAngularFrequency * dtS;
      const error = (this.previousInput + input) / 2 - this.output;
      // The sum of the slopes before and after this step.
      const slopeSum = (2 * (this.slope + gain * error)) / (1 + gain * (Math.SQRT2 + gain));
      this.output += gain * slopeSum;
      this.slope = slopeSum - this.slope;
    }
    this.previousInput = input;
    return this.output;
  }
}
