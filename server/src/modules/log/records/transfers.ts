import { z } from 'zod';

import { defineChange, nameSchema, timestampSchema } from './define-change.js';

export const transferChanges = [
  defineChange('transfer', {
    fromMemberId: z.uuid().nullable(),
    fromName: nameSchema,
    toMemberId: z.uuid(),
    toName: nameSchema,
    requestedAt: timestampSchema,
    expiresAt: timestampSchema,
    status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
  }),
] as const;
