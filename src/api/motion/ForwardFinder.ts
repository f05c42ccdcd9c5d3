import { toDegrees } from '../angles';
import type { MotionSample } from '../services';
import type { Calibration } from './calibrationSchema';
import { SteadinessDetector } from './SteadinessDetector';
import { GRAVITY_MPS2 } from './types';
import {
  addScaled,
  applyAxesRotation,
  getLength,
  subtract,
  ZERO_VECTOR,
  type Vector,
} from './vector';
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

/** Horizontal acceleration that starts the measurement. */
const START_THRESHOLD_G = 0.02;
/** A jog. The 0.1 m/s that sensor errors add sideways is then 3°. */
const TARGET_SPEED_MPS = 2;
/** Sensor errors grow with time, so the start must average 0.05 g. */
const TIMEOUT_S = 4;
/** A steady vehicle that gained less than this was only rocked, by a door or a gear change. */
const MAX_FALSE_START_SPEED_MPS = 0.15;
const MAX_TURN_DEG = 5;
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
  private readonly steadiness = new SteadinessDetector();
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
    const accelerationG = getHorizontalLength(subtract(sample.smoothForce, this.start.gravity));
    if (this.progress.status === 'ready' && accelerationG < START_THRESHOLD_G) {
      return this.progress;
    }
    this.integrateStart(this.start, sample);
    return this.evaluateStart(this.start);
  }

  private waitForStandstill(): ForwardProgress {
    if (!this.steadiness.isSteady()) {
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

  private evaluateStart({ velocityMps, rotationRad, elapsedS }: Start): ForwardProgress {
    if (toDegrees(Math.abs(rotationRad.z)) > MAX_TURN_DEG) {
      return { status: 'refused', reason: 'turned' };
    }
    if (toDegrees(getHorizontalLength(rotationRad)) > MAX_TILT_DEG) {
      return { status: 'refused', reason: 'tilted' };
    }
    const speedMps = getHorizontalLength(velocityMps);
    if (speedMps >= TARGET_SPEED_MPS) {
      const directionDeg = toDegrees(Math.atan2(velocityMps.y, velocityMps.x));
      return { status: 'found', mountYawDeg: toDialDeg(directionDeg) };
    }
    const hasSettledSinceStart = this.steadiness.isSteady() && this.steadiness.durationS < elapsedS;
    if (hasSettledSinceStart && getLength(velocityMps) < MAX_FALSE_START_SPEED_MPS) {
      return this.waitForStandstill();
    }
    if (elapsedS > TIMEOUT_S) {
      return { status: 'refused', reason: 'tooWeak' };
    }
    return { status: 'measuring', fraction: speedMps / TARGET_SPEED_MPS };
  }
}
