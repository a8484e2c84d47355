import type { RecordDefaults, RecordType } from '../types';
import { CHECKLIST_DEFAULTS } from './checklists';
import { DISPATCH_DEFAULTS } from './dispatch';
import { INCIDENT_DEFAULTS } from './incident';
import { MARKER_DEFAULTS } from './markers';
import { PHOTO_DEFAULTS } from './photos';
import { RESOURCE_REQUEST_DEFAULTS } from './resource-requests';
import { SAFETY_DEFAULTS } from './safety';
import { SIMULATOR_DEFAULTS } from './simulator';
import { TRANSFER_DEFAULTS } from './transfers';
import { UNIT_DEFAULTS } from './units';
import { VICTIM_DEFAULTS } from './victims';

export const RECORD_DEFAULTS: RecordDefaults<RecordType> = {
  ...INCIDENT_DEFAULTS,
  ...UNIT_DEFAULTS,
  ...SAFETY_DEFAULTS,
  ...CHECKLIST_DEFAULTS,
  ...VICTIM_DEFAULTS,
  ...MARKER_DEFAULTS,
  ...PHOTO_DEFAULTS,
  ...TRANSFER_DEFAULTS,
  ...RESOURCE_REQUEST_DEFAULTS,
  ...SIMULATOR_DEFAULTS,
  ...DISPATCH_DEFAULTS,
};
