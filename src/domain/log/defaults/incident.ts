import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

export const INCIDENT_DEFAULTS: RecordDefaults<'incident' | 'note'> = {
  incident: {
    type: '',
    category: 'other',
    templateId: null,
    address: '',
    lat: null,
    lon: null,
    startedAt: EPOCH,
    closedAt: null,
    status: 'active',
    icMemberId: null,
    icName: null,
    source: 'manual',
    isSimulation: false,
    scenarioId: null,
    isShared: false,
    strategy: null,
    parIntervalMin: 15,
    unitTimerWarnMin: 10,
    unitTimerAlarmMin: 20,
    rehabMin: 20,
  },
  note: {},
};
