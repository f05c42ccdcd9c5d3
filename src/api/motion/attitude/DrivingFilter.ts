import { GRAVITY_MPS2 } from '../types';
import {
  applyAxesRotation,
  normalize,
  subtract,
  UNIT_Z,
  ZERO_VECTOR,
  type Vector,
} from '../vector';
import type { VehicleSample } from '../VehicleSampler';
import { IntervalAverager, type Interval } from './IntervalAverager';
import { KalmanState, type Term } from './KalmanState';
import { ManoeuvreModel } from './ManoeuvreModel';
import {
  DEPARTURE_DEVIATION,
  INITIAL_DEVIATION,
  INITIAL_LEVER_ARM_M,
  MEASUREMENT_NOISE,
  PROCESS_NOISE,
} from './tuning';

// State indices. Speeds are the phone's, in vehicle axes.
const UP_X = 0;
const UP_Y = 1;
const SPEED_X = 2;
const SPEED_Y = 3;
const BIAS_X = 4;
const BIAS_Y = 5;
const BIAS_Z = 6;
/** The phone's distance ahead of the rear axle. */
const LEVER_ARM = 7;
const STATE_SIZE = 8;
const BIAS_INDICES = [BIAS_X, BIAS_Y, BIAS_Z];

/** cos 75°. The state holds only x and y of the up vector, which fails as z approaches 0. */
const MIN_UP_Z = 0.26;

/** Sideways speed this many standard deviations from the prediction is outside the model. */
const MAX_SLIP_DEVIATION_COUNT = 4;

/** A higher speed means that the filter has diverged. */
const MAX_SPEED_MPS = 80;

/**
 * A Kalman filter that separates gravity from the vehicle's own acceleration. It integrates the
 * sensors into attitude and speed, and corrects both by two facts about wheeled vehicles: the rear
 * axle does not move sideways, and forward acceleration averages to zero.
 */
export class DrivingFilter {
  up = UNIT_Z;
  /** Gyroscope drift since calibration, in rad/s. */
  gyroBias = ZERO_VECTOR;

  private readonly state = new KalmanState(STATE_SIZE);
  private readonly averager = new IntervalAverager();
  private manoeuvre = new ManoeuvreModel();
  private wasParked = false;

  /** Starts again from the direction of `force`. The learned bias remains as a first guess. */
  restart(force: Vector): void {
    const { state } = this;
    this.up = normalize(force);
    state.reset(UP_X, this.up.x, INITIAL_DEVIATION.up);
    state.reset(UP_Y, this.up.y, INITIAL_DEVIATION.up);
    state.reset(SPEED_X, 0, INITIAL_DEVIATION.forwardSpeedMps);
    state.reset(SPEED_Y, 0, INITIAL_DEVIATION.lateralSpeedMps);
    state.reset(LEVER_ARM, INITIAL_LEVER_ARM_M, INITIAL_DEVIATION.leverArmM);
    for (const index of BIAS_INDICES) {
      state.reset(index, state.getMean(index), INITIAL_DEVIATION.gyroBias);
    }
    this.averager.clear();
    this.manoeuvre = new ManoeuvreModel();
    this.wasParked = false;
  }

  update(sample: VehicleSample, isParked: boolean): void {
    this.up = applyAxesRotation(this.up, subtract(sample.rate, this.gyroBias), sample.dtS);
    const interval = this.averager.addSample(sample, this.up);
    if (!interval) {
      return;
    }
    if (this.up.z < MIN_UP_Z || Math.abs(this.getSpeedMps()) > MAX_SPEED_MPS) {
      this.restart(sample.smoothForce);
      return;
    }
    const rate = subtract(interval.rate, this.gyroBias);
    this.manoeuvre.update(rate, sample.smoothForce.x - this.up.x, interval.durationS);
    this.predictMean(interval, rate);
    this.predictCovariance(interval, rate);
    this.observeNoSlip(interval, rate);
    if (isParked) {
      this.observeStandstill(interval);
    } else {
      this.observeDriving(interval);
    }
    this.wasParked = isParked;
    this.publishState();
  }

  getSpeedMps(): number {
    return this.state.getMean(SPEED_X);
  }

  /** The standard deviation of `up.x`, the less certain of its components. */
  getPitchDeviation(): number {
    return Math.sqrt(this.state.getVariance(UP_X));
  }

  /** speed′ = g × acceleration − rate × speed. The up vector has been rotated sample by sample. */
  private predictMean({ durationS, accelerationG }: Interval, rate: Vector): void {
    const { state } = this;
    const speedX = state.getMean(SPEED_X);
    const speedY = state.getMean(SPEED_Y);
    const changeX = (GRAVITY_MPS2 * accelerationG.x + rate.z * speedY) * durationS;
    const changeY = (GRAVITY_MPS2 * accelerationG.y - rate.z * (speedX + changeX / 2)) * durationS;
    state.setMean(SPEED_X, speedX + changeX);
    state.setMean(SPEED_Y, speedY + changeY);
    state.setMean(UP_X, this.up.x);
    state.setMean(UP_Y, this.up.y);
  }

