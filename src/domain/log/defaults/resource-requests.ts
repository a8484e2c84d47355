import type { RecordDefaults } from '../types';

export const RESOURCE_REQUEST_DEFAULTS: RecordDefaults<'resourceRequest'> = {
  resourceRequest: {
    resourceType: '',
    qty: 1,
    priority: 'urgent',
    deliveryLocation: '',
    details: '',
    status: 'draft',
    requestedAt: null,
    requestedByName: null,
    sentAt: null,
    eocNote: '',
  },
};
