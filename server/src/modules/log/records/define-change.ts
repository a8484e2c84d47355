import { z } from 'zod';

import { timeSchema } from '../../../lib/schemas.js';

export const timestampSchema = timeSchema;
export const nameSchema = z.string().max(200);
export const detailSchema = z.string().max(1000);
export const positionSchema = z.int().min(0).max(100_000);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const commonFields = { deletedAt: timestampSchema.nullable() };

type PartialShape<Shape extends z.ZodRawShape> = {
  [Field in keyof Shape]: z.ZodOptional<Shape[Field]>;
};

type ChangeSchema<RecordType extends string, Shape extends z.ZodRawShape> = z.ZodObject<
  {
    recordType: z.ZodLiteral<RecordType>;
    recordId: z.ZodUUID;
    fields: z.ZodObject<PartialShape<Shape & typeof commonFields>, z.core.$strict>;
    isInitial: z.ZodOptional<z.ZodBoolean>;
  },
  z.core.$strict
>;

/** Builds the schema of a change that writes any subset of `fields` to a `recordType` record. */
export function defineChange<RecordType extends string, Shape extends z.ZodRawShape>(
  recordType: RecordType,
  fields: Shape,
): ChangeSchema<RecordType, Shape> {
  const schemaName = recordType.charAt(0).toUpperCase() + recordType.slice(1);
  return z
    .strictObject({
      recordType: z.literal(recordType),
      recordId: z.uuid(),
      fields: z
        .strictObject({ ...fields, ...commonFields })
        .partial()
        .meta({ id: `${schemaName}Fields` }),
      isInitial: z
        .boolean()
        .optional()
        .describe('When true, a field is written only if no earlier entry wrote it.'),
    })
    .meta({ id: `${schemaName}Change` });
}
