import { AlertRules } from '../../../src/api/drives/AlertRules';
import type { LimitUsage } from '../../../src/api/limits/limits';

/** Evaluates one usage every 100 ms, and returns each cue with its time. */
function collectCues(usages: Partial<LimitUsage>[], rules = new AlertRules()) {
  return usages.flatMap((usage, index) => {
    const cue = rules.evaluateUsage({ gripPct: 0, tipPct: 0, ...usage }, index * 100);
    return cue ? [`${cue} at ${index * 100}`] : [];
  });
}

function repeatUsages(count: number, ...usages: Partial<LimitUsage>[]) {
  return Array.from({ length: count }, () => usages).flat();
}

test.each(['grip', 'tip'])('%s cues follow the rounded number', limit => {
  const usages = [80.4, 80.5, 95.4, 95.5].map(pct => ({ [`${limit}Pct`]: pct }));
  expect(collectCues(usages)).toEqual([`${limit}Warning at 100`, `${limit}Danger at 300`]);
});

test.each(['grip', 'tip'])('%s wavering between 79 and 81 gives one cue', limit => {
  const usages = repeatUsages(50, { [`${limit}Pct`]: 81 }, { [`${limit}Pct`]: 79 });
  expect(collectCues(usages)).toEqual([`${limit}Warning at 0`]);
});

test('grip wavering between 94 and 96 gives one cue', () => {
  expect(collectCues(repeatUsages(50, { gripPct: 96 }, { gripPct: 94 }))).toEqual([
    'gripDanger at 0',
  ]);
});

test('tip wavering between 94 and 96 sounds no more often than steady red', () => {
  expect(collectCues(repeatUsages(10, { tipPct: 96 }, { tipPct: 94 }))).toEqual([
    'tipDanger at 0',
    'tipDanger at 1600',
  ]);
});

test('red tip repeats every 1.5 s until it ends', () => {
  expect(
    collectCues([...repeatUsages(35, { tipPct: 99 }), ...repeatUsages(50, { tipPct: 85 })]),
  ).toEqual(['tipDanger at 0', 'tipDanger at 1500', 'tipDanger at 3000']);
});

test('red grip sounds once however long it lasts', () => {
  expect(collectCues(repeatUsages(600, { gripPct: 120 }))).toEqual(['gripDanger at 0']);
});

test('falling from red to amber is silent', () => {
  expect(collectCues([{ gripPct: 99 }, { gripPct: 85 }])).toEqual(['gripDanger at 0']);
});

test('a level sounds again after the value has clearly left it', () => {
  expect(collectCues([{ gripPct: 85 }, { gripPct: 75 }, { gripPct: 85 }])).toEqual([
    'gripWarning at 0',
    'gripWarning at 200',
  ]);
});

test('only tip sounds when both reach the same level together', () => {
  expect(collectCues(repeatUsages(30, { gripPct: 90, tipPct: 85 }))).toEqual(['tipWarning at 0']);
});

test('red grip sounds after the cue of amber tip', () => {
  expect(collectCues(repeatUsages(30, { gripPct: 110, tipPct: 85 }))).toEqual([
    'tipWarning at 0',
    'gripDanger at 1000',
  ]);
});

test('grip does not interrupt red tip', () => {
  const usages = [
    ...repeatUsages(12, { tipPct: 99 }),
    ...repeatUsages(5, { gripPct: 120, tipPct: 99 }),
  ];
  expect(collectCues(usages)).toEqual(['tipDanger at 0', 'tipDanger at 1500']);
});

test('losing the reading gives one cue', () => {
  const rules = new AlertRules();
  collectCues([{}], rules);
  expect([rules.evaluateReadingLoss(), rules.evaluateReadingLoss()]).toEqual(['readingLost', null]);
});

test('a reading that never began is not lost', () => {
  expect(new AlertRules().evaluateReadingLoss()).toBeNull();
});

test('a level sounds again when the reading returns', () => {
  const rules = new AlertRules();
  collectCues([{ tipPct: 90 }], rules);
  rules.evaluateReadingLoss();
  expect(collectCues([{ tipPct: 90 }], rules)).toEqual(['tipWarning at 0']);
});
