/** A latched integer stays while the running mean is within this distance of it. */
const MEAN_BAND = 0.8;
const MEAN_TIME_CONSTANT_MS = 1000;

/** After a real change, rounding is exact for this long, so that the value settles unbiased. */
const UNLATCHED_MS = 1500;

/** Rounds a noisy value so that it does not flicker on a rounding boundary. */
export class HysteresisRounder {
  private rounded: number | null = null;
  private mean = 0;
  private previousT = 0;
  private unlatchedUntil = 0;

  /** A value more than `maxError` from the latched integer is a real change, not noise. */
  constructor(private readonly maxError: number) {}

  /** Rounds the next value exactly. */
  reset(): void {
    this.rounded = null;
  }

  round(value: number, t: number): number {
    const stepMs = Math.max(0, t - this.previousT);
    this.previousT = t;
    this.mean += ((value - this.mean) * stepMs) / (MEAN_TIME_CONSTANT_MS + stepMs);
    if (this.rounded === null || Math.abs(value - this.rounded) > this.maxError) {
      this.mean = value;
      this.unlatchedUntil = t + UNLATCHED_MS;
    } else if (t >= this.unlatchedUntil) {
      const hasDrifted =
        Math.abs(this.mean - this.rounded) > MEAN_BAND && Math.abs(value - this.rounded) > 0.5;
      if (!hasDrifted) {
        return this.rounded;
      }
    }
    return this.roundExactly(value);
  }

  /** Moves the latch to the nearest integer without releasing it. */
  roundExactly(value: number): number {
    // Adding 0 turns -0 into 0.
    this.rounded = Math.round(value) + 0;
    return this.rounded;
  }
}
