import { z } from 'zod';

import { defineChange, nameSchema, positionSchema, timestampSchema } from './define-change.js';

export const checklistTriggerSchema = z
  .strictObject({
    kind: z.enum(['elapsed', 'benchmark', 'unitCount', 'mayday']),
    value: nameSchema.describe('Minutes, a benchmark kind or a unit count; empty for mayday.'),
  })
  .meta({ id: 'ChecklistTrigger' });

export const checklistChanges = [
  defineChange('benchmark', {
    kind: nameSchema,
    nerisCode: nameSchema.nullable(),
    position: positionSchema,
    reachedAt: timestampSchema.nullable(),
  }),
  defineChange('checklist', {
    name: nameSchema,
    items: z.array(nameSchema).max(100),
    trigger: checklistTriggerSchema,
    position: positionSchema,
  }),
  defineChange('checklistState', {
    checklistId: z.uuid(),
    triggeredAt: timestampSchema,
    dismissedAt: timestampSchema.nullable(),
  }),
  // An item belongs to a checklist or to one Mayday's copy of the Mayday checklist.
  defineChange('checklistItem', {
    checklistId: z.uuid().nullable(),
    maydayId: z.uuid().nullable(),
    itemIndex: positionSchema,
    checkedAt: timestampSchema.nullable(),
  }),
] as const;
