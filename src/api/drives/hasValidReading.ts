import type { Drive } from './driveSchema';

/** False when the sensors never gave a valid reading, so that the peaks of 0 mean nothing. */
export function hasValidReading(drive: Drive): boolean {
  return drive.timeline.gripPct.some(pct => pct !== null);
}
