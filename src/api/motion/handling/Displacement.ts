import { toDegrees, toRadians } from '../../angles';
import {
  add,
  addScaled,
  dot,
  getAngleBetweenDeg,
  getLength,
  normalize,
  subtract,
  UNIT_Z,
  type Vector,
} from '../vector';
import type { VehicleSample } from '../VehicleSampler';
import type { HistoryEntry } from './MotionHistory';
import { isAttitudeImpossible } from './vehicleEnvelope';

/** In rad/s. Faster rotation is put down to the phone, slower rotation to the vehicle. */
const MIN_PHONE_RATE = toRadians(22);
const MIN_REST_S = 1;
/** Later than this after the phone last moved, a matching attitude may be the terrain's doing. */
const MAX_REST_S = 4;
const MAX_NET_ROTATION_DEG = 7;
const MAX_TILT_ERROR_DEG = 7;
/** Parked, a match this close counts at any time, for a phone that was put back very slowly. */
const MAX_PARKED_TILT_ERROR_DEG = 3;
const MAX_HEADING_ERROR_DEG = 25;
const MAX_ARRIVAL_ERROR_DEG = 15;

/** Follows a phone that has left its position, until it is back. */
export class Displacement {
  /** The `t` at which the phone began to move. */
  readonly startedAt: number;

  private readonly originalUp: Vector;
  /** The phone's own rotation since `startedAt`; null when a part of it went unmeasured. */
  private phoneRotationDeg: Vector | null;
  /** All rotation about the vertical since `startedAt`, the vehicle's turns included. */
  private headingChangeDeg: number;
  private restS = 0;

  /** `upBeforeRun` is the attitude at which the vehicle was parked before the sensors last started. */
  constructor(
    start: HistoryEntry,
    latest: HistoryEntry,
    private readonly upBeforeRun: Vector,
  ) {
    const rotationDeg = subtract(latest.smoothRotationDeg, start.smoothRotationDeg);
    this.startedAt = start.t;
    this.originalUp = start.up;
    const wasRotationSeen =
      getLength(subtract(latest.rotationDeg, start.rotationDeg)) > MAX_NET_ROTATION_DEG;
    this.phoneRotationDeg = wasRotationSeen ? rotationDeg : null;
    this.headingChangeDeg = dot(rotationDeg, normalize(add(start.up, latest.up)));
  }

  /** `force` is the filtered force. */
  update({ dtS, smoothRate }: VehicleSample, force: Vector, isInHand: boolean): void {
    const isRotating = getLength(smoothRate) > MIN_PHONE_RATE;
    const isNewRun = dtS === 0;
    if (isNewRun) {
      this.phoneRotationDeg = null;
    } else if (isRotating && this.phoneRotationDeg) {
      this.phoneRotationDeg = addScaled(this.phoneRotationDeg, smoothRate, toDegrees(dtS));
    }
    this.headingChangeDeg += dot(smoothRate, normalize(force)) * toDegrees(dtS);
    const isAtRest = !isNewRun && !isInHand && !isRotating && !isAttitudeImpossible(force);
    this.restS = isAtRest ? this.restS + dtS : 0;
  }

  isUndone(force: Vector, isParked: boolean): boolean {
    if (this.restS < MIN_REST_S) {
      return false;
    }
    if (this.restS > MAX_REST_S) {
      return isParked && this.isTiltRestored(force, MAX_PARKED_TILT_ERROR_DEG);
    }
    // The first holds even when the vehicle has reached another slope in the meantime.
    const isRotationUndone =
      this.phoneRotationDeg !== null && getLength(this.phoneRotationDeg) < MAX_NET_ROTATION_DEG;
    return (
      isRotationUndone ||
      this.isTiltRestored(force, MAX_TILT_ERROR_DEG) ||
      this.hasArrivedAt(UNIT_Z, force) ||
      this.hasArrivedAt(this.upBeforeRun, force)
    );
  }

  private isTiltRestored(force: Vector, toleranceDeg: number): boolean {
    const headingErrorDeg = Math.min(
      Math.abs(this.headingChangeDeg),
      Math.abs(this.phoneRotationDeg?.z ?? Infinity),
    );
    return (
      getAngleBetweenDeg(force, this.originalUp) < toleranceDeg &&
      headingErrorDeg < MAX_HEADING_ERROR_DEG
    );
  }

  /** The run began with the phone in a hand or on a seat, and it is now mounted at `expectedUp`. */
  private hasArrivedAt(expectedUp: Vector, force: Vector): boolean {
    const originalErrorDeg = getAngleBetweenDeg(this.originalUp, expectedUp);
    return (
      originalErrorDeg > MAX_ARRIVAL_ERROR_DEG &&
      getAngleBetweenDeg(force, expectedUp) < Math.min(MAX_ARRIVAL_ERROR_DEG, originalErrorDeg / 3)
    );
  }
}
