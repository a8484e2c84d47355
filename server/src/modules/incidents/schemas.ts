import { z } from 'zod';

import { type IncidentRow, incidentSource, incidentStatus } from '../../db/schema/incidents.js';
import { createTextSchema, idSchema, timeSchema } from '../../lib/schemas.js';
import { incidentCategorySchema } from '../log/records/incident.js';
import { storedLogEntrySchema, uploadedLogEntrySchema } from '../log/schemas.js';

const statusSchema = z.enum(incidentStatus.enumValues);

export const incidentParamsSchema = z.object({ incidentId: idSchema });

export const incidentSchema = z
  .object({
    id: idSchema,
    departmentId: idSchema,
    type: z.string(),
    category: incidentCategorySchema,
    templateId: idSchema.nullable(),
    address: z.string(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    startedAt: timeSchema,
    closedAt: timeSchema.nullable(),
    status: statusSchema,
    icMemberId: idSchema.nullable(),
    icName: z.string().nullable(),
    source: z.enum(incidentSource.enumValues),
    isSimulation: z.boolean(),
    isShared: z.boolean(),
    createdByMemberId: idSchema.nullable(),
  })
  .meta({ id: 'Incident' });

type Incident = z.infer<typeof incidentSchema>;

export function toIncident({ closedSequence, deletedAt, ...row }: IncidentRow): Incident {
  return {
    ...row,
    startedAt: row.startedAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

/** The sort key of the last incident on a page. Opaque to clients. */
export function formatListCursor({ status, startedAt, id }: Incident): string {
  return [status, startedAt, id].join('_');
}

const listCursorSchema = z
  .string()
  .transform((text): unknown => text.split('_'))
  .pipe(z.tuple([statusSchema, timeSchema, idSchema]));

export const incidentListQuerySchema = z.object({
  status: statusSchema.optional(),
  search: createTextSchema(200).optional().describe('Words to find in the type, address or IC.'),
  kind: z
    .enum(['real', 'simulation'])
    .default('real')
    .describe("Simulations are listed apart, and only the caller's own."),
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: listCursorSchema.optional().describe('The previous page’s nextCursor.'),
});

export const incidentListSchema = z
  .object({ incidents: z.array(incidentSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'IncidentList' });

export const createIncidentRequestSchema = z.object({ entry: z.unknown() });
export const documentedCreateIncidentRequestSchema = z.object({ entry: uploadedLogEntrySchema });

export const createdIncidentSchema = z
  .object({ incident: incidentSchema, entry: storedLogEntrySchema })
  .meta({ id: 'CreatedIncident' });

export type IncidentListQuery = z.infer<typeof incidentListQuerySchema>;
export type IncidentList = z.infer<typeof incidentListSchema>;
export type CreatedIncident = z.infer<typeof createdIncidentSchema>;
