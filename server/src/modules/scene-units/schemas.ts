import { z } from 'zod';

import { idSchema } from '../../lib/schemas.js';
import { incidentParamsSchema } from '../incidents/schemas.js';
import { unitStatusSchema } from '../log/records/units.js';
import { storedLogEntrySchema } from '../log/schemas.js';

export const sceneUnitParamsSchema = incidentParamsSchema.extend({
  unitId: idSchema.describe("A roster unit's id, or the id of a unit on this incident."),
});

export const sceneUnitUpdateSchema = z
  .object({
    status: z
      .enum(unitStatusSchema.options)
      .optional()
      .describe('Defaults to the current status, or to onScene for a unit that is being added.'),
    crewMemberIds: z
      .array(idSchema)
      .max(100)
      .optional()
      .describe('The roster members on the unit. Those left out stay on scene with no unit.'),
  })
  .meta({ id: 'SceneUnitUpdate' });

export const sceneUnitResultSchema = z
  .object({
    unitOnSceneId: idSchema,
    entry: z.union([storedLogEntrySchema, z.null()]).describe('Null when nothing changed.'),
  })
  .meta({ id: 'SceneUnitResult' });

export type UnitStatus = z.infer<typeof unitStatusSchema>;
export type SceneUnitUpdate = z.infer<typeof sceneUnitUpdateSchema>;
export type SceneUnitResult = z.infer<typeof sceneUnitResultSchema>;
