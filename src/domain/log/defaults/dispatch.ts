import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

export const DISPATCH_DEFAULTS: RecordDefaults<'dispatch' | 'dispatchUnit'> = {
  dispatch: { dispatchId: '', callType: '', address: '', lat: null, lon: null },
  dispatchUnit: { status: 'dispatched', statusAt: EPOCH },
};
