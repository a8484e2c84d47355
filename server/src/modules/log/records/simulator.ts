import { z } from 'zod';

import {
  defineChange,
  detailSchema,
  nameSchema,
  positionSchema,
  timestampSchema,
} from './define-change.js';

export const guidedControlSchema = z
  .enum([
    'clock',
    'tasks',
    'units',
    'parTab',
    'benchmarksTab',
    'victimsTab',
    'logTab',
    'mayday',
    'menu',
  ])
  .meta({ id: 'GuidedControl' });

export const simulatorChanges = [
  // One record for each event of the scenario's script that has been delivered.
  defineChange('scenarioEvent', {
    eventIndex: positionSchema,
    deliveredAt: timestampSchema,
    speaker: nameSchema,
    message: detailSchema,
    isUrgent: z.boolean(),
    guidedControl: guidedControlSchema.nullable(),
  }),
] as const;
