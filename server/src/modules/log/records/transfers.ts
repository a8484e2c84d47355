import { z } from 'zod';

import { defineChange, nameSchema, timestampSchema } from './define-change.js';

export const transferFields = {
  /** The IC when the transfer was requested. With no IC, null and an empty name. */
  fromMemberId: z.uuid().nullable(),
  fromName: nameSchema,
  toMemberId: z.uuid(),
  toName: nameSchema,
  requestedAt: timestampSchema,
  expiresAt: timestampSchema,
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
};

export const transferChanges = [defineChange('transfer', transferFields)] as const;
