import fc from 'fast-check';
import { DigitStabilizer } from '../../../src/api/drives/DigitStabilizer';
import type { ReadingValues } from '../../../src/api/drives/reading';
import { getAlertLevel } from '../../../src/api/limits/advisory';
import { createValues } from './createPoint';

/** Returns the digits after each of `sampleCount` readings, 20 ms apart. */
function stabilizeReadings(
  sampleCount: number,
  getValues: (index: number) => Partial<ReadingValues>,
) {
  const stabilizer = new DigitStabilizer();
  return Array.from({ length: sampleCount }, (_, index) =>
    stabilizer.getDigits({
      t: index * 20,
      status: 'valid',
      values: createValues(getValues(index)),
    }),
  );
}

function countDistinct(items: unknown[]) {
  return new Set(items.map(item => JSON.stringify(item))).size;
}

test('digits change five times a second', () => {
  expect(countDistinct(stabilizeReadings(50, index => ({ gripPct: index })))).toBe(5);
});

test('a change of alert level shows at once', () => {
  const digits = stabilizeReadings(3, index => ({ tipPct: [80, 81, 96][index] }));
  expect(digits.map(({ tipPct }) => tipPct)).toEqual([80, 81, 96]);
});

test('percentages are capped at 150', () => {
  expect(stabilizeReadings(1, () => ({ gripPct: 168 }))[0].gripPct).toBe(150);
});

test('a slightly negative angle is 0, not -0', () => {
  expect(stabilizeReadings(1, () => ({ rollDeg: -0.2 }))[0].rollDeg).toBe(0);
});

test.each([30.5, 80.5, 95.5])('noise around %d changes no digit once it has settled', pct => {
  const digits = stabilizeReadings(3000, index => {
    const noise = Math.sin(index / 7);
    return { gripPct: pct + 0.7 * noise, tipPct: pct - 0.7 * noise, rollDeg: 14.5 + 0.2 * noise };
  });
  const settledDigits = digits
    .slice(200)
    .map(({ gripPct, tipPct, rollDeg }) => [gripPct, tipPct, rollDeg]);
  expect(countDistinct(settledDigits)).toBe(1);
});

test('the nearer limit does not flicker on level ground', () => {
  const digits = stabilizeReadings(500, index => ({
    gripPct: 0.2 + 0.1 * Math.sin(index),
    tipPct: 0.2,
  }));
  expect(countDistinct(digits)).toBe(1);
});

test('a value that overshoots settles on its exact rounding', () => {
  const digits = stabilizeReadings(200, index => ({ gripPct: index < 20 ? 49.9 : 49.4 }));
  expect(digits[199].gripPct).toBe(49);
});

test('a lasting change of one point is shown', () => {
  const digits = stabilizeReadings(400, index => ({ gripPct: index < 200 ? 40 : 41 }));
  expect(digits[399].gripPct).toBe(41);
});

test('the nearer limit is known when both digits are capped', () => {
  expect(stabilizeReadings(1, () => ({ gripPct: 160, tipPct: 190 }))[0].nearer).toBe('tip');
});

test('the alert level shown is never lower than the true one', () => {
  const levels = ['normal', 'warning', 'danger'];
  const offsets = fc.array(fc.double({ min: -1.4, max: 1.4, noNaN: true }), { minLength: 200 });
  fc.assert(
    fc.property(fc.constantFrom(80, 95), offsets, (thresholdPct, offsetsPct) => {
      const values = offsetsPct.map(offsetPct => thresholdPct + offsetPct);
      return stabilizeReadings(values.length, index => ({ tipPct: values[index] })).every(
        ({ tipPct }, index) =>
          levels.indexOf(getAlertLevel(tipPct!)) >= levels.indexOf(getAlertLevel(values[index])),
      );
    }),
    { seed: 1 },
  );
});
