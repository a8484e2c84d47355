import { z } from 'zod';

import { memberRole, type MemberRow } from '../../db/schema/members.js';
import { createTextSchema, emailSchema, idSchema } from '../../lib/schemas.js';

export const memberSchema = z
  .object({
    id: idSchema,
    departmentId: idSchema,
    name: createTextSchema(100).min(1),
    rank: createTextSchema(60),
    role: z.enum(memberRole.enumValues),
    email: emailSchema.nullable(),
    isActive: z.boolean(),
    hasAccount: z.boolean(),
  })
  .meta({ id: 'Member' });

export type Member = z.infer<typeof memberSchema>;

export function toMember(row: MemberRow): Member {
  const { id, departmentId, name, rank, role, email, isActive } = row;
  return {
    id,
    departmentId,
    name,
    rank,
    role,
    email,
    isActive,
    hasAccount: row.passwordHash !== null,
  };
}
