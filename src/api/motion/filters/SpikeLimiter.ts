import { clamp } from '../../clamp';
import { getSmoothingGain } from './smoothing';

/** A sudden change of force up to this size passes untouched. */
const MIN_LIMIT_G = 0.5;
/** A sine peaks at 1.57 times its mean absolute value, so steady vibration passes untouched. */
export const LIMIT_PER_MEAN_DEVIATION = 1.7;
/** Short enough that a real step of any size passes after a few samples. */
const MEMORY_S = 0.2;

/**
 * Clips single spikes on one axis. The low-pass would spread each over half of the median's
 * window, where the median no longer rejects it completely.
 */
export class SpikeLimiter {
  private meanDeviationG = 0;

  /** `baselineG` is the latest low-pass output. */
  update(valueG: number, baselineG: number, dtS: number): number {
    const deviationG = valueG - baselineG;
    const limitG = Math.max(MIN_LIMIT_G, LIMIT_PER_MEAN_DEVIATION * this.meanDeviationG);
    this.meanDeviationG +=
      (Math.abs(deviationG) - this.meanDeviationG) * getSmoothingGain(MEMORY_S, dtS);
    return baselineG + clamp(deviationG, -limitG, limitG);
  }
}
