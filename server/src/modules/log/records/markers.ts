import { z } from 'zod';

import { defineChange, detailSchema, latitudeSchema, longitudeSchema } from './define-change.js';

export const markerChanges = [
  defineChange('marker', {
    kind: z.enum(['roadblock', 'fire', 'staging', 'hazard', 'command', 'other']),
    lat: latitudeSchema,
    lon: longitudeSchema,
    note: detailSchema,
  }),
] as const;
