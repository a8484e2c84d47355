import { z } from 'zod';

import { idSchema, timeSchema } from '../../lib/schemas.js';
import { changeSchema } from '../log/changes.js';

export const tokenParamsSchema = z.object({ token: z.string() });

export const shareLinkSchema = z
  .object({ token: z.string(), url: z.url().describe('The situation report, for any browser.') })
  .meta({ id: 'ShareLink' });

const sharedIncidentSchema = shareLinkSchema
  .extend({
    incidentId: idSchema,
    type: z.string(),
    address: z.string(),
    startedAt: timeSchema,
    closedAt: timeSchema.nullable(),
    icName: z.string().nullable(),
  })
  .meta({ id: 'SharedIncident' });

export const sharedIncidentListSchema = z.object({ incidents: z.array(sharedIncidentSchema) });

const victimCountsSchema = z
  .object({
    total: z.int(),
    immediate: z.int(),
    delayed: z.int(),
    minor: z.int(),
    deceased: z.int(),
    transported: z.int(),
  })
  .meta({ id: 'VictimCounts' });

export const sharedDashboardSchema = z
  .object({
    incidentId: idSchema,
    departmentName: z.string(),
    timezone: z.string(),
    records: z
      .array(changeSchema)
      .describe('The current value of the fields that viewers may see.'),
    victimCounts: victimCountsSchema,
    changedAt: timeSchema.describe('The time of the latest entry that the server holds.'),
    generatedAt: timeSchema,
  })
  .meta({ id: 'SharedDashboard' });

export type ShareLink = z.infer<typeof shareLinkSchema>;
export type VictimCounts = z.infer<typeof victimCountsSchema>;
export type SharedDashboard = z.infer<typeof sharedDashboardSchema>;
