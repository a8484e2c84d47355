import { z } from 'zod';

import { idSchema } from '../../lib/schemas.js';

export const idParamsSchema = z.object({ id: idSchema });

export function isUnique(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export function createIdListSchema(maxLength: number): z.ZodArray<typeof idSchema> {
  return z.array(idSchema).max(maxLength).refine(isUnique, 'must not repeat an id');
}

export function createRecordListSchema<RecordSchema extends z.ZodType<{ id: string }>>(
  recordSchema: RecordSchema,
  maxLength: number,
): z.ZodArray<RecordSchema> {
  return z
    .array(recordSchema)
    .max(maxLength)
    .refine((records) => isUnique(records.map(({ id }) => id)), 'must not repeat an id');
}
