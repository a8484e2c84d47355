import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

export const SIMULATOR_DEFAULTS: RecordDefaults<'scenarioEvent'> = {
  scenarioEvent: {
    eventIndex: 0,
    deliveredAt: EPOCH,
    speaker: '',
    message: '',
    isUrgent: false,
    guidedControl: null,
  },
};
