import { toDegrees, toRadians } from '../angles';
import { getSmoothingGain } from './filters/smoothing';
import {
  addScaled,
  applyAxesRotation,
  calculateMean,
  getAngleBetweenDeg,
  getLength,
  interpolate,
  normalize,
  scale,
  subtract,
  ZERO_VECTOR,
  type Vector,
} from './vector';
import { toDialDeg } from './vehicleFrame';
import type { VehicleSample } from './VehicleSampler';
import { GRAVITY_MPS2 } from './types';

/** In rad/s. */
const MIN_TURN_RATE = toRadians(4);
const MIN_TURN_ANGLE_RAD = toRadians(20);
/** A long turn is cut here, before gyroscope drift spoils its gravity estimate. */
const MAX_TURN_DURATION_S = 10;
/** Below these, slope and speed changes outweigh the cornering force. They also exclude reversing. */
const MIN_TURN_FORCE_G = 0.08;
const MIN_TURN_SPEED_MPS = 3;
/** Between turns, gravity follows the force this slowly, so that braking for one barely shows. */
const GRAVITY_TIME_CONSTANT_S = 10;
const MIN_TURN_COUNT = 4;
const MAX_TURN_COUNT = 12;
/** The most that a turn may differ from the mean direction and still agree with it. */
const MAX_DISAGREEMENT_DEG = 35;
const MIN_AGREEING_SHARE = 0.75;
const MAX_DIAL_ERROR_DEG = 35;

interface Turn {
  isLeft: boolean;
  /** Where this turn's cornering force puts the vehicle's left, in the dial's axes. */
  leftAxis: Vector;
}

/**
 * Checks the dial while driving. Cornering force points to the inside of the turn, so each turn
 * shows where the vehicle's left is. The attitude estimate is not used, since it trusts the dial.
 */
export class MountYawMonitor {
  /** Null unless the recent turns agree that the dial is more than 35° off. */
  suggestedMountYawDeg: number | null = null;

  private turns: Turn[] = [];
  private gravity = ZERO_VECTOR;
  private turnDurationS = 0;
  private turnAngleRad = 0;
  private turnImpulseGS = ZERO_VECTOR;

  constructor(private readonly mountYawDeg: number) {}

  update({ dtS, smoothForce, smoothRate }: VehicleSample, isParked: boolean): void {
    if (dtS === 0 || isParked) {
      this.gravity = smoothForce;
      this.clearTurn();
      return;
    }
    this.gravity = applyAxesRotation(this.gravity, smoothRate, dtS);
    const isTurning = Math.abs(smoothRate.z) > MIN_TURN_RATE;
    const hasReversed = smoothRate.z * this.turnAngleRad < 0;
    if (!isTurning || hasReversed || this.turnDurationS > MAX_TURN_DURATION_S) {
      this.finishTurn();
    }
    if (isTurning) {
      this.turnDurationS += dtS;
      this.turnAngleRad += smoothRate.z * dtS;
      this.turnImpulseGS = addScaled(this.turnImpulseGS, subtract(smoothForce, this.gravity), dtS);
    } else {
      const gain = getSmoothingGain(GRAVITY_TIME_CONSTANT_S, dtS);
      this.gravity = interpolate(this.gravity, smoothForce, gain);
    }
  }

  private finishTurn(): void {
    if (Math.abs(this.turnAngleRad) > MIN_TURN_ANGLE_RAD) {
      const impulse = { x: this.turnImpulseGS.x, y: this.turnImpulseGS.y, z: 0 };
      const forceG = getLength(impulse) / this.turnDurationS;
      const speedMps = (GRAVITY_MPS2 * getLength(impulse)) / Math.abs(this.turnAngleRad);
      if (forceG > MIN_TURN_FORCE_G && speedMps > MIN_TURN_SPEED_MPS) {
        const leftAxis = normalize(scale(impulse, Math.sign(this.turnAngleRad)));
        this.turns = [...this.turns, { isLeft: this.turnAngleRad > 0, leftAxis }].slice(
          -MAX_TURN_COUNT,
        );
        this.suggestedMountYawDeg = this.calculateSuggestion();
      }
    }
    this.clearTurn();
  }

  private clearTurn(): void {
    this.turnDurationS = 0;
    this.turnAngleRad = 0;
    this.turnImpulseGS = ZERO_VECTOR;
  }

  private calculateSuggestion(): number | null {
    const leftAxis = calculateMean(this.turns.map(turn => turn.leftAxis));
    const agreeingTurns = this.turns.filter(
      turn => getAngleBetweenDeg(turn.leftAxis, leftAxis) < MAX_DISAGREEMENT_DEG,
    );
    // A habit such as accelerating through every turn cancels only between left and right turns.
    const hasBothDirections =
      agreeingTurns.some(turn => turn.isLeft) && agreeingTurns.some(turn => !turn.isLeft);
    const minAgreeingCount = Math.max(MIN_TURN_COUNT, MIN_AGREEING_SHARE * this.turns.length);
    const dialErrorDeg = toDegrees(Math.atan2(-leftAxis.x, leftAxis.y));
    const isEvidenceStrong =
      hasBothDirections &&
      agreeingTurns.length >= minAgreeingCount &&
      Math.abs(dialErrorDeg) > MAX_DIAL_ERROR_DEG;
    return isEvidenceStrong ? toDialDeg(this.mountYawDeg + dialErrorDeg) : null;
  }
}
