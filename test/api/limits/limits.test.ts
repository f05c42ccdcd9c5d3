import fc from 'fast-check';
import {
  calculateEffectiveCgHeightMm,
  calculateGripPct,
  calculateLimitAngleDeg,
  calculateTipAngleDeg,
  calculateTipLimits,
  calculateTipPct,
  getNearerLimit,
} from '../../../src/api/limits/limits';
import { GEOMETRY_RANGES, isRoofLoadHeightValid } from '../../../src/api/vehicles/vehicleSchema';

const PROPERTY_OPTIONS = { seed: 20_240_611, numRuns: 300 };
const ROUNDING = 1e-9;

const GEOMETRY = {
  trackMm: 1600,
  wheelbaseMm: 2800,
  cgHeightMm: 800,
  cgRearPct: 60,
  massKg: 2000,
  roofLoadKg: 0,
  roofLoadHeightMm: 0,
  liftMm: 0,
};

const anyGeometry = fc
  .record({
    trackMm: fc.integer(GEOMETRY_RANGES.trackMm),
    wheelbaseMm: fc.integer(GEOMETRY_RANGES.wheelbaseMm),
    cgHeightMm: fc.integer(GEOMETRY_RANGES.cgHeightMm),
    cgRearPct: fc.integer(GEOMETRY_RANGES.cgRearPct),
    massKg: fc.integer(GEOMETRY_RANGES.massKg),
    roofLoadKg: fc.integer({ ...GEOMETRY_RANGES.roofLoadKg, min: 1 }),
    roofLoadHeightMm: fc.integer(GEOMETRY_RANGES.roofLoadHeightMm),
    liftMm: fc.integer(GEOMETRY_RANGES.liftMm),
  })
  .filter(isRoofLoadHeightValid);
const anyHorizontalG = fc.double({ min: -2, max: 2, noNaN: true });
const anyForce = fc.record({
  fx: anyHorizontalG,
  fy: anyHorizontalG,
  fz: fc.double({ min: 0.3, max: 2, noNaN: true }),
});

function getTipPct(force: { fx: number; fy: number; fz: number }, geometry = GEOMETRY) {
  return calculateTipPct(force, calculateTipLimits(geometry));
}

describe('the effective centre of gravity', () => {
  test('rises by the lift', () => {
    expect(calculateEffectiveCgHeightMm({ ...GEOMETRY, liftMm: 50 })).toBe(850);
  });

  test('is the mass-weighted mean with a roof load, whose height already includes the lift', () => {
    const geometry = { ...GEOMETRY, liftMm: 100, roofLoadKg: 200, roofLoadHeightMm: 2000 };

    expect(calculateEffectiveCgHeightMm(geometry)).toBe(1000);
  });
});

describe('grip', () => {
  test.each([
    [0.85, 49.41],
    [0.25, 168],
  ])('0.42 g at μ = %d uses %d percent', (mu, expectedPct) => {
    expect(calculateGripPct({ fx: 0, fy: 0.42, fz: 1 }, mu)).toBeCloseTo(expectedPct);
  });

  test('combines braking and cornering as a vector', () => {
    expect(calculateGripPct({ fx: -0.3, fy: 0.4, fz: 1 }, 0.5)).toBeCloseTo(100);
  });

  test('is used twice as much when the wheels carry half the weight', () => {
    expect(calculateGripPct({ fx: 0, fy: 0.2, fz: 0.5 }, 0.8)).toBeCloseTo(50);
  });

  test('does not depend on the direction of the horizontal force', () => {
    fc.assert(
      fc.property(anyForce, ({ fx, fy, fz }) => {
        expect(calculateGripPct({ fx: Math.hypot(fx, fy), fy: 0, fz }, 0.6)).toBeCloseTo(
          calculateGripPct({ fx, fy, fz }, 0.6),
          6,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('tip', () => {
  test('has the limits track / 2h, rear distance / h and front distance / h', () => {
    expect(calculateTipLimits(GEOMETRY)).toEqual({
      lateral: 1,
      uphill: expect.closeTo(2.1),
      downhill: expect.closeTo(1.4),
    });
  });

  test.each([
    ['a side slope', { fx: 0, fy: 0.5, fz: 1 }, 50],
    ['a climb, about the rear axle', { fx: 0.7, fy: 0, fz: 1 }, 33.33],
    ['a descent, about the front axle', { fx: -0.7, fy: 0, fz: 1 }, 50],
    ['both at once, as the larger and not the sum', { fx: -0.7, fy: 0.6, fz: 1 }, 60],
  ])('measures %s', (_name, force, expectedPct) => {
    expect(getTipPct(force)).toBeCloseTo(expectedPct);
  });

  test('is the same to the left and to the right', () => {
    fc.assert(
      fc.property(anyGeometry, anyForce, (geometry, force) => {
        expect(getTipPct({ ...force, fy: -force.fy }, geometry)).toBe(getTipPct(force, geometry));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['roofLoadKg', 'roofLoadHeightMm', 'liftMm', 'cgHeightMm'] as const)(
    'never falls when %s rises',
    field => {
      fc.assert(
        fc.property(
          anyGeometry,
          anyForce,
          fc.integer({ min: 1, max: 300 }),
          (geometry, force, increase) => {
            const raisedPct = getTipPct(force, {
              ...geometry,
              [field]: geometry[field] + increase,
            });

            expect(raisedPct).toBeGreaterThanOrEqual(getTipPct(force, geometry) - ROUNDING);
          },
        ),
        PROPERTY_OPTIONS,
      );
    },
  );

  test('is 100% when parked at the tip angle', () => {
    fc.assert(
      fc.property(anyGeometry, geometry => {
        const angle = (calculateTipAngleDeg(geometry) * Math.PI) / 180;

        expect(
          getTipPct({ fx: 0, fy: Math.sin(angle), fz: Math.cos(angle) }, geometry),
        ).toBeCloseTo(100, 6);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [1, 45],
  [0.25, 14.04],
])('a force ratio of %d is a slope of %d°', (forceRatio, expectedDeg) => {
  expect(calculateLimitAngleDeg(forceRatio)).toBeCloseTo(expectedDeg);
});

test.each([
  [60, 40, 'grip'],
  [40, 60, 'tip'],
  [50, 50, 'grip'],
])('at %d of grip and %d of tip, %s is nearer', (gripPct, tipPct, expected) => {
  expect(getNearerLimit({ gripPct, tipPct })).toBe(expected);
});
