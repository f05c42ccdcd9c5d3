import { toRadians } from '../../angles';
import { getSmoothingGain } from '../filters/smoothing';
import { GRAVITY_MPS2 } from '../types';
import {
  addScaled,
  applyAxesRotation,
  getLength,
  interpolate,
  scale,
  subtract,
  ZERO_VECTOR,
  type Vector,
} from '../vector';
import type { VehicleSample } from '../VehicleSampler';

/** In rad/s. */
const MIN_TURN_RATE = toRadians(4);
const MIN_TURN_ANGLE_RAD = toRadians(20);
/** A longer turn counts as several, so that a roundabout is not one piece of evidence. */
const MAX_TURN_DURATION_S = 10;
/** Below these, slope and changes of speed outweigh cornering force. Reversing is slower too. */
const MIN_TURN_FORCE_G = 0.08;
const MIN_TURN_SPEED_MPS = 3;
/** Between turns, gravity follows the force this slowly, so that braking for one barely shows. */
const GRAVITY_TIME_CONSTANT_S = 10;

export interface Turn {
  isLeft: boolean;
  /**
   * The horizontal acceleration summed over the turn, in g·s, and negated for a right turn. It
   * points to the vehicle's true left.
   */
  leftImpulse: Vector;
}

/** Finds turns. It tracks gravity by itself, since the attitude filter relies on the dial. */
export class TurnDetector {
  private gravity = ZERO_VECTOR;
  private durationS = 0;
  private angleRad = 0;
  private impulse = ZERO_VECTOR;

  restart(gravity: Vector): void {
    this.gravity = gravity;
    this.clearTurn();
  }

  /** Advances by `dtS`. Returns the turn that ended before this step, or null. */
  update({ smoothForce, smoothRate }: VehicleSample, dtS: number): Turn | null {
    const isTurning = Math.abs(smoothRate.z) > MIN_TURN_RATE;
    const hasReversed = smoothRate.z * this.angleRad < 0;
    const hasEnded = !isTurning || hasReversed || this.durationS > MAX_TURN_DURATION_S;
    const endedTurn = hasEnded ? this.buildTurn() : null;
    if (hasEnded) {
      this.clearTurn();
    }

    this.gravity = applyAxesRotation(this.gravity, smoothRate, dtS);
    if (isTurning) {
      this.durationS += dtS;
      this.angleRad += smoothRate.z * dtS;
      this.impulse = addScaled(this.impulse, subtract(smoothForce, this.gravity), dtS);
    } else {
      const gain = getSmoothingGain(GRAVITY_TIME_CONSTANT_S, dtS);
      this.gravity = interpolate(this.gravity, smoothForce, gain);
    }
    return endedTurn;
  }

  private buildTurn(): Turn | null {
    if (Math.abs(this.angleRad) < MIN_TURN_ANGLE_RAD) {
      return null;
    }
    const leftImpulse = scale({ ...this.impulse, z: 0 }, Math.sign(this.angleRad));
    const forceG = getLength(leftImpulse) / this.durationS;
    const speedMps = (GRAVITY_MPS2 * getLength(leftImpulse)) / Math.abs(this.angleRad);
    const isUsable = forceG > MIN_TURN_FORCE_G && speedMps > MIN_TURN_SPEED_MPS;
    return isUsable ? { isLeft: this.angleRad > 0, leftImpulse } : null;
  }

  private clearTurn(): void {
    this.durationS = 0;
    this.angleRad = 0;
    this.impulse = ZERO_VECTOR;
  }
}
