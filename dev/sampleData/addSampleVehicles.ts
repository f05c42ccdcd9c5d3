import type { Calibration } from '../../src/api/motion/calibrationSchema';
import type { AppState } from '../../src/api/storage/createAppStore';
import { findPreset } from '../../src/api/vehicles/presets';
import { getPresetDetails } from '../../src/api/vehicles/vehicleForm';
import type { VehicleDetails } from '../../src/api/vehicles/vehicleSchema';
import { createSampleDrive, type SampleDriveOptions } from './history';

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

export function createPresetVehicle(
  presetName: string,
  changes: Partial<VehicleDetails>,
): VehicleDetails {
  const preset = findPreset(presetName);
  if (preset === undefined) {
    throw new Error(`No preset is named "${presetName}"`);
  }
  return { ...getPresetDetails(preset), ...changes };
}

/** A lifted 4x4 with past drives, a camper that tips before it slides, and an uncalibrated pickup. */
export async function addSampleVehicles(app: AppState, calibration: Calibration): Promise<void> {
  const rig = await app.addVehicle(
    createPresetVehicle('Toyota Land Cruiser 1991', {
      name: 'Weekend rig',
      liftMm: 50,
      roofLoadKg: 85,
      roofLoadHeightMm: 2100,
    }),
  );
  const camper = await app.addVehicle(
    createPresetVehicle('Mercedes Sprinter 144 4x4 (cargo)', {
      name: 'Camper',
      liftMm: 100,
      roofLoadKg: 150,
      roofLoadHeightMm: 3050,
    }),
  );
  await app.addVehicle(
    createPresetVehicle('Toyota Tacoma 2022', { name: 'Daily', tyreClass: 'allSeason' }),
  );
  await app.updateVehicle(rig.id, { calibration, lastSurface: 'rock' });
  await app.updateVehicle(camper.id, { calibration });

  const now = Date.now();
  const drives: SampleDriveOptions[] = [
    { startedAt: now - DAY_MS, durationMs: 42.3 * MINUTE_MS, peakPct: 78 },
    {
      startedAt: now - 6.9 * DAY_MS,
      durationMs: 131.7 * MINUTE_MS,
      peakPct: 91,
      conditions: [
        { surface: 'gravel', wet: true },
        { surface: 'mud', wet: true },
        { surface: 'sand', wet: false },
      ],
    },
    {
      startedAt: now - 15.2 * DAY_MS,
      durationMs: 18.4 * MINUTE_MS,
      peakPct: 34,
      conditions: [{ surface: 'tarmac', wet: false }],
    },
  ];
  for (const [index, options] of drives.entries()) {
    await app.saveDrive(createSampleDrive(rig, { ...options, seed: index + 1 }));
  }
}
