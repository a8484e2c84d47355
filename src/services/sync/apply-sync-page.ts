import type { SyncResponse } from '@/api/generated/types.gen';
import { groupBy } from '@/lib/group-by';

import type { EntryCache } from '../incidents/entry-cache';
import type { IncidentDownloader } from '../incidents/incident-downloader';
import type { IncidentLogs } from '../incidents/incident-logs';
import { isStartEntry } from '../incidents/start-entry';

interface SyncPageDependencies {
  cache: EntryCache;
  downloader: IncidentDownloader;
  incidents: IncidentLogs;
}

/** Caches a page, and fetches the whole log of each incident that the device holds only in part. */
export async function applySyncPage(
  { cache, downloader, incidents }: SyncPageDependencies,
  page: SyncResponse,
  { isSnapshot, signal }: { isSnapshot: boolean; signal: AbortSignal },
): Promise<void> {
  const entriesByIncident = groupBy(page.entries, (entry) => entry.incidentId);
  for (const incidentId of page.deletedIncidentIds) {
    entriesByIncident.delete(incidentId);
    incidents.removeIncident(incidentId);
  }

  for (const [incidentId, entries] of entriesByIncident) {
    if (cache.getSummary(incidentId)) {
      incidents.addStoredEntries(entries);
    } else if (entries.some(isStartEntry)) {
      incidents.addStoredEntries(entries);
      cache.updateSummary(incidentId, { isComplete: true });
    } else {
      await downloader.download(incidentId, signal);
    }
  }

  for (const incidentId of cache.listIncidentIds()) {
    // A snapshot omits closed incidents, so it does not say what has happened to a cached one.
    const isOmitted = isSnapshot && !entriesByIncident.has(incidentId);
    if (isOmitted || cache.getSummary(incidentId)?.isComplete === false) {
      await downloader.download(incidentId, signal);
    }
  }
}
