/** Without a usable sample for longer than this, samples have stalled. */
export const STALL_TIMEOUT_MS = 500;

/**
 * Drive time: since the first sample, without pauses. It follows the samples' monotonic `t`, so a
 * change of the wall clock cannot alter a duration, and a replay gives the same times as the phone.
 */
export class DriveClock {
  /** The sample `t` that corresponds to drive time 0; null until a sample follows a pause. */
  private originT: number | null = null;
  private lastSampleMs = 0;
  private silenceMs = 0;
  /** The wall-clock time that corresponds to drive time 0, shifted by the pauses so far. */
  private originAt: number;

  constructor(startedAt: number) {
    this.originAt = startedAt;
  }

  /** Continues after a pause, at wall-clock time `at`. Timestamps never run backwards. */
  resume(at: number): void {
    this.lastSampleMs = this.getElapsedMs();
    this.silenceMs = 0;
    this.originT = null;
    this.originAt = Math.max(this.originAt, at - this.lastSampleMs);
  }

  /** Sample time since the last sample, or null if there has been none since the last pause. */
  getIntervalMs(t: number): number | null {
    return this.originT === null ? null : t - this.originT - this.lastSampleMs;
  }

  /** A `t` that runs backwards is taken as a new time origin of the source. */
  advanceToSample(t: number): void {
    if (this.originT === null || t - this.originT < this.lastSampleMs) {
      this.lastSampleMs = this.getElapsedMs();
      this.originT = t - this.lastSampleMs;
    } else {
      this.lastSampleMs = t - this.originT;
    }
    this.silenceMs = 0;
  }

  /** Converts the `t` of a sample since the last pause. */
  toElapsedMs(t: number): number {
    return this.originT === null ? this.lastSampleMs : t - this.originT;
  }

  setSilence(silenceMs: number): void {
    this.silenceMs = silenceMs;
  }

  /** Keeps running during a stall, but not while the first sample is awaited. */
  getElapsedMs(): number {
    const isStalled = this.originT !== null && this.silenceMs > STALL_TIMEOUT_MS;
    return this.lastSampleMs + (isStalled ? this.silenceMs : 0);
  }

  getTimestamp(): number {
    return this.originAt + this.getElapsedMs();
  }
}
