import type { IncidentEntry, IncidentState, RecordFields, RecordType } from '@/domain/log/types';

export interface RecordWrite<Type extends RecordType> {
  entry: IncidentEntry;
  fields: RecordFields<Type>;
  isInitial: boolean;
}

/** Lists every change to one record in log order, including those that the merge overrode. */
export function listRecordWrites<Type extends RecordType>(
  state: IncidentState,
  recordType: Type,
  recordId: string,
): RecordWrite<Type>[] {
  const writes: RecordWrite<Type>[] = [];
  for (const entry of state.entries) {
    for (const change of entry.changes) {
      if (change.recordId !== recordId || change.recordType !== recordType) continue;
      // TypeScript cannot narrow a union by a generic key.
      const fields = change.fields as RecordFields<Type>;
      writes.push({ entry, fields, isInitial: change.isInitial ?? false });
    }
  }
  return writes;
}

/** Lists the entries that added the unit. Two offline devices and CAD can each write one. */
export function listUnitAdditions(state: IncidentState, unitOnSceneId: string): IncidentEntry[] {
  return listRecordWrites(state, 'unitOnScene', unitOnSceneId)
    .filter(({ entry, fields }) => fields.callSign && !entry.undoesEntryId)
    .map(({ entry }) => entry);
}
