import { TimelineBuilder } from '../../../src/api/drives/TimelineBuilder';

test('keeps the maximum of each bucket, and null where there was no reading', () => {
  const builder = new TimelineBuilder();
  builder.addUsage(0, { gripPct: 30.4, tipPct: 5 });
  builder.addUsage(499, { gripPct: 20, tipPct: 9 });
  builder.addUsage(1000, { gripPct: 0, tipPct: 0 });
  expect(builder.buildTimeline(1700)).toEqual({
    bucketMs: 500,
    gripPct: [30, null, 0, null],
    tipPct: [9, null, 0, null],
  });
});

test('a 12-hour drive fits 240 buckets and keeps a brief peak at its time', () => {
  const builder = new TimelineBuilder();
  for (let elapsedMs = 0; elapsedMs <= 43_200_000; elapsedMs += 1000) {
    builder.addUsage(elapsedMs, { gripPct: elapsedMs === 600_000 ? 97 : 10, tipPct: 5 });
  }
  const { bucketMs, gripPct } = builder.buildTimeline(43_200_000);
  expect(bucketMs).toBe(256_000);
  expect(gripPct).toEqual([10, 10, 97, ...new Array(166).fill(10)]);
});
