import { z } from 'zod';

import { createTextSchema, idSchema, timeSchema } from '../../lib/schemas.js';
import {
  resourcePrioritySchema,
  resourceQuantitySchema,
  resourceRequestStatusSchema,
} from '../log/records/resource-requests.js';
import type { SummaryRecord } from '../log/summary.js';

export const requestParamsSchema = z.object({ requestId: idSchema });

export const resourceRequestInputSchema = z
  .object({
    id: idSchema.optional().describe('Makes the call idempotent, and edits or sends a draft.'),
    incidentId: idSchema,
    resourceType: createTextSchema(100).min(1),
    qty: resourceQuantitySchema,
    priority: resourcePrioritySchema.optional().describe('Defaults to urgent.'),
    deliveryLocation: createTextSchema(300).optional(),
    details: createTextSchema(1000).optional(),
    isDraft: z.boolean().optional(),
  })
  .meta({ id: 'ResourceRequestInput' });

export const resourceRequestSchema = z
  .object({
    id: idSchema,
    incidentId: idSchema,
    resourceType: z.string(),
    qty: resourceQuantitySchema,
    priority: resourcePrioritySchema,
    deliveryLocation: z.string(),
    details: z.string(),
    status: resourceRequestStatusSchema,
    requestedAt: timeSchema.nullable(),
    requestedByName: z.string().nullable(),
    sentAt: timeSchema.nullable(),
    eocNote: z.string(),
  })
  .meta({ id: 'ResourceRequest' });

/** The EOC's answer: in its response to a delivery, or later with the request's id. */
export const eocAnswerSchema = z.object({
  status: z.enum(['acknowledged', 'filled', 'refused']),
  note: createTextSchema(1000).nullish(),
});

export const eocStatusReportSchema = eocAnswerSchema
  .extend({ requestId: idSchema })
  .meta({ id: 'EocStatusReport' });

export type ResourceRequestInput = z.infer<typeof resourceRequestInputSchema>;
export type ResourceRequest = z.infer<typeof resourceRequestSchema>;
export type EocAnswer = z.infer<typeof eocAnswerSchema>;

export function toResourceRequest(
  incidentId: string,
  record: SummaryRecord<'resourceRequest'>,
): ResourceRequest {
  return {
    id: record.id,
    incidentId,
    resourceType: record.resourceType ?? '',
    qty: record.qty ?? 1,
    priority: record.priority ?? 'urgent',
    deliveryLocation: record.deliveryLocation ?? '',
    details: record.details ?? '',
    status: record.status ?? 'draft',
    requestedAt: record.requestedAt ?? null,
    requestedByName: record.requestedByName ?? null,
    sentAt: record.sentAt ?? null,
    eocNote: record.eocNote ?? '',
  };
}
