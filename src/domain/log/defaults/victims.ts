import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

export const VICTIM_DEFAULTS: RecordDefaults<'victim'> = {
  victim: {
    tag: '',
    triage: null,
    status: 'found',
    location: '',
    destination: '',
    unitOnSceneId: null,
    foundAt: EPOCH,
  },
};
