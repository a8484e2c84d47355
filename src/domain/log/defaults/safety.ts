import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

export const SAFETY_DEFAULTS: RecordDefaults<'parCheck' | 'parResult' | 'missingAlert' | 'mayday'> =
  {
    parCheck: { startedAt: EPOCH, reason: 'manual' },
    parResult: {
      parCheckId: '',
      unitOnSceneId: '',
      state: 'pending',
      at: null,
      presentCount: null,
      expectedCount: null,
    },
    missingAlert: {
      unitOnSceneId: '',
      openedAt: EPOCH,
      who: '',
      resolvedAt: null,
      resolution: null,
    },
    mayday: {
      declaredAt: EPOCH,
      unitOnSceneId: null,
      who: '',
      what: '',
      where: '',
      air: '',
      resolvedAt: null,
      outcome: null,
    },
  };
