import type { SpecificForce } from '../limits/limits';
import type { Calibration } from './calibrationSchema';

export const SAMPLE_RATE_HZ = 50;

/** How the phone sits in the vehicle. */
export interface Mount {
  calibration: Calibration;
  /** The phone heading, clockwise from vehicle-forward, seen from above. */
  mountYawDeg: number;
}

/** The filtered state of the vehicle after one sample. Every field is finite. */
export interface MotionEstimate extends SpecificForce {
  /** `t` of the sample. */
  t: number;
  /** Positive when the right side is low. */
  rollDeg: number;
  /** Positive when the nose is up. */
  pitchDeg: number;
  /**
   * While the phone is out of its calibrated position, the `t` at which it began to move;
   * otherwise null. It is set at most `MAX_HANDLING_DETECTION_DELAY_MS` after that time, so
   * earlier estimates of the same movement have already been returned.
   */
  phoneMovedAt: number | null;
}

export const MAX_HANDLING_DETECTION_DELAY_MS = 2000;

export const GRAVITY_MPS2 = 9.80665;
