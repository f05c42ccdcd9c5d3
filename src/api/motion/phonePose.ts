import { toDegrees } from '../angles';
import type { Vector } from './vector';

/** Within this tilt from horizontal, the phone's heading is its top edge instead of its back. */
const MAX_FLAT_TILT_DEG = 25;

export type PhonePosture = 'flat' | 'faceDown' | 'portrait' | 'upsideDown' | 'landscape';

export interface PhonePose {
  posture: PhonePosture;
  /**
   * For `flat` and `faceDown`, the tilt from horizontal. Otherwise the lean from vertical, negative
   * when the screen leans forward, toward the floor.
   */
  leanBackDeg: number;
}

function getScreenElevationDeg({ x, y, z }: Vector): number {
  return toDegrees(Math.atan2(z, Math.hypot(x, y)));
}

export function isPhoneFlat(gravityRef: Vector): boolean {
  return 90 - Math.abs(getScreenElevationDeg(gravityRef)) <= MAX_FLAT_TILT_DEG;
}

export function getPhonePose(gravityRef: Vector): PhonePose {
  const elevationDeg = getScreenElevationDeg(gravityRef);
  if (isPhoneFlat(gravityRef)) {
    const posture = elevationDeg > 0 ? 'flat' : 'faceDown';
    return { posture, leanBackDeg: 90 - Math.abs(elevationDeg) };
  }
  if (Math.abs(gravityRef.x) > Math.abs(gravityRef.y)) {
    return { posture: 'landscape', leanBackDeg: elevationDeg };
  }
  return { posture: gravityRef.y > 0 ? 'portrait' : 'upsideDown', leanBackDeg: elevationDeg };
}
