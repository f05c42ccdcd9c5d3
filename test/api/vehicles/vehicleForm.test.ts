import fc from 'fast-check';
import { calculateTipAngleDeg } from '../../../src/api/limits/limits';
import {
  createVehicleForm,
  GEOMETRY_FIELDS,
  getFieldUnit,
  parseVehicleForm,
} from '../../../src/api/vehicles/vehicleForm';
import { GEOMETRY_RANGES, isRoofLoadHeightValid } from '../../../src/api/vehicles/vehicleSchema';
import { LOADED_SUV } from './loadedSuv';

const SEED = { seed: 20270111, numRuns: 500 };
const UNIT_SYSTEMS = ['metric', 'imperial'];

function parseEdits(edits, units = 'metric') {
  return parseVehicleForm({ ...createVehicleForm(LOADED_SUV, units), ...edits }, units);
}

const geometries = fc.record(
  Object.fromEntries(
    GEOMETRY_FIELDS.map(field => {
      const { min, max } = GEOMETRY_RANGES[field];
      return [field, fc.integer({ min: min * 1000, max: max * 1000 }).map(value => value / 1000)];
    }),
  ),
);

test('a blank form reports each required field', () => {
  const { errors } = parseVehicleForm(createVehicleForm(undefined, 'metric'), 'metric');
  expect(Object.keys(errors)).toEqual(['name', 'trackMm', 'wheelbaseMm', 'massKg', 'cgHeightMm']);
});

test('empty lift and roof load fields are zero', () => {
  const { details } = parseEdits({ liftMm: '', roofLoadKg: ' ', roofLoadHeightMm: '' });
  expect(details).toMatchObject({ liftMm: 0, roofLoadKg: 0, roofLoadHeightMm: 0 });
});

test('imperial text is stored in mm and kg', () => {
  const { details } = parseEdits({ liftMm: '2,5', roofLoadKg: '100' }, 'imperial');
  expect(details).toMatchObject({ liftMm: 63.5, roofLoadKg: 45.359 });
});

test('an error gives the range in the driver’s units', () => {
  expect(parseEdits({ trackMm: '1600' }, 'imperial').errors).toEqual({
    trackMm: 'Track width must be between 39.4 and 98.4 in.',
  });
});

test('a typed CG height loses the source of the preset', () => {
  expect(parseEdits({ cgHeightMm: '800' }).details.cgHeightSource).toBe('entered');
});

test.each(['', '300'])('a roof load at height %j is rejected', roofLoadHeightMm => {
  expect(parseEdits({ roofLoadHeightMm }).errors.roofLoadHeightMm).toContain('1000 and 4500 mm');
});

test('an unedited roof load height is rejected once the CG is lifted to it', () => {
  expect(parseEdits({ cgHeightMm: '1700', liftMm: '300' }).errors).toEqual({
    roofLoadHeightMm: 'Roof load height must be between 2001 and 4500 mm.',
  });
});

describe.each(UNIT_SYSTEMS)('in %s units', units => {
  test.each(GEOMETRY_FIELDS)('each printed bound of %s is accepted and stored in range', field => {
    const base = field === 'cgHeightMm' ? { roofLoadKg: '' } : {};
    const error = parseEdits({ ...base, [field]: 'x' }, units).errors[field];
    const [, ...bounds] = /between ([\d.]+) and ([\d.]+) /.exec(error);
    for (const bound of bounds) {
      const value = parseEdits({ ...base, [field]: bound }, units).details[field];
      expect(value).toBeGreaterThanOrEqual(GEOMETRY_RANGES[field].min);
      expect(value).toBeLessThanOrEqual(GEOMETRY_RANGES[field].max);
    }
  });

  test('saving an unedited form changes no stored value', () => {
    fc.assert(
      fc.property(geometries.filter(isRoofLoadHeightValid), geometry => {
        const details = { ...LOADED_SUV, ...geometry };
        expect(parseVehicleForm(createVehicleForm(details, units), units).details).toEqual(details);
      }),
      SEED,
    );
  });

  test('a typed value is shown as typed when the form is reopened', () => {
    const hundredths = fc.integer({ min: 1, max: 1500 });
    fc.assert(
      fc.property(fc.constantFrom('liftMm', 'roofLoadKg'), hundredths, (field, count) => {
        const text = String(count / 100);
        const { details } = parseEdits({ [field]: text }, units);
        expect(createVehicleForm(details, units)[field]).toBe(text);
      }),
      SEED,
    );
  });

  test('no accepted roof load raises the tip limit', () => {
    fc.assert(
      fc.property(geometries, geometry => {
        const texts = GEOMETRY_FIELDS.map(field => [
          field,
          (geometry[field] / getFieldUnit(field, units).scale).toFixed(1),
        ]);
        const { details } = parseEdits(Object.fromEntries(texts), units);
        fc.pre(details !== null);
        expect(isRoofLoadHeightValid(details)).toBe(true);
        expect(calculateTipAngleDeg(details)).toBeLessThanOrEqual(
          calculateTipAngleDeg({ ...details, roofLoadKg: 0 }),
        );
      }),
      SEED,
    );
  });
});
