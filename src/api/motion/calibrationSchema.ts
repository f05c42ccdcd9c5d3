import * as v from 'valibot';
import { finiteNumberSchema, timestampSchema } from '../schemaPrimitives';

const UNIT_LENGTH_TOLERANCE = 0.1;

const vectorSchema = v.object({
  x: finiteNumberSchema,
  y: finiteNumberSchema,
  z: finiteNumberSchema,
});

export const calibrationSchema = v.object({
  /** Vehicle-up in phone axes. */
  gravityRef: v.pipe(
    vectorSchema,
    v.check(
      ({ x, y, z }) => Math.abs(Math.hypot(x, y, z) - 1) <= UNIT_LENGTH_TOLERANCE,
      'gravityRef must be a unit vector',
    ),
  ),
  /** In rad/s, in phone axes. */
  gyroBias: vectorSchema,
  capturedAt: timestampSchema,
});

export type Calibration = v.InferOutput<typeof calibrationSchema>;
