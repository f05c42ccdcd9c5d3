import type { MotionSample } from '../services';
import { MotorRejector } from './filters/MotorRejector';
import { VectorLowPassFilter } from './filters/VectorLowPassFilter';
import { getAcceleration, getRotationRate, isSampleValid } from './sample';
import type { Mount } from './types';
import { interpolate, subtract, type Vector } from './vector';
import { createVehicleFrame, toVehicleAxes, type VehicleFrame } from './vehicleFrame';

/** Across a longer step, forward or backward, the gyroscope says nothing about the rotation. */
const MAX_TIME_STEP_MS = 500;

/** Vehicle motion is below this frequency; engine and road vibration are above it. */
export const MOTION_CUTOFF_HZ = 2;

/** A sensor sample in vehicle axes. */
export interface VehicleSample {
  /** In ms. */
  t: number;
  /** Time since the previous sample; 0 for the first sample of a continuous run. */
  dtS: number;
  /** Specific force in g. */
  force: Vector;
  /** Mean rotation rate over `dtS`, in rad/s, without the calibrated bias. */
  rate: Vector;
  /** `force` and `rate` below `MOTION_CUTOFF_HZ`. */
  smoothForce: Vector;
  smoothRate: Vector;
}

/** Turns sensor samples into continuous runs of vehicle samples. */
export class VehicleSampler {
  private readonly frame: VehicleFrame;
  private readonly gyroBias: Vector;
  private motorRejector = new MotorRejector();
  private forceLowPass = new VectorLowPassFilter(MOTION_CUTOFF_HZ);
  private rateLowPass = new VectorLowPassFilter(MOTION_CUTOFF_HZ);
  private previousTimeMs = -Infinity;
  private previousRate: Vector | null = null;

  constructor({ calibration, mountYawDeg }: Mount) {
    this.frame = createVehicleFrame(calibration.gravityRef, mountYawDeg);
    this.gyroBias = calibration.gyroBias;
  }

  /** Returns null for an invalid, repeated or late sample. A gap or a clock reset starts a run. */
  convertSample(sample: MotionSample, isMotorRunning = false): VehicleSample | null {
    if (!isSampleValid(sample)) {
      return null;
    }
    const stepMs = sample.t - this.previousTimeMs;
    if (Math.abs(stepMs) > MAX_TIME_STEP_MS) {
      this.restart();
    } else if (stepMs <= 0) {
      return null;
    }

    const dtS = this.previousRate ? stepMs / 1000 : 0;
    const rawForce = toVehicleAxes(this.frame, getAcceleration(sample));
    const rate = toVehicleAxes(this.frame, subtract(getRotationRate(sample), this.gyroBias));
    const meanRate = interpolate(this.previousRate ?? rate, rate, 0.5);
    const force = this.motorRejector.update(rawForce, meanRate, dtS, isMotorRunning);
    this.previousTimeMs = sample.t;
    this.previousRate = rate;
    return {
      t: sample.t,
      dtS,
      force,
      rate: meanRate,
      smoothForce: this.forceLowPass.update(force, dtS),
      smoothRate: this.rateLowPass.update(rate, dtS),
    };
  }

  /** Makes the next sample the first of a run, whatever its time. */
  restart(): void {
    this.motorRejector = new MotorRejector();
    this.forceLowPass = new VectorLowPassFilter(MOTION_CUTOFF_HZ);
    this.rateLowPass = new VectorLowPassFilter(MOTION_CUTOFF_HZ);
    this.previousTimeMs = -Infinity;
    this.previousRate = null;
  }
}
