import { listChecklistTriggerEntries } from './checklists/checklist-triggers';
import { listRepairEntries } from './conflicts/repairs';
import type { EntryDraft, IncidentState } from './log/types';
import { listIntervalParEntries } from './par/par-schedule';
import { listTimerEntries } from './timers/timer-thresholds';

const ENTRY_SOURCES: readonly ((state: IncidentState, now: number) => EntryDraft[])[] = [
  listRepairEntries,
  listTimerEntries,
  listIntervalParEntries,
  listChecklistTriggerEntries,
];

/**
 * Lists the entries that are due at `now` and not yet in the log, oldest first. Each has a
 * derived id and the time of its cause, so every device writes the same entry.
 */
export function listDueEntries(state: IncidentState, now: number): EntryDraft[] {
  if (state.incident.status !== 'active' || state.incident.deletedAt !== null) return [];
  return ENTRY_SOURCES.flatMap((listEntries) => listEntries(state, now)).sort((first, second) =>
    (first.at ?? '').localeCompare(second.at ?? ''),
  );
}
