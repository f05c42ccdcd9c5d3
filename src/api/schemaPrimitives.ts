import * as v from 'valibot';

export const finiteNumberSchema = v.pipe(v.number(), v.finite());

/** Wall-clock time in ms since the Unix epoch. */
export const timestampSchema = finiteNumberSchema;

export const idSchema = v.pipe(v.string(), v.nonEmpty());
