import * as v from 'valibot';
import { createSampleDrive } from '../../dev/sampleData/history';
import { driveSchema } from '../../src/api/drives/driveSchema';
import { CALIBRATED_VEHICLE } from '../fixtures/vehicle';

test('a sample drive is valid and peaks at peakPct', () => {
  const drive = v.parse(driveSchema, createSampleDrive(CALIBRATED_VEHICLE, { peakPct: 91 }));
  expect(Math.max(drive.peakGripPct, drive.peakTipPct)).toBeCloseTo(91);
});

test('a quiet sample drive has no moments', () => {
  expect(createSampleDrive(CALIBRATED_VEHICLE, { peakPct: 30 }).moments).toEqual([]);
});
