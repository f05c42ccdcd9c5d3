import type { Calibration } from '../../src/api/motion/calibrationSchema';
import {
  composeRotations,
  createRotation,
  RADIANS_PER_DEGREE,
  toChildAxes,
  type Quaternion,
} from './quaternion';

export interface SimulatedMount {
  /** The phone heading, clockwise from vehicle-forward: the dial value that reads true. */
  yawDeg: number;
  /** 0 is upright, 90 flat with the screen up. */
  leanBackDeg: number;
  /** About the screen normal: 0 portrait, 90 landscape, 180 upside down. */
  rotationDeg: number;
}

export const UPRIGHT_MOUNT: SimulatedMount = { yawDeg: 0, leanBackDeg: 0, rotationDeg: 0 };
export const FLAT_MOUNT: SimulatedMount = { yawDeg: 0, leanBackDeg: 90, rotationDeg: 0 };

/** Within this tilt from horizontal, the phone's heading is its top edge instead of its back. */
const MAX_FLAT_TILT_DEG = 25;

/** The counter-clockwise angle from the direction of the mount's lean to the phone's heading. */
function getHeadingOffsetDeg({ leanBackDeg, rotationDeg }: SimulatedMount): number {
  if (Math.abs(90 - Math.abs(leanBackDeg)) > MAX_FLAT_TILT_DEG) {
    return Math.abs(leanBackDeg) > 90 ? 180 : 0;
  }
  const rotation = rotationDeg * RADIANS_PER_DEGREE;
  const topEdgeAlongLean = Math.cos(rotation) * Math.sin(leanBackDeg * RADIANS_PER_DEGREE);
  return Math.atan2(Math.sin(rotation), topEdgeAlongLean) / RADIANS_PER_DEGREE;
}

/** The orientation of the phone's axes in the vehicle's. */
export function getMountOrientation(mount: SimulatedMount): Quaternion {
  return composeRotations(
    // Unrotated, the phone lies flat with its top edge to the vehicle's left.
    createRotation('z', -90 - mount.yawDeg - getHeadingOffsetDeg(mount)),
    createRotation('x', 90 - mount.leanBackDeg),
    createRotation('z', mount.rotationDeg),
  );
}

/** The exact calibration of an ideal sensor in `mount`. */
export function getLevelCalibration(mount: SimulatedMount): Calibration {
  const [x, y, z] = toChildAxes(getMountOrientation(mount), [0, 0, 1]);
  return { gravityRef: { x, y, z }, gyroBias: { x: 0, y: 0, z: 0 }, capturedAt: 0 };
}
