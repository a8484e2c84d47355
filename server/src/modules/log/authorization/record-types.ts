import { httpErrors } from '../../../http/errors.js';
import type { Change, RecordType } from '../changes.js';
import { logErrors } from '../errors.js';

const SERVER_RECORD_TYPES: readonly RecordType[] = [
  'transfer',
  'resourceRequest',
  'dispatch',
  'dispatchUnit',
];
const RESOLVE_ONLY_RECORD_TYPES: readonly RecordType[] = ['mayday', 'missingAlert'];

export function isServerRecordChange({ recordType }: Change): boolean {
  return SERVER_RECORD_TYPES.includes(recordType);
}

/** Rejects a change that no device may write, whatever its author's role. */
export function assertDeviceWritable(change: Change, incidentId: string): void {
  const { recordType, recordId, fields } = change;
  if (isServerRecordChange(change)) {
    throw httpErrors.forbidden(`Only the server writes ${recordType} records`);
  }
  if (RESOLVE_ONLY_RECORD_TYPES.includes(recordType) && fields.deletedAt) {
    throw httpErrors.forbidden(`A ${recordType} record is resolved, never deleted`);
  }
  if (recordType === 'incident' && recordId !== incidentId) {
    throw logErrors.invalidEntry(`An incident change's recordId must be ${incidentId}`);
  }
}
