import { z } from 'zod';

import { defineChange, detailSchema, timestampSchema } from './define-change.js';

const headCountSchema = z.int().min(0).max(999);

export const safetyChanges = [
  defineChange('parCheck', {
    startedAt: timestampSchema,
    reason: z.enum(['manual', 'interval', 'mayday', 'evacuation']),
  }),
  defineChange('parResult', {
    parCheckId: z.uuid(),
    unitOnSceneId: z.uuid(),
    state: z.enum(['pending', 'accounted', 'missing']),
    at: timestampSchema.nullable(),
    presentCount: headCountSchema.nullable(),
    expectedCount: headCountSchema.nullable(),
  }),
  defineChange('missingAlert', {
    unitOnSceneId: z.uuid(),
    openedAt: timestampSchema,
    who: detailSchema,
    resolvedAt: timestampSchema.nullable(),
    resolution: z.enum(['found', 'markedInError']).nullable(),
  }),
  defineChange('mayday', {
    declaredAt: timestampSchema,
    unitOnSceneId: z.uuid().nullable(),
    who: detailSchema,
    what: detailSchema,
    where: detailSchema,
    air: detailSchema,
    resolvedAt: timestampSchema.nullable(),
    outcome: detailSchema.nullable(),
  }),
] as const;
