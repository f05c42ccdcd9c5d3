import type { AlertCue } from '../services';

export const PULSE_DURATION_MS = 60;

/** When each pulse of a cue starts. The gaps let the accelerometer follow the vehicle. */
export const PULSE_START_TIMES_MS: Record<AlertCue, number[]> = {
  tipDanger: [0, 180, 360, 540],
  tipWarning: [0, 180],
  gripDanger: [0, 300, 600],
  gripWarning: [0],
  readingLost: [0, 500],
};

/** Allows for the delay until the motor starts, and for its run-down. */
const PULSE_MARGIN_MS = 50;

/** Whether the motor may be running `elapsedMs` after the vibration of `cue` was requested. */
export function isPulseActive(cue: AlertCue, elapsedMs: number): boolean {
  return PULSE_START_TIMES_MS[cue].some(
    startMs => elapsedMs >= startMs && elapsedMs <= startMs + PULSE_DURATION_MS + PULSE_MARGIN_MS,
  );
}
