import { z } from 'zod';

import { overlayType, preplanKind } from '../../db/schema/preplans.js';
import { createTextSchema, idSchema } from '../../lib/schemas.js';
import { mappingFieldSchema, rowErrorSchema } from '../hydrants/schemas.js';
import { latitudeSchema, longitudeSchema } from '../log/records/define-change.js';

export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_PDF_BYTES = 25 * 1024 * 1024;
export const MAX_DATA_FILE_BYTES = 5 * 1024 * 1024;

const preplanKindSchema = z.enum(preplanKind.enumValues).meta({ id: 'PreplanKind' });
const overlayTypeSchema = z.enum(overlayType.enumValues).meta({ id: 'OverlayType' });

const detailFields = {
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  hazardNote: createTextSchema(1_000),
  overlayType: overlayTypeSchema,
};

export const preplanSchema = z
  .object({
    id: z.uuid(),
    kind: preplanKindSchema,
    ...detailFields,
    overlayType: z.union([overlayTypeSchema, z.null()]),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    fileId: z.uuid().describe('Changes when the file is replaced.'),
    fileUrl: z.string().describe('A path on this server; it needs the session token.'),
    byteCount: z.int(),
    itemCount: z.int().describe('Pages of a plan, features of an overlay, hydrants of an import.'),
    uploadedAt: z.iso.datetime(),
  })
  .meta({ id: 'Preplan' });

export const preplanListSchema = z
  .object({ preplans: z.array(preplanSchema) })
  .meta({ id: 'PreplanList' });

export const preplanParamsSchema = z.object({ preplanId: idSchema });

function hasWholePosition({ lat, lon }: { lat?: number | null; lon?: number | null }): boolean {
  return typeof lat === typeof lon;
}

const WHOLE_POSITION_MESSAGE = 'lat and lon must be given together';

export const preplanPatchSchema = z
  .strictObject({
    ...detailFields,
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
  })
  .partial()
  .refine(hasWholePosition, WHOLE_POSITION_MESSAGE)
  .meta({ id: 'PreplanPatch' });

const numberFieldSchema = z.string().trim().min(1).transform(Number);

export const preplanUploadSchema = z
  .object({
    ...detailFields,
    lat: numberFieldSchema.pipe(latitudeSchema),
    lon: numberFieldSchema.pipe(longitudeSchema),
    allowMissingFlow: z.enum(['true', 'false']),
    mapping: mappingFieldSchema,
    replacesId: idSchema.describe('A pre-plan of the same kind, whose details carry over.'),
  })
  .partial()
  .extend({ kind: preplanKindSchema })
  .refine(hasWholePosition, WHOLE_POSITION_MESSAGE);

export const uploadResultSchema = z
  .object({
    preplan: preplanSchema,
    importedCount: z.int(),
    failedCount: z.int(),
    rowErrors: z.array(rowErrorSchema).describe('At most the first 5,000.'),
  })
  .meta({ id: 'UploadResult' });

export type OverlayType = z.infer<typeof overlayTypeSchema>;
export type Preplan = z.infer<typeof preplanSchema>;
export type PreplanPatch = z.infer<typeof preplanPatchSchema>;
export type PreplanUpload = z.infer<typeof preplanUploadSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
