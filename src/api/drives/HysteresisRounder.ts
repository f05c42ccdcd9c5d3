/** A latched integer stays while the value is within this distance of it. */
const LATCH_BAND = 0.9;

/** After leaving the band, rounding is exact for this long, so that a value settles unbiased. */
const UNLATCHED_MS = 1500;

/** Rounds a noisy value so that it does not flicker on a rounding boundary. */
export class HysteresisRounder {
  private rounded: number | null = null;
  private unlatchedUntil = -Infinity;

  /** Rounds the next value exactly. */
  reset(): void {
    this.rounded = null;
  }

  round(value: number, t: number): number {
    if (this.rounded === null || Math.abs(value - this.rounded) > LATCH_BAND) {
      this.unlatchedUntil = t + UNLATCHED_MS;
    } else if (t >= this.unlatchedUntil) {
      return this.rounded;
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
