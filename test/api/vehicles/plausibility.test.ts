import { getPlausibilityQuestions } from '../../../src/api/vehicles/plausibility';
import { LOADED_SUV } from './loadedSuv';

function getQuestionedFields(edits, storedVehicle) {
  return getPlausibilityQuestions({ ...LOADED_SUV, ...edits }, 'metric', storedVehicle).map(
    question => question.field,
  );
}

test('a lifted and loaded SUV is not questioned', () => {
  expect(getQuestionedFields({ liftMm: 150, roofLoadKg: 200, massKg: 3200 })).toEqual([]);
});

test.each([
  ['the roof height as the CG height', { cgHeightMm: 1780 }, 'cgHeightMm'],
  ['the minimum CG height on a pickup', { cgHeightMm: 300, bodyType: 'pickup' }, 'cgHeightMm'],
  ['a car’s CG height on a van', { cgHeightMm: 600, bodyType: 'highRoofVan' }, 'cgHeightMm'],
  ['a wheelbase as short as the track', { wheelbaseMm: 1900 }, 'trackMm'],
  ['pounds typed as kilograms', { massKg: 4654 }, 'massKg'],
  ['kilograms typed as pounds', { massKg: 958 }, 'massKg'],
  ['a front axle share of 25%', { cgRearPct: 25 }, 'cgRearPct'],
  ['inches of lift typed as millimetres', { liftMm: 3 }, 'liftMm'],
  ['a roof load below the roof', { roofLoadHeightMm: 1100 }, 'roofLoadHeightMm'],
])('questions %s', (_, edits, expectedField) => {
  expect(getQuestionedFields(edits)).toEqual([expectedField]);
});

test('a question quotes the value in the driver’s units', () => {
  const [question] = getPlausibilityQuestions({ ...LOADED_SUV, cgHeightMm: 300 }, 'imperial');
  expect(question.title).toBe('A centre of gravity at 11.8 in?');
});

test('a stored value is not questioned again', () => {
  const storedVehicle = { ...LOADED_SUV, cgHeightMm: 500 };
  expect(getQuestionedFields({ cgHeightMm: 500 }, storedVehicle)).toEqual([]);
});

test('a changed value is questioned although the stored one was too', () => {
  const storedVehicle = { ...LOADED_SUV, cgHeightMm: 500 };
  expect(getQuestionedFields({ cgHeightMm: 300 }, storedVehicle)).toEqual(['cgHeightMm']);
});
