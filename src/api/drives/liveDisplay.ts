import type { LimitKind } from '../limits/limits';
import type { SurfaceCondition } from '../limits/surfaces';
import type { NoReadingCause, ReadingStatus } from './reading';

export type LiveStatus = ReadingStatus | 'starting' | 'paused' | 'unavailable';

/** All null unless the status is `valid`, or `settling` with a reading to hold. */
export interface LiveDigits {
  /** Rounded and capped at `MAX_DISPLAY_PCT`. */
  gripPct: number | null;
  tipPct: number | null;
  /** Rounded. */
  rollDeg: number | null;
  pitchDeg: number | null;
  nearer: LimitKind | null;
}

/** What the Live screen shows as text. */
export interface LiveDisplay extends LiveDigits {
  status: LiveStatus;
  noReadingCause: NoReadingCause | null;
  condition: SurfaceCondition;
  /** Without pauses. */
  elapsedSeconds: number;
  isSaveFailing: boolean;
  /** The length of the last pause, for a few seconds after it. */
  lastPauseMs: number | null;
  suggestedMountYawDeg: number | null;
}

export const NO_DIGITS: LiveDigits = {
  gripPct: null,
  tipPct: null,
  rollDeg: null,
  pitchDeg: null,
  nearer: null,
};
