import { toDegrees, toRadians, wrapDegrees } from '../angles';
import { isPhoneFlat } from './phonePose';
import type { Mount } from './types';
import { addScaled, cross, dot, getAngleBetweenDeg, normalize, scale, type Vector } from './vector';

const PHONE_TOP_EDGE: Vector = { x: 0, y: 1, z: 0 };
const PHONE_BACK: Vector = { x: 0, y: 0, z: -1 };

/** A re-level by more than this is a remount, after which the old forward axis means nothing. */
const MAX_RELEVEL_ANGLE_DEG = 15;

/** The vehicle's axes in phone axes: the rows of the rotation from phone to vehicle. */
export interface VehicleFrame {
  forward: Vector;
  left: Vector;
  up: Vector;
}

export function createVehicleFrame(gravityRef: Vector, mountYawDeg: number): VehicleFrame {
  const up = normalize(gravityRef);
  const headingAxis = isPhoneFlat(gravityRef) ? PHONE_TOP_EDGE : PHONE_BACK;
  const heading = normalize(addScaled(headingAxis, up, -dot(headingAxis, up)));
  // The heading is clockwise from forward, so forward is counter-clockwise from the heading.
  const yaw = toRadians(mountYawDeg);
  const forward = addScaled(scale(heading, Math.cos(yaw)), cross(up, heading), Math.sin(yaw));
  return { forward, left: cross(up, forward), up };
}

export function toVehicleAxes(frame: VehicleFrame, phoneVector: Vector): Vector {
  return {
    x: dot(frame.forward, phoneVector),
    y: dot(frame.left, phoneVector),
    z: dot(frame.up, phoneVector),
  };
}

/** Positive when the right side is low. `up` is in vehicle axes. */
export function getRollDeg(up: Vector): number {
  return toDegrees(Math.atan2(up.y, up.z));
}

/** Positive when the nose is up. `up` is in vehicle axes. */
export function getPitchDeg(up: Vector): number {
  return toDegrees(Math.atan2(up.x, Math.sqrt(up.y * up.y + up.z * up.z)));
}

/** Rounds to a whole degree in (-180, 180]. */
export function toDialDeg(angleDeg: number): number {
  // Adding 0 turns -0 into 0.
  return wrapDegrees(Math.round(angleDeg)) + 0;
}

/**
 * The dial value to store with `newGravityRef`. A small re-level across the flat boundary changes
 * which phone axis is the heading, by 90° in a landscape mount; the result keeps forward where it
 * was. In every other case it is the current dial value.
 */
export function getMountYawAfterRelevelDeg(mount: Mount, newGravityRef: Vector): number {
  const { gravityRef } = mount.calibration;
  const hasHeadingAxisChanged = isPhoneFlat(gravityRef) !== isPhoneFlat(newGravityRef);
  const isRemount = getAngleBetweenDeg(gravityRef, newGravityRef) > MAX_RELEVEL_ANGLE_DEG;
  if (!hasHeadingAxisChanged || isRemount) {
    return mount.mountYawDeg;
  }
  const { forward } = createVehicleFrame(gravityRef, mount.mountYawDeg);
  const { x, y } = toVehicleAxes(createVehicleFrame(newGravityRef, 0), forward);
  return toDialDeg(toDegrees(Math.atan2(y, x)));
}
