import fc from 'fast-check';
import { MotionEstimator } from '../../../src/api/motion/MotionEstimator';
import { createSample, feedConstant, FLAT, getParkedFields, PROPERTY_OPTIONS } from './support';

function createRunningEstimator() {
  const estimator = new MotionEstimator(FLAT);
  feedConstant(estimator, 10_000, 13_000);
  return estimator;
}

test('the first sample gives its own force and attitude', () => {
  expect(new MotionEstimator(FLAT).addSample(createSample(5, getParkedFields(30, 0)))).toEqual({
    t: 5,
    fx: expect.closeTo(0),
    fy: expect.closeTo(0.5),
    fz: expect.closeTo(0.866),
    rollDeg: expect.closeTo(30),
    pitchDeg: expect.closeTo(0),
    phoneMovedAt: null,
  });
});

test('the calibrated gyroscope bias is subtracted', () => {
  const calibration = { ...FLAT.calibration, gyroBias: { x: 0.04, y: -0.03, z: 0 } };
  const estimator = new MotionEstimator({ calibration, mountYawDeg: 0 });

  const estimate = feedConstant(estimator, 0, 1000, { gx: 0.04, gy: -0.03 }).at(-1)!;

  expect(Math.hypot(estimate.rollDeg, estimate.pitchDeg)).toBeCloseTo(0, 6);
});

test.each([
  ['NaN', createSample(13_000, { ax: NaN })],
  ['infinite', createSample(13_000, { gz: Infinity })],
  ['beyond any sensor range', createSample(13_000, { az: 1e200 })],
  ['without a time', createSample(NaN)],
  ['repeated', createSample(12_980, { ax: 1 })],
  ['late', createSample(12_900, { ax: 1 })],
])('a sample that is %s is dropped without a trace', (_name, sample) => {
  const estimator = createRunningEstimator();

  expect(estimator.addSample(sample)).toBeNull();
  expect(estimator.addSample(createSample(13_000))).toEqual(
    createRunningEstimator().addSample(createSample(13_000)),
  );
});

test.each([
  ['a long gap', 60_000],
  ['a clock reset', 0],
])('after %s, the first sample reads the new attitude', (_name, t) => {
  const estimate = createRunningEstimator().addSample(createSample(t, getParkedFields(30, 0)));

  expect(estimate).toMatchObject({
    fy: expect.closeTo(0.5),
    rollDeg: expect.closeTo(30),
    phoneMovedAt: null,
  });
});

test('after restart, the first sample reads the new attitude whatever its time', () => {
  const estimator = createRunningEstimator();

  estimator.restart();

  expect(estimator.addSample(createSample(12_980, getParkedFields(0, -20)))?.pitchDeg).toBeCloseTo(
    -20,
  );
});

test('free fall takes fz below 0.3 g and is not a moved phone', () => {
  const estimate = feedConstant(createRunningEstimator(), 13_000, 14_000, { az: 0 }).at(-1)!;

  expect(estimate.fz).toBeLessThan(0.3);
  expect(estimate.phoneMovedAt).toBeNull();
});

describe('after arbitrary finite input', () => {
  const value = fc.oneof(fc.constant(0), fc.double({ min: -30, max: 30, noNaN: true }));
  const fields = fc.record({ ax: value, ay: value, az: value, gx: value, gy: value, gz: value });
  const segments = fc.array(
    fc.tuple(fields, fc.constantFrom(1, 20, 450), fc.integer({ min: 1, max: 40 })),
    { maxLength: 20 },
  );

  function feedSegments(estimator: MotionEstimator, segmentList: [object, number, number][]) {
    let t = 0;
    return segmentList.flatMap(([sampleFields, stepMs, count]) =>
      Array.from({ length: count }, () =>
        estimator.addSample(createSample((t += stepMs), sampleFields))!,
      ),
    );
  }

  test('every field is finite', () => {
    fc.assert(
      fc.property(segments, segmentList => {
        const estimates = feedSegments(new MotionEstimator(FLAT), segmentList);

        expect(
          estimates.filter(e => !Number.isFinite(e.fx + e.fy + e.fz + e.rollDeg + e.pitchDeg)),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a parked vehicle reads true again', () => {
    fc.assert(
      fc.property(segments, segmentList => {
        const estimator = new MotionEstimator(FLAT);
        const endMs = feedSegments(estimator, segmentList).at(-1)?.t ?? 0;

        const estimate = feedConstant(
          estimator,
          endMs + 20,
          endMs + 10_020,
          getParkedFields(30, 0),
        ).at(-1);

        expect(estimate).toMatchObject({
          fy: expect.closeTo(0.5),
          rollDeg: expect.closeTo(30, 0),
          pitchDeg: expect.closeTo(0, 0),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
