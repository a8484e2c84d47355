import { z } from 'zod';

import { defineChange, nameSchema, timestampSchema } from './define-change.js';

export const resourceRequestChanges = [
  defineChange('resourceRequest', {
    resourceType: nameSchema,
    qty: z.int().min(1).max(999),
    status: z.enum(['draft', 'sent', 'acknowledged', 'filled', 'refused']),
    sentAt: timestampSchema.nullable(),
  }),
] as const;
