import { KalmanState } from '../../../src/api/motion/attitude/KalmanState';
import { LowPassFilter } from '../../../src/api/motion/filters/LowPassFilter';
import { MedianFilter } from '../../../src/api/motion/filters/MedianFilter';
import { SpikeLimiter } from '../../../src/api/motion/filters/SpikeLimiter';
import { expectWithin } from './support';

function measureGain(frequencyHz: number, sampleRateHz: number) {
  const filter = new LowPassFilter(2);
  const outputs = Array.from({ length: 10 * sampleRateHz }, (_, index) =>
    filter.update(
      Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
      index === 0 ? 0 : 1 / sampleRateHz,
    ),
  );
  return Math.max(...outputs.slice(5 * sampleRateHz));
}

describe('LowPassFilter', () => {
  test.each([31, 50, 104, 200])('is 3 dB down at its cutoff at %d Hz', sampleRateHz => {
    expectWithin(measureGain(2, sampleRateHz), Math.SQRT1_2, 0.02);
  });

  test('passes under 5% of a 9 Hz vibration', () => {
    expect(measureGain(9, 50)).toBeLessThan(0.05);
  });

  test('starts from the first sample', () => {
    expect(new LowPassFilter(2).update(0.7, 0)).toBe(0.7);
  });
});

describe('MedianFilter', () => {
  function filterValues(values: number[], stepMs: number) {
    const filter = new MedianFilter(500);
    return values.map((value, index) => filter.update(value, index * stepMs));
  }

  test('takes the median of the values so far, without padding', () => {
    expect(filterValues([4, 2, 100], 20)).toEqual([4, 3, 4]);
  });

  test('measures its window in time, not in samples', () => {
    expect(filterValues([9, 9, 9, 1, 1], 200)).toEqual([9, 9, 9, 9, 1]);
  });
});

describe('SpikeLimiter', () => {
  test('passes a step of 0.42 g', () => {
    expect(new SpikeLimiter().update(0.42, 0, 0.02)).toBe(0.42);
  });

  test('clips a single spike to 0.5 g from the baseline', () => {
    expect(new SpikeLimiter().update(4, 1, 0.02)).toBe(1.5);
  });

  test('passes a step of 1.5 g after 0.2 s', () => {
    const limiter = new SpikeLimiter();
    const outputs = Array.from({ length: 11 }, () => limiter.update(1.5, 0, 0.02));

    expect(outputs.at(-1)).toBe(1.5);
  });
});

describe('KalmanState', () => {
  test('a measurement as certain as the state moves it half-way and halves its variance', () => {
    const state = new KalmanState(1);
    state.reset(0, 10, 2);

    state.observe([[0, 1]], 20, 4);

    expect([state.getMean(0), state.getVariance(0)]).toEqual([15, 2]);
  });

  test('measuring a position corrects the speed that it is coupled to', () => {
    const state = new KalmanState(2);
    state.reset(1, 0, 1);
    state.couple(0, 1, 2);

    state.observe([[0, 1]], 6, 0);

    expect(state.getMean(1)).toBe(3);
  });
});
