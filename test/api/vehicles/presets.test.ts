import * as v from 'valibot';
import { calculateTipLimits } from '../../../src/api/limits/limits';
import { estimateCgHeightMm } from '../../../src/api/vehicles/estimateCgHeightMm';
import { getPlausibilityQuestions } from '../../../src/api/vehicles/plausibility';
import { findPreset, VEHICLE_PRESETS } from '../../../src/api/vehicles/presets';
import {
  createVehicleForm,
  getPresetDetails,
  parseVehicleForm,
} from '../../../src/api/vehicles/vehicleForm';
import { vehicleSchema } from '../../../src/api/vehicles/vehicleSchema';

/** At NHTSA's two decimals, recovered from the source table's track and CG height. */
const STATIC_STABILITY_FACTORS = {
  'Chevrolet Colorado 2022': 1.16,
  'Chevrolet Silverado 1500 2022': 1.18,
  'Chevrolet Tahoe 2022': 1.15,
  'Ford Bronco 2-door': 1.11,
  'Ford Bronco 4-door': 1.11,
  'Ford Bronco Sport': 1.22,
  'Ford F-150 SuperCrew 2022': 1.19,
  'Ford F-250 Crew Cab 2022': 1.08,
  'Ford Ranger 2022 (North America)': 1.11,
  'Ford Transit high roof (passenger)': 0.98,
  'Jeep Gladiator': 1.1,
  'Jeep Grand Cherokee 2017': 1.23,
  'Jeep Wrangler 4xe': 1.16,
  'Jeep Wrangler JK 2-door': 1.09,
  'Jeep Wrangler JK 4-door': 1.09,
  'Jeep Wrangler JL 2-door': 1.09,
  'Jeep Wrangler JL 4-door': 1.1,
  'Lexus GX 460': 1.11,
  'Mercedes Sprinter 144 4x4 (passenger)': 0.87,
  'Nissan Frontier 2022': 1.17,
  'Nissan Xterra 2012': 1.11,
  'Ram 1500 Crew Cab 2022': 1.18,
  'Subaru Crosstrek 2022': 1.26,
  'Subaru Forester 2022': 1.23,
  'Subaru Outback 2017': 1.22,
  'Subaru Outback 2022': 1.2,
  'Toyota 4Runner 2022': 1.12,
  'Toyota FJ Cruiser': 1.1,
  'Toyota RAV4 2022': 1.26,
  'Toyota Tacoma 2012': 1.19,
  'Toyota Tacoma 2022': 1.19,
  'Toyota Tundra 2017': 1.18,
  'Toyota Tundra 2022': 1.2,
};

function getPresetNames(source) {
  return VEHICLE_PRESETS.filter(preset => preset.cgHeightSource === source).map(({ name }) => name);
}

test('there are 48 presets with distinct names', () => {
  expect(new Set(VEHICLE_PRESETS.map(preset => preset.name)).size).toBe(48);
});

test('the 33 derived presets are those with a static stability factor', () => {
  expect(getPresetNames('derived')).toEqual(Object.keys(STATIC_STABILITY_FACTORS));
  expect(getPresetNames('derived')).toHaveLength(33);
});

test.each(Object.entries(STATIC_STABILITY_FACTORS))(
  '%s reproduces a static stability factor of %d',
  (name, factor) => {
    expect(calculateTipLimits(getPresetDetails(findPreset(name))).lateral).toBeCloseTo(factor, 2);
  },
);

test.each(['metric', 'imperial'])('every preset passes the %s form unchanged', units => {
  for (const details of VEHICLE_PRESETS.map(getPresetDetails)) {
    const form = createVehicleForm(details, units);
    expect(parseVehicleForm(form, units)).toEqual({ details, errors: {} });
  }
});

test('every preset is storable with the largest roof load and lift', () => {
  const record = { id: 'a', calibration: null, mountYawDeg: 0, createdAt: 0, updatedAt: 0 };
  const invalidPresets = VEHICLE_PRESETS.filter(
    preset =>
      !v.is(vehicleSchema, {
        ...getPresetDetails(preset),
        ...record,
        roofLoadKg: 500,
        liftMm: 400,
      }),
  );
  expect(invalidPresets).toEqual([]);
});

test('no preset is questioned, even with a roof load', () => {
  const questions = VEHICLE_PRESETS.flatMap(preset =>
    getPlausibilityQuestions({ ...getPresetDetails(preset), roofLoadKg: 100 }, 'metric'),
  );
  expect(questions).toEqual([]);
});

test.each([
  ['suv', 1900, 760],
  ['pickup', 1815, 726],
  ['highRoofVan', 2830, 1047],
])('a %s with a %d mm roof has an estimated CG height of %d mm', (bodyType, roofMm, expectedMm) => {
  expect(estimateCgHeightMm(bodyType, roofMm)).toBe(expectedMm);
});

test('an estimated preset takes its CG height from the estimator', () => {
  expect(findPreset('Suzuki Jimny JB74 3-door')).toMatchObject({
    roofHeightMm: 1725,
    cgHeightMm: 690,
    cgHeightSource: 'estimated',
  });
});
