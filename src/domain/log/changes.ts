import type { Change } from '@/api/generated/types.gen';

import type { IncidentState, RecordFields, RecordType } from './types';

export function updateRecord<Type extends RecordType>(
  recordType: Type,
  recordId: string,
  fields: RecordFields<Type>,
): Change {
  // The signature ties fields to recordType; TypeScript cannot narrow a union by a generic key.
  return { recordType, recordId, fields } as Change;
}

/**
 * Creates a record without resetting it if another device created the same `recordId` first.
 * A deleted record with that id is restored with `fields`.
 */
export function createRecord<Type extends RecordType>(
  state: IncidentState,
  recordType: Type,
  recordId: string,
  fields: RecordFields<Type>,
): Change {
  return state.records[recordType].get(recordId)?.deletedAt
    ? updateRecord(recordType, recordId, { ...fields, deletedAt: null })
    : { ...updateRecord(recordType, recordId, fields), isInitial: true };
}
