import { connectAlerts } from '../../../src/api/drives/connectAlerts';
import { DEFAULT_SETTINGS } from '../../../src/api/settings/settingsSchema';
import { DriveHarness, getRollForTipPct } from './driveHarness';

const RED_TIP = { rollDeg: getRollForTipPct(98) };

function connectHarness() {
  const harness = new DriveHarness();
  const settings = { ...DEFAULT_SETTINGS };
  const tones: string[] = [];
  const vibrations: string[] = [];
  const disconnect = connectAlerts(
    harness.session,
    { playTone: cue => tones.push(cue), vibrate: cue => vibrations.push(cue) },
    () => settings,
  );
  return { harness, settings, tones, vibrations, disconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [true, true],
  [true, false],
  [false, true],
  [false, false],
])('obeys soundEnabled %s and vibrationEnabled %s', async (soundEnabled, vibrationEnabled) => {
  const { harness, settings, tones, vibrations } = connectHarness();
  Object.assign(settings, { soundEnabled, vibrationEnabled });
  await harness.drive(1000, RED_TIP);
  expect(tones).toEqual(soundEnabled ? ['tipDanger'] : []);
  expect(vibrations).toEqual(vibrationEnabled ? ['tipDanger'] : []);
});

test('pausing, resuming and ending are silent', async () => {
  const { harness, tones } = connectHarness();
  await harness.drive(1000);
  harness.session.pause();
  await harness.drive(5000, RED_TIP);
  await harness.drive(3000);
  harness.session.resume();
  await harness.drive(1000);
  await harness.session.end();
  expect(tones).toEqual([]);
});

test('a long stall gives the lost cue once', async () => {
  const { harness, tones } = connectHarness();
  await harness.drive(1000);
  await harness.withholdSamples(10_000);
  expect(tones).toEqual(['readingLost']);
});

test('a brief stall is silent', async () => {
  const { harness, tones } = connectHarness();
  await harness.drive(1000);
  await harness.withholdSamples(1000);
  await harness.drive(1000);
  expect(tones).toEqual([]);
});

test('sensors that become unavailable give the lost cue', async () => {
  const { harness, tones } = connectHarness();
  await harness.drive(1000);
  harness.listener?.onUnavailable();
  expect(tones).toEqual(['readingLost']);
});

test('a change to a slicker surface sounds at once', async () => {
  const { harness, tones } = connectHarness();
  await harness.drive(1000, { rollDeg: 20 });
  harness.session.setCondition({ surface: 'mud', wet: true });
  expect(tones).toEqual(['gripDanger']);
});

test('nothing plays after disconnecting', async () => {
  const { harness, tones, disconnect } = connectHarness();
  disconnect();
  await harness.drive(1000, RED_TIP);
  expect(tones).toEqual([]);
});
