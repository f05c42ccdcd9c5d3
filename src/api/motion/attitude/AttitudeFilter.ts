import { toRadians } from '../../angles';
import { clamp } from '../../clamp';
import { getSmoothingGain } from '../filters/smoothing';
import {
  applyAxesRotation,
  interpolate,
  normalize,
  subtract,
  UNIT_Z,
  ZERO_VECTOR,
  type Vector,
} from '../vector';
import type { VehicleSample } from '../VehicleSampler';
import { DrivingFilter } from './DrivingFilter';
import { ParkingDetector } from './ParkingDetector';

/** α = 0.98 at 50 Hz. */
const PARKED_TIME_CONSTANT_S = 0.98;
/** Just long enough to spread the driving filter's 5 Hz corrections over the samples. */
const MOVING_TIME_CONSTANT_S = 0.2;

/** In rad. */
const MAX_KNOWN_DEVIATION = toRadians(0.8);

/** The part of `a` that `b` confirms: the smaller of the two, or 0 if their signs differ. */
function getCommonPart(a: number, b: number): number {
  return clamp(a, Math.min(0, b), Math.max(0, b));
}

/**
 * The complementary filter on the up vector. Parked, it is corrected by the measured force. Moving,
 * it is corrected by `DrivingFilter`'s gravity: that force without the vehicle's own acceleration.
 */
export class AttitudeFilter {
  /** A unit vector in vehicle axes. */
  up = UNIT_Z;
  /**
   * How far rotation moved `up` in the latest sample. It counts only as far as `up` did move, so
   * it is zero whenever `up` is constant, even when `up` is wrong or the gyroscope drifts.
   */
  gravityChange = ZERO_VECTOR;
  isParked = false;

  private readonly drivingFilter = new DrivingFilter();
  private readonly parkingDetector = new ParkingDetector();

  restart(force: Vector): void {
    this.drivingFilter.restart(force);
    this.up = this.drivingFilter.up;
  }

  update(sample: VehicleSample): void {
    const parkingState = this.parkingDetector.update(sample, this.drivingFilter);
    const wasParked = this.isParked;
    this.isParked = parkingState !== 'moving';
    if (parkingState === 'parkedElsewhere') {
      this.drivingFilter.restart(this.parkingDetector.getMeanForce());
    }
    if (this.isParked && !wasParked) {
      this.up = normalize(this.parkingDetector.getMeanForce());
    }
    this.drivingFilter.update(sample, this.isParked);

    const { up } = this;
    const rate = subtract(sample.rate, this.drivingFilter.gyroBias);
    const rotatedUp = applyAxesRotation(up, rate, sample.dtS);
    const gravity = this.isParked ? sample.force : this.drivingFilter.up;
    const timeConstantS = this.isParked ? PARKED_TIME_CONSTANT_S : MOVING_TIME_CONSTANT_S;
    this.up = normalize(
      interpolate(rotatedUp, gravity, getSmoothingGain(timeConstantS, sample.dtS)),
    );

    // Yaw moves an error of `up` as it moves a real slope, so it counts only if `up` is known.
    const isAttitudeKnown = this.drivingFilter.getPitchDeviation() < MAX_KNOWN_DEVIATION;
    const excludedYawRad = isAttitudeKnown ? 0 : rate.z * sample.dtS;
    this.gravityChange = {
      x: getCommonPart(rotatedUp.x - up.x - up.y * excludedYawRad, this.up.x - up.x),
      y: getCommonPart(rotatedUp.y - up.y + up.x * excludedYawRad, this.up.y - up.y),
      z: getCommonPart(rotatedUp.z - up.z, this.up.z - up.z),
    };
  }
}
