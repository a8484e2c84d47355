import { z } from 'zod';

import { departmentSchema } from '../departments/schemas.js';
import { integrationKindSchema } from '../integrations/schemas.js';
import { inventoryItemSchema, partnerItemSchema } from '../inventory/schemas.js';
import { memberSchema } from '../members/schemas.js';
import { partnerSchema } from '../partners/schemas.js';
import { platoonSchema, shiftSchema } from '../shifts/schemas.js';
import { templateSchema } from '../templates/schemas.js';
import { unitSchema } from '../units/schemas.js';

export const settingsSchema = z
  .object({
    department: departmentSchema,
    members: z.array(memberSchema),
    units: z.array(unitSchema),
    templates: z.array(templateSchema),
    platoons: z.array(platoonSchema),
    shifts: z.array(shiftSchema).describe('Omits shifts that ended more than a year ago.'),
    inventoryItems: z.array(inventoryItemSchema),
    partners: z.array(partnerSchema),
    partnerItems: z.array(partnerItemSchema),
    linkedIntegrations: z.array(integrationKindSchema),
  })
  .meta({ id: 'Settings' });

export const departmentPatchSchema = z
  .strictObject({ name: departmentSchema.shape.name, timezone: departmentSchema.shape.timezone })
  .partial()
  .meta({ id: 'DepartmentPatch' });

export type Settings = z.infer<typeof settingsSchema>;
export type DepartmentPatch = z.infer<typeof departmentPatchSchema>;
