import { RECORD_DEFAULTS } from './defaults';
import { createBaseRecord, mergeChange } from './merge-change';
import type { IncidentEntry, IncidentState, RecordMaps } from './types';

type UntypedRecordMap = Map<string, ReturnType<typeof mergeChange>>;

/** Orders by `at`, then by server sequence. A queued entry has none and follows the stored ones. */
export function compareEntries(first: IncidentEntry, second: IncidentEntry): number {
  return (
    Date.parse(first.at) - Date.parse(second.at) ||
    (first.sequence ?? Number.MAX_SAFE_INTEGER) - (second.sequence ?? Number.MAX_SAFE_INTEGER)
  );
}

/** Builds an incident from its entries, given in any order. The last write to a field wins. */
export function reduceLogEntries(
  incidentId: string,
  entries: readonly IncidentEntry[],
): IncidentState {
  return appendEntries(createEmptyState(incidentId), [...entries].sort(compareEntries));
}

/** Adds an entry that `state` lacks. Only one that arrives out of order replays the whole log. */
export function applyLogEntry(state: IncidentState, entry: IncidentEntry): IncidentState {
  const lastEntry = state.entries.at(-1);
  return lastEntry && compareEntries(lastEntry, entry) > 0
    ? reduceLogEntries(state.incidentId, [...state.entries, entry])
    : appendEntries(state, [entry]);
}

function createEmptyState(incidentId: string): IncidentState {
  const emptyMaps = Object.keys(RECORD_DEFAULTS).map((recordType) => [recordType, new Map()]);
  return {
    incidentId,
    entries: [],
    incident: {
      ...RECORD_DEFAULTS.incident,
      ...createBaseRecord(incidentId, { id: '', memberId: null }),
    },
    // RECORD_DEFAULTS has one key for each record type.
    records: Object.fromEntries(emptyMaps) as RecordMaps,
  };
}

/** Copies only the maps that `entries` write to, so selectors over the others stay memoized. */
function appendEntries(state: IncidentState, entries: readonly IncidentEntry[]): IncidentState {
  const copiedMaps: Partial<Record<string, UntypedRecordMap>> = {};
  for (const entry of entries) {
    for (const change of entry.changes) {
      // A newer app version may write record types that this one does not know.
      if (!Object.hasOwn(RECORD_DEFAULTS, change.recordType)) continue;
      const recordMap = (copiedMaps[change.recordType] ??= new Map(
        state.records[change.recordType],
      ));
      recordMap.set(change.recordId, mergeChange(recordMap.get(change.recordId), change, entry));
    }
  }
  const records = { ...state.records, ...copiedMaps };
  return {
    incidentId: state.incidentId,
    entries: state.entries.concat(entries),
    incident: records.incident.get(state.incidentId) ?? state.incident,
    records,
  };
}
