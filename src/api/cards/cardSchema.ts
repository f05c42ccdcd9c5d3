import * as v from 'valibot';
import { idSchema, timestampSchema } from '../schemaPrimitives';

export const cardSchema = v.object({
  id: idSchema,
  momentId: idSchema,
  driveId: idSchema,
  vehicleId: idSchema,
  /** The file name. `CardImageStore.getUri` resolves it, since the directory can move. */
  imageUri: v.pipe(v.string(), v.nonEmpty()),
  createdAt: timestampSchema,
});

export type Card = v.InferOutput<typeof cardSchema>;

export function getCardFileName(cardId: string): string {
  return `${cardId}.png`;
}
