import type { Change, RecordFields, RecordType } from './changes.js';

export function updateRecord<Type extends RecordType>(
  recordType: Type,
  recordId: string,
  fields: RecordFields<Type>,
): Change {
  // The signature ties fields to recordType; TypeScript cannot narrow a union by a generic key.
  return { recordType, recordId, fields } as Change;
}

/** Writes only the fields that no earlier entry wrote, including entries still queued offline. */
export function initializeRecord<Type extends RecordType>(
  recordType: Type,
  recordId: string,
  fields: RecordFields<Type>,
): Change {
  return { ...updateRecord(recordType, recordId, fields), isInitial: true };
}
