import { z } from 'zod';

import {
  defineChange,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  positionSchema,
  timestampSchema,
} from './define-change.js';

export const unitStatusSchema = z
  .enum(['enroute', 'onScene', 'assigned', 'available', 'staged', 'rehab', 'released'])
  .meta({ id: 'UnitStatus' });

export const unitChanges = [
  defineChange('unitOnScene', {
    unitId: z.uuid().nullable(),
    callSign: nameSchema,
    type: z.enum(['engine', 'ladder', 'rescue', 'medic', 'chief', 'tender', 'brush', 'other']),
    status: unitStatusSchema,
    isExternal: z.boolean(),
    agency: nameSchema.nullable(),
    dispatchedAt: timestampSchema.nullable(),
    enrouteAt: timestampSchema.nullable(),
    arrivedAt: timestampSchema.nullable(),
    releasedAt: timestampSchema.nullable(),
    releasedCrewIds: z
      .array(z.uuid())
      .max(500)
      .nullable()
      .describe('The crew memberships that left when the unit was released. Null means all.'),
    timerStartedAt: timestampSchema.nullable().describe('Null means that it runs from arrivedAt.'),
    workCycleCount: z.int().min(0).max(999),
    assignmentId: z.uuid().nullable(),
    divisionId: z.uuid().nullable(),
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
  }),
  defineChange('crewMembership', {
    memberId: z.uuid().nullable(),
    name: nameSchema.nullable().describe('Null for a person who is counted but not named.'),
    rank: nameSchema.nullable(),
    unitOnSceneId: z.uuid().nullable(),
    checkedOutAt: timestampSchema.nullable(),
  }),
  defineChange('task', {
    name: nameSchema,
    riskLevel: z.enum(['normal', 'high']),
    isRit: z.boolean(),
    position: positionSchema,
  }),
  defineChange('assignment', {
    unitOnSceneId: z.uuid(),
    taskId: z.uuid(),
    assignedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
  }),
  defineChange('division', {
    name: nameSchema,
    supervisorMemberId: z.uuid().nullable(),
    supervisorName: nameSchema.nullable(),
  }),
] as const;
