import type { ApiClient } from '@/api/client';
import { getPermanentError } from '@/api/errors';
import { getIncidentLog } from '@/api/generated/sdk.gen';
import type { StoredLogEntry } from '@/api/generated/types.gen';

import type { EntryCache } from './entry-cache';
import type { IncidentLogs } from './incident-logs';

const LOG_TIMEOUT_MS = 60_000;

/** `unknown`: the server has no such incident, or does not show it to this member. */
export type ServerLog = StoredLogEntry[] | 'deleted' | 'unknown';

export interface IncidentDownloader {
  fetchLog(incidentId: string, signal?: AbortSignal): Promise<ServerLog>;
  /** Fetches the whole log into the cache. Rejects only with an error that may be retried. */
  download(incidentId: string, signal?: AbortSignal): Promise<void>;
}

export function createIncidentDownloader(
  client: ApiClient,
  cache: EntryCache,
  incidents: IncidentLogs,
): IncidentDownloader {
  async function fetchLog(incidentId: string, signal?: AbortSignal): Promise<ServerLog> {
    try {
      const path = { incidentId };
      const { data } = await getIncidentLog({ client, path, signal, timeout: LOG_TIMEOUT_MS });
      return data.entries;
    } catch (error) {
      const permanentError = getPermanentError(error);
      if (!permanentError) throw error;
      return permanentError.code === 'incidentDeleted' ? 'deleted' : 'unknown';
    }
  }

  return {
    fetchLog,
    async download(incidentId, signal) {
      const log = await fetchLog(incidentId, signal);
      if (log === 'deleted') return incidents.removeIncident(incidentId);
      if (log !== 'unknown') incidents.addStoredEntries(log);
      if (cache.getSummary(incidentId)) cache.updateSummary(incidentId, { isComplete: true });
    },
  };
}