  /** Each coupling is a partial derivative of the speed equation, or of up′ = up × rate. */
  private predictCovariance({ durationS, vibrationSquareSum }: Interval, rate: Vector): void {
    const { state, up } = this;
    state.couple(SPEED_X, UP_X, -GRAVITY_MPS2 * durationS);
    state.couple(SPEED_X, SPEED_Y, rate.z * durationS);
    state.couple(SPEED_Y, UP_Y, -GRAVITY_MPS2 * durationS);
    state.couple(SPEED_Y, SPEED_X, -rate.z * durationS);
    state.couple(SPEED_Y, BIAS_Z, this.getSpeedMps() * durationS);
    state.couple(UP_X, UP_Y, (rate.z + (rate.y * up.y) / up.z) * durationS);
    state.couple(UP_Y, UP_X, -(rate.z + (rate.x * up.x) / up.z) * durationS);
    state.couple(UP_X, BIAS_Y, up.z * durationS);
    state.couple(UP_X, BIAS_Z, -up.y * durationS);
    state.couple(UP_Y, BIAS_X, -up.z * durationS);
    state.couple(UP_Y, BIAS_Z, up.x * durationS);

    const aliasVariance = (PROCESS_NOISE.vibrationShare * GRAVITY_MPS2) ** 2 * vibrationSquareSum;
    state.addVariance(SPEED_X, PROCESS_NOISE.forwardSpeedMps ** 2 * durationS + aliasVariance);
    state.addVariance(SPEED_Y, PROCESS_NOISE.lateralSpeedMps ** 2 * durationS + aliasVariance);
    state.addVariance(UP_X, PROCESS_NOISE.up ** 2 * durationS);
    state.addVariance(UP_Y, PROCESS_NOISE.up ** 2 * durationS);
    for (const index of BIAS_INDICES) {
      state.addVariance(index, PROCESS_NOISE.gyroBias ** 2 * durationS);
    }
  }

  /** The phone moves sideways only because it is ahead of the axle: speed.y = leverArm × rate.z. */
  private observeNoSlip({ durationS, accelerationG }: Interval, rate: Vector): void {
    const { slipMps, slipMpsPerG } = MEASUREMENT_NOISE;
    const variance = (slipMps ** 2 + (slipMpsPerG * accelerationG.y) ** 2) / durationS;
    const terms: Term[] = [
      [SPEED_Y, 1],
      [LEVER_ARM, -rate.z],
    ];
    if (this.state.observe(terms, 0, variance) > MAX_SLIP_DEVIATION_COUNT) {
      // A skid, an impact or a missed rotation says nothing about slow drift.
      this.state.setMean(BIAS_X, this.gyroBias.x);
      this.state.setMean(BIAS_Y, this.gyroBias.y);
      this.state.setMean(BIAS_Z, this.gyroBias.z);
    }
  }

  /** Speed is not set to zero, since a cruise on a very smooth road looks the same. */
  private observeStandstill({ durationS, accelerationG, rate }: Interval): void {
    const forceVariance = MEASUREMENT_NOISE.parkedAccelerationG ** 2 / durationS;
    const rateVariance = MEASUREMENT_NOISE.parkedRate ** 2 / durationS;
    this.state.observe([[UP_X, 1]], this.up.x + accelerationG.x, forceVariance);
    this.state.observe([[BIAS_X, 1]], rate.x, rateVariance);
    this.state.observe([[BIAS_Y, 1]], rate.y, rateVariance);
    this.state.observe([[BIAS_Z, 1]], rate.z, rateVariance);
  }

  private observeDriving({ durationS, accelerationG }: Interval): void {
    const { state } = this;
    if (this.wasParked) {
      state.addVariance(SPEED_X, DEPARTURE_DEVIATION.forwardSpeedMps ** 2);
      for (const index of BIAS_INDICES) {
        const missingVariance = DEPARTURE_DEVIATION.gyroBias ** 2 - state.getVariance(index);
        state.addVariance(index, Math.max(0, missingVariance));
      }
    }
    const noisePower = this.manoeuvre.getAccelerationNoisePower(state.getVariance(UP_X));
    state.observe([[UP_X, 1]], this.up.x + accelerationG.x, noisePower / durationS);
  }

  private publishState(): void {
    const { state } = this;
    const x = state.getMean(UP_X);
    const y = state.getMean(UP_Y);
    this.up = normalize({ x, y, z: Math.sqrt(Math.max(0, 1 - x * x - y * y)) });
    this.gyroBias = {
      x: state.getMean(BIAS_X),
      y: state.getMean(BIAS_Y),
      z: state.getMean(BIAS_Z),
    };
  }
}
