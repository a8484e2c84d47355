import { and, desc, eq, ilike, isNull, type SQL, sql } from 'drizzle-orm';

import { definePreparedQuery, type QueryExecutor } from '../../db/database.js';
import { type IncidentRow, incidents } from '../../db/schema/incidents.js';
import type { Session } from '../auth/sessions.js';
import {
  formatListCursor,
  type IncidentList,
  type IncidentListQuery,
  toIncident,
} from './schemas.js';

const getIncidentQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(incidents)
    .where(
      and(
        eq(incidents.departmentId, sql.placeholder('departmentId')),
        eq(incidents.id, sql.placeholder('incidentId')),
      ),
    )
    .prepare('find_incident'),
);

/** Also finds a deleted incident and anyone's simulation. Requests use `getIncidentRow`. */
export async function findIncidentRow(
  executor: QueryExecutor,
  departmentId: string,
  incidentId: string,
): Promise<IncidentRow | null> {
  const [incident] = await getIncidentQuery(executor).execute({ departmentId, incidentId });
  return incident ?? null;
}

function matchSearchWord(word: string): SQL {
  const text = sql`concat_ws(' ', ${incidents.type}, ${incidents.address}, ${incidents.icName})`;
  return ilike(text, `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** Lists active incidents, then closed ones, newest first within each. */
export async function listIncidents(
  executor: QueryExecutor,
  session: Session,
  { status, search, kind, limit, cursor }: IncidentListQuery,
): Promise<IncidentList> {
  const sortColumns = [incidents.status, incidents.startedAt, incidents.id];
  const rows = await executor
    .select()
    .from(incidents)
    .where(
      and(
        eq(incidents.departmentId, session.departmentId),
        isNull(incidents.deletedAt),
        eq(incidents.isSimulation, kind === 'simulation'),
        kind === 'simulation' ? eq(incidents.createdByMemberId, session.member.id) : undefined,
        status && eq(incidents.status, status),
        cursor && sql`${sortColumns} < ${cursor}`,
        ...(search?.split(/\s+/).map(matchSearchWord) ?? []),
      ),
    )
    .orderBy(...sortColumns.map((column) => desc(column)))
    .limit(limit + 1);
  const page = rows.slice(0, limit).map(toIncident);
  const lastIncident = rows.length > limit ? page.at(-1) : undefined;
  return { incidents: page, nextCursor: lastIncident ? formatListCursor(lastIncident) : null };
}
