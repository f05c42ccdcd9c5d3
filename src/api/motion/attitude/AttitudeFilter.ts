import { getSmoothingGain } from '../filters/smoothing';
import {
  applyAxesRotation,
  interpolate,
  normalize,
  subtract,
  ZERO_VECTOR,
  type Vector,
} from '../vector';
import type { VehicleSample } from '../VehicleSampler';

/** α = 0.98 at 50 Hz. */
const TIME_CONSTANT_S = 0.98;

/** The complementary filter on the up vector. */
export class AttitudeFilter {
  up: Vector;
  gravityChange = ZERO_VECTOR;

  constructor(force: Vector) {
    this.up = normalize(force);
  }

  update({ dtS, force, rate }: VehicleSample): void {
    const rotatedUp = applyAxesRotation(this.up, rate, dtS);
    this.gravityChange = subtract(rotatedUp, this.up);
    this.up = normalize(interpolate(rotatedUp, force, getSmoothingGain(TIME_CONSTANT_S, dtS)));
  }
}
