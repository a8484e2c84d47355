import { and, arrayContains, desc, eq, type SQL, sql } from 'drizzle-orm';

import { definePreparedQuery, type QueryExecutor } from '../../db/database.js';
import { CHANGES_INCIDENT_RECORD, logEntries } from '../../db/schema/log.js';
import { hasChangeTo, type RecordReference } from './changes.js';
import { type StoredLogEntry, toStoredLogEntry } from './schemas.js';
import { buildIncidentSummary, type IncidentSummary } from './summary.js';

/** An incident row, or anything else that names one within its department. */
export interface IncidentReference {
  id: string;
  departmentId: string;
}

function matchIncident({ id, departmentId }: IncidentReference): SQL | undefined {
  return and(eq(logEntries.departmentId, departmentId), eq(logEntries.incidentId, id));
}

/** Lists an incident's entries in sequence order. */
export async function listEntries(
  executor: QueryExecutor,
  incident: IncidentReference,
  condition?: SQL,
): Promise<StoredLogEntry[]> {
  const rows = await executor
    .select()
    .from(logEntries)
    .where(and(matchIncident(incident), condition))
    .orderBy(logEntries.sequence);
  return rows.map(toStoredLogEntry);
}

export async function loadIncidentSummary(
  executor: QueryExecutor,
  incident: IncidentReference,
): Promise<IncidentSummary> {
  return buildIncidentSummary(incident.id, await listEntries(executor, incident));
}

export async function findLastEntry(
  executor: QueryExecutor,
  incident: IncidentReference,
): Promise<Pick<StoredLogEntry, 'id' | 'sequence'> | undefined> {
  // Matching the department too would let the planner scan its whole log backwards.
  const [row] = await executor
    .select({ id: logEntries.id, sequence: logEntries.sequence })
    .from(logEntries)
    .where(eq(logEntries.incidentId, incident.id))
    .orderBy(desc(logEntries.sequence))
    .limit(1);
  return row;
}

export function listIncidentRecordEntries(
  executor: QueryExecutor,
  incident: IncidentReference,
): Promise<StoredLogEntry[]> {
  return listEntries(executor, incident, CHANGES_INCIDENT_RECORD);
}

/** Lists the entries that name `recordId`, in sequence order. */
export function listRecordEntries(
  executor: QueryExecutor,
  incident: IncidentReference,
  recordId: string,
): Promise<StoredLogEntry[]> {
  const pattern = sql`${JSON.stringify([{ recordId }])}::jsonb`;
  return listEntries(executor, incident, arrayContains(logEntries.changes, pattern));
}

/** The first stored entry to name the record, which a backdated entry cannot displace. */
export async function findCreatingEntry(
  executor: QueryExecutor,
  incident: IncidentReference,
  record: RecordReference,
): Promise<StoredLogEntry | undefined> {
  const entries = await listRecordEntries(executor, incident, record.recordId);
  return entries.find((entry) => hasChangeTo(entry, record));
}

const getEntriesByIdQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(logEntries)
    .where(
      and(
        eq(logEntries.departmentId, sql.placeholder('departmentId')),
        sql`${logEntries.id} = any(${sql.placeholder('entryIds')})`,
      ),
    )
    .prepare('find_log_entries'),
);

export async function findEntries(
  executor: QueryExecutor,
  departmentId: string,
  entryIds: string[],
): Promise<StoredLogEntry[]> {
  const rows = await getEntriesByIdQuery(executor).execute({ departmentId, entryIds });
  return rows.map(toStoredLogEntry);
}
