import { toDegrees, wrapDegrees } from '../../api/angles';

const SNAP_STEP_DEG = 15;
const SNAP_RANGE_DEG = 2;

/** The dial setting for a touch at (`dx`, `dy`) from the centre, where `dy` points down. */
export function getDialAngleDeg(dx: number, dy: number): number {
  const angleDeg = Math.round(toDegrees(Math.atan2(dx, -dy)));
  const snappedDeg = Math.round(angleDeg / SNAP_STEP_DEG) * SNAP_STEP_DEG;
  return wrapDegrees(Math.abs(angleDeg - snappedDeg) <= SNAP_RANGE_DEG ? snappedDeg : angleDeg);
}

export function formatYaw(yawDeg: number): string {
  if (yawDeg === 0 || Math.abs(yawDeg) === 180) {
    return yawDeg === 0 ? 'straight ahead' : 'rearward';
  }
  return yawDeg > 0 ? 'to the right' : 'to the left';
}
