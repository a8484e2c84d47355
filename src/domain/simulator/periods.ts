import { applyLogEntry, reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentState } from '@/domain/log/types';

/** The time between two entries, during which the incident had one state. Epoch milliseconds. */
export interface Period {
  startAt: number;
  endAt: number;
  state: IncidentState;
}

/** Splits a log at each entry. An action that was undone counts as never taken. */
export function listPeriods({ incidentId, entries }: IncidentState): Period[] {
  const undoneIds = new Set(entries.map((entry) => entry.undoesEntryId));
  const effectiveEntries = entries.filter(
    (entry) => !entry.undoesEntryId && !undoneIds.has(entry.id),
  );
  let state = reduceLogEntries(incidentId, []);
  return effectiveEntries.map((entry, index) => {
    state = applyLogEntry(state, entry);
    const endAt = Date.parse((effectiveEntries[index + 1] ?? entry).at);
    return { startAt: Date.parse(entry.at), endAt, state };
  });
}
