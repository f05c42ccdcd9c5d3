import * as v from 'valibot';
import type { VehicleGeometry } from '../limits/limits';
import { SURFACES } from '../limits/surfaces';
import { TYRE_CLASSES } from '../limits/tyreFriction';
import { calibrationSchema } from '../motion/calibrationSchema';
import { idSchema, timestampSchema } from '../schemaPrimitives';

export const BODY_TYPES = ['suv', 'pickup', 'highRoofVan'] as const;
export type BodyType = (typeof BODY_TYPES)[number];

/** `derived` is from NHTSA's static stability factor; `entered` was typed by the driver. */
const CG_HEIGHT_SOURCES = ['measured', 'derived', 'estimated', 'entered'] as const;
export type CgHeightSource = (typeof CG_HEIGHT_SOURCES)[number];

export interface Range {
  min: number;
  max: number;
}

export type GeometryField = keyof VehicleGeometry;

/** In the stored units. The range of `roofLoadHeightMm` applies only with a roof load. */
export const GEOMETRY_RANGES: Record<GeometryField, Range> = {
  trackMm: { min: 1000, max: 2500 },
  wheelbaseMm: { min: 1500, max: 6000 },
  cgHeightMm: { min: 300, max: 2000 },
  cgRearPct: { min: 20, max: 80 },
  massKg: { min: 500, max: 15000 },
  roofLoadKg: { min: 0, max: 500 },
  roofLoadHeightMm: { min: 1000, max: 4500 },
  liftMm: { min: 0, max: 400 },
};

/** A roof load at or below the lifted centre of gravity would raise the tip limit. */
export function isRoofLoadHeightValid(geometry: VehicleGeometry): boolean {
  const { roofLoadKg, roofLoadHeightMm, cgHeightMm, liftMm } = geometry;
  const minHeightMm = GEOMETRY_RANGES.roofLoadHeightMm.min;
  return (
    roofLoadKg === 0 || (roofLoadHeightMm >= minHeightMm && roofLoadHeightMm > cgHeightMm + liftMm)
  );
}

function createRangeSchema({ min, max }: Range) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const vehicleSchema = v.pipe(
  v.object({
    id: idSchema,
    name: v.pipe(v.string(), v.nonEmpty()),
    bodyType: v.optional(v.picklist(BODY_TYPES), 'suv'),
    trackMm: createRangeSchema(GEOMETRY_RANGES.trackMm),
    wheelbaseMm: createRangeSchema(GEOMETRY_RANGES.wheelbaseMm),
    cgHeightMm: createRangeSchema(GEOMETRY_RANGES.cgHeightMm),
    cgHeightSource: v.optional(v.picklist(CG_HEIGHT_SOURCES), 'entered'),
    cgRearPct: createRangeSchema(GEOMETRY_RANGES.cgRearPct),
    massKg: createRangeSchema(GEOMETRY_RANGES.massKg),
    roofLoadKg: createRangeSchema(GEOMETRY_RANGES.roofLoadKg),
    roofLoadHeightMm: createRangeSchema({ min: 0, max: GEOMETRY_RANGES.roofLoadHeightMm.max }),
    liftMm: createRangeSchema(GEOMETRY_RANGES.liftMm),
    tyreClass: v.picklist(TYRE_CLASSES),
    calibration: v.nullable(calibrationSchema),
    mountYawDeg: createRangeSchema({ min: -180, max: 180 }),
    lastSurface: v.optional(v.picklist(SURFACES), 'tarmac'),
    lastWet: v.optional(v.boolean(), false),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.forward(
    v.check(
      vehicle => isRoofLoadHeightValid(vehicle),
      'With a roof load, roofLoadHeightMm must be at least 1000 and above cgHeightMm + liftMm',
    ),
    ['roofLoadHeightMm'],
  ),
);

export type Vehicle = v.InferOutput<typeof vehicleSchema>;

/** The fields that the vehicle editor sets. */
export type VehicleDetails = VehicleGeometry &
  Pick<Vehicle, 'name' | 'bodyType' | 'cgHeightSource' | 'tyreClass'>;
