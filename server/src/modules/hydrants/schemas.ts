import { z } from 'zod';

import { createTextSchema, idSchema } from '../../lib/schemas.js';
import { latitudeSchema, longitudeSchema } from '../log/records/define-change.js';
import { FILE_ERROR_CODES } from '../preplans/errors.js';

export const HYDRANT_LIMITS = {
  maxGpm: 10_000,
  maxLabelLength: 60,
  maxAddressLength: 300,
  maxCommentLength: 500,
};

const flowColorSchema = z
  .enum(['blue', 'green', 'orange', 'red', 'gray'])
  .meta({ id: 'FlowColor', description: 'The NFPA 291 class; gray is untested.' });

const hydrantFields = {
  label: createTextSchema(HYDRANT_LIMITS.maxLabelLength),
  address: createTextSchema(HYDRANT_LIMITS.maxAddressLength),
  comment: createTextSchema(HYDRANT_LIMITS.maxCommentLength),
  lat: latitudeSchema,
  lon: longitudeSchema,
  gpm: z.int().min(1).max(HYDRANT_LIMITS.maxGpm).nullable(),
  isInService: z.boolean(),
};

export const hydrantSchema = z
  .object({ id: z.uuid(), ...hydrantFields, flowColor: flowColorSchema })
  .meta({ id: 'Hydrant' });

export const hydrantListSchema = z
  .object({ hydrants: z.array(hydrantSchema) })
  .meta({ id: 'HydrantList' });

export const hydrantPatchSchema = z
  .strictObject(hydrantFields)
  .partial()
  .meta({ id: 'HydrantPatch' });

export const hydrantParamsSchema = z.object({ hydrantId: idSchema });

const columnSchema = z.string().nullable();

const columnMappingSchema = z
  .object({
    lat: columnSchema,
    lon: columnSchema,
    gpm: columnSchema,
    label: columnSchema,
    address: columnSchema,
    status: columnSchema,
    comments: z.array(z.string()).max(20),
  })
  .meta({ id: 'ColumnMapping' });

/** A multipart field is text, so the mapping travels as JSON. */
export const mappingFieldSchema = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue({ code: 'custom', message: 'must be a ColumnMapping as JSON' });
      return z.NEVER;
    }
  })
  .pipe(columnMappingSchema)
  .meta({ type: 'string', description: 'A ColumnMapping as JSON. Detected when omitted.' });

const rowErrorCodeSchema = z
  .enum([
    'missingPosition',
    'invalidPosition',
    'projectedPosition',
    'swappedPosition',
    'missingFlow',
    'invalidFlow',
    'ambiguousFlow',
    'flowTooHigh',
    'tooManyValues',
    'notAPoint',
    'invalidGeometry',
  ])
  .meta({ id: 'RowErrorCode' });

export const rowErrorSchema = z
  .object({
    lineNumber: z.int().describe('The line of a CSV file, or the 1-based index of a feature.'),
    code: rowErrorCodeSchema,
    message: z.string(),
    value: z.string().describe('The text that could not be used; may be empty.'),
  })
  .meta({ id: 'RowError' });

export const hydrantPreviewBodySchema = z.object({ mapping: mappingFieldSchema.optional() });

export const hydrantPreviewSchema = z
  .object({
    format: z.enum(['csv', 'geojson']),
    columns: z.array(z.object({ name: z.string(), example: z.string() })),
    mapping: columnMappingSchema,
    rowCount: z.int(),
    validCount: z.int(),
    missingFlowCount: z.int(),
    rowErrors: z.array(rowErrorSchema).describe('At most the first 5,000.'),
    rejectionCode: z.enum(FILE_ERROR_CODES).nullable(),
    canImportUntested: z.boolean().describe('Whether allowMissingFlow=true would import more.'),
  })
  .meta({ id: 'HydrantPreview' });

export type ColumnMapping = z.infer<typeof columnMappingSchema>;
export type FlowColor = z.infer<typeof flowColorSchema>;
export type Hydrant = z.infer<typeof hydrantSchema>;
export type HydrantPatch = z.infer<typeof hydrantPatchSchema>;
export type HydrantPreview = z.infer<typeof hydrantPreviewSchema>;
export type RowError = z.infer<typeof rowErrorSchema>;
export type RowErrorCode = z.infer<typeof rowErrorCodeSchema>;
