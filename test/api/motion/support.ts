import fc from 'fast-check';
import { simulateDrive, type DriveScript } from '../../../dev/simulator/simulateDrive';
import { FLAT_MOUNT, getLevelCalibration } from '../../../dev/simulator/VehicleSimulator';
import { runMethod, SIDEHILL } from '../../../scripts/benchmarks/motion/methods';
import type { MotionEstimator } from '../../../src/api/motion/MotionEstimator';
import type { MotionSample } from '../../../src/api/services';

export const PROPERTY_OPTIONS = { seed: 20_240_611, numRuns: 60 };

/** The phone lies flat with its top edge forward: phone y is vehicle x, phone -x is vehicle y. */
export const FLAT = { calibration: getLevelCalibration(FLAT_MOUNT), mountYawDeg: 0 };

/** Half degrees keep clear of the flat boundary at 65°, where rounding decides the heading. */
export const anyMount = fc.record({
  yawDeg: fc.integer({ min: -180, max: 180 }),
  leanBackDeg: fc.integer({ min: -90, max: 179 }).map(degrees => degrees + 0.5),
  rotationDeg: fc.integer({ min: 0, max: 359 }),
});

export function expectWithin(actual: number, expected: number, tolerance: number) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

export function estimateDrive(script: DriveScript) {
  return runMethod(SIDEHILL, simulateDrive(script));
}

export function createSample(t: number, fields: Partial<MotionSample> = {}): MotionSample {
  return { t, ax: 0, ay: 0, az: 1, gx: 0, gy: 0, gz: 0, ...fields };
}

/** The accelerometer of the `FLAT` phone in a parked vehicle. */
export function getParkedFields(rollDeg: number, pitchDeg: number) {
  const roll = (rollDeg * Math.PI) / 180;
  const pitch = (pitchDeg * Math.PI) / 180;
  return {
    ax: -Math.cos(pitch) * Math.sin(roll),
    ay: Math.sin(pitch),
    az: Math.cos(pitch) * Math.cos(roll),
  };
}

/** Feeds equal samples at 50 Hz, from `fromMs` up to but not including `toMs`. */
export function feedConstant(
  estimator: MotionEstimator,
  fromMs: number,
  toMs: number,
  fields: Partial<MotionSample> = {},
) {
  return Array.from({ length: (toMs - fromMs) / 20 }, (_, index) =>
    estimator.addSample(createSample(fromMs + 20 * index, fields))!,
  );
}
