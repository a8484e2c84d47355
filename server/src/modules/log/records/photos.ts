import { defineChange, latitudeSchema, longitudeSchema, timestampSchema } from './define-change.js';

export const photoChanges = [
  defineChange('photo', {
    takenAt: timestampSchema,
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
  }),
] as const;
