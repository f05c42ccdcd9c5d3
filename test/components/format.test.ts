import {
  formatCondition,
  formatDirection,
  formatDuration,
  formatPct,
} from '../../src/components/format';

test.each([
  [7900, '0:07'],
  [2_538_000, '42:18'],
  [3_765_000, '1:02:45'],
])('%d ms is shown as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('a percentage is capped at 150', () => {
  expect(formatPct(168)).toBe('~150%');
});

test('an angle that rounds to zero has no direction', () => {
  expect(formatDirection('roll', -0.4)).toBe('level');
});

test('sand is never called wet', () => {
  expect(formatCondition({ surface: 'sand', wet: true })).toBe('Sand');
});
