import { MotionEstimator } from '../../../src/api/motion/MotionEstimator';
import { CALIBRATED_VEHICLE } from '../../fixtures/vehicle';
import { DriveHarness } from './driveHarness';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(MotionEstimator.prototype, 'getSuggestedMountYawDeg').mockReturnValue(90);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("the estimator's suggestion is displayed", async () => {
  const harness = new DriveHarness();
  await harness.drive(200);
  expect(harness.display.suggestedMountYawDeg).toBe(90);
});

test('a dismissed suggestion stays hidden', async () => {
  const harness = new DriveHarness();
  await harness.drive(200);
  harness.session.dismissMountYawSuggestion();
  await harness.drive(5000);
  expect(harness.display.suggestedMountYawDeg).toBeNull();
});

test('a new mount can get a suggestion after a dismissal', async () => {
  const harness = new DriveHarness();
  harness.session.dismissMountYawSuggestion();
  harness.session.setMount({ calibration: CALIBRATED_VEHICLE.calibration!, mountYawDeg: 10 });
  await harness.drive(200);
  expect(harness.display.suggestedMountYawDeg).toBe(90);
});
