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
    status: unitStatusSchema,
    isExternal: z.boolean(),
    agency: nameSchema.nullable(),
    unnamedCrewCount: z.int().min(0).max(99),
    dispatchedAt: timestampSchema.nullable(),
    enrouteAt: timestampSchema.nullable(),
    arrivedAt: timestampSchema.nullable(),
    releasedAt: timestampSchema.nullable(),
    timerStartedAt: timestampSchema.nullable(),
    assignmentId: z.uuid().nullable(),
    divisionId: z.uuid().nullable(),
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
  }),
  defineChange('crewMembership', {
    memberId: z.uuid().nullable(),
    name: nameSchema,
    rank: nameSchema,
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
