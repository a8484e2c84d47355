import { z } from 'zod';

import {
  defineChange,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timestampSchema,
} from './define-change.js';

/** What CAD last reported, kept apart from the IC's picture so that a repeat changes neither. */
export const dispatchChanges = [
  // Has the incident's id.
  defineChange('dispatch', {
    dispatchId: nameSchema,
    callType: nameSchema,
    address: z.string().max(300),
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
  }),
  // Has the id of the unit's unitOnScene record.
  defineChange('dispatchUnit', {
    status: z.enum(['dispatched', 'enroute', 'staged', 'onScene', 'released']),
    statusAt: timestampSchema,
  }),
] as const;
