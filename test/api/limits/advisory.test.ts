import { getAdvisory, getAlertLevel, toDisplayPct } from '../../../src/api/limits/advisory';

test.each([
  [49.41, 49],
  [49.5, 50],
  [168, 150],
  [Infinity, 150],
])('%d is displayed as %d', (pct, expected) => {
  expect(toDisplayPct(pct)).toBe(expected);
});

test.each([
  [80.49, 'normal'],
  [80.5, 'warning'],
  [95.49, 'warning'],
  [95.5, 'danger'],
  [400, 'danger'],
])('the alert level at %d is %s', (pct, expected) => {
  expect(getAlertLevel(pct)).toBe(expected);
});

describe('getAdvisory', () => {
  test.each([
    [19.4, 19, 'Both limits far off.'],
    [19.5, 10, 'Slide comes first on mud.'],
    [10, 20, 'Tip is your nearer limit — watch the lean.'],
    [160, 170, 'Tip is your nearer limit — watch the lean.'],
  ])('at %d of grip and %d of tip it says: %s', (gripPct, tipPct, expected) => {
    expect(getAdvisory({ gripPct, tipPct }, 'mud').sentence).toBe(expected);
  });

  test.each([
    [120, 81, 'Tip is close too — a slide can end in a roll.'],
    [120, 80, null],
    [85, 90, null],
  ])('at %d of grip and %d of tip its second sentence is %s', (gripPct, tipPct, expected) => {
    expect(getAdvisory({ gripPct, tipPct }, 'rock').secondSentence).toBe(expected);
  });

  test('has the alert level of the nearer limit', () => {
    expect(getAdvisory({ gripPct: 85, tipPct: 97 }, 'rock').level).toBe('danger');
  });
});
