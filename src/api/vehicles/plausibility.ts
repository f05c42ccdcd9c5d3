import type { VehicleGeometry } from '../limits/limits';
import type { UnitSystem } from '../settings/settingsSchema';
import { formatLength, formatMass } from './units';
import type { BodyType, GeometryField, Range, VehicleDetails } from './vehicleSchema';

// Each bound lies well outside the presets. docs/vehicle-data.md compares them.
const MIN_STABILITY_FACTOR = 0.7;
const MAX_STABILITY_FACTORS: Record<BodyType, number> = {
  suv: 1.5,
  pickup: 1.4,
  highRoofVan: 1.2,
};
const WHEELBASE_TO_TRACK_RATIO: Range = { min: 1.25, max: 3.2 };
const MASS_PER_FOOTPRINT_KG_M2: Range = { min: 230, max: 900 };
const FRONT_AXLE_SHARE_PCT: Range = { min: 35, max: 70 };
const MIN_LIFT_MM = 10;
const MIN_ROOF_TO_CG_HEIGHT_RATIO = 1.8;

/** A value that is in range but unlike any real vehicle. The texts are for the driver. */
export interface PlausibilityQuestion {
  field: GeometryField;
  title: string;
  message: string;
}

type Subject = VehicleGeometry & Pick<VehicleDetails, 'bodyType'>;
type Check = (vehicle: Subject, units: UnitSystem) => PlausibilityQuestion | null;

function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

const checkProportions: Check = ({ trackMm, wheelbaseMm }, units) =>
  isWithin(wheelbaseMm / trackMm, WHEELBASE_TO_TRACK_RATIO)
    ? null
    : {
        field: 'trackMm',
        title: `A ${formatLength(trackMm, units)} track on a ${formatLength(wheelbaseMm, units)} wheelbase?`,
        message: 'Most wheelbases are about twice the track width. Check both.',
      };

const checkMass: Check = ({ massKg, trackMm, wheelbaseMm }, units) =>
  isWithin(massKg / ((trackMm * wheelbaseMm) / 1e6), MASS_PER_FOOTPRINT_KG_M2)
    ? null
    : {
        field: 'massKg',
        title: `A kerb mass of ${formatMass(massKg, units)}?`,
        message: 'That is unusual for a vehicle of this size. Check kilograms against pounds.',
      };

const checkAxleShare: Check = ({ cgRearPct }) =>
  isWithin(cgRearPct, FRONT_AXLE_SHARE_PCT)
    ? null
    : {
        field: 'cgRearPct',
        title: `A centre of gravity ${cgRearPct}% from the rear axle?`,
        message: 'On most vehicles it is 45 to 60% of the wheelbase. If you don’t know, use 50.',
      };

const checkCgHeight: Check = ({ trackMm, cgHeightMm, bodyType }, units) => {
  const stabilityFactor = trackMm / (2 * cgHeightMm);
  const title = `A centre of gravity at ${formatLength(cgHeightMm, units)}?`;
  if (stabilityFactor < MIN_STABILITY_FACTOR) {
    const message =
      'That is very high for this track width. Is it the roof height? The centre of gravity is at about 40% of that.';
    return { field: 'cgHeightMm', title, message };
  }
  if (stabilityFactor > MAX_STABILITY_FACTORS[bodyType]) {
    const message =
      'That is very low for this kind of vehicle. If it is wrong, Sidehill will show more margin than you have.';
    return { field: 'cgHeightMm', title, message };
  }
  return null;
};

const checkLift: Check = ({ liftMm }, units) =>
  liftMm === 0 || liftMm >= MIN_LIFT_MM
    ? null
    : {
        field: 'liftMm',
        title: `A lift of only ${formatLength(liftMm, units)}?`,
        message: 'Check the unit: a 2 inch lift is 51 mm.',
      };

const checkRoofLoadHeight: Check = (vehicle, units) => {
  const { roofLoadKg, roofLoadHeightMm, cgHeightMm, liftMm, trackMm } = vehicle;
  // An implausibly high `cgHeightMm` has its own question, and must not raise this one too.
  const plausibleCgHeightMm = Math.min(cgHeightMm, trackMm / 2);
  const minHeightMm = MIN_ROOF_TO_CG_HEIGHT_RATIO * plausibleCgHeightMm + liftMm;
  return roofLoadKg === 0 || roofLoadHeightMm >= minHeightMm
    ? null
    : {
        field: 'roofLoadHeightMm',
        title: `A roof load at ${formatLength(roofLoadHeightMm, units)}?`,
        message:
          'That looks lower than the roof. Measure from the ground to the middle of the load.',
      };
};

const CHECKS = [
  checkProportions,
  checkMass,
  checkAxleShare,
  checkCgHeight,
  checkLift,
  checkRoofLoadHeight,
];

/** Omits the questions that `storedVehicle` also raises, because the driver has answered them. */
export function getPlausibilityQuestions(
  vehicle: Subject,
  units: UnitSystem,
  storedVehicle?: Subject,
): PlausibilityQuestion[] {
  return CHECKS.flatMap(check => {
    const question = check(vehicle, units);
    const answeredQuestion = storedVehicle && check(storedVehicle, units);
    return question === null || question.title === answeredQuestion?.title ? [] : [question];
  });
}
