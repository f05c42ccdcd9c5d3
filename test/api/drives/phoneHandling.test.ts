import { interpolateKeyframes } from '../../../dev/simulator/keyframes';
import { connectAlerts } from '../../../src/api/drives/connectAlerts';
import { DEFAULT_SETTINGS } from '../../../src/api/settings/settingsSchema';
import { DriveHarness } from './driveHarness';

const HELD = { phonePitchDeg: 50, phoneRollDeg: 30, phoneYawDeg: 25, tremorDegPerS: 8 };

function pickUpPhone(elapsedMs: number) {
  const fraction = interpolateKeyframes(
    [
      [0, 0],
      [0.6, 1],
    ],
    elapsedMs / 1000,
  );
  return {
    ...HELD,
    phonePitchDeg: fraction * HELD.phonePitchDeg,
    phoneRollDeg: fraction * HELD.phoneRollDeg,
    phoneYawDeg: fraction * HELD.phoneYawDeg,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a phone that is picked up shows no digits', async () => {
  const harness = new DriveHarness();
  await harness.drive(3000);
  await harness.drive(2500, pickUpPhone);
  expect(harness.display).toMatchObject({ status: 'phoneMoved', gripPct: null });
});

test('picking the phone up to press End is no peak and no moment', async () => {
  const harness = new DriveHarness();
  await harness.drive(3000);
  await harness.drive(1500, pickUpPhone);
  const { peakGripPct, moments } = await harness.session.end();
  expect(peakGripPct).toBeLessThan(10);
  expect(moments).toEqual([]);
});

test('a save made during a pick-up is replaced when the pick-up is detected', async () => {
  const harness = new DriveHarness();
  await harness.drive(4620);
  await harness.drive(2500, pickUpPhone);
  const [periodicSave, replacement] = harness.savedDrives;
  expect(periodicSave.peakGripPct).toBeGreaterThan(2);
  expect(replacement.peakGripPct).toBeLessThan(1);
});

test('a phone that is picked up gives the lost cue once', async () => {
  const harness = new DriveHarness();
  const playTone = jest.fn();
  connectAlerts(harness.session, { playTone, vibrate: () => {} }, () => DEFAULT_SETTINGS);
  await harness.drive(3000);
  await harness.drive(5000, pickUpPhone);
  expect(playTone.mock.calls).toEqual([['readingLost']]);
});

describe('a drive that resumes with the phone in a hand', () => {
  const IN_HAND = { phonePitchDeg: 45, tremorDegPerS: 8 };

  async function resumeInHand(parked = {}) {
    const harness = new DriveHarness();
    const playTone = jest.fn();
    connectAlerts(harness.session, { playTone, vibrate: () => {} }, () => DEFAULT_SETTINGS);
    await harness.drive(3000, parked);
    harness.session.pause();
    await harness.withholdSamples(2000, { ...parked, ...IN_HAND });
    harness.session.resume();
    await harness.drive(4000, { ...parked, ...IN_HAND });
    return { harness, playTone };
  }

  test('records no peak', async () => {
    const { harness } = await resumeInHand();
    expect((await harness.session.end()).peakGripPct).toBeLessThan(5);
  });

  test('raises no limit alert', async () => {
    const { playTone } = await resumeInHand();
    expect(playTone.mock.calls).toEqual([['readingLost']]);
  });

  test.each([0, 22])('reads again once the phone is mounted, on a slope of %d°', async rollDeg => {
    const { harness } = await resumeInHand({ rollDeg });
    await harness.drive(1000, elapsedMs => ({
      ...IN_HAND,
      rollDeg,
      phonePitchDeg: 45 * (1 - elapsedMs / 1000),
    }));
    await harness.drive(4000, { rollDeg });
    expect(harness.display).toMatchObject({ status: 'valid', rollDeg });
  });
});

test('a real lean of 28° in 0.8 s is a moment', async () => {
  const harness = new DriveHarness();
  await harness.drive(3000);
  await harness.drive(1400, elapsedMs => ({
    rollDeg: interpolateKeyframes(
      [
        [0, 0],
        [0.8, 28],
      ],
      elapsedMs / 1000,
    ),
  }));
  const { moments } = await harness.session.end();
  // tan 28° = 0.532.
  expect(Math.abs(moments[0].tipPct - 53.2)).toBeLessThan(2);
});
