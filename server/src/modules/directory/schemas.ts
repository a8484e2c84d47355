import { z } from 'zod';

import { idSchema } from '../../lib/schemas.js';
import { memberSchema } from '../members/schemas.js';
import { shiftSchema } from '../shifts/schemas.js';
import { templateSchema } from '../templates/schemas.js';

const listedMemberSchema = memberSchema.extend({
  authSubject: z.string().nullable().describe('The email that signs in; null with no account.'),
});

const listedShiftSchema = shiftSchema.extend({
  departmentId: idSchema,
  memberIds: z.array(idSchema).describe("From the shift's assignments, or else its platoon's."),
});

const listedTemplateSchema = templateSchema.extend({
  departmentId: idSchema,
  taskIds: z.array(idSchema),
  checklistIds: z.array(idSchema),
});

export const memberListSchema = z.object({ members: z.array(listedMemberSchema) });
export const shiftListSchema = z.object({ shifts: z.array(listedShiftSchema) });
export const templateListSchema = z.object({ templates: z.array(listedTemplateSchema) });
