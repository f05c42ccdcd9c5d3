import fc from 'fast-check';
import { simulateDrive, type DriveScript } from '../../../dev/simulator/simulateDrive';
import { CalibrationCapture } from '../../../src/api/motion/CalibrationCapture';
import { getAngleBetweenDeg } from '../../../src/api/motion/vector';
import type { MotionSample } from '../../../src/api/services';
import { anyMount, createSample, expectWithin, PROPERTY_OPTIONS } from './support';

function simulateSamples(script: Partial<DriveScript>) {
  return simulateDrive({ durationS: 7, getInput: () => ({}), ...script }).frames.map(
    ({ sample }) => sample,
  );
}

function createConstantSamples(fields: Partial<MotionSample>, stepMs = 20) {
  return Array.from({ length: 7000 / stepMs }, (_, index) => createSample(index * stepMs, fields));
}

function captureAll(samples: MotionSample[]) {
  const capture = new CalibrationCapture();
  return samples.map(sample => capture.addSample(sample));
}

function captureSuccess(samples: MotionSample[]) {
  const progress = captureAll(samples).at(-1);
  if (progress?.status !== 'succeeded') {
    throw new Error(`Expected success, got ${JSON.stringify(progress)}`);
  }
  return progress;
}

describe('a still phone', () => {
  test('gives its gravity direction and gyroscope bias after 2 s', () => {
    const samples = createConstantSamples({ ay: 0.612, az: 0.816, gx: 0.01, gz: -0.02 });

    expect(captureSuccess(samples)).toEqual({
      status: 'succeeded',
      gravityRef: { x: 0, y: expect.closeTo(0.6, 6), z: expect.closeTo(0.8, 6) },
      gyroBias: { x: expect.closeTo(0.01, 6), y: 0, z: expect.closeTo(-0.02, 6) },
      retryCount: 0,
      durationMs: 2000,
    });
  });

  test('is half-way after 1 s', () => {
    expect(captureAll(createConstantSamples({}))[50]).toEqual({
      status: 'capturing',
      fraction: 0.5,
      retryCount: 0,
      retryReason: null,
    });
  });

  test('in an idling vehicle succeeds within 2.2 s and 0.3°, in any mount and at any rate', () => {
    fc.assert(
      fc.property(anyMount, fc.integer({ min: 35, max: 120 }), (mount, sampleRateHz) => {
        const drive = simulateDrive({
          mount,
          sampleRateHz,
          jitter: 0.05,
          durationS: 3,
          getInput: () => ({ engineG: 0.11 }),
        });

        const result = captureSuccess(drive.frames.map(({ sample }) => sample));

        expect(result.durationMs).toBeLessThanOrEqual(2200);
        expect(
          getAngleBetweenDeg(result.gravityRef, drive.mount.calibration.gravityRef),
        ).toBeLessThan(0.3);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('succeeds in spite of an occasional NaN', () => {
    const samples = createConstantSamples({}).map((sample, index) =>
      index % 10 === 5 ? { ...sample, ax: NaN } : sample,
    );

    expect(captureSuccess(samples).gravityRef).toEqual({ x: 0, y: 0, z: 1 });
  });
});

describe.each([
  ['shaken', simulateSamples({ getInput: () => ({ shakeG: 0.4 }) }), 'shaking'],
  [
    'swaying at 1 Hz',
    simulateSamples({ getInput: timeS => ({ longitudinalG: 0.05 * Math.sin(6.28 * timeS) }) }),
    'moving',
  ],
  [
    'tilting at 0.5°/s',
    simulateSamples({ getInput: timeS => ({ rollDeg: 0.5 * timeS }) }),
    'rotating',
  ],
  [
    'tilting at 1.5°/s',
    simulateSamples({ getInput: timeS => ({ pitchDeg: 1.5 * timeS }) }),
    'rotating',
  ],
  ['turning on a level table', createConstantSamples({ gz: 0.1 }), 'rotating'],
  ['all zero', createConstantSamples({ az: 0 }), 'implausibleGravity'],
  ['in m/s²', createConstantSamples({ az: 9.81 }), 'implausibleGravity'],
  ['NaN', createConstantSamples({ ax: NaN }), 'tooFewSamples'],
  ['without times', createConstantSamples({ t: NaN }), 'tooFewSamples'],
  ['stuck at one time', createConstantSamples({ t: 5 }), 'tooFewSamples'],
  ['sampled at 5 Hz', createConstantSamples({}, 200), 'tooFewSamples'],
])('input that is %s', (_name, samples, retryReason) => {
  test(`keeps retrying with the reason ${retryReason}`, () => {
    expect(captureAll(samples).at(-1)).toMatchObject({ status: 'capturing', retryReason });
  });

  test('counts about one retry every 2 s', () => {
    expectWithin(captureAll(samples).at(-1)!.retryCount, 3.5, 0.5);
  });
});

test('a capture succeeds within 2.5 s of the end of shaking', () => {
  const result = captureSuccess(
    simulateSamples({ getInput: timeS => ({ shakeG: timeS < 1.2 ? 0.4 : 0 }) }),
  );

  expect(result.retryCount).toBe(1);
  expectWithin(result.durationMs, 3450, 250);
});

test('samples before and after a gap are not mixed', () => {
  const before = createConstantSamples({}).slice(0, 75);
  const after = createConstantSamples({ ay: 1, az: 0 }).map(sample => ({
    ...sample,
    t: sample.t + 5000,
  }));

  expect(captureSuccess([...before, ...after]).gravityRef).toEqual({ x: 0, y: 1, z: 0 });
});
