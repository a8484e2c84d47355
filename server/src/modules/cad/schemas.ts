import { z } from 'zod';

import { createTextSchema, idSchema } from '../../lib/schemas.js';
import { callTypeSchema } from '../integrations/schemas.js';
import { latitudeSchema, longitudeSchema } from '../log/records/define-change.js';

const MAX_UNIT_COUNT = 500;
const MAX_CREW_SIZE = 30;

const dispatchTimeSchema = z
  .string()
  .trim()
  .overwrite((time) => time.replace(' ', 'T'))
  .check(
    z.iso.datetime({
      offset: true,
      local: true,
      abort: true,
      error: 'must be ISO 8601, such as 2026-03-14T14:02:11',
    }),
  )
  .regex(/^2\d{3}-/, 'must be in the years 2000 to 2999')
  .describe("ISO 8601. A time without an offset is in the department's time zone.");

const callSignSchema = createTextSchema(40).refine(
  (text) => /[\p{L}\p{N}]/u.test(text),
  'must hold a letter or a digit',
);
const personNameSchema = createTextSchema(100).min(1);

const crewMemberSchema = z.union([
  personNameSchema,
  z.object({ name: personNameSchema, rank: createTextSchema(60).nullish() }),
]);

const dispatchUnitSchema = z
  .object({
    callSign: callSignSchema,
    status: createTextSchema(40)
      .nullish()
      .describe('dispatched, enroute, staged, onScene or released. Another value gives a warning.'),
    statusAt: dispatchTimeSchema.nullish(),
    crew: z.array(crewMemberSchema).max(MAX_CREW_SIZE).nullish(),
  })
  .meta({ id: 'DispatchedUnit' });

export const dispatchSchema = z
  .object({
    dispatchId: z.union([createTextSchema(100).min(1), z.int()]),
    type: callTypeSchema,
    address: createTextSchema(300),
    lat: latitudeSchema.nullish(),
    lon: longitudeSchema.nullish(),
    dispatchedAt: dispatchTimeSchema,
    units: z.array(dispatchUnitSchema).max(MAX_UNIT_COUNT),
  })
  .meta({ id: 'Dispatch' });

export const dispatchResultSchema = z
  .object({ incidentId: idSchema, warnings: z.array(z.string()) })
  .meta({ id: 'DispatchResult' });

export const dispatchPreviewRequestSchema = z
  .object({
    type: callTypeSchema,
    units: z.array(z.object({ callSign: callSignSchema })).max(MAX_UNIT_COUNT),
  })
  .meta({ id: 'DispatchPreviewRequest' });

export const dispatchPreviewSchema = z
  .object({
    templateName: z.string().nullable().describe('Null when the IC would be asked to choose.'),
    units: z.array(
      z.object({
        callSign: z.string(),
        rosterCallSign: z.string().nullable().describe('Null when it would come in as mutual aid.'),
      }),
    ),
  })
  .meta({ id: 'DispatchPreview' });

export type Dispatch = z.infer<typeof dispatchSchema>;
export type DispatchedUnit = z.infer<typeof dispatchUnitSchema>;
export type DispatchResult = z.infer<typeof dispatchResultSchema>;
export type DispatchPreviewRequest = z.infer<typeof dispatchPreviewRequestSchema>;
export type DispatchPreview = z.infer<typeof dispatchPreviewSchema>;
