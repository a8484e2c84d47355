import { createStore } from 'zustand/vanilla';

import type { LogEntry, StoredLogEntry } from '@/api/generated/types.gen';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentEntry, IncidentState } from '@/domain/log/types';
import { groupBy } from '@/lib/group-by';
import type { ReadonlyStore } from '@/lib/readonly-store';

import type { ServerClock } from '../clock/server-clock';
import type { WriteQueue } from '../queue/write-queue';
import type { EntryCache } from './entry-cache';
import { mergeEntries } from './merge-entries';

export interface IncidentLogsState {
  /** Every active incident, and the closed ones used since app start. */
  states: ReadonlyMap<string, IncidentState>;
}

/** Each incident's state, reduced from its stored entries and its pending ones. */
export interface IncidentLogs {
  store: ReadonlyStore<IncidentLogsState>;
  /** Returns the incident's state, read from the cache if necessary. */
  loadState(incidentId: string): IncidentState | undefined;
  hasEntry(incidentId: string, entryId: string): boolean;
  hasLocalWrites(incidentId: string): boolean;
  isRecordStored(incidentId: string, recordId: string): boolean;
  /** Shows an entry that is already in the queue. */
  addPendingEntry(entry: LogEntry): void;
  /** Caches entries from the server. Each replaces its pending version in one state update. */
  addStoredEntries(entries: readonly StoredLogEntry[]): void;
  /** Reduces the incident again after its queued writes changed. */
  rebuildState(incidentId: string): void;
  removeIncident(incidentId: string): void;
}

export function createIncidentLogs(
  cache: EntryCache,
  queue: WriteQueue,
  clock: ServerClock,
): IncidentLogs {
  const store = createStore<IncidentLogsState>(() => ({ states: new Map() }));
  const entryIndexes = new Map<string, Map<string, IncidentEntry>>();

  function listPendingEntries(): LogEntry[] {
    return [...queue.iteratePending()].flatMap((write) =>
      write.type === 'entry' ? [write.entry] : [],
    );
  }

  function setState(incidentId: string, state: IncidentState | undefined): void {
    const states = new Map(store.getState().states);
    if (state) states.set(incidentId, state);
    else states.delete(incidentId);
    store.setState({ states });

    const isActive = state?.incident.status === 'active' && !state.incident.deletedAt;
    const summary = cache.getSummary(incidentId);
    if (!summary || summary.isActive === isActive) return;
    cache.updateSummary(incidentId, { isActive, lastUsedAt: clock.getTime() });
    evictClosedIncidents();
  }

  function removeIncident(incidentId: string): void {
    cache.removeIncident(incidentId);
    entryIndexes.delete(incidentId);
    setState(incidentId, undefined);
  }

  function evictClosedIncidents(): void {
    const pendingIds = new Set(listPendingEntries().map((entry) => entry.incidentId));
    cache
      .listEvictableIds()
      .filter((incidentId) => !pendingIds.has(incidentId))
      .forEach(removeIncident);
  }

  function rebuildState(incidentId: string): void {
    const loadedEntries = entryIndexes.get(incidentId)?.values();
    // A held entry that is queued again, after a database restore, is no longer a stored one.
    const storedEntries = loadedEntries
      ? [...loadedEntries].filter(({ id, sequence }) => sequence !== undefined && !queue.has(id))
      : cache.readEntries(incidentId);
    const pendingEntries = listPendingEntries().filter((entry) => entry.incidentId === incidentId);
    // An entry that is in both lists stays queued until the server confirms it again.
    const entryIndex = new Map<string, IncidentEntry>(
      [...pendingEntries, ...storedEntries].map((entry) => [entry.id, entry]),
    );
    entryIndexes.set(incidentId, entryIndex);
    const isShown = entryIndex.size > 0 && cache.getSummary(incidentId) !== undefined;
    if (!isShown) entryIndexes.delete(incidentId);
    setState(
      incidentId,
      isShown ? reduceLogEntries(incidentId, [...entryIndex.values()]) : undefined,
    );
  }

  function loadState(incidentId: string): IncidentState | undefined {
    if (!entryIndexes.has(incidentId) && cache.getSummary(incidentId)) rebuildState(incidentId);
    return store.getState().states.get(incidentId);
  }

  function addEntries(incidentId: string, entries: readonly IncidentEntry[]): void {
    const state = store.getState().states.get(incidentId) ?? reduceLogEntries(incidentId, []);
    const entryIndex = entryIndexes.get(incidentId) ?? new Map<string, IncidentEntry>();
    const updates = entries.map((entry) => ({ entry, previousEntry: entryIndex.get(entry.id) }));
    entries.forEach((entry) => entryIndex.set(entry.id, entry));
    entryIndexes.set(incidentId, entryIndex);
    if (updates.length > 0) setState(incidentId, mergeEntries(state, updates));
  }

  function addStoredEntries(incidentId: string, entries: readonly StoredLogEntry[]): void {
    loadState(incidentId);
    const changedEntries = entries.filter(({ id, sequence, at }) => {
      const loadedEntry = entryIndexes.get(incidentId)?.get(id);
      return queue.has(id) || loadedEntry?.sequence !== sequence || loadedEntry.at !== at;
    });
    const isCached = changedEntries.map(cache.writeEntry).every(Boolean);
    const queuedIds = changedEntries.map(({ id }) => id).filter(queue.has);
    // If the cache write failed, the queue's copy is what survives a restart with no server.
    queue.remove(queuedIds, { isRetainedOnDisk: !isCached });
    addEntries(incidentId, changedEntries);
  }

  const pendingEntries = listPendingEntries();
  for (const { incidentId } of pendingEntries) {
    if (!cache.getSummary(incidentId)) cache.updateSummary(incidentId, { hasLocalWrites: true });
  }
  new Set([
    ...cache.listIncidentIds().filter((incidentId) => cache.getSummary(incidentId)?.isActive),
    ...pendingEntries.map((entry) => entry.incidentId),
  ]).forEach(loadState);

  return {
    store,
    loadState,
    hasEntry: (incidentId, entryId) => entryIndexes.get(incidentId)?.has(entryId) ?? false,
    hasLocalWrites: (incidentId) => cache.getSummary(incidentId)?.hasLocalWrites ?? false,
    isRecordStored: (incidentId, recordId) =>
      (loadState(incidentId)?.entries ?? []).some(
        ({ changes, sequence }) =>
          sequence !== undefined &&
          changes.some((change) => change.isInitial && change.recordId === recordId),
      ),
    addPendingEntry: (entry) => addEntries(entry.incidentId, [entry]),
    addStoredEntries(entries) {
      groupBy(entries, (entry) => entry.incidentId).forEach((incidentEntries, incidentId) =>
        addStoredEntries(incidentId, incidentEntries),
      );
    },
    rebuildState,
    removeIncident,
  };
}
