import fc from 'fast-check';
import type { RouteKind } from '../../../dev/simulator/randomDrive';
import {
  measureErrorAfterStopDeg,
  measureTiltErrorDeg,
  simulateRandomDrives,
} from '../../../scripts/benchmarks/motion/attitudeCases';
import { easeIn } from '../../../scripts/benchmarks/motion/handlingCases';
import { SIDEHILL } from '../../../scripts/benchmarks/motion/methods';
import { calculateAverage } from '../../../scripts/benchmarks/statistics';
import { MotionEstimator } from '../../../src/api/motion/MotionEstimator';
import {
  estimateDrive,
  expectWithin,
  feedConstant,
  FLAT,
  getParkedFields,
  PROPERTY_OPTIONS,
} from './support';

function measureRouteErrorsDeg(kind: RouteKind) {
  return simulateRandomDrives(kind, 4).map(drive => measureTiltErrorDeg(SIDEHILL, drive));
}

describe('parked', () => {
  test('a small step follows the α = 0.98 filter: 64% after 50 samples', () => {
    const estimator = new MotionEstimator(FLAT);
    feedConstant(estimator, 0, 5000);

    const estimate = feedConstant(estimator, 5000, 6000, getParkedFields(1, 0)).at(-1)!;

    expect(estimate.rollDeg).toBeCloseTo(1 - 0.98 ** 50, 2);
  });

  test('gyroscope drift of 0.5°/s leaves no error', () => {
    const { estimate } = estimateDrive({
      durationS: 15,
      gyroBiasDegPerS: [0.5, 0.3, -0.5],
      getInput: () => ({ rollDeg: 20, pitchDeg: -10 }),
    }).at(-1)!;

    expectWithin(estimate.rollDeg, 20, 0.1);
    expectWithin(estimate.pitchDeg, -10, 0.1);
  });

  test('a jump between attitudes without gyroscope data reads true after 3 s', () => {
    const angleDeg = fc.integer({ min: -9, max: 9 }).map(step => 5 * step);
    const attitude = fc.tuple(angleDeg, angleDeg);
    fc.assert(
      fc.property(attitude, attitude, (before, [rollDeg, pitchDeg]) => {
        const estimator = new MotionEstimator(FLAT);
        feedConstant(estimator, 0, 3000, getParkedFields(...before));

        const estimates = feedConstant(estimator, 3000, 6000, getParkedFields(rollDeg, pitchDeg));

        expectWithin(estimates.at(-1)!.rollDeg, rollDeg, 0.5);
        expectWithin(estimates.at(-1)!.pitchDeg, pitchDeg, 0.5);
        expect(estimates.filter(({ phoneMovedAt }) => phoneMovedAt !== null)).toEqual([]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });
});

describe('moving', () => {
  test.each([-0.4, -0.15, 0.1, 0.25])(
    '%d g held for 6 s on a perfect road is not a hill',
    longitudinalG => {
      const trace = estimateDrive({
        durationS: 14,
        getInput: timeS => ({
          longitudinalG: longitudinalG * (easeIn(timeS - 4, 0.5) - easeIn(timeS - 10, 0.5)),
        }),
      });

      expect(Math.max(...trace.map(({ estimate }) => Math.abs(estimate.pitchDeg)))).toBeLessThan(1);
    },
  );

  test.each([8, 15, 30])('a 0.3 g curve held for 30 s at %d m/s is not a lean', speedMps => {
    const trace = estimateDrive({
      durationS: 35,
      getInput: timeS => ({ speedMps, lateralG: 0.3 * easeIn(timeS - 4, 1.5), roadNoiseG: 0.03 }),
    });

    expect(
      Math.max(...trace.slice(100).map(({ estimate }) => Math.abs(estimate.rollDeg))),
    ).toBeLessThan(2);
  });

  test('the error is at most 1.2° on slow trails with 0.2°/s of gyroscope drift', () => {
    expect(Math.max(...measureRouteErrorsDeg('slowTrail'))).toBeLessThanOrEqual(1.2);
  });

  test.each([
    ['town', 1],
    ['reversing', 1],
    ['highway', 2],
    ['smoothRoad', 2.5],
  ] as const)('the mean error on %s drives is under %d°', (kind, limitDeg) => {
    expect(calculateAverage(measureRouteErrorsDeg(kind))).toBeLessThan(limitDeg);
  });

  test.each(['slowTrail', 'town', 'highway', 'smoothRoad', 'reversing'] as const)(
    'the error is at most 0.5° from 5 s after a %s drive that started in motion',
    kind => {
      expect(measureErrorAfterStopDeg(SIDEHILL, kind, 7)).toBeLessThanOrEqual(0.5);
    },
  );

  test('the attitude follows a roll past 90°', () => {
    const { estimate } = estimateDrive({
      durationS: 4,
      getInput: timeS => ({ rollDeg: 30 + 90 * easeIn(timeS - 2, 1.5) }),
    }).at(-1)!;

    expectWithin(estimate.rollDeg, 120, 3);
  });
});
