import { z } from 'zod';

import { emailSchema } from '../../lib/schemas.js';
import { memberSchema } from './schemas.js';

const { id, name, rank, role, isActive } = memberSchema.shape;

export const newMemberSchema = z.object({ id, name, rank, role }).meta({ id: 'NewMember' });

export const memberPatchSchema = z
  .strictObject({ name, rank, role, isActive })
  .partial()
  .meta({ id: 'MemberPatch' });

export const invitationRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'InvitationRequest' });

export const invitationSchema = z
  .object({ code: z.string(), expiresAt: z.iso.datetime() })
  .meta({ id: 'Invitation' });

export type NewMember = z.infer<typeof newMemberSchema>;
export type MemberPatch = z.infer<typeof memberPatchSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
