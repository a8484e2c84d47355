import type { Change } from '@/api/generated/types.gen';
import { getUnitEmergency } from '@/domain/safety/unit-emergency';

import { updateRecord } from './changes';
import type { BaseRecord, Command, IncidentEntry, IncidentState, RecordType } from './types';

const RESOLVE_ONLY_RECORD_TYPES: readonly RecordType[] = ['mayday', 'missingAlert', 'evacuation'];

/**
 * False for an entry that changes no record, starts or closes the incident, or opens a Mayday, a
 * Missing or an evacuation: those are resolved, never undone.
 */
export function isUndoable(entry: Pick<IncidentEntry, 'changes' | 'undoesEntryId'>): boolean {
  return entry.changes.length > 0 && !entry.undoesEntryId && !entry.changes.some(isIrreversible);
}

function isIrreversible(change: Change): boolean {
  if (change.recordType === 'incident') {
    const { status, startedAt, deletedAt } = change.fields;
    return Boolean(status ?? startedAt ?? deletedAt);
  }
  // A note record exists only to mark its note as deleted, which the user confirms first.
  if (change.recordType === 'note') return true;
  return RESOLVE_ONLY_RECORD_TYPES.includes(change.recordType) && change.isInitial === true;
}

/**
 * Restores the fields whose latest write is `entryId` and deletes the records that it created.
 * Returns null when another entry has overwritten one of those fields or built on one of those
 * records, because reversing the rest would leave a state that no command produces.
 */
export const undoEntry: Command<{ entryId: string }> = (state, { entryId }, { at }) => {
  const entry = state.entries.findLast(({ id }) => id === entryId);
  if (!entry || !isUndoable(entry)) return null;
  if (entry.changes.some((change) => hasChangedSince(state, change, entryId))) return null;

  const changes = entry.changes.flatMap((change) => reverseChange(state, change, entryId, at));
  if (changes.length === 0 || changes.some((change) => deletesCrewInEmergency(state, change)))
    return null;
  return { kind: 'undo', text: `Undone: ${entry.text}`, changes, undoesEntryId: entryId };
};

function deletesCrewInEmergency(state: IncidentState, { recordId, fields }: Change): boolean {
  return Boolean(fields.deletedAt) && getUnitEmergency(state, recordId) !== null;
}

function getChangedRecord(state: IncidentState, change: Change): BaseRecord | undefined {
  return state.records[change.recordType].get(change.recordId);
}

function hasChangedSince(state: IncidentState, change: Change, entryId: string): boolean {
  const record = getChangedRecord(state, change);
  if (!record) return true;
  if (record.createdByEntryId === entryId) return record.lastEntryId !== entryId;
  // An initial change to a record that already existed yields to its fields, so it lost none.
  if (change.isInitial) return false;
  return Object.keys(change.fields).some((field) => record.fieldWrites[field]?.entryId !== entryId);
}

function reverseChange(
  state: IncidentState,
  change: Change,
  entryId: string,
  at: string,
): Change[] {
  const { recordType, recordId } = change;
  const record = getChangedRecord(state, change);
  if (record?.createdByEntryId === entryId) {
    return [updateRecord(recordType, recordId, { deletedAt: at })];
  }
  const previousValues = Object.keys(change.fields).flatMap((field) => {
    const write = record?.fieldWrites[field];
    return write?.entryId === entryId ? [[field, write.previousValue] as const] : [];
  });
  if (previousValues.length === 0) return [];
  return [updateRecord(recordType, recordId, Object.fromEntries(previousValues))];
}
