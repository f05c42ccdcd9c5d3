import type { DrivePoint } from '../../../src/api/drives/drivePoint';
import type { ReadingValues } from '../../../src/api/drives/reading';

export function createValues(values: Partial<ReadingValues>): ReadingValues {
  const zeros = { gripPct: 0, tipPct: 0, rollDeg: 0, pitchDeg: 0 };
  return { ...zeros, lateralRatio: 0, longitudinalRatio: 0, ...values };
}

export function createPoint(elapsedMs: number, gripPct: number, tipPct = 0): DrivePoint {
  return {
    at: 1_000_000 + elapsedMs,
    elapsedMs,
    values: createValues({ gripPct, tipPct }),
    condition: { surface: 'gravel', wet: true },
  };
}
