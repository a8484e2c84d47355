import { z } from 'zod';

import type { StoredLogEntry } from '@/api/generated/types.gen';

import { cachedEntrySchema } from '../storage/entry-schemas';
import type { VersionedStorage } from '../storage/versioned-storage';

const MAX_CLOSED_INCIDENT_COUNT = 20;
const SUMMARY_KEY = 'summary';

const summarySchema = z.object({
  /** False when the server may hold earlier entries that the cache lacks. */
  isComplete: z.boolean(),
  isActive: z.boolean(),
  /** True once a user has written to the incident on this device. */
  hasLocalWrites: z.boolean(),
  lastUsedAt: z.number(),
});

export type CacheSummary = z.infer<typeof summarySchema>;

const UNKNOWN_SUMMARY: CacheSummary = {
  isComplete: false,
  isActive: true,
  hasLocalWrites: false,
  lastUsedAt: 0,
};

/** Entries that the server has stored, one key each, and a summary for each incident. */
export interface EntryCache {
  listIncidentIds(): string[];
  getSummary(incidentId: string): CacheSummary | undefined;
  updateSummary(incidentId: string, fields: Partial<CacheSummary>): void;
  /** Drops any corrupt entry and marks the incident as incomplete. */
  readEntries(incidentId: string): StoredLogEntry[];
  /** Returns false when the entry was not stored. */
  writeEntry(entry: StoredLogEntry): boolean;
  removeEntry(incidentId: string, entryId: string): void;
  removeIncident(incidentId: string): void;
  /** Lists the least recently used closed incidents beyond the cache limit. */
  listEvictableIds(): string[];
  /** True once a write has failed since app start, so the disk lags behind memory. */
  hasFailedWrite(): boolean;
}

interface CachedIncident {
  summary: CacheSummary;
  entryIds: Set<string>;
  hasFailedWrite: boolean;
}

export function createEntryCache(storage: VersionedStorage): EntryCache {
  const incidents = new Map<string, CachedIncident>();
  let hasFailedWrite = false;

  function getOrAddIncident(incidentId: string): CachedIncident {
    const incident = incidents.get(incidentId) ?? {
      summary: storage.read(`${incidentId}/${SUMMARY_KEY}`, summarySchema) ?? UNKNOWN_SUMMARY,
      entryIds: new Set<string>(),
      hasFailedWrite: false,
    };
    incidents.set(incidentId, incident);
    return incident;
  }

  function updateSummary(incidentId: string, fields: Partial<CacheSummary>): void {
    const incident = getOrAddIncident(incidentId);
    incident.summary = { ...incident.summary, ...fields };
    const isComplete = incident.summary.isComplete && !incident.hasFailedWrite;
    storage.tryWrite(`${incidentId}/${SUMMARY_KEY}`, { ...incident.summary, isComplete });
  }

  function removeEntry(incidentId: string, entryId: string): void {
    storage.remove(`${incidentId}/${entryId}`);
    incidents.get(incidentId)?.entryIds.delete(entryId);
  }

  for (const key of storage.listKeys()) {
    const [incidentId = '', name = ''] = key.split('/');
    const { entryIds } = getOrAddIncident(incidentId);
    if (name !== SUMMARY_KEY) entryIds.add(name);
  }

  return {
    listIncidentIds: () => [...incidents.keys()],
    getSummary: (incidentId) => incidents.get(incidentId)?.summary,
    updateSummary,
    readEntries: (incidentId) =>
      [...(incidents.get(incidentId)?.entryIds ?? [])].flatMap((entryId) => {
        const entry = storage.read(`${incidentId}/${entryId}`, cachedEntrySchema);
        if (entry) return [entry];
        updateSummary(incidentId, { isComplete: false });
        removeEntry(incidentId, entryId);
        return [];
      }),
    writeEntry(entry) {
      const incident = getOrAddIncident(entry.incidentId);
      const isStored = storage.tryWrite(`${entry.incidentId}/${entry.id}`, entry);
      if (isStored) incident.entryIds.add(entry.id);
      incident.hasFailedWrite ||= !isStored;
      hasFailedWrite ||= !isStored;
      return isStored;
    },
    removeEntry,
    removeIncident(incidentId) {
      // The summary goes first, so an interrupted removal leaves an incident marked incomplete.
      storage.remove(`${incidentId}/${SUMMARY_KEY}`);
      incidents.get(incidentId)?.entryIds.forEach((entryId) => removeEntry(incidentId, entryId));
      incidents.delete(incidentId);
    },
    listEvictableIds: () =>
      [...incidents]
        .filter(([, { summary }]) => !summary.isActive)
        .sort(([, first], [, second]) => second.summary.lastUsedAt - first.summary.lastUsedAt)
        .slice(MAX_CLOSED_INCIDENT_COUNT)
        .map(([incidentId]) => incidentId),
    hasFailedWrite: () => hasFailedWrite,
  };
}
