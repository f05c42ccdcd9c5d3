import { toDegrees, toRadians } from '../angles';
import type { MotionSample } from '../services';
import type { Calibration } from './calibrationSchema';
import { getSmoothingGain } from './filters/smoothing';
import { SteadinessDetector } from './SteadinessDetector';
import { GRAVITY_MPS2 } from './types';
import { addScaled, applyAxesRotation, scale, subtract, ZERO_VECTOR, type Vector } from './vector';
import { toDialDeg } from './vehicleFrame';
import { VehicleSampler, type VehicleSample } from './VehicleSampler';

/** `tilted`: the phone was moved, or the ground changed too much during the start. */
export type ForwardRefusalReason = 'turned' | 'tooWeak' | 'tilted';

export type ForwardProgress =
  | { status: 'waitingForStandstill' }
  | { status: 'ready' }
  | { status: 'measuring'; fraction: number }
  | { status: 'found'; mountYawDeg: number }
  | { status: 'refused'; reason: ForwardRefusalReason };

/** Wide enough for a rough idle; the driver has said that the vehicle is parked. */
const MAX_STANDSTILL_FORCE_CHANGE_G = 0.04;
/** While waiting for the start, speed is forgotten this fast, so that noise does not add up. */
const SPEED_MEMORY_S = 0.5;
/** Reached by 0.014 g that lasts. */
const START_SPEED_MPS = 0.07;
/** A jog. The 0.1 m/s that sensor errors add sideways is then 3°. */
const TARGET_SPEED_MPS = 2;
/** Sensor errors grow with time, so the start must average 0.05 g. */
const TIMEOUT_S = 4;
/** A vehicle still this slow after this long was only rocked, by a door or a gear change. */
const MAX_FALSE_START_SPEED_MPS = 0.15;
const FALSE_START_CHECK_S = 1.5;
const MAX_TURN_DEG = 5;
/** In rad/s, at the target speed. It swings a dashboard 3° away from the direction of travel. */
const MAX_FINAL_TURN_RATE = toRadians(3.5);
const MAX_TILT_DEG = 10;

interface Start {
  /** The force at standstill, carried along by the gyroscope: slope and squat drop out. */
  gravity: Vector;
  gyroBias: Vector;
  velocityMps: Vector;
  rotationRad: Vector;
  elapsedS: number;
}

function getHorizontalLength({ x, y }: Vector): number {
  return Math.hypot(x, y);
}

/** Finds the mount's yaw from the direction in which the vehicle pulls away from a standstill. */
export class ForwardFinder {
  private readonly sampler: VehicleSampler;
  private readonly steadiness = new SteadinessDetector(MAX_STANDSTILL_FORCE_CHANGE_G);
  private start: Start | null = null;
  private progress: ForwardProgress = { status: 'waitingForStandstill' };

  constructor(calibration: Calibration) {
    // At yaw 0 the x axis is the phone's heading, so the direction of travel is the dial value.
    this.sampler = new VehicleSampler({ calibration, mountYawDeg: 0 });
  }

  /** `found` and `refused` are final; another try takes a new `ForwardFinder`. */
  addSample(sample: MotionSample): ForwardProgress {
    const isFinished = this.progress.status === 'found' || this.progress.status === 'refused';
    const vehicleSample = isFinished ? null : this.sampler.convertSample(sample);
    if (vehicleSample) {
      this.steadiness.update(vehicleSample);
      this.progress = this.advance(vehicleSample);
    }
    return this.progress;
  }

  private advance(sample: VehicleSample): ForwardProgress {
    if (sample.dtS === 0) {
      this.start = null;
    }
    if (!this.start) {
      return this.waitForStandstill();
    }
    if (this.progress.status === 'ready') {
      return this.waitForStart(this.start, sample);
    }
    this.integrateStart(this.start, sample);
    return this.evaluateStart(this.start, sample.smoothRate.z);
  }

  private waitForStandstill(): ForwardProgress {
    if (!this.steadiness.isSteady()) {
      this.start = null;
      return { status: 'waitingForStandstill' };
    }
    this.start = {
      gravity: this.steadiness.meanForce,
      gyroBias: this.steadiness.meanRate,
      velocityMps: ZERO_VECTOR,
      rotationRad: ZERO_VECTOR,
      elapsedS: 0,
    };
    return { status: 'ready' };
  }

  private waitForStart(start: Start, { dtS, smoothForce }: VehicleSample): ForwardProgress {
    if (this.steadiness.isSteady()) {
      start.gravity = this.steadiness.meanForce;
      start.gyroBias = this.steadiness.meanRate;
    }
    start.velocityMps = addScaled(
      scale(start.velocityMps, 1 - getSmoothingGain(SPEED_MEMORY_S, dtS)),
      subtract(smoothForce, start.gravity),
      GRAVITY_MPS2 * dtS,
    );
    const hasStarted = getHorizontalLength(start.velocityMps) > START_SPEED_MPS;
    return hasStarted ? { status: 'measuring', fraction: 0 } : { status: 'ready' };
  }

  private integrateStart(start: Start, { dtS, smoothForce, smoothRate }: VehicleSample): void {
    const rate = subtract(smoothRate, start.gyroBias);
    start.gravity = applyAxesRotation(start.gravity, rate, dtS);
    start.velocityMps = addScaled(
      applyAxesRotation(start.velocityMps, rate, dtS),
      subtract(smoothForce, start.gravity),
      GRAVITY_MPS2 * dtS,
    );
    start.rotationRad = addScaled(start.rotationRad, rate, dtS);
    start.elapsedS += dtS;
  }

  private evaluateStart(
    { velocityMps, rotationRad, elapsedS }: Start,
    turnRate: number,
  ): ForwardProgress {
    const speedMps = getHorizontalLength(velocityMps);
    const isFastEnough = speedMps >= TARGET_SPEED_MPS;
    const isEndingInTurn = isFastEnough && Math.abs(turnRate) > MAX_FINAL_TURN_RATE;
    if (isEndingInTurn || toDegrees(Math.abs(rotationRad.z)) > MAX_TURN_DEG) {
      return { status: 'refused', reason: 'turned' };
    }
    if (toDegrees(getHorizontalLength(rotationRad)) > MAX_TILT_DEG) {
      return { status: 'refused', reason: 'tilted' };
    }
    if (isFastEnough) {
      const directionDeg = toDegrees(Math.atan2(velocityMps.y, velocityMps.x));
      return { status: 'found', mountYawDeg: toDialDeg(directionDeg) };
    }
    if (elapsedS > FALSE_START_CHECK_S && speedMps < MAX_FALSE_START_SPEED_MPS) {
      return this.waitForStandstill();
    }
    if (elapsedS > TIMEOUT_S) {
      return { status: 'refused', reason: 'tooWeak' };
    }
    return { status: 'measuring', fraction: speedMps / TARGET_SPEED_MPS };
  }
}
