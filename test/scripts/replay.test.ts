import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runReplay } from '../../scripts/replay/runReplay';
import { DriveHarness } from '../api/drives/driveHarness';
import { CALIBRATED_VEHICLE } from '../fixtures/vehicle';

const HEADER = 't_ms,ax,ay,az,gx,gy,gz';
const SETUP = { vehicle: CALIBRATED_VEHICLE, surface: 'tarmac', wet: false };
const FILE_NAMES = ['recording.csv', 'setup.json'];

/** fy / fz = 0.75: tip 75%, grip 0.75 / 0.85 = 88.24%, roll 36.87°. */
const SLOPE = '-0.6,0,0.8,0,0,0';
const SLOPE_VALUES = '88.24,75.00,36.87,0.00';
const LEVEL = '0,0,1,0,0,0';

let directory: string;

function createRows(startMs: number, endMs: number, cells: string) {
  return Array.from(
    { length: (endMs - startMs) / 20 },
    (_, index) => `${startMs + index * 20},${cells}`,
  );
}

function writeInput(rows: string[], setup: object = SETUP) {
  writeFileSync(join(directory, 'recording.csv'), [HEADER, ...rows].join('\n'));
  writeFileSync(join(directory, 'setup.json'), JSON.stringify(setup));
}

function replayRecording(output: string) {
  return runReplay([...FILE_NAMES, '--output', output], directory);
}

function spawnReplay() {
  const paths = FILE_NAMES.map(name => join(directory, name));
  return spawnSync('npm', ['run', '--silent', 'replay', '--', ...paths], { encoding: 'utf8' });
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'sidehill-replay-'));
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(directory, { recursive: true });
});

test('the command prints only the readings', () => {
  writeInput(createRows(0, 40, SLOPE));
  expect(spawnReplay()).toMatchObject({
    status: 0,
    stdout: `t_ms,status,grip_pct,tip_pct,roll_deg,pitch_deg\n0,valid,${SLOPE_VALUES}\n20,valid,${SLOPE_VALUES}\n`,
  });
});

test('the command reports a malformed file in one line and fails', () => {
  writeInput(['0,0,zero,1,0,0,0']);
  expect(spawnReplay()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^replay: .*recording\.csv: row 2, column ay: .*\n$/),
  });
});

test('dropped samples get rows: held, then settling, then empty', () => {
  writeInput([...createRows(0, 1000, SLOPE), ...createRows(1000, 4000, 'NaN,0,1,0,0,0')]);
  const rows = replayRecording('readings').split('\n');
  expect(rows).toHaveLength(201);
  expect(rows).toEqual(
    expect.arrayContaining([
      `1480,valid,${SLOPE_VALUES}`,
      `1500,settling,${SLOPE_VALUES}`,
      `3480,settling,${SLOPE_VALUES}`,
      '3500,noReading,,,,',
    ]),
  );
});

test('a gap in t_ms restarts the filters', () => {
  writeInput([...createRows(0, 1000, LEVEL), `5000,${SLOPE}`]);
  expect(replayRecording('readings').split('\n').at(-1)).toBe(`5000,valid,${SLOPE_VALUES}`);
});

test('a face-down phone has only the documented statuses, and no values', () => {
  writeInput(createRows(0, 3000, '0,0,-1,0,0,0'));
  const rows = replayRecording('readings').split('\n').slice(1);
  expect(rows.filter(row => !/^\d+,(settling|noReading),,,,$/.test(row))).toEqual([]);
  expect(rows.at(-1)).toBe('2980,noReading,,,,');
});

test('the summary has the moments that a drive session finds in the same samples', async () => {
  jest.useFakeTimers({ now: 20 });
  const harness = new DriveHarness();
  const rows: string[] = [];
  harness.transformSample = sample => {
    const { t, ax, ay, az, gx, gy, gz } = sample;
    rows.push([t, ax, ay, az, gx, gy, gz].join(','));
    return sample;
  };
  const script = (elapsedMs: number) => ({
    rollDeg: 30 * Math.sin(elapsedMs / 4000),
    washboardG: 0.3,
  });
  await harness.drive(30_000, script);
  await harness.withholdSamples(3000);
  await harness.drive(10_000, script);
  const { peakGripPct, peakTipPct, moments } = await harness.session.end();
  writeInput(rows);

  expect(moments.length).toBeGreaterThan(1);
  expect(JSON.parse(replayRecording('summary'))).toEqual({
    peakGripPct,
    peakTipPct,
    moments: moments.map(moment => ({ ...moment, id: expect.any(String), driveId: 'replay' })),
  });
});

test('calibration works on a setup without one', () => {
  writeInput(createRows(1000, 4000, LEVEL), {
    ...SETUP,
    vehicle: { ...CALIBRATED_VEHICLE, calibration: null },
  });
  expect(JSON.parse(replayRecording('calibration'))).toEqual({
    calibration: {
      gravityRef: { x: 0, y: 0, z: 1 },
      gyroBias: { x: 0, y: 0, z: 0 },
      capturedAt: 3000,
    },
    retryCount: 0,
    durationMs: 2000,
  });
});

test('a calibration that never succeeds is null', () => {
  writeInput(createRows(0, 3000, '0,0,0,0,0,0'));
  expect(JSON.parse(replayRecording('calibration'))).toMatchObject({
    calibration: null,
    durationMs: null,
  });
});

test('a setup may omit later fields and add unknown keys', () => {
  const laterFields = {
    bodyType: undefined,
    cgHeightSource: undefined,
    lastSurface: undefined,
    lastWet: undefined,
  };
  writeInput([`0,${SLOPE}`], {
    ...SETUP,
    note: 'day 2',
    vehicle: { ...CALIBRATED_VEHICLE, ...laterFields },
  });
  expect(replayRecording('readings')).toContain(SLOPE_VALUES);
});

test.each([
  ['vehicle.trackMm', { ...SETUP, vehicle: { ...CALIBRATED_VEHICLE, trackMm: 500 } }],
  ['vehicle.calibration', { ...SETUP, vehicle: { ...CALIBRATED_VEHICLE, calibration: null } }],
  ['surface', { ...SETUP, surface: 'ice' }],
  ['wet is missing', { ...SETUP, wet: undefined }],
])('an invalid setup names %s', (expectedMessage, setup) => {
  writeInput([`0,${LEVEL}`], setup);
  expect(() => replayRecording('readings')).toThrow(expectedMessage);
});

test('an unknown output is refused', () => {
  writeInput([`0,${LEVEL}`]);
  expect(() => replayRecording('moments')).toThrow('--output');
});
