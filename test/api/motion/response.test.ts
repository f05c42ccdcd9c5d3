import { easeIn } from '../../../scripts/benchmarks/motion/handlingCases';
import { SIDEHILL } from '../../../scripts/benchmarks/motion/methods';
import {
  measureLeanDelayMs,
  measureTurnEntry,
  measureWashboard,
  SLOW_JITTERY_SAMPLING,
} from '../../../scripts/benchmarks/motion/responseCases';
import { MotionEstimator } from '../../../src/api/motion/MotionEstimator';
import { estimateDrive, expectWithin, feedConstant, FLAT } from './support';

describe('a lean from 15° to 40° in 1 s', () => {
  test.each([50, 104])('shows within 80 ms at %d Hz', sampleRateHz => {
    expect(measureLeanDelayMs(SIDEHILL, { sampleRateHz })).toBeLessThanOrEqual(80);
  });

  test('shows within 120 ms at 33 Hz with jitter', () => {
    expect(measureLeanDelayMs(SIDEHILL, SLOW_JITTERY_SAMPLING)).toBeLessThanOrEqual(120);
  });
});

describe.each([0.02, 0.3, 1])('entering a 0.42 g turn in %d s', entryS => {
  test('shows within 400 ms', () => {
    expect(measureTurnEntry(SIDEHILL, entryS).delayMs).toBeLessThanOrEqual(400);
  });

  test('overshoots by at most 3%', () => {
    expect(measureTurnEntry(SIDEHILL, entryS).overshootPct).toBeLessThanOrEqual(3);
  });
});

describe.each([1, 2, 3])('washboard with seed %d', seed => {
  test('causes at most 2.5 points of RMS error', () => {
    expect(measureWashboard(SIDEHILL, { seed }).rmsErrorPct).toBeLessThanOrEqual(2.5);
  });

  test('never takes fz below the settling threshold of 0.3 g', () => {
    expect(measureWashboard(SIDEHILL, { seed }).minFz).toBeGreaterThan(0.3);
  });
});

test.each([0, 0.05, 0.14, 0.41, 0.8])(
  'a step to 0.42 g of lateral force with a yaw rate of %d rad/s reads true from 1 s on',
  yawRate => {
    const estimator = new MotionEstimator(FLAT);
    feedConstant(estimator, 0, 3000);

    const estimates = feedConstant(estimator, 3000, 33_000, { ax: -0.42, gz: yawRate }).slice(50);

    const errors = estimates.map(({ fx, fy, fz }) => Math.abs(Math.hypot(fx, fy) / fz - 0.42));
    expect(Math.max(...errors)).toBeLessThan(0.005);
  },
);

test('a drive that starts in a 0.42 g turn reads true while its attitude is still wrong', () => {
  const trace = estimateDrive({ durationS: 8, getInput: () => ({ lateralG: 0.42 }) }).slice(25);

  const errors = trace.map(({ estimate }) => Math.abs(estimate.fy / estimate.fz - 0.42));
  expect(trace[0]!.estimate.rollDeg).toBeGreaterThan(15);
  expect(Math.max(...errors)).toBeLessThan(0.005);
});

test('a steady reading is exact in spite of a gyroscope that is 3°/s off', () => {
  const estimate = feedConstant(new MotionEstimator(FLAT), 0, 60_000, { ax: -0.3, gy: 0.05 }).at(
    -1,
  )!;

  expectWithin(estimate.fy, 0.3, 0.002);
});

test('turning from a climb onto the side slope shows without the delay of the median', () => {
  const trace = estimateDrive({
    durationS: 8,
    getInput: timeS => ({
      pitchDeg: 25 * (1 - easeIn(timeS - 3, 3)),
      rollDeg: 25 * easeIn(timeS - 3, 3),
      speedMps: 1,
      lateralG: timeS > 3 && timeS < 6 ? 0.04 : 0,
    }),
  });
  const { estimate, truth } = trace.find(point => point.estimate.t >= 4500)!;

  expectWithin(estimate.fy, truth.fy, 0.025);
});
