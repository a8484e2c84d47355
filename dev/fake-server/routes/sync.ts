import type {
  GetSyncChangesData,
  GetSyncSnapshotData,
  StoredLogEntry,
  SyncResponse,
} from '@/api/generated/types.gen';
import { createTimeoutSource, waitForEvent } from '@/lib/async';

import type { FakeDatabase } from '../database';
import { defineFakeRoute, FakeApiError, type FakeRoute } from '../route';

/** Identifies the entry at `sequence` and the resource versions. */
function formatCursor({ entries, resourceVersions }: FakeDatabase, sequence: number): string {
  const versionSum = Object.values(resourceVersions).reduce((sum, version) => sum + version, 0);
  return [sequence, entries[sequence - 1]?.id ?? 'start', versionSum].join('_');
}

function buildResponse(database: FakeDatabase, entries: StoredLogEntry[]): SyncResponse {
  const deletedIncidentIds = [...new Set(entries.map((entry) => entry.incidentId))].filter(
    (incidentId) => database.getIncident(incidentId).incident.deletedAt,
  );
  return {
    cursor: formatCursor(database, database.entries.length),
    entries: entries.filter((entry) => !deletedIncidentIds.includes(entry.incidentId)),
    hasMore: false,
    deletedIncidentIds,
    resourceVersions: database.resourceVersions,
    serverTime: new Date().toISOString(),
  };
}

export function createSyncRoutes(): FakeRoute[] {
  return [
    defineFakeRoute<GetSyncSnapshotData, SyncResponse>({
      method: 'GET',
      url: '/sync/snapshot',
      handle({ database }) {
        const activeIds = database
          .listIncidents()
          .filter(({ incident }) => incident.status === 'active' && !incident.deletedAt)
          .map((state) => state.incidentId);
        const entries = database.entries.filter((entry) => activeIds.includes(entry.incidentId));
        return buildResponse(database, entries);
      },
    }),
    defineFakeRoute<GetSyncChangesData, SyncResponse>({
      method: 'GET',
      url: '/sync',
      async handle({ database, query: { cursor = '', waitSeconds = '25' }, signal }) {
        const [sequenceText, entryId] = cursor.split('_');
        const sequence = Number(sequenceText);
        if (entryId !== (database.entries[sequence - 1]?.id ?? 'start')) {
          throw new FakeApiError(410, 'cursorGone');
        }
        if (waitSeconds !== '0' && cursor === formatCursor(database, database.entries.length)) {
          const timeout = createTimeoutSource(Number(waitSeconds) * 1000);
          await waitForEvent([database.onChange, timeout], signal);
        }
        return buildResponse(database, database.entries.slice(sequence));
      },
    }),
  ];
}
