import type { Change, RecordFields, RecordType } from './changes.js';
import type { StoredLogEntry } from './schemas.js';

// This file mirrors the app's reduceLogEntries, and one JSON fixture tests both. It imports only
// types, so worker threads can load it cheaply.

interface RecordMetadata {
  id: string;
  deletedAt: string | null;
  createdByEntryId: string;
  createdByMemberId: string | null;
}

/** A field that no entry wrote is undefined. */
export type SummaryRecord<Type extends RecordType> = RecordFields<Type> & RecordMetadata;

export interface IncidentSummary {
  incidentId: string;
  /** Ordered by `at`, then by sequence. */
  entries: StoredLogEntry[];
  incident: RecordFields<'incident'>;
  /** In creation order, deleted records included. `listRecords` leaves those out. */
  records: { [Type in RecordType]?: Map<string, SummaryRecord<Type>> };
}

interface MergeState {
  record: RecordMetadata & Record<string, unknown>;
  lastEntryId: string;
  /** The entry that last wrote each field. */
  writers: Partial<Record<string, StoredLogEntry>>;
}

function createMergeState(recordId: string, entry: StoredLogEntry): MergeState {
  const creator = { createdByEntryId: entry.id, createdByMemberId: entry.memberId };
  return {
    record: { id: recordId, deletedAt: null, ...creator },
    lastEntryId: entry.id,
    writers: {},
  };
}

/**
 * An undo must not delete a record that another device is using: the deletion is skipped if
 * another entry named the record before the undo, and reverted if one names it afterwards.
 */
function getApplicableFields(
  { record, lastEntryId, writers }: MergeState,
  change: Change,
  { undoesEntryId }: StoredLogEntry,
): Record<string, unknown> {
  const fields = Object.fromEntries<unknown>(
    Object.entries(change.fields).filter(([field]) => !(change.isInitial && writers[field])),
  );
  if (undoesEntryId === undefined) {
    const isDeletedByUndo = record.deletedAt !== null && writers.deletedAt?.undoesEntryId;
    return isDeletedByUndo ? { deletedAt: null, ...fields } : fields;
  }
  const sourceEntryId = writers.deletedAt?.id ?? record.createdByEntryId;
  const isReferencedByOthers = sourceEntryId !== undoesEntryId || lastEntryId !== undoesEntryId;
  return fields.deletedAt && isReferencedByOthers ? {} : fields;
}

function mergeChange(state: MergeState, change: Change, entry: StoredLogEntry): void {
  for (const [field, value] of Object.entries(getApplicableFields(state, change, entry))) {
    state.record[field] = value;
    state.writers[field] = entry;
  }
  state.lastEntryId = entry.id;
}

function compareEntries(first: StoredLogEntry, second: StoredLogEntry): number {
  return Date.parse(first.at) - Date.parse(second.at) || first.sequence - second.sequence;
}

/** Merges an incident's entries, given in any order. The last write to a field wins. */
export function buildIncidentSummary(
  incidentId: string,
  unorderedEntries: readonly StoredLogEntry[],
): IncidentSummary {
  const entries = unorderedEntries.toSorted(compareEntries);
  const statesByKey = new Map<string, MergeState>();
  const recordMaps: Record<string, Map<string, RecordMetadata>> = {};
  for (const entry of entries) {
    for (const change of entry.changes) {
      const key = `${change.recordType} ${change.recordId}`;
      const state = statesByKey.get(key) ?? createMergeState(change.recordId, entry);
      statesByKey.set(key, state);
      (recordMaps[change.recordType] ??= new Map()).set(change.recordId, state.record);
      mergeChange(state, change, entry);
    }
  }
  const records: IncidentSummary['records'] = recordMaps;
  return { incidentId, entries, incident: records.incident?.get(incidentId) ?? {}, records };
}

/** Lists undeleted records in creation order. */
export function listRecords<Type extends RecordType>(
  summary: IncidentSummary,
  recordType: Type,
): SummaryRecord<Type>[] {
  const records = summary.records[recordType]?.values() ?? [];
  return [...records].filter((record) => record.deletedAt === null);
}

/** Returns undefined when `recordId` is absent, unknown or deleted. */
export function getRecord<Type extends RecordType>(
  summary: IncidentSummary,
  recordType: Type,
  recordId: string | null | undefined,
): SummaryRecord<Type> | undefined {
  const record = recordId ? summary.records[recordType]?.get(recordId) : undefined;
  return record?.deletedAt === null ? record : undefined;
}
