import { ENTRY_KINDS_BY_GROUP, type EntryGroup, type EntryKind } from '@/domain/log/entry-kinds';
import type { IncidentEntry, IncidentState } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';

import { isNoteDeleted } from './notes';

export interface LogItem {
  entry: IncidentEntry;
  group: EntryGroup;
  severity: 'normal' | 'warning' | 'danger';
  /** Set when a later entry withdrew this one. The entry itself never changes. */
  withdrawal: 'deleted' | 'undone' | null;
}

// Object.keys widens the keys of a constant object to string.
export const ENTRY_GROUPS = Object.keys(ENTRY_KINDS_BY_GROUP) as EntryGroup[];

const GROUPS_BY_KIND = new Map<string, EntryGroup>(
  ENTRY_GROUPS.flatMap((group) =>
    ENTRY_KINDS_BY_GROUP[group].map((kind) => [kind, group] as const),
  ),
);

const SEVERITIES_BY_KIND: ReadonlyMap<string, LogItem['severity']> = new Map<
  EntryKind,
  LogItem['severity']
>([
  ['timerWarning', 'warning'],
  ['timerAlarm', 'danger'],
  ['parMissing', 'danger'],
  ['maydayDeclared', 'danger'],
  ['evacuationOrdered', 'danger'],
]);

function isDeleted(state: IncidentState, entry: IncidentEntry): boolean {
  if (entry.kind === 'note') return isNoteDeleted(state, entry.id);
  return entry.changes.some(({ recordType, recordId }) => {
    if (recordType !== 'photo' && recordType !== 'marker') return false;
    const record = state.records[recordType].get(recordId);
    return record?.createdByEntryId === entry.id && record.deletedAt !== null;
  });
}

/** Lists every entry, newest first. A kind from a newer app version falls under `command`. */
export const listLogItems = memoizeByState((state): readonly LogItem[] => {
  const undoneEntryIds = new Set(state.entries.map(({ undoesEntryId }) => undoesEntryId));

  function getWithdrawal(entry: IncidentEntry): LogItem['withdrawal'] {
    if (undoneEntryIds.has(entry.id)) return 'undone';
    return isDeleted(state, entry) ? 'deleted' : null;
  }

  return state.entries
    .map((entry) => ({
      entry,
      group: GROUPS_BY_KIND.get(entry.kind) ?? 'command',
      severity: getSeverity(entry),
      withdrawal: getWithdrawal(entry),
    }))
    .reverse();
});

/** The latest `count` entries, newest first, leaving out deleted notes, photos and markers. */
export function listLatestEntries(state: IncidentState, count: number): IncidentEntry[] {
  const entries: IncidentEntry[] = [];
  for (let index = state.entries.length - 1; index >= 0 && entries.length < count; index -= 1) {
    const entry = state.entries[index];
    if (entry && !isDeleted(state, entry)) entries.push(entry);
  }
  return entries;
}

export function getSeverity(entry: IncidentEntry): LogItem['severity'] {
  return SEVERITIES_BY_KIND.get(entry.kind) ?? 'normal';
}
