import {
  formatFieldText,
  formatLength,
  formatMass,
  getUnit,
} from '../../../src/api/vehicles/units';

test.each([
  ['metric', '85 kg'],
  ['imperial', '187 lb'],
])('85 kg in %s units is %s', (units, expectedText) => {
  expect(formatMass(85, units)).toBe(expectedText);
});

test.each([
  [1600.2, 'metric', '1600 mm'],
  [1600, 'imperial', '63 in'],
  [760, 'imperial', '29.9 in'],
])('%d mm in %s units is %s', (lengthMm, units, expectedText) => {
  expect(formatLength(lengthMm, units)).toBe(expectedText);
});

test('a field shows a typed quarter inch unrounded', () => {
  expect(formatFieldText(57.15, getUnit('length', 'imperial'))).toBe('2.25');
});
