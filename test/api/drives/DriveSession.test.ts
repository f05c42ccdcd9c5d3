import * as v from 'valibot';
import { driveSchema } from '../../../src/api/drives/driveSchema';
import { CALIBRATED_VEHICLE, VEHICLE_DETAILS } from '../../fixtures/vehicle';
import { DriveHarness, getRollForTipPct } from './driveHarness';

const START_TIME = Date.UTC(2027, 0, 10, 9);
const HOUR_MS = 3_600_000;

/** On dry tarmac, where μ is 0.85. */
function getSlopeForGripPct(gripPct: number) {
  return { rollDeg: getRollForTipPct(gripPct * 0.85) };
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

describe('readings', () => {
  test('the status is starting until the first sample', () => {
    expect(new DriveHarness().display).toMatchObject({ status: 'starting', gripPct: null });
  });

  test('a vehicle without calibration is refused', () => {
    const vehicle = { ...CALIBRATED_VEHICLE, calibration: null };
    expect(() => new DriveHarness({ vehicle })).toThrow('vehicle.calibration is null');
  });

  test('a 20° side slope shows the values of the formulas', async () => {
    const harness = new DriveHarness();
    await harness.drive(3000, { rollDeg: 20 });
    // tan 20° = 0.364, against μ = 0.85 and SSF = 1.
    expect(harness.display).toMatchObject({
      status: 'valid',
      gripPct: 43,
      tipPct: 36,
      rollDeg: 20,
      pitchDeg: 0,
      nearer: 'grip',
    });
    expect(harness.readings.at(-1)?.values?.lateralRatio).toBeCloseTo(0.364, 2);
  });

  test('a change of surface recomputes grip without a new sample', async () => {
    const harness = new DriveHarness();
    await harness.drive(3000, { rollDeg: getRollForTipPct(42) });
    harness.session.setCondition({ surface: 'mud', wet: true });
    expect(harness.display).toMatchObject({ gripPct: 150, condition: { surface: 'mud' } });
    expect(Math.abs(harness.readings.at(-1)!.values!.gripPct - 168)).toBeLessThan(1);
  });

  test('a new mount applies to the following samples', async () => {
    const harness = new DriveHarness();
    const input = { rollDeg: 10, mount: { yawDeg: 90, leanBackDeg: 90, rotationDeg: 0 } };
    await harness.drive(1000, input);
    harness.session.setMount({ calibration: CALIBRATED_VEHICLE.calibration!, mountYawDeg: 90 });
    await harness.drive(2000, input);
    expect(harness.display).toMatchObject({ rollDeg: 10, pitchDeg: 0 });
  });

  test('parked on a rounding boundary with the engine on, only the clock changes', async () => {
    const harness = new DriveHarness();
    const input = { rollDeg: getRollForTipPct(30.5), engineG: 0.1 };
    await harness.drive(4000, input);
    const listener = jest.fn();
    harness.session.display.subscribe(listener);
    await harness.drive(30_000, input);
    expect(listener).toHaveBeenCalledTimes(30);
  });
});

describe('reading status', () => {
  test('a stall holds the last reading as settling', async () => {
    const harness = new DriveHarness();
    await harness.drive(3000, { rollDeg: 20 });
    await harness.withholdSamples(700);
    expect(harness.display).toMatchObject({ status: 'settling', gripPct: 43 });
  });

  test('after 2 s of settling there is no stale number', async () => {
    const harness = new DriveHarness();
    await harness.drive(3000, { rollDeg: 20 });
    await harness.withholdSamples(2700);
    expect(harness.display).toMatchObject({
      status: 'noReading',
      noReadingCause: 'stalled',
      gripPct: null,
      rollDeg: null,
      nearer: null,
    });
    expect(harness.readings.at(-1)).toMatchObject({ status: 'noReading', values: null });
  });

  test('the first reading after a stall shows the new attitude', async () => {
    const harness = new DriveHarness();
    await harness.drive(1000);
    await harness.withholdSamples(3000, { rollDeg: 20 });
    await harness.drive(20, { rollDeg: 20 });
    expect(harness.display).toMatchObject({ status: 'valid', noReadingCause: null, rollDeg: 20 });
  });

  test.each([
    ['non-finite samples', { ax: NaN }],
    ['samples with a frozen time', { t: 1000 }],
  ])('%s are a stall', async (_, fault) => {
    const harness = new DriveHarness();
    await harness.drive(1000);
    harness.transformSample = sample => ({ ...sample, ...fault });
    await harness.drive(3000);
    expect(harness.display).toMatchObject({ status: 'noReading', noReadingCause: 'stalled' });
  });

  test('only non-finite samples from the start end in no reading', async () => {
    const harness = new DriveHarness();
    harness.transformSample = sample => ({ ...sample, gz: Infinity });
    await harness.drive(3000);
    expect(harness.display).toMatchObject({ status: 'noReading', noReadingCause: 'stalled' });
  });

  test('low vertical force is settling, then no reading', async () => {
    const harness = new DriveHarness();
    await harness.drive(1000);
    await harness.drive(1000, { verticalG: -0.9 });
    expect(harness.display.status).toBe('settling');
    await harness.drive(2000, { verticalG: -0.9 });
    expect(harness.display).toMatchObject({
      status: 'noReading',
      noReadingCause: 'lowVerticalForce',
    });
  });

  test('a face-down phone never has values', async () => {
    const harness = new DriveHarness();
    await harness.drive(3000, { phoneRollDeg: 180 });
    expect(new Set(harness.readings.map(({ values }) => values))).toEqual(new Set([null]));
  });
});

describe('pause', () => {
  test('stops the sensors, withdraws the reading and saves', async () => {
    const harness = new DriveHarness();
    await harness.drive(1020);
    harness.session.pause();
    expect(harness.listener).toBeNull();
    expect(harness.display).toMatchObject({ status: 'paused', gripPct: null });
    expect(harness.savedDrives).toMatchObject([{ status: 'active', durationMs: 1000 }]);
  });

  test('paused time is not part of the duration', async () => {
    const harness = new DriveHarness();
    await harness.drive(3020);
    harness.session.pause();
    await harness.withholdSamples(60_000);
    harness.session.resume();
    await harness.drive(2020);
    expect(harness.display.elapsedSeconds).toBe(5);
    expect(await harness.session.end()).toMatchObject({
      durationMs: 5000,
      endedAt: START_TIME + 65_020,
    });
  });

  test('resuming shows the length of the pause for 6 s', async () => {
    const harness = new DriveHarness();
    await harness.drive(1000);
    harness.session.pause();
    await harness.withholdSamples(42_000);
    harness.session.resume();
    await harness.drive(5900);
    expect(harness.display.lastPauseMs).toBe(42_000);
    await harness.drive(200);
    expect(harness.display.lastPauseMs).toBeNull();
  });

  test('a paused drive leaves the sensors to their next owner', async () => {
    const motionSource = { start: jest.fn(), stop: jest.fn() };
    const { session } = new DriveHarness({ motionSource });
    session.pause();
    session.pause();
    await session.end();
    expect(motionSource.stop).toHaveBeenCalledTimes(1);
  });

  test('unavailable sensors lose nothing, and resume tries again', async () => {
    const harness = new DriveHarness();
    await harness.drive(2000, getSlopeForGripPct(62));
    harness.listener?.onUnavailable();
    expect(harness.display.status).toBe('unavailable');
    expect(harness.savedDrives.at(-1)?.moments).toHaveLength(1);
    harness.session.resume();
    await harness.drive(100);
    expect(harness.display.status).toBe('valid');
  });

  test('a drive whose sensors never delivered is not saved', async () => {
    const harness = new DriveHarness();
    await harness.withholdSamples(3000);
    harness.listener?.onUnavailable();
    expect(harness.savedDrives).toEqual([]);
  });
});

describe('the recorded drive', () => {
  test('is valid, and holds the vehicle as it was at the start', async () => {
    const harness = new DriveHarness();
    await harness.drive(2000, getSlopeForGripPct(62));
    const drive = await harness.session.end();
    expect(v.parse(driveSchema, drive)).toEqual(drive);
    expect(drive.vehicle).toEqual(VEHICLE_DETAILS);
  });

  test('peaks of 62% and 55% are two moments, the second still in progress at End', async () => {
    const harness = new DriveHarness();
    await harness.drive(2000, getSlopeForGripPct(62));
    await harness.drive(12_000);
    await harness.drive(1800, getSlopeForGripPct(55));
    const { moments } = await harness.session.end();
    expect(moments).toHaveLength(2);
    expect(Math.abs(moments[0].gripPct - 62)).toBeLessThan(1.5);
    expect(Math.abs(moments[1].gripPct - 55)).toBeLessThan(1.5);
  });

  test('a minute parked on a slope is one moment, also across a pause', async () => {
    const harness = new DriveHarness();
    const input = { ...getSlopeForGripPct(70), engineG: 0.1 };
    await harness.drive(30_000, input);
    harness.session.pause();
    harness.session.resume();
    await harness.drive(30_000, input);
    expect((await harness.session.end()).moments).toHaveLength(1);
  });

  test('a bump in the first sample sets no peak', async () => {
    const harness = new DriveHarness();
    await harness.drive(20, { longitudinalG: 0.6 });
    await harness.drive(3000);
    expect((await harness.session.end()).peakGripPct).toBeLessThan(10);
  });

  test('each change of surface is logged once', async () => {
    const harness = new DriveHarness();
    await harness.drive(2020);
    harness.session.setCondition({ surface: 'mud', wet: true });
    harness.session.setCondition({ surface: 'mud', wet: true });
    expect((await harness.session.end()).surfaceLog).toEqual([
      { at: START_TIME, elapsedMs: 0, surface: 'tarmac', wet: false },
      { at: START_TIME + 2000, elapsedMs: 2000, surface: 'mud', wet: true },
    ]);
  });

  test('a stall counts as drive time and leaves a gap in the timeline', async () => {
    const harness = new DriveHarness();
    await harness.drive(2000);
    await harness.withholdSamples(2000);
    await harness.drive(2000);
    const { durationMs, timeline } = await harness.session.end();
    expect(durationMs).toBe(5980);
    expect(timeline.gripPct.slice(4, 8)).toEqual([null, null, null, null]);
  });

  test.each([HOUR_MS, -HOUR_MS])('a wall-clock jump of %d ms changes no duration', async jumpMs => {
    const harness = new DriveHarness();
    await harness.drive(1020);
    jest.setSystemTime(Date.now() + jumpMs);
    await harness.drive(1000);
    harness.session.pause();
    harness.session.resume();
    await harness.drive(1020);
    const { durationMs, startedAt, endedAt } = await harness.session.end();
    expect(durationMs).toBe(3000);
    expect(endedAt - startedAt).toBeGreaterThanOrEqual(3000);
  });

  test('a source whose clock restarts does not shorten the drive', async () => {
    const harness = new DriveHarness();
    await harness.drive(5020);
    harness.transformSample = sample => ({ ...sample, t: sample.t - 5000 });
    await harness.drive(1020);
    expect((await harness.session.end()).durationMs).toBe(6000);
  });
});

describe('saving', () => {
  test('the drive is saved within every 5 s, up to its last sample', async () => {
    const harness = new DriveHarness();
    await harness.drive(16_000);
    expect(harness.savedDrives.map(drive => drive.durationMs)).toEqual([4760, 9560, 14_360]);
  });

  test('a failing save is shown while the drive goes on, until one succeeds', async () => {
    const saveDrive = jest.fn().mockRejectedValueOnce(new Error('Disk full'));
    const harness = new DriveHarness({ saveDrive });
    await harness.drive(6000);
    expect(harness.display).toMatchObject({ status: 'valid', isSaveFailing: true });
    await harness.drive(5000);
    expect(harness.display.isSaveFailing).toBe(false);
  });

  test('a slow store gets no backlog of saves', async () => {
    const saveDrive = jest.fn(() => new Promise<void>(() => {}));
    await new DriveHarness({ saveDrive }).drive(30_000);
    expect(saveDrive).toHaveBeenCalledTimes(1);
  });

  test('end resolves with the drive when the save fails', async () => {
    const harness = new DriveHarness({ saveDrive: () => Promise.reject(new Error('Disk full')) });
    await harness.drive(1020);
    expect(await harness.session.end()).toMatchObject({ status: 'ended', durationMs: 1000 });
  });

  test('ending twice saves once', async () => {
    const harness = new DriveHarness();
    await harness.drive(1000);
    const [first, second] = await Promise.all([harness.session.end(), harness.session.end()]);
    expect(harness.savedDrives).toEqual([first]);
    expect(second).toBe(first);
  });

  test('an ended drive has no timer and cannot be resumed', async () => {
    const harness = new DriveHarness();
    harness.session.pause();
    harness.session.resume();
    await harness.session.end();
    harness.session.resume();
    expect(harness.listener).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });
});
