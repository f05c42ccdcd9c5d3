import { clamp } from '../../clamp';
import { applyAxesRotation, interpolate, type Vector } from '../vector';
import { getSmoothingGain } from './smoothing';
import { LIMIT_PER_MEAN_DEVIATION } from './SpikeLimiter';

/** Short enough to follow a corner through the gaps between pulses. */
const BASELINE_TIME_CONSTANT_S = 0.03;
const MEMORY_S = 0.2;

/**
 * Keeps the phone's own vibration motor out of the force. Its 150–230 Hz can alias to a constant
 * offset, which no filter removes. So while it runs, the force may deviate from a baseline only as
 * far as it did before: not at all when parked, and as far as the washboard or the corner needs.
 */
export class MotorRejector {
  private baseline: Vector | null = null;
  private meanDeviationG = 0;

  update(force: Vector, rate: Vector, dtS: number, isMotorRunning: boolean): Vector {
    // Tilting moves the baseline at once. Yaw does not, since cornering force turns with the vehicle.
    const baseline = applyAxesRotation(this.baseline ?? force, { x: rate.x, y: rate.y, z: 0 }, dtS);
    const x = force.x - baseline.x;
    const y = force.y - baseline.y;
    const z = force.z - baseline.z;
    const deviationG = Math.sqrt(x * x + y * y + z * z);
    let output = force;
    if (!isMotorRunning) {
      this.meanDeviationG += (deviationG - this.meanDeviationG) * getSmoothingGain(MEMORY_S, dtS);
    } else if (deviationG > 0) {
      const limitG = LIMIT_PER_MEAN_DEVIATION * this.meanDeviationG;
      output = interpolate(baseline, force, clamp(limitG / deviationG, 0, 1));
    }
    this.baseline = interpolate(baseline, output, getSmoothingGain(BASELINE_TIME_CONSTANT_S, dtS));
    return output;
  }
}
