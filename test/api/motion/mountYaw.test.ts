import { simulateDrive } from '../../../dev/simulator/simulateDrive';
import { simulateRandomDrives } from '../../../scripts/benchmarks/motion/attitudeCases';
import { easeIn, type Movement } from '../../../scripts/benchmarks/motion/handlingCases';
import {
  measureForwardErrorDeg,
  measureSuggestionErrorDeg,
  runForwardFinder,
  simulatePullAway,
} from '../../../scripts/benchmarks/motion/mountCases';

function findForward(getInput: Movement) {
  const mount = { yawDeg: 40, leanBackDeg: 10, rotationDeg: 0 };
  return runForwardFinder(simulateDrive({ mount, durationS: 14, getInput }));
}

describe('ForwardFinder', () => {
  test('finds forward within 5° on slopes, with idle vibration, squat and gyroscope drift', () => {
    expect(measureForwardErrorDeg(40)).toBeLessThanOrEqual(5);
  });

  test('goes from standstill through measuring to the dial value', () => {
    const progress = findForward(timeS => ({ longitudinalG: 0.15 * easeIn(timeS - 3, 0.5) }));

    expect([...new Set(progress.map(({ status }) => status))]).toEqual([
      'waitingForStandstill',
      'ready',
      'measuring',
      'found',
    ]);
    expect(progress.at(-1)).toEqual({ status: 'found', mountYawDeg: 40 });
  });

  test.each([6, 15])('refuses a start into a turn of %d m radius', turnRadiusM => {
    const progress = runForwardFinder(
      simulatePullAway({ seed: 1, accelerationG: 0.15, turnRadiusM }),
    );

    expect(progress.at(-1)).toEqual({ status: 'refused', reason: 'turned' });
  });

  test.each([0.02, 0.04])('refuses a start of %d g as too weak', accelerationG => {
    const progress = runForwardFinder(simulatePullAway({ seed: 1, accelerationG }));

    expect(progress.at(-1)).toEqual({ status: 'refused', reason: 'tooWeak' });
  });

  test('refuses when the phone is tilted', () => {
    const progress = findForward(timeS => ({ phonePitchDeg: 40 * easeIn(timeS - 3, 0.5) }));

    expect(progress.at(-1)).toEqual({ status: 'refused', reason: 'tilted' });
  });

  test('is not ready while the vehicle is driving', () => {
    const progress = findForward(timeS => ({ roadNoiseG: 0.1, lateralG: 0.1 * Math.sin(timeS) }));

    expect(new Set(progress.map(({ status }) => status))).toEqual(
      new Set(['waitingForStandstill']),
    );
  });

  test('still finds forward after the parked vehicle was rocked', () => {
    const progress = findForward(timeS => ({
      shakeG: timeS > 3 && timeS < 3.8 ? 0.1 : 0,
      longitudinalG: 0.15 * easeIn(timeS - 9, 0.5),
    }));

    expect(progress.at(-1)).toEqual({ status: 'found', mountYawDeg: 40 });
  });
});

describe('the dial check while driving', () => {
  /** Alternating 4 s turns of 0.25 g, 8 s apart. */
  function simulateBends(speedMps: number, forceG = 0.25) {
    return simulateDrive({
      durationS: 80,
      getInput: timeS => ({
        speedMps,
        lateralG: forceG * Math.sin((Math.PI * timeS) / 8) ** 3,
        roadNoiseG: 0.05,
      }),
    });
  }

  test.each([45, -45, 90, -135, 180])(
    'suggests the true value when the dial is %d° off',
    dialErrorDeg => {
      expect(
        measureSuggestionErrorDeg(simulateBends(10), dialErrorDeg) ?? Infinity,
      ).toBeLessThanOrEqual(5);
    },
  );

  test.each([0, 30, -30])('suggests nothing when the dial is %d° off', dialErrorDeg => {
    expect(measureSuggestionErrorDeg(simulateBends(10), dialErrorDeg)).toBeNull();
  });

  test('suggests nothing at crawling speed', () => {
    expect(measureSuggestionErrorDeg(simulateBends(1, 0.03), 90)).toBeNull();
  });

  test('does not take reversing through bends for a dial that is 180° off', () => {
    expect(measureSuggestionErrorDeg(simulateBends(-2.5, 0.13), 0)).toBeNull();
  });

  test.each(['town', 'slowTrail', 'reversing'] as const)(
    'raises no false alarm on %s drives',
    kind => {
      const errorsDeg = simulateRandomDrives(kind, 4).map(drive =>
        measureSuggestionErrorDeg(drive, 0),
      );

      expect(errorsDeg).toEqual([null, null, null, null]);
    },
  );
});
