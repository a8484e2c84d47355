import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

const CREW_DEFAULTS = { unitOnSceneId: null, crewMembershipId: null, crewName: '' };

export const SAFETY_DEFAULTS: RecordDefaults<
  'parCheck' | 'parResult' | 'missingAlert' | 'mayday' | 'evacuation' | 'evacuationCrew'
> = {
  parCheck: { startedAt: EPOCH, reason: 'manual' },
  parResult: {
    ...CREW_DEFAULTS,
    parCheckId: '',
    wasInHazardZone: false,
    state: 'pending',
    at: null,
    presentCount: null,
    expectedCount: null,
  },
  missingAlert: {
    ...CREW_DEFAULTS,
    parCheckId: '',
    openedAt: EPOCH,
    presentCount: null,
    expectedCount: null,
    missingNames: [],
    removedNames: [],
    resolvedAt: null,
    resolution: null,
  },
  mayday: {
    ...CREW_DEFAULTS,
    declaredAt: EPOCH,
    replacedCrewId: null,
    crewMemberNames: [],
    lastLocation: '',
    taskName: '',
    timerStartedAt: null,
    who: [],
    removedNames: [],
    what: '',
    where: '',
    air: null,
    checklistItems: [],
    resolvedAt: null,
    outcome: null,
  },
  evacuation: { orderedAt: EPOCH, cancelledAt: null },
  evacuationCrew: {
    evacuationId: '',
    unitOnSceneId: '',
    crewName: '',
    lastLocation: '',
    outAt: null,
  },
};
