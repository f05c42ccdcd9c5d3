import { simulateDrive } from '../../../dev/simulator/simulateDrive';
import { getTrailInput } from '../../../dev/simulator/trail';
import { FLAT_MOUNT } from '../../../dev/simulator/VehicleSimulator';
import {
  easeIn,
  holdPhone,
  isEverReported,
  isHandlingReportedIn,
  isReportedInFull,
  MOVEMENT_START_MS,
  PHONE_MOVEMENTS,
  runMovement,
  VEHICLE_MOVEMENTS,
  type Movement,
} from '../../../scripts/benchmarks/motion/handlingCases';
import { MotionEstimator } from '../../../src/api/motion/MotionEstimator';
import { MAX_HANDLING_DETECTION_DELAY_MS } from '../../../src/api/motion/types';
import { expectWithin, feedConstant, FLAT, getParkedFields } from './support';

const SETUPS = [
  { sampleRateHz: 50 },
  { sampleRateHz: 30, jitter: 0.3, mount: FLAT_MOUNT },
  { sampleRateHz: 104, jitter: 0.2, mount: { yawDeg: 25, leanBackDeg: 15, rotationDeg: 90 } },
];

describe.each(SETUPS)('at $sampleRateHz Hz', setup => {
  test.each(Object.entries(PHONE_MOVEMENTS))('%s: reported from its start', (_name, movement) => {
    expect(isReportedInFull(runMovement(movement, setup))).toBe(true);
  });

  test.each(Object.entries(VEHICLE_MOVEMENTS))('%s: not reported', (_name, movement) => {
    expect(isEverReported(runMovement(movement, setup))).toBe(false);
  });

  test('the scripted trail is not reported', () => {
    const drive = simulateDrive({
      ...setup,
      durationS: 125,
      getInput: timeS => getTrailInput(timeS * 1000),
    });

    expect(isHandlingReportedIn(drive)).toBe(false);
  });
});

test.each(Object.entries(PHONE_MOVEMENTS))(
  '%s: dated within the detection delay',
  (_name, movement) => {
    const { t, phoneMovedAt } = runMovement(movement).find(
      estimate => estimate.phoneMovedAt !== null,
    )!;

    expect(t - phoneMovedAt!).toBeLessThanOrEqual(MAX_HANDLING_DETECTION_DELAY_MS);
  },
);

test('a fast lean 1 s before the phone is picked up is not counted as handling', () => {
  const estimates = runMovement(timeS => ({
    rollDeg: 28 * easeIn(timeS, 0.8),
    ...holdPhone(easeIn(timeS - 1.8, 0.5), 0, -60, 20),
  }));

  expectWithin(estimates.at(-1)!.phoneMovedAt!, MOVEMENT_START_MS + 1400, 400);
});

describe('a phone that is put back', () => {
  function pickUpAndPutBack(timeS: number, putBackS: number) {
    return holdPhone(easeIn(timeS, 0.6) - easeIn(timeS - 5 + putBackS, putBackS), 15, -55, 30);
  }

  test.each<[string, Movement, number]>([
    ['briskly', timeS => pickUpAndPutBack(timeS, 0.6), 0],
    ['gently', timeS => pickUpAndPutBack(timeS, 3), 0],
    ['on a side slope', timeS => ({ rollDeg: 20, ...pickUpAndPutBack(timeS, 1) }), 20],
    [
      'after the vehicle has reached another slope',
      timeS => ({ rollDeg: 20 * easeIn(timeS - 1, 3), ...pickUpAndPutBack(timeS, 0.8) }),
      20,
    ],
    [
      'after the vehicle has turned a corner',
      timeS => ({
        lateralG: 0.3 * (easeIn(timeS - 0.5, 0.5) - easeIn(timeS - 3.5, 0.5)),
        ...pickUpAndPutBack(timeS, 0.8),
      }),
      0,
    ],
  ])('%s reads true within 3 s', (_name, movement, expectedRollDeg) => {
    const estimates = runMovement(movement, { durationS: MOVEMENT_START_MS / 1000 + 8 });

    expect(isEverReported(estimates)).toBe(true);
    expect(estimates.at(-1)!.phoneMovedAt).toBeNull();
    expectWithin(estimates.at(-1)!.rollDeg, expectedRollDeg, 1);
  });

  test('turned by 90° stays reported', () => {
    const estimates = runMovement(timeS => ({
      phonePitchDeg: 50 * (easeIn(timeS, 0.5) - easeIn(timeS - 3, 0.5)),
      phoneYawDeg: 90 * easeIn(timeS - 3, 0.7),
    }));

    expect(isReportedInFull(estimates)).toBe(true);
  });
});

test('a dropped mount stays reported when a later slope cancels its angle', () => {
  const estimates = runMovement(
    timeS => ({
      phonePitchDeg: 25 * easeIn(timeS, 0.2),
      pitchDeg: -25 * easeIn(timeS - 4, 5),
      roadNoiseG: 0.1,
    }),
    { durationS: 25 },
  );

  expect(isReportedInFull(estimates)).toBe(true);
});

test('a phone that is in a hand when the drive starts reads once it is mounted', () => {
  const estimates = runMovement(timeS => holdPhone(1 - easeIn(timeS, 0.8), 10, -45, 40));

  expect(estimates.at(-1)!.phoneMovedAt).toBeNull();
});

describe('a mount that dropped by 34° before a restart', () => {
  function createRestartedEstimator() {
    const estimator = new MotionEstimator(FLAT);
    feedConstant(estimator, 0, 3000);
    feedConstant(estimator, 3000, 3200, { ...getParkedFields(0, 17), gx: 3 });
    feedConstant(estimator, 3200, 5000, getParkedFields(0, 34));
    estimator.restart();
    return estimator;
  }

  test('is still reported', () => {
    const estimates = feedConstant(
      createRestartedEstimator(),
      60_000,
      70_000,
      getParkedFields(0, 34),
    );

    expect(estimates.filter(({ phoneMovedAt }) => phoneMovedAt === null)).toEqual([]);
  });

  test('reads again if it was put back during the pause', () => {
    expect(
      feedConstant(createRestartedEstimator(), 60_000, 62_000).at(-1)!.phoneMovedAt,
    ).toBeNull();
  });
});

describe('a phone found at an impossible attitude', () => {
  test.each([
    [180, 0],
    [80, 0],
    [0, 70],
  ])('of %d° roll and %d° pitch is reported from the first sample', (rollDeg, pitchDeg) => {
    const estimates = feedConstant(
      new MotionEstimator(FLAT),
      100,
      5100,
      getParkedFields(rollDeg, pitchDeg),
    );

    expect(new Set(estimates.map(({ phoneMovedAt }) => phoneMovedAt))).toEqual(new Set([100]));
  });

  test('reads once it is in position', () => {
    const estimator = new MotionEstimator(FLAT);
    feedConstant(estimator, 0, 2000, getParkedFields(0, 80));

    expect(
      feedConstant(estimator, 2000, 4000, getParkedFields(10, 0)).at(-1)!.phoneMovedAt,
    ).toBeNull();
  });

  test('by one jolted first sample is not kept reported', () => {
    const estimator = new MotionEstimator(FLAT);
    feedConstant(estimator, 0, 20, getParkedFields(80, 0));

    expect(
      feedConstant(estimator, 20, 200, getParkedFields(30, 0)).at(-1)!.phoneMovedAt,
    ).toBeNull();
  });
});
