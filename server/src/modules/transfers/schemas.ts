import { z } from 'zod';

import { createTextSchema, idSchema, timeSchema } from '../../lib/schemas.js';
import { transferFields } from '../log/records/transfers.js';
import { memberSchema } from '../members/schemas.js';

export const transferSchema = z
  .object({ id: idSchema, ...transferFields })
  .meta({ id: 'CommandTransfer' });

export const transferRequestSchema = z
  .object({
    id: idSchema.optional().describe('Makes the request idempotent.'),
    toMemberId: idSchema,
    toName: createTextSchema(200)
      .min(1)
      .optional()
      .describe('The name to show as IC, such as "Capt Shaw". Defaults to the member’s name.'),
  })
  .meta({ id: 'TransferRequest' });

export const transferAnswerSchema = z.object({
  transferId: idSchema.optional().describe('Defaults to the latest transfer.'),
});

const transferCandidateSchema = memberSchema
  .pick({ id: true, name: true, rank: true })
  .extend({ lastActiveAt: timeSchema.describe('Accurate to about a minute.') })
  .meta({ id: 'TransferCandidate' });

export const transferCandidatesSchema = z.object({ candidates: z.array(transferCandidateSchema) });

export type Transfer = z.infer<typeof transferSchema>;
export type TransferRequest = z.infer<typeof transferRequestSchema>;
export type TransferCandidate = z.infer<typeof transferCandidateSchema>;
