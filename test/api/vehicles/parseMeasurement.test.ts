import fc from 'fast-check';
import { parseMeasurement } from '../../../src/api/vehicles/parseMeasurement';

const SEED = { seed: 20270111 };
const TRACK_MM = { min: 1000, max: 2500 };
const LIFT_IN = { min: 0, max: 15.7 };
const MASS_LB = { min: 1102, max: 33069 };
const ROOF_LOAD_LB = { min: 0, max: 1102 };

describe('accepted notations', () => {
  test.each([
    '1600',
    ' 1600 ',
    '1,600',
    '1.600',
    '1 600',
    '1\u00a0600',
    '1\u202f600',
    "1'600",
    '1’600',
    '1600.',
    '1600,',
    '1,600.',
    '1600.0',
    '1.600,00',
    '01600',
    '１６００',
    '１，６００',
    '١٦٠٠',
    '١٬٦٠٠',
    '۱۶۰۰',
    '१६००',
    '\u200f1600',
  ])('reads %j as 1600 mm', text => {
    expect(parseMeasurement(text, TRACK_MM)).toEqual({ value: 1600 });
  });

  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['٢٫٥', 2.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['2.125', 2.125],
    ['0', 0],
  ])('reads %j as %d in', (text, value) => {
    expect(parseMeasurement(text, LIFT_IN)).toEqual({ value });
  });

  test.each(['4,850.5', '4.850,5', '4 850,5', "4'850.5"])('reads %j as 4850.5 lb', text => {
    expect(parseMeasurement(text, MASS_LB)).toEqual({ value: 4850.5 });
  });

  test('reads a leading zero group as a fraction', () => {
    expect(parseMeasurement('0.500', ROOF_LOAD_LB)).toEqual({ value: 0.5 });
  });
});

describe('unit suffixes', () => {
  test.each([
    ['12mm', 'mm'],
    ['12 MM', 'mm'],
    ['12"', 'in'],
    ['12 in.', 'in'],
    ['12 lbs', 'lb'],
    ['12 kg', 'kg'],
    ['12%', '%'],
  ] as const)('accepts %j in a field in %s', (text, unit) => {
    expect(parseMeasurement(text, { ...LIFT_IN, unit })).toEqual({ value: 12 });
  });

  test('rejects the suffix of another unit and names the expected one', () => {
    expect(parseMeasurement('2 in', { min: 0, max: 400, unit: 'mm', label: 'Lift' })).toEqual({
      error: 'Lift must be in millimetres, between 0 and 400 mm.',
    });
  });

  test.each(["6'", "5'10", '5\'10"'])('does not read the feet in %j as inches', text => {
    expect(parseMeasurement(text, { min: 0, max: 600, unit: 'in' }).value).toBeUndefined();
  });
});

describe('errors', () => {
  test.each([
    '',
    ' ',
    '.',
    '16o0',
    '1e3',
    '0x640',
    '-1600',
    '16 00',
    '1,6,00',
    '1..600',
    '1,600,0',
    '1600 1',
    '1600 mm',
    '160⁰',
    'Infinity',
    '999',
    '2501',
  ])('rejects %j and gives the range', text => {
    expect(parseMeasurement(text, TRACK_MM)).toEqual({
      error: expect.stringContaining('between 1000 and 2500'),
    });
  });

  test('names the field and the unit', () => {
    expect(parseMeasurement('500', { ...TRACK_MM, unit: 'mm', label: 'Track width' })).toEqual({
      error: 'Track width must be between 1000 and 2500 mm.',
    });
  });

  test.each(['1.100', '1,100'])('asks when both values of %j are in range', text => {
    expect(parseMeasurement(text, { ...ROOF_LOAD_LB, unit: 'lb' })).toEqual({
      error: 'Is that 1100 or 1.1 lb? Type the one you mean.',
    });
  });

  test('does not read a grouped value above max as a small fraction', () => {
    expect(parseMeasurement('1,200', ROOF_LOAD_LB)).toEqual({
      error: 'The value must be between 0 and 1102.',
    });
  });
});

describe('properties', () => {
  const notations = fc.constantFrom(
    ...[',', ' ', '\u00a0', "'", ''].map(group => ({ group, decimal: '.' })),
    ...['.', ' ', '\u202f', '’', ''].map(group => ({ group, decimal: ',' })),
  );

  test('every notation of a mass in range gives that mass', () => {
    const integers = fc.integer({ min: 1102, max: 33068 });
    const fractions = fc.stringMatching(/^\d{0,3}$/);
    fc.assert(
      fc.property(integers, fractions, notations, (integer, fraction, { group, decimal }) => {
        const grouped = String(integer).replace(/(\d{3})$/, `${group}$1`);
        const text = fraction === '' ? grouped : grouped + decimal + fraction;
        expect(parseMeasurement(text, MASS_LB)).toEqual({
          value: Number(`${integer}.${fraction}`),
        });
      }),
      SEED,
    );
  });

  test('a grouped roof load is never read as a thousandth of itself', () => {
    const loads = fc.integer({ min: 1000, max: 9999 });
    fc.assert(
      fc.property(loads, fc.constantFrom('.', ','), (load, group) => {
        const text = String(load).replace(/(\d{3})$/, `${group}$1`);
        expect(parseMeasurement(text, ROOF_LOAD_LB).value).toBeUndefined();
      }),
      SEED,
    );
  });

  test('any text gives an error or a value in range', () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d., ']{0,9}$/));
    fc.assert(
      fc.property(texts, text => {
        const { value, error } = parseMeasurement(text, ROOF_LOAD_LB);
        return value === undefined ? error.length > 0 : value >= 0 && value <= 1102;
      }),
      { ...SEED, numRuns: 2000 },
    );
  });
});
