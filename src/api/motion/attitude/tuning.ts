import { toRadians } from '../../angles';

/**
 * Noise levels of `DrivingFilter`, fitted to real and simulated drives together (docs/method.md).
 * `PROCESS_NOISE` is per √s and `MEASUREMENT_NOISE` times √s, so no sample rate is assumed.
 */

/** Standard deviations of the state when a run starts. */
export const INITIAL_DEVIATION = {
  /** The run can start in a turn or under braking, where force is 0.2 g from gravity. */
  up: 0.2,
  forwardSpeedMps: 4,
  lateralSpeedMps: 1,
  /** In rad/s: drift since calibration. */
  gyroBias: toRadians(0.15),
  leverArmM: 0.4,
};

/** A dashboard is about this far ahead of the rear axle. */
export const INITIAL_LEVER_ARM_M = 1;

/** Uncertainty added on leaving a standstill, which may have been a cruise on a smooth road. */
export const DEPARTURE_DEVIATION = {
  forwardSpeedMps: 8,
  /** In rad/s. */
  gyroBias: toRadians(0.03),
};

export const PROCESS_NOISE = {
  /** In rad. Covers the gyroscope's noise, its scale error and aliased vibration. */
  up: toRadians(0.11),
  forwardSpeedMps: 0.1,
  lateralSpeedMps: 0.02,
  /** In rad/s. */
  gyroBias: toRadians(0.003),
  /** The share of the vibration above 2 Hz that aliases into speed. */
  vibrationShare: 0.13,
};

export const MEASUREMENT_NOISE = {
  /** Sideways speed of the rear axle, and its growth with cornering force as the tyres slip. */
  slipMps: 0.018,
  slipMpsPerG: 0.05,
  /** Forward acceleration taken as noise. On a road it lasts long; at a crawl it cannot. */
  roadAccelerationG: 0.11,
  crawlAccelerationG: 0.005,
  /** The share of recent forward acceleration that is added to those two. */
  manoeuvreShare: 0.33,
  parkedAccelerationG: 0.015,
  /** In rad/s. */
  parkedRate: toRadians(0.06),
};
