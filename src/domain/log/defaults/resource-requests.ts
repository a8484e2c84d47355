import type { RecordDefaults } from '../types';

export const RESOURCE_REQUEST_DEFAULTS: RecordDefaults<'resourceRequest'> = {
  resourceRequest: { resourceType: '', qty: 1, status: 'draft', sentAt: null },
};
