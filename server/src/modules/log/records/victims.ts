import { z } from 'zod';

import { defineChange, nameSchema, timestampSchema } from './define-change.js';

export const victimChanges = [
  defineChange('victim', {
    tag: nameSchema,
    triage: z.enum(['immediate', 'delayed', 'minor', 'deceased']).nullable(),
    status: z.enum(['found', 'removed', 'treated', 'transported', 'deceased']),
    location: nameSchema,
    destination: nameSchema,
    unitOnSceneId: z.uuid().nullable(),
    foundAt: timestampSchema,
  }),
] as const;
