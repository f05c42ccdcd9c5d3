import { getLength, subtract, type Vector } from '../vector';
import { getPitchDeg, getRollDeg } from '../vehicleFrame';
import type { HistoryEntry, MotionHistory } from './MotionHistory';

/** A wheel that falls 0.4 m off a rock reaches 100°/s; a slipping mount is faster. */
const JOLT_WINDOW_MS = 100;
const MAX_JOLT_DEG = 12;

/** A lean of 28° in 0.8 s covers 23° of this window. The wheelbase makes pitch slower than roll. */
export const SWING_WINDOW_MS = 500;
const MAX_SWING_ROLL_DEG = 38;
const MAX_SWING_PITCH_DEG = 30;
const MAX_SWING_YAW_DEG = 35;
/** A vehicle yaws faster than that only in a skid, which comes with horizontal force. */
const SWING_YAW_DEG_PER_G = 75;
/** The share of those limits that applies in half the window: 23° of roll in 250 ms. */
const MAX_HALF_SWING_SHARE = 0.6;

/** Only a vehicle that is already tipping rolls this far this soon. */
const LONG_ROLL_WINDOW_MS = 1000;
const MAX_LONG_ROLL_DEG = 50;

/** Lateral over vertical force from which a roll toward the loaded side can be a rollover. */
const MIN_TIPPING_FORCE_RATIO = 0.4;
const MIN_TIPPING_ROLL_DEG = 1;
const MIN_TIPPING_ROLL_TO_PITCH_RATIO = 1.5;

const MAX_RESTING_PITCH_DEG = 55;
const MAX_RESTING_ROLL_DEG = 62;
/** Force of another length holds acceleration, and its direction is not the attitude. */
const MAX_GRAVITY_ERROR_G = 0.1;
/** Follows from the three limits above; it spares ordinary samples the trigonometry. */
const MAX_IMPOSSIBLE_VERTICAL_G = 0.64;

/** `tipping` is a roll toward the side that was already loaded, at any speed. */
export type RotationKind = 'drivable' | 'tipping' | 'tooFast';

function getRotationDeg(from: HistoryEntry, to: HistoryEntry): Vector {
  return subtract(to.rotationDeg, from.rotationDeg);
}

function isTipping({ force }: HistoryEntry, swingDeg: Vector): boolean {
  const minRollDeg = MIN_TIPPING_ROLL_TO_PITCH_RATIO * Math.abs(swingDeg.y);
  return (
    Math.abs(swingDeg.x) > Math.max(MIN_TIPPING_ROLL_DEG, minRollDeg) &&
    Math.sign(swingDeg.x) * force.y > MIN_TIPPING_FORCE_RATIO * Math.abs(force.z)
  );
}

/** 1 on the ellipsoid whose axes are the three swing limits. */
function getSwingShare({ force, up }: HistoryEntry, rotationDeg: Vector): number {
  const horizontalG = Math.hypot(force.x - up.x, force.y - up.y);
  return Math.hypot(
    rotationDeg.x / MAX_SWING_ROLL_DEG,
    rotationDeg.y / MAX_SWING_PITCH_DEG,
    rotationDeg.z / (MAX_SWING_YAW_DEG + SWING_YAW_DEG_PER_G * horizontalG),
  );
}

export function classifyRotation(history: MotionHistory, latest: HistoryEntry): RotationKind {
  const swingStart = history.findEntryFrom(latest.t - SWING_WINDOW_MS);
  const swingDeg = getRotationDeg(swingStart, latest);
  if (isTipping(swingStart, swingDeg)) {
    return 'tipping';
  }
  const halfSwingDeg = getRotationDeg(
    history.findEntryFrom(latest.t - SWING_WINDOW_MS / 2),
    latest,
  );
  const joltDeg = getRotationDeg(history.findEntryFrom(latest.t - JOLT_WINDOW_MS), latest);
  const longRollDeg = getRotationDeg(
    history.findEntryFrom(latest.t - LONG_ROLL_WINDOW_MS),
    latest,
  ).x;
  const isTooFast =
    Math.abs(longRollDeg) > MAX_LONG_ROLL_DEG ||
    getSwingShare(swingStart, swingDeg) > 1 ||
    getSwingShare(swingStart, halfSwingDeg) > MAX_HALF_SWING_SHARE ||
    getLength(joltDeg) > MAX_JOLT_DEG;
  return isTooFast ? 'tooFast' : 'drivable';
}

/** Whether `force` is gravity from a direction in which no vehicle stands on its wheels. */
export function isAttitudeImpossible(force: Vector): boolean {
  return (
    force.z < MAX_IMPOSSIBLE_VERTICAL_G &&
    Math.abs(getLength(force) - 1) < MAX_GRAVITY_ERROR_G &&
    (Math.abs(getPitchDeg(force)) > MAX_RESTING_PITCH_DEG ||
      Math.abs(getRollDeg(force)) > MAX_RESTING_ROLL_DEG)
  );
}
