import { z } from 'zod';

import { defineChange, detailSchema, nameSchema, timestampSchema } from './define-change.js';

const headCountSchema = z.int().min(0).max(999);
const namesSchema = z.array(nameSchema).max(100);
const removedNamesSchema = namesSchema.describe(
  'The names that the latest edit took off the list. It had not seen any other name that it lacks.',
);

/** A crew is a unit or one person with no unit, so exactly one of the two ids is set. */
const crewFields = {
  unitOnSceneId: z.uuid().nullable(),
  crewMembershipId: z.uuid().nullable(),
  crewName: nameSchema,
};

export const safetyChanges = [
  defineChange('parCheck', {
    startedAt: timestampSchema,
    reason: z.enum(['manual', 'interval', 'mayday', 'evacuation']),
  }),
  defineChange('parResult', {
    ...crewFields,
    parCheckId: z.uuid(),
    wasInHazardZone: z.boolean(),
    state: z.enum(['pending', 'accounted', 'missing']),
    at: timestampSchema.nullable(),
    presentCount: headCountSchema.nullable(),
    expectedCount: headCountSchema.nullable(),
  }),
  // Each report of Missing is its own record, so resolving one never clears another.
  defineChange('missingAlert', {
    ...crewFields,
    parCheckId: z.uuid(),
    openedAt: timestampSchema,
    presentCount: headCountSchema.nullable(),
    expectedCount: headCountSchema.nullable(),
    missingNames: namesSchema,
    removedNames: removedNamesSchema,
    resolvedAt: timestampSchema.nullable(),
    resolution: z.enum(['found', 'markedInError']).nullable(),
  }),
  // The crew, location, task and timer are copies from the moment the crew was identified.
  defineChange('mayday', {
    ...crewFields,
    declaredAt: timestampSchema,
    replacedCrewId: z.uuid().nullable().describe('The crew that the latest correction replaced.'),
    crewMemberNames: namesSchema,
    lastLocation: nameSchema,
    taskName: nameSchema,
    timerStartedAt: timestampSchema.nullable(),
    who: namesSchema,
    removedNames: removedNamesSchema,
    what: detailSchema,
    where: detailSchema,
    air: z.enum(['full', 'threeQuarters', 'half', 'quarter', 'empty']).nullable(),
    checklistItems: namesSchema,
    resolvedAt: timestampSchema.nullable(),
    outcome: z.enum(['selfRescued', 'rescued', 'recovered', 'falseAlarm', 'duplicate']).nullable(),
  }),
  defineChange('evacuation', {
    orderedAt: timestampSchema,
    cancelledAt: timestampSchema.nullable(),
  }),
  defineChange('evacuationCrew', {
    evacuationId: z.uuid(),
    unitOnSceneId: z.uuid(),
    crewName: nameSchema,
    lastLocation: nameSchema,
    outAt: timestampSchema.nullable(),
  }),
] as const;
