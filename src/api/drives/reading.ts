import type { LimitUsage } from '../limits/limits';

export type ReadingStatus = 'valid' | 'settling' | 'noReading' | 'phoneMoved';

export type NoReadingCause = 'stalled' | 'lowVerticalForce';

/** `gripPct` and `tipPct` are uncapped. */
export interface ReadingValues extends LimitUsage {
  rollDeg: number;
  pitchDeg: number;
  /** fy / fz */
  lateralRatio: number;
  /** fx / fz */
  longitudinalRatio: number;
}

export interface Reading {
  /** Drive time in ms: since the first sample, without pauses. */
  t: number;
  status: ReadingStatus;
  /** Current while `valid`; the last valid values, if any, while `settling`; otherwise null. */
  values: ReadingValues | null;
}
