import type { SurfaceCondition } from '../limits/surfaces';
import type { ReadingValues } from './reading';

/** A valid reading with what a moment needs to know about it. */
export interface DrivePoint {
  at: number;
  elapsedMs: number;
  values: ReadingValues;
  condition: SurfaceCondition;
}
