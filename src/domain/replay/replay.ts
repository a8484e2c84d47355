import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentEntry, IncidentState } from '@/domain/log/types';

/** Epoch milliseconds. */
export interface ReplayRange {
  startAt: number;
  endAt: number;
}

export interface ReplayMark {
  entryId: string;
  at: number;
  tone: 'danger' | 'success' | 'accent';
}

const MARK_TONES_BY_KIND: Partial<Record<string, ReplayMark['tone']>> = {
  maydayDeclared: 'danger',
  parMissing: 'danger',
  evacuationOrdered: 'danger',
  benchmarkChanged: 'success',
  parStarted: 'accent',
};

/** Ends just before the close, whose entry releases every unit and empties the board. */
export function getReplayRange({ incident, entries }: IncidentState): ReplayRange {
  const lastAt = incident.closedAt ?? entries.at(-1)?.at ?? incident.startedAt;
  const startAt = Date.parse(incident.startedAt);
  return { startAt, endAt: Math.max(startAt, Date.parse(lastAt) - (incident.closedAt ? 1 : 0)) };
}

/** Counts the entries written up to `time`. The first always counts: it creates the incident. */
export function countEntriesUntil(entries: readonly IncidentEntry[], time: number): number {
  let low = Math.min(1, entries.length);
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (Date.parse(entries[middle]?.at ?? '') <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the incident after its first `entryCount` entries. */
export function reduceFirstEntries(state: IncidentState, entryCount: number): IncidentState {
  return reduceLogEntries(state.incidentId, state.entries.slice(0, entryCount));
}

export function getPreviousEntryTime(state: IncidentState, time: number): number {
  const previousEntry = state.entries.findLast((entry) => Date.parse(entry.at) < time);
  return clampTime(state, previousEntry ? Date.parse(previousEntry.at) : -Infinity);
}

export function getNextEntryTime(state: IncidentState, time: number): number {
  const nextEntry = state.entries.find((entry) => Date.parse(entry.at) > time);
  return clampTime(state, nextEntry ? Date.parse(nextEntry.at) : Infinity);
}

export function clampTime(state: IncidentState, time: number): number {
  const { startAt, endAt } = getReplayRange(state);
  return Math.min(Math.max(time, startAt), endAt);
}

/** The moments that an after-action review looks for. */
export function listReplayMarks(state: IncidentState): ReplayMark[] {
  return state.entries.flatMap(({ id, at, kind }) => {
    const tone = MARK_TONES_BY_KIND[kind];
    return tone ? [{ entryId: id, at: Date.parse(at), tone }] : [];
  });
}
