import { add, subtract, ZERO_VECTOR, type Vector } from '../vector';
import { MOTION_CUTOFF_HZ, type VehicleSample } from '../VehicleSampler';
import { LowPassFilter } from './LowPassFilter';
import { MedianFilter } from './MedianFilter';

const MEDIAN_WINDOW_MS = 500;

/** Removes mount wobble at washboard frequencies from the tilt, for 56 ms of delay. */
const TILT_CUTOFF_HZ = 4;

/**
 * The 2 Hz low-pass and 0.5 s median, without their 360 ms of delay on a lean: the change of
 * gravity that the gyroscope measured is taken out before them and put back after them.
 */
export class ForceFilter {
  private readonly lowPass = new LowPassFilter(MOTION_CUTOFF_HZ);
  private readonly medianX = new MedianFilter(MEDIAN_WINDOW_MS);
  private readonly medianY = new MedianFilter(MEDIAN_WINDOW_MS);
  private readonly medianZ = new MedianFilter(MEDIAN_WINDOW_MS);
  private readonly tiltLowPass = new LowPassFilter(TILT_CUTOFF_HZ);
  private tiltSum = ZERO_VECTOR;

  /** `gravityChange` is the change of the up vector that rotation caused during this sample. */
  update({ t, dtS, force }: VehicleSample, gravityChange: Vector): Vector {
    this.tiltSum = add(this.tiltSum, gravityChange);
    const smoothRemainder = this.lowPass.update(subtract(force, this.tiltSum), dtS);
    const smoothTilt = this.tiltLowPass.update(this.tiltSum, dtS);
    return {
      x: this.medianX.update(smoothRemainder.x, t) + smoothTilt.x,
      y: this.medianY.update(smoothRemainder.y, t) + smoothTilt.y,
      z: this.medianZ.update(smoothRemainder.z, t) + smoothTilt.z,
    };
  }
}
