import { MomentSelector } from '../../../src/api/drives/MomentSelector';
import { createPoint } from './createPoint';

/** Each peak is [seconds, gripPct], with a return to 10% after it. */
function selectMoments(peaks: [number, number][]) {
  const selector = new MomentSelector();
  for (const [seconds, gripPct] of peaks) {
    selector.addPoint(createPoint(seconds * 1000, gripPct));
    selector.addPoint(createPoint(seconds * 1000 + 100, 10));
  }
  return selector.getMoments('drive').map(moment => [moment.elapsedMs / 1000, moment.gripPct]);
}

test('holds a peak at 50% and none below it', () => {
  expect(
    selectMoments([
      [0, 49.9],
      [20, 50],
    ]),
  ).toEqual([[20, 50]]);
});

test('holds peaks exactly 10 s apart, highest first', () => {
  expect(
    selectMoments([
      [0, 55],
      [10, 62],
    ]),
  ).toEqual([
    [10, 62],
    [0, 55],
  ]);
});

test.each([
  ['earlier', 70, 60, [0, 70]],
  ['later', 60, 70, [9.9, 70]],
])('keeps the higher, %s one of two peaks less than 10 s apart', (_, first, second, expected) => {
  expect(
    selectMoments([
      [0, first],
      [9.9, second],
    ]),
  ).toEqual([expected]);
});

test('a peak that is itself displaced does not displace another', () => {
  expect(
    selectMoments([
      [0, 60],
      [8, 70],
      [16, 80],
    ]),
  ).toEqual([
    [16, 80],
    [0, 60],
  ]);
});

test('keeps the five highest of thousands of peaks', () => {
  const peaks = Array.from({ length: 3000 }, (_, index): [number, number] => [
    index * 20,
    50 + ((index * 7) % 3000),
  ]);
  expect(selectMoments(peaks).map(([, pct]) => pct)).toEqual([3049, 3048, 3047, 3046, 3045]);
});

test('a noisy plateau of a minute is one moment', () => {
  const selector = new MomentSelector();
  for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 20) {
    selector.addPoint(createPoint(elapsedMs, 50.5 + 1.5 * Math.sin(elapsedMs / 300)));
  }
  expect(selector.getMoments('drive')).toHaveLength(1);
});

test('a slow descent from a peak adds no moment', () => {
  const selector = new MomentSelector();
  for (let seconds = 0; seconds < 60; seconds += 1) {
    selector.addPoint(createPoint(seconds * 1000, 110 - seconds));
  }
  expect(selector.getMoments('drive')).toMatchObject([{ gripPct: 110 }]);
});

test('a moment has the values and the surface of its peak', () => {
  const selector = new MomentSelector();
  selector.addPoint(createPoint(1200, 40, 168));
  expect(selector.getMoments('drive')).toEqual([
    {
      id: 'drive-1200',
      driveId: 'drive',
      at: 1_001_200,
      elapsedMs: 1200,
      gripPct: 40,
      tipPct: 168,
      rollDeg: 0,
      pitchDeg: 0,
      surface: 'gravel',
      wet: true,
      nearer: 'tip',
    },
  ]);
});
