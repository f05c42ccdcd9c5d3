import type { TyreClass } from '../limits/tyreFriction';
import type { BodyType, CgHeightSource, GeometryField } from './vehicleSchema';

export const TYRE_CLASS_LABELS: Record<TyreClass, string> = {
  summer: 'Summer',
  allSeason: 'All-season',
  highwayTerrain: 'Highway-terrain',
  allTerrain: 'All-terrain',
  ruggedTerrain: 'Rugged-terrain',
  mudTerrain: 'Mud-terrain',
  winter: 'Winter',
  studdedWinter: 'Studded winter',
};

export const TYRE_CLASS_DESCRIPTIONS: Record<TyreClass, string> = {
  summer: 'Road tyres for warm weather, with no M+S mark.',
  allSeason: 'Road tyres marked M+S, as on most crossovers.',
  highwayTerrain: 'H/T: the ribbed road tread on most new trucks.',
  allTerrain: 'A/T: interlocking blocks for road and trail.',
  ruggedTerrain: 'R/T: between all-terrain and mud-terrain.',
  mudTerrain: 'M/T: big lugs with wide gaps between them.',
  winter: 'Soft, finely slit tread with the snowflake mark.',
  studdedWinter: 'Winter tyres with metal studs.',
};

export const BODY_TYPE_LABELS: Record<BodyType, string> = {
  suv: 'SUV',
  pickup: 'Pickup',
  highRoofVan: 'High-roof van',
};

export const CG_HEIGHT_SOURCE_LABELS: Record<CgHeightSource, string> = {
  measured: 'Measured by NHTSA',
  derived: 'Derived from NHTSA’s rating',
  estimated: 'Estimated from the roof height',
  entered: 'Entered by you',
};

export const GEOMETRY_FIELD_LABELS: Record<GeometryField, string> = {
  trackMm: 'Track width',
  wheelbaseMm: 'Wheelbase',
  cgHeightMm: 'Centre of gravity height',
  cgRearPct: 'Distance from rear axle',
  massKg: 'Kerb mass',
  roofLoadKg: 'Roof load',
  roofLoadHeightMm: 'Roof load height',
  liftMm: 'Lift',
};

/** What to measure, in one line. */
export const GEOMETRY_FIELD_HINTS: Record<GeometryField, string> = {
  trackMm: 'Middle of the left tyre to middle of the right.',
  wheelbaseMm: 'Front wheel centre to rear wheel centre.',
  cgHeightMm: 'From the ground, at stock height without lift.',
  cgRearPct: 'Of the wheelbase. A 57/43 weight split is 57.',
  massKg: 'The whole vehicle, without the roof load.',
  roofLoadKg: 'The rack and everything that it carries.',
  roofLoadHeightMm: 'From the ground to the middle of the load.',
  liftMm: 'Height gained from suspension and taller tyres.',
};
