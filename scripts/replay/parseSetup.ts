import * as v from 'valibot';
import { SURFACES } from '../../src/api/limits/surfaces';
import { vehicleSchema } from '../../src/api/vehicles/vehicleSchema';

const setupSchema = v.object({
  vehicle: vehicleSchema,
  surface: v.picklist(SURFACES),
  wet: v.boolean(),
});

export type Setup = v.InferOutput<typeof setupSchema>;

/** Throws an Error whose message names the first invalid field. */
export function parseSetup(jsonText: string): Setup {
  const result = v.safeParse(setupSchema, JSON.parse(jsonText));
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? 'setup';
  throw new Error(issue.input === undefined ? `${field} is missing` : `${field}: ${issue.message}`);
}
