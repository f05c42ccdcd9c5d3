import { triggerPattern } from 'react-native-haptic-feedback';
import { vibrateCue } from '../../src/api/native/vibrateCue';
import { ALERT_CUES } from '../../src/api/services';

jest.mock('react-native-haptic-feedback', () => ({ triggerPattern: jest.fn() }));

const MEDIAN_WINDOW_MS = 500;

function capturePattern(cue) {
  vibrateCue(cue);
  const [pulses, options] = triggerPattern.mock.lastCall;
  return { pulses, options };
}

test.each(ALERT_CUES)('no pulse of %s lasts over 60 ms', cue => {
  const { pulses } = capturePattern(cue);

  expect(pulses.length).toBeGreaterThan(0);
  expect(Math.max(...pulses.map(pulse => pulse.duration))).toBeLessThanOrEqual(60);
});

test.each(ALERT_CUES)('%s fills less than half of any median window', cue => {
  const { pulses } = capturePattern(cue);

  const activeDurationsMs = pulses.map(first =>
    pulses
      .filter(pulse => pulse.time >= first.time && pulse.time < first.time + MEDIAN_WINDOW_MS)
      .reduce((sum, pulse) => sum + pulse.duration, 0),
  );

  expect(Math.max(...activeDurationsMs)).toBeLessThan(MEDIAN_WINDOW_MS / 2);
});

test('every cue has its own rhythm', () => {
  const rhythms = ALERT_CUES.map(cue => String(capturePattern(cue).pulses.map(({ time }) => time)));

  expect(new Set(rhythms).size).toBe(ALERT_CUES.length);
});

test('the ringer mode does not mute a cue', () => {
  expect(capturePattern('tipDanger').options.ignoreAndroidSystemSettings).toBe(true);
});

test('the long iOS fallback vibration is off', () => {
  expect(capturePattern('tipDanger').options.enableVibrateFallback).toBe(false);
});
