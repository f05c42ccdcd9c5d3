import { connectAlerts } from '../../../src/api/drives/connectAlerts';
import { PULSE_DURATION_MS, PULSE_START_TIMES_MS } from '../../../src/api/drives/vibrationPulses';
import type { AlertCue } from '../../../src/api/services';
import { DEFAULT_SETTINGS } from '../../../src/api/settings/settingsSchema';
import { DriveHarness, getRollForTipPct } from './driveHarness';

const AMPLITUDE_G = 0.3;
const MOTOR_DELAY_MS = 25;

/** At 50 samples a second, 150 and 200 Hz alias to a constant offset, the worst case. */
const FREQUENCIES_HZ = [150, 151, 153, 160, 175, 200, 202, 230];

/** Drives with alerts connected to a motor that shakes the accelerometer at `frequencyHz`. */
async function recordReadings(script, frequencyHz: number, vibrationEnabled = true) {
  const harness = new DriveHarness();
  let sampleTime = 0;
  let pulseTimes: number[] = [];
  function vibrate(cue: AlertCue) {
    pulseTimes = PULSE_START_TIMES_MS[cue].map(startMs => sampleTime + MOTOR_DELAY_MS + startMs);
  }
  connectAlerts(harness.session, { playTone() {}, vibrate }, () => ({
    ...DEFAULT_SETTINGS,
    vibrationEnabled,
  }));
  harness.transformSample = sample => {
    sampleTime = sample.t;
    const isOn = pulseTimes.some(time => sample.t >= time && sample.t < time + PULSE_DURATION_MS);
    const force = isOn ? AMPLITUDE_G * Math.cos((2 * Math.PI * frequencyHz * sample.t) / 1000) : 0;
    return { ...sample, ax: sample.ax + force };
  };
  await harness.drive(8000, script);
  const readings = harness.readings.filter(({ values }) => values !== null);
  await harness.session.end();
  return readings;
}

async function measureMaxError(script, frequencyHz: number, field: string) {
  const expectedReadings = await recordReadings(script, frequencyHz, false);
  const readings = await recordReadings(script, frequencyHz);
  expect(readings).toHaveLength(expectedReadings.length);
  return Math.max(
    ...readings.map(({ values }, index) =>
      Math.abs(values[field] - expectedReadings[index].values[field]),
    ),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(FREQUENCIES_HZ)('a motor at %d Hz', frequencyHz => {
  test.each([70, 85, 97])('moves tip by under 1 point when parked at %d percent', async tipPct => {
    const parked = { rollDeg: getRollForTipPct(tipPct) };
    expect(await measureMaxError(parked, frequencyHz, 'tipPct')).toBeLessThan(1);
  });

  test('moves roll by under 1° during a red tip alert', async () => {
    const parked = { rollDeg: getRollForTipPct(97) };
    expect(await measureMaxError(parked, frequencyHz, 'rollDeg')).toBeLessThan(1);
  });

  test('does not hide a lean that grows during the alert', async () => {
    const lean = (elapsedMs: number) => ({ rollDeg: 30 + Math.min(18, elapsedMs / 300) });
    expect(await measureMaxError(lean, frequencyHz, 'tipPct')).toBeLessThan(1.5);
  });

  test('does not hide a corner that tightens during the alert', async () => {
    const corner = (elapsedMs: number) => ({ lateralG: Math.min(1.1, 0.5 + elapsedMs / 10_000) });
    expect(await measureMaxError(corner, frequencyHz, 'tipPct')).toBeLessThan(2);
  });
});
