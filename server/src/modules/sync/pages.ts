import { and, between, eq, isNull, lte, sql } from 'drizzle-orm';

import { definePreparedQuery, getOnlyRow, type QueryExecutor } from '../../db/database.js';
import { type IncidentRow, incidents } from '../../db/schema/incidents.js';
import { logEntries, type LogEntryRow } from '../../db/schema/log.js';
import { syncStates } from '../../db/schema/sync.js';
import { isIncidentVisible } from '../incidents/permissions.js';
import { toStoredLogEntry } from '../log/schemas.js';
import { createCursor, type Cursor, formatCursor } from './cursor.js';
import { syncErrors } from './errors.js';
import type { SyncResponse } from './schemas.js';

const PAGE_SIZE = 500;

const incidentVisibility = {
  isSimulation: incidents.isSimulation,
  createdByMemberId: incidents.createdByMemberId,
  deletedAt: incidents.deletedAt,
};

interface PageRow {
  entry: LogEntryRow;
  incident: Pick<IncidentRow, keyof typeof incidentVisibility>;
}

/** What changed in a department. It is the same for every member, so waiters can share it. */
export interface SyncPage {
  cursor: string;
  hasMore: boolean;
  rows: PageRow[];
  resourceVersions: Record<string, number>;
}

// Sequences have no gaps, so a range of them is a page. It starts at the cursor's own entry.
const getPageQuery = definePreparedQuery((executor) =>
  executor
    .select({ state: syncStates, entry: logEntries, incident: incidentVisibility })
    .from(syncStates)
    .leftJoin(
      logEntries,
      and(
        eq(logEntries.departmentId, syncStates.departmentId),
        between(logEntries.sequence, sql.placeholder('first'), sql.placeholder('last')),
      ),
    )
    .leftJoin(incidents, eq(incidents.id, logEntries.incidentId))
    .where(eq(syncStates.departmentId, sql.placeholder('departmentId')))
    .orderBy(logEntries.sequence)
    .prepare('load_sync_page'),
);

/** Loads the entries after `cursor`, or throws 410 if `cursor` is not from this log. */
export async function loadPage(
  executor: QueryExecutor,
  departmentId: string,
  cursor: Cursor,
): Promise<SyncPage> {
  const joinedRows = await getPageQuery(executor).execute({
    departmentId,
    first: cursor.sequence,
    last: cursor.sequence + PAGE_SIZE,
  });
  const { lastSequence, resourceVersions } = getOnlyRow(joinedRows.slice(0, 1)).state;
  const rows = joinedRows.flatMap(({ entry, incident }) =>
    entry && incident ? [{ entry, incident }] : [],
  );
  if (cursor.sequence > 0 && rows[0]?.entry.id !== cursor.entryId) {
    throw syncErrors.cursorGone(cursor.sequence);
  }
  const nextCursor = createCursor(rows.at(-1)?.entry ?? null, resourceVersions);
  return {
    cursor: formatCursor(nextCursor),
    hasMore: nextCursor.sequence < lastSequence,
    rows: rows.filter(({ entry }) => entry.sequence > cursor.sequence),
    resourceVersions,
  };
}

/** Loads every entry of the active incidents, with a cursor at the end of the log. */
export async function loadSnapshot(
  executor: QueryExecutor,
  departmentId: string,
): Promise<SyncPage> {
  const { state, lastEntry } = getOnlyRow(
    await executor
      .select({
        state: syncStates,
        lastEntry: { sequence: logEntries.sequence, id: logEntries.id },
      })
      .from(syncStates)
      .leftJoin(
        logEntries,
        and(
          eq(logEntries.departmentId, syncStates.departmentId),
          eq(logEntries.sequence, syncStates.lastSequence),
        ),
      )
      .where(eq(syncStates.departmentId, departmentId)),
  );
  const rows = await executor
    .select({ entry: logEntries, incident: incidentVisibility })
    .from(incidents)
    .innerJoin(logEntries, eq(logEntries.incidentId, incidents.id))
    .where(
      and(
        eq(incidents.departmentId, departmentId),
        eq(incidents.status, 'active'),
        isNull(incidents.deletedAt),
        lte(logEntries.sequence, state.lastSequence),
      ),
    )
    .orderBy(logEntries.sequence);
  const { resourceVersions } = state;
  const cursor = formatCursor(createCursor(lastEntry, resourceVersions));
  return { cursor, hasMore: false, rows, resourceVersions };
}

/** A simulation reaches only the member who ran it, and a deleted incident only as its id. */
export function toSyncResponse(page: SyncPage, memberId: string, now: Date): SyncResponse {
  const visibleRows = page.rows.filter(({ incident }) => isIncidentVisible(incident, memberId));
  const deletedRows = visibleRows.filter(({ incident }) => incident.deletedAt !== null);
  const liveRows = visibleRows.filter(({ incident }) => incident.deletedAt === null);
  return {
    cursor: page.cursor,
    entries: liveRows.map(({ entry }) => toStoredLogEntry(entry)),
    hasMore: page.hasMore,
    deletedIncidentIds: [...new Set(deletedRows.map(({ entry }) => entry.incidentId))],
    resourceVersions: page.resourceVersions,
    serverTime: now.toISOString(),
  };
}
