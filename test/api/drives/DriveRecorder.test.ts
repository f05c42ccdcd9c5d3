import { DriveRecorder } from '../../../src/api/drives/DriveRecorder';
import { MAX_HANDLING_DETECTION_DELAY_MS } from '../../../src/api/motion/types';
import { createPoint } from './createPoint';

const MOVED_AT_MS = 5000;
const DETECTED_AT_MS = MOVED_AT_MS + MAX_HANDLING_DETECTION_DELAY_MS;

function recordHandling(pctBeforeHandling: number) {
  const recorder = new DriveRecorder();
  for (let elapsedMs = 0; elapsedMs <= DETECTED_AT_MS; elapsedMs += 20) {
    const realPct = elapsedMs === MOVED_AT_MS - 20 ? pctBeforeHandling : 10;
    recorder.addPoint(createPoint(elapsedMs, elapsedMs < MOVED_AT_MS ? realPct : 140));
  }
  return recorder;
}

test('drops everything since the phone moved, even after the longest detection delay', () => {
  const recorder = recordHandling(10);
  recorder.dropPointsFrom(MOVED_AT_MS);
  const summary = recorder.buildSummary('drive', DETECTED_AT_MS);
  expect(summary).toMatchObject({ peakGripPct: 10, moments: [] });
  expect(new Set(summary.timeline.gripPct.slice(10))).toEqual(new Set([null]));
});

test('keeps a real peak from the last sample before the phone moved', () => {
  const recorder = recordHandling(70);
  recorder.dropPointsFrom(MOVED_AT_MS);
  expect(recorder.buildSummary('drive', DETECTED_AT_MS).moments).toMatchObject([{ gripPct: 70 }]);
});

test('a summary includes pending points without making them final', () => {
  const recorder = recordHandling(10);
  expect(recorder.buildSummary('drive', DETECTED_AT_MS).peakGripPct).toBe(140);
  recorder.dropPointsFrom(MOVED_AT_MS);
  expect(recorder.buildSummary('drive', DETECTED_AT_MS)).toMatchObject({
    peakGripPct: 10,
    moments: [],
  });
});
