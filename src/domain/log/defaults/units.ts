import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

export const UNIT_DEFAULTS: RecordDefaults<
  'unitOnScene' | 'crewMembership' | 'task' | 'assignment' | 'division'
> = {
  unitOnScene: {
    unitId: null,
    callSign: '',
    type: 'other',
    status: 'onScene',
    isExternal: false,
    agency: null,

    dispatchedAt: null,
    enrouteAt: null,
    arrivedAt: null,
    releasedAt: null,
    releasedCrewIds: null,
    timerStartedAt: null,
    workCycleCount: 0,
    assignmentId: null,
    divisionId: null,
    lat: null,
    lon: null,
  },
  crewMembership: {
    memberId: null,
    name: null,
    rank: null,
    unitOnSceneId: null,
    checkedOutAt: null,
  },
  task: { name: '', riskLevel: 'normal', isRit: false, position: 0 },
  assignment: { unitOnSceneId: '', taskId: '', assignedAt: EPOCH, endedAt: null },
  division: { name: '', supervisorMemberId: null, supervisorName: null },
};
