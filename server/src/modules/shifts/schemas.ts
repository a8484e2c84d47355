import { z } from 'zod';

import { createTextSchema, idSchema, timeSchema } from '../../lib/schemas.js';
import { createIdListSchema, createRecordListSchema, isUnique } from '../settings/field-schemas.js';

const MAX_BATCH_SIZE = 1000;

const shiftAssignmentSchema = z
  .object({
    memberId: idSchema,
    unitId: idSchema.nullable().describe('Null for a member who is on duty with no unit.'),
  })
  .meta({ id: 'ShiftAssignment' });

const assignmentListSchema = z
  .array(shiftAssignmentSchema)
  .max(5000)
  .refine(
    (assignments) => isUnique(assignments.map(({ memberId }) => memberId)),
    'must not repeat a memberId',
  );

const labelSchema = createTextSchema(40).min(1);
const platoonFields = { label: labelSchema, assignments: assignmentListSchema };

export const platoonSchema = z.object({ id: idSchema, ...platoonFields }).meta({ id: 'Platoon' });

export const platoonPatchSchema = z
  .strictObject(platoonFields)
  .partial()
  .meta({ id: 'PlatoonPatch' });

const shiftFields = {
  label: labelSchema,
  start: timeSchema,
  end: timeSchema,
  platoonId: idSchema.nullable(),
  assignments: assignmentListSchema.nullable().describe("Null to use the platoon's assignments."),
};

export const shiftSchema = z.object({ id: idSchema, ...shiftFields }).meta({ id: 'Shift' });

export const shiftPatchSchema = z.strictObject(shiftFields).partial().meta({ id: 'ShiftPatch' });

export const shiftBatchSchema = z
  .object({
    shifts: createRecordListSchema(shiftSchema, MAX_BATCH_SIZE),
    deletedShiftIds: createIdListSchema(10 * MAX_BATCH_SIZE),
  })
  .meta({ id: 'ShiftBatch' });

export type ShiftAssignment = z.infer<typeof shiftAssignmentSchema>;
export type Platoon = z.infer<typeof platoonSchema>;
export type PlatoonPatch = z.infer<typeof platoonPatchSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type ShiftPatch = z.infer<typeof shiftPatchSchema>;
export type ShiftBatch = z.infer<typeof shiftBatchSchema>;
