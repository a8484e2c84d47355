import type { QueryExecutor } from '../../db/database.js';
import type { IncidentRow } from '../../db/schema/incidents.js';
import { findLastEntry, loadIncidentSummary } from '../log/queries.js';
import type { SharedDashboard } from './schemas.js';
import { countVictims, listViewerRecords } from './viewer-records.js';

const MAX_CACHE_SIZE = 200;

type ViewerContent = Pick<SharedDashboard, 'records' | 'victimCounts' | 'changedAt'>;

/** By incident id, least recently loaded first. */
const cache = new Map<string, { logVersion: string; content: ViewerContent }>();

async function buildViewerContent(
  executor: QueryExecutor,
  incident: IncidentRow,
): Promise<ViewerContent> {
  const summary = await loadIncidentSummary(executor, incident);
  return {
    records: listViewerRecords(summary),
    victimCounts: countVictims(summary),
    changedAt: summary.entries.at(-1)?.at ?? incident.startedAt.toISOString(),
  };
}

/**
 * Merges the log only when it has grown. It is append-only, so its last entry identifies its
 * content, whichever process wrote that entry.
 */
export async function loadViewerContent(
  executor: QueryExecutor,
  incident: IncidentRow,
): Promise<ViewerContent> {
  const lastEntry = await findLastEntry(executor, incident);
  const logVersion = `${lastEntry?.sequence} ${lastEntry?.id}`;
  const cached = cache.get(incident.id);
  if (cached?.logVersion === logVersion) return cached.content;

  const content = await buildViewerContent(executor, incident);
  cache.delete(incident.id);
  cache.set(incident.id, { logVersion, content });
  const [oldestId] = cache.keys();
  if (oldestId !== undefined && cache.size > MAX_CACHE_SIZE) cache.delete(oldestId);
  return content;
}
