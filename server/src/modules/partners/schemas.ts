import { z } from 'zod';

import { createTextSchema, idSchema } from '../../lib/schemas.js';

export const partnerSchema = z
  .object({
    id: idSchema.describe('The id of the partnership.'),
    departmentId: idSchema,
    name: z.string(),
    status: z.enum(['awaitingOurConfirmation', 'awaitingTheirConfirmation', 'active']),
  })
  .meta({ id: 'Partner' });

export const partnerCodeSchema = z
  .object({ code: z.string(), expiresAt: z.iso.datetime() })
  .meta({ id: 'PartnerCode' });

export const partnerRequestSchema = z
  .object({ code: createTextSchema(40).min(1) })
  .meta({ id: 'PartnerRequest' });

export type Partner = z.infer<typeof partnerSchema>;
export type PartnerCode = z.infer<typeof partnerCodeSchema>;
