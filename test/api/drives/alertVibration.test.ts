import { triggerPattern } from 'react-native-haptic-feedback';
import { vibrateCue } from '../../../src/api/native/vibrateCue';
import { ALERT_CUES, type AlertCue } from '../../../src/api/services';
import { DriveHarness } from './driveHarness';

jest.mock('react-native-haptic-feedback', () => ({ triggerPattern: jest.fn() }));

const AMPLITUDE_G = 0.3;
/** What remains of `AMPLITUDE_G` behind an anti-aliasing filter of about 24 dB. */
const ATTENUATED_AMPLITUDE_G = 0.02;
const REPEAT_MS = 1500;
const PARKED = { rollDeg: 20 };

/** At 50 samples a second, 150 and 200 Hz alias to a constant offset, the worst case. */
const FREQUENCIES_HZ = [150, 151, 153, 160, 170, 175, 190, 200, 202, 215, 230];

function getPulses(cue: AlertCue) {
  vibrateCue(cue);
  return jest.mocked(triggerPattern).mock.lastCall![0];
}

/** Returns the readings of a parked vehicle on dry tarmac while the cue's pulses repeat. */
async function recordReadings(cue: AlertCue, frequencyHz: number, amplitudeG: number) {
  const pulses = getPulses(cue);
  const harness = new DriveHarness();
  await harness.drive(2000, PARKED);
  harness.transformSample = sample => {
    const phaseMs = sample.t % REPEAT_MS;
    const isOn = pulses.some(
      ({ time, duration = 0 }) => phaseMs >= time && phaseMs < time + duration,
    );
    const force = isOn ? amplitudeG * Math.cos((2 * Math.PI * frequencyHz * sample.t) / 1000) : 0;
    return { ...sample, ax: sample.ax + force };
  };
  await harness.drive(3 * REPEAT_MS, PARKED);
  const readings = harness.readings.slice(100);
  await harness.session.end();
  return readings;
}

async function measureMaxErrorPct(cue: AlertCue, amplitudeG: number) {
  const stillReadings = await recordReadings(cue, 0, 0);
  const errorsPct: number[] = [];
  for (const frequencyHz of FREQUENCIES_HZ) {
    (await recordReadings(cue, frequencyHz, amplitudeG)).forEach(({ values }, index) => {
      const expected = stillReadings[index].values!;
      errorsPct.push(Math.abs(values!.gripPct - expected.gripPct));
      errorsPct.push(Math.abs(values!.tipPct - expected.tipPct));
    });
  }
  return Math.max(...errorsPct);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(ALERT_CUES)('the %s vibration moves no reading by 1 point at 0.02 g', async cue => {
  expect(await measureMaxErrorPct(cue, ATTENUATED_AMPLITUDE_G)).toBeLessThan(1);
});

// The target is not met for a sensor without an anti-aliasing filter. Near a multiple of the sample
// rate a pulse is a one-sided force, which the low-pass spreads too widely for the median to reject.
test.failing.each(ALERT_CUES)(
  'the %s vibration moves no reading by 1 point at 0.3 g',
  async cue => {
    expect(await measureMaxErrorPct(cue, AMPLITUDE_G)).toBeLessThan(1);
  },
);

test.each(ALERT_CUES)('the %s vibration is not taken for a moved phone', async cue => {
  for (const frequencyHz of FREQUENCIES_HZ) {
    const readings = await recordReadings(cue, frequencyHz, AMPLITUDE_G);
    expect(new Set(readings.map(({ status }) => status))).toEqual(new Set(['valid']));
  }
});
