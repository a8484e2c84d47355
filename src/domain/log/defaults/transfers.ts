import type { RecordDefaults } from '../types';
import { EPOCH } from './epoch';

export const TRANSFER_DEFAULTS: RecordDefaults<'transfer'> = {
  transfer: {
    fromMemberId: null,
    fromName: '',
    toMemberId: '',
    toName: '',
    requestedAt: EPOCH,
    expiresAt: EPOCH,
    status: 'pending',
  },
};
