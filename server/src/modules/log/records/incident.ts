import { z } from 'zod';

import {
  defineChange,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timestampSchema,
} from './define-change.js';

const minutesSchema = z.int().min(1).max(1440);

export const incidentCategorySchema = z
  .enum(['fire', 'crash', 'brush', 'hazmat', 'medical', 'other'])
  .meta({ id: 'IncidentCategory' });

export const incidentChanges = [
  defineChange('incident', {
    type: nameSchema,
    category: incidentCategorySchema,
    templateId: z.uuid().nullable(),
    address: z.string().max(300),
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    startedAt: timestampSchema,
    closedAt: timestampSchema.nullable(),
    status: z.enum(['active', 'closed']),
    icMemberId: z.uuid().nullable(),
    icName: nameSchema.nullable(),
    source: z.enum(['manual', 'cad', 'simulation']),
    isSimulation: z.boolean(),
    scenarioId: z.uuid().nullable(),
    isShared: z.boolean(),
    strategy: z.enum(['offensive', 'defensive']).nullable(),
    parIntervalMin: minutesSchema,
    unitTimerWarnMin: minutesSchema,
    unitTimerAlarmMin: minutesSchema,
    rehabMin: minutesSchema,
  }),
  // A note is its entry's text. This record, whose id is that entry's id, marks it as deleted.
  defineChange('note', {}),
] as const;
