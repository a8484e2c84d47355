import { z } from 'zod';

import { unitType } from '../../db/schema/units.js';
import { createTextSchema, idSchema } from '../../lib/schemas.js';
import { createIdListSchema } from '../settings/field-schemas.js';

const MAX_CAPACITY = 30;

const unitFields = {
  callSign: createTextSchema(40).min(1),
  type: z.enum(unitType.enumValues).meta({ id: 'UnitType' }),
  capacity: z.int().min(1).max(MAX_CAPACITY),
  defaultCrewMemberIds: createIdListSchema(MAX_CAPACITY),
  isRetired: z.boolean(),
};

export const unitSchema = z.object({ id: idSchema, ...unitFields }).meta({ id: 'Unit' });

export const newUnitSchema = z
  .object({
    id: idSchema,
    ...unitFields,
    defaultCrewMemberIds: unitFields.defaultCrewMemberIds.default([]),
    isRetired: unitFields.isRetired.default(false),
  })
  .meta({ id: 'NewUnit' });

export const unitPatchSchema = z.strictObject(unitFields).partial().meta({ id: 'UnitPatch' });

export type Unit = z.infer<typeof unitSchema>;
export type UnitPatch = z.infer<typeof unitPatchSchema>;
