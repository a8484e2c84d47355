import { z } from 'zod';

import { defineChange, detailSchema, nameSchema, timestampSchema } from './define-change.js';

export const resourceQuantitySchema = z.int().min(1).max(999);

export const resourcePrioritySchema = z
  .enum(['routine', 'urgent', 'immediate'])
  .meta({ id: 'ResourcePriority' });

export const resourceRequestStatusSchema = z
  .enum(['draft', 'queued', 'sent', 'acknowledged', 'filled', 'refused', 'cancelled'])
  .meta({
    id: 'ResourceRequestStatus',
    description: 'A request is queued until the EOC has it, and can be cancelled until then.',
  });

export const resourceRequestChanges = [
  defineChange('resourceRequest', {
    resourceType: nameSchema,
    qty: resourceQuantitySchema,
    priority: resourcePrioritySchema,
    deliveryLocation: detailSchema,
    details: detailSchema,
    status: resourceRequestStatusSchema,
    requestedAt: timestampSchema.nullable(),
    requestedByName: nameSchema.nullable(),
    sentAt: timestampSchema.nullable().describe('When the EOC received the request.'),
    eocNote: detailSchema,
  }),
] as const;
