import { toRadians } from '../angles';
import type { MotionSample } from '../services';
import { VectorLowPassFilter } from './filters/VectorLowPassFilter';
import { getAcceleration, getRotationRate } from './sample';
import {
  calculateDeviation,
  calculateMean,
  cross,
  dot,
  getLength,
  normalize,
  scale,
  subtract,
  type Vector,
} from './vector';
import { MOTION_CUTOFF_HZ } from './VehicleSampler';

export type CalibrationRetryReason =
  'shaking' | 'moving' | 'rotating' | 'implausibleGravity' | 'tooFewSamples';

/** Half the slowest rate that phones deliver. */
const MIN_SAMPLE_RATE_HZ = 15;
/** An idling car measures up to 0.136 g. */
const MAX_RAW_DEVIATION_G = 0.2;
/** Below 2 Hz, where an idling car measures 0.0015 g. */
const MAX_SMOOTH_DEVIATION_G = 0.02;
const MAX_GRAVITY_ERROR_G = 0.1;
/** A larger mean rate, in rad/s, is rotation and not gyroscope bias. */
const MAX_GYRO_BIAS = toRadians(3);
const MAX_SMOOTH_RATE_DEVIATION = toRadians(1.5);
/** Drift of the gravity direction, in rad/s, that rejects a capture by itself. */
const MAX_TILT_RATE = toRadians(0.9);
/** The same when the gyroscope sees it too, so that it is neither noise nor bias. */
const MAX_CONFIRMED_TILT_RATE = toRadians(0.3);
/** The low-pass output still holds vibration during this time. */
const FILTER_SETTLING_MS = 300;

function calculateSmoothDeviation(
  samples: readonly MotionSample[],
  getVector: (sample: MotionSample) => Vector,
): number {
  const lowPass = new VectorLowPassFilter(MOTION_CUTOFF_HZ);
  const startTimeMs = samples[0]!.t;
  const settledOutputs: Vector[] = [];
  let previousTimeMs = startTimeMs;
  for (const sample of samples) {
    const output = lowPass.update(getVector(sample), (sample.t - previousTimeMs) / 1000);
    previousTimeMs = sample.t;
    if (sample.t - startTimeMs >= FILTER_SETTLING_MS) {
      settledOutputs.push(output);
    }
  }
  return settledOutputs.length > 0 ? calculateDeviation(settledOutputs) : 0;
}

/** Why `samples`, collected over `durationMs`, are not a still phone; null when they are. */
export function findStillnessFault(
  samples: readonly MotionSample[],
  durationMs: number,
): CalibrationRetryReason | null {
  if (samples.length < (MIN_SAMPLE_RATE_HZ * durationMs) / 1000) {
    return 'tooFewSamples';
  }
  const accelerations = samples.map(getAcceleration);
  if (calculateDeviation(accelerations) > MAX_RAW_DEVIATION_G) {
    return 'shaking';
  }
  if (Math.abs(getLength(calculateMean(accelerations)) - 1) > MAX_GRAVITY_ERROR_G) {
    return 'implausibleGravity';
  }
  if (calculateSmoothDeviation(samples, getAcceleration) > MAX_SMOOTH_DEVIATION_G) {
    return 'moving';
  }
  if (
    getLength(calculateMean(samples.map(getRotationRate))) > MAX_GYRO_BIAS ||
    calculateSmoothDeviation(samples, getRotationRate) > MAX_SMOOTH_RATE_DEVIATION
  ) {
    return 'rotating';
  }
  return null;
}

/**
 * Detects a tilt too slow for `findStillnessFault`, which would be stored as gyroscope bias, by
 * comparing the two halves of a complete capture.
 */
export function isSlowlyTilting(samples: readonly MotionSample[], durationMs: number): boolean {
  const accelerations = samples.map(getAcceleration);
  const middleIndex = Math.floor(samples.length / 2);
  const earlyUp = normalize(calculateMean(accelerations.slice(0, middleIndex)));
  const lateUp = normalize(calculateMean(accelerations.slice(middleIndex)));
  const measuredDrift = scale(subtract(lateUp, earlyUp), 1000 / (durationMs / 2));
  const tiltRate = getLength(measuredDrift);
  const gyroDrift = cross(earlyUp, calculateMean(samples.map(getRotationRate)));
  const confirmedTiltRate = Math.min(tiltRate, dot(gyroDrift, normalize(measuredDrift)));
  return tiltRate > MAX_TILT_RATE || confirmedTiltRate > MAX_CONFIRMED_TILT_RATE;
}
