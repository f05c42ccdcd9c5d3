import * as v from 'valibot';
import { LIMIT_KINDS } from '../limits/limits';
import { SURFACES } from '../limits/surfaces';
import { finiteNumberSchema, idSchema, timestampSchema } from '../schemaPrimitives';
import { vehicleSchema } from '../vehicles/vehicleSchema';

export const MAX_MOMENT_COUNT = 5;
export const MAX_BUCKET_COUNT = 240;

const nonNegativeSchema = v.pipe(finiteNumberSchema, v.minValue(0));

const conditionEntries = { surface: v.picklist(SURFACES), wet: v.boolean() };

const timeEntries = {
  at: timestampSchema,
  /** Drive time: since the first sample, without pauses. */
  elapsedMs: nonNegativeSchema,
};

const momentSchema = v.object({
  id: idSchema,
  driveId: idSchema,
  ...timeEntries,
  gripPct: nonNegativeSchema,
  tipPct: nonNegativeSchema,
  pitchDeg: finiteNumberSchema,
  rollDeg: finiteNumberSchema,
  ...conditionEntries,
  nearer: v.picklist(LIMIT_KINDS),
});

const surfaceLogEntrySchema = v.object({ ...timeEntries, ...conditionEntries });

function isBucketArray(input: unknown): boolean {
  return (
    Array.isArray(input) &&
    input.length <= MAX_BUCKET_COUNT &&
    input.every(pct => pct === null || Number.isFinite(pct))
  );
}

// One predicate for the array: buckets are most of the stored values, and a schema run for each
// would dominate start-up.
const bucketsSchema = v.custom<(number | null)[]>(
  isBucketArray,
  `Expected at most ${MAX_BUCKET_COUNT} finite numbers or nulls`,
);

/** The maximum per bucket in whole percent, or null where there was no valid reading. */
const timelineSchema = v.object({
  bucketMs: v.pipe(finiteNumberSchema, v.gtValue(0)),
  gripPct: bucketsSchema,
  tipPct: bucketsSchema,
});

/** Parsing a `Vehicle` with this schema copies its `VehicleDetails`. */
export const vehicleSnapshotSchema = v.pick(v.object(vehicleSchema.entries), [
  'name',
  'bodyType',
  'trackMm',
  'wheelbaseMm',
  'cgHeightMm',
  'cgHeightSource',
  'cgRearPct',
  'massKg',
  'roofLoadKg',
  'roofLoadHeightMm',
  'liftMm',
  'tyreClass',
]);

export const driveSchema = v.object({
  id: idSchema,
  vehicleId: idSchema,
  /** The vehicle as it was at the start. */
  vehicle: vehicleSnapshotSchema,
  /** A discarded drive is deleted, so it has no status. */
  status: v.picklist(['active', 'ended']),
  startedAt: timestampSchema,
  /** For an active drive, the time of its last saved sample. */
  endedAt: timestampSchema,
  /** Without pauses. */
  durationMs: nonNegativeSchema,
  /** Starts with the condition at the start of the drive. */
  surfaceLog: v.array(surfaceLogEntrySchema),
  peakGripPct: nonNegativeSchema,
  peakTipPct: nonNegativeSchema,
  /** Highest first. */
  moments: v.pipe(v.array(momentSchema), v.maxLength(MAX_MOMENT_COUNT)),
  timeline: timelineSchema,
});

export type Drive = v.InferOutput<typeof driveSchema>;
export type Moment = v.InferOutput<typeof momentSchema>;
export type SurfaceLogEntry = v.InferOutput<typeof surfaceLogEntrySchema>;
export type Timeline = v.InferOutput<typeof timelineSchema>;
