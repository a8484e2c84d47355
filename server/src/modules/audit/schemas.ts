import { z } from 'zod';

import { auditCategory } from '../../db/schema/audit.js';

const auditCategorySchema = z.enum(auditCategory.enumValues).meta({ id: 'AuditCategory' });

const auditEventSchema = z
  .object({
    id: z.int(),
    at: z.iso.datetime(),
    actorName: z.string().nullable().describe('Null when a partner department acted.'),
    category: auditCategorySchema,
    text: z.string(),
  })
  .meta({ id: 'AuditEvent' });

export const auditQuerySchema = z.object({
  category: auditCategorySchema.optional(),
  cursor: z.coerce.number().int().min(1).optional(),
});

export const auditPageSchema = z
  .object({ events: z.array(auditEventSchema), nextCursor: z.int().nullable() })
  .meta({ id: 'AuditPage' });

export type AuditQuery = z.infer<typeof auditQuerySchema>;
export type AuditPage = z.infer<typeof auditPageSchema>;
