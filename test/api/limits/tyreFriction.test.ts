import { SURFACES } from '../../../src/api/limits/surfaces';
import {
  getFrictionCoefficient,
  hasWetFriction,
  TYRE_CLASSES,
} from '../../../src/api/limits/tyreFriction';

test.each([
  ['tarmac', 0.85, 0.65],
  ['gravel', 0.6, 0.55],
  ['rock', 0.7, 0.5],
  ['sand', 0.45, 0.45],
  ['mud', 0.3, 0.25],
  ['snow', 0.25, 0.25],
] as const)('all-terrain tyres on %s have %d dry and %d wet', (surface, dryMu, wetMu) => {
  expect(getFrictionCoefficient('allTerrain', { surface, wet: false })).toBe(dryMu);
  expect(getFrictionCoefficient('allTerrain', { surface, wet: true })).toBe(wetMu);
});

test('only sand and snow have no wet coefficient', () => {
  expect(SURFACES.filter(surface => !hasWetFriction(surface))).toEqual(['sand', 'snow']);
});

describe.each(TYRE_CLASSES)('%s tyres', tyreClass => {
  test('lose grip when wet on exactly the surfaces that have a wet coefficient', () => {
    const slickerSurfaces = SURFACES.filter(
      surface =>
        getFrictionCoefficient(tyreClass, { surface, wet: true }) <
        getFrictionCoefficient(tyreClass, { surface, wet: false }),
    );

    expect(slickerSurfaces).toEqual(SURFACES.filter(hasWetFriction));
  });

  test('have coefficients from 0.1 to 1', () => {
    const coefficients = SURFACES.flatMap(surface =>
      [false, true].map(wet => getFrictionCoefficient(tyreClass, { surface, wet })),
    );

    expect(Math.min(...coefficients)).toBeGreaterThanOrEqual(0.1);
    expect(Math.max(...coefficients)).toBeLessThanOrEqual(1);
  });
});
