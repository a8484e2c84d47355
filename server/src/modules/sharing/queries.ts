import { subHours } from 'date-fns';
import { and, desc, eq, gt, isNull, or, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { type DepartmentRow, departments } from '../../db/schema/departments.js';
import { type IncidentRow, incidents } from '../../db/schema/incidents.js';
import { shareLinks } from '../../db/schema/sharing.js';

export const LINK_LIFETIME_HOURS = 24;

interface LiveLink {
  token: string;
  incident: IncidentRow;
  department: DepartmentRow;
}

/** A link to an incident that closed at or before this time has expired. */
export function getExpiryCutoff(now: Date): Date {
  return subHours(now, LINK_LIFETIME_HOURS);
}

function listLiveLinks(executor: QueryExecutor, now: Date, condition: SQL): Promise<LiveLink[]> {
  const isUnexpired = or(
    eq(incidents.status, 'active'),
    gt(incidents.closedAt, getExpiryCutoff(now)),
  );
  // A database restore can bring back a revoked link; the recovered log still says it was stopped.
  const isShared = eq(incidents.isShared, true);
  return executor
    .select({ token: shareLinks.token, incident: incidents, department: departments })
    .from(shareLinks)
    .innerJoin(incidents, eq(incidents.id, shareLinks.incidentId))
    .innerJoin(departments, eq(departments.id, incidents.departmentId))
    .where(and(condition, isNull(incidents.deletedAt), isShared, isUnexpired))
    .orderBy(desc(incidents.startedAt));
}

export function listDepartmentLinks(
  executor: QueryExecutor,
  departmentId: string,
  now: Date,
): Promise<LiveLink[]> {
  return listLiveLinks(executor, now, eq(incidents.departmentId, departmentId));
}

export async function findLink(
  executor: QueryExecutor,
  token: string,
  now: Date,
): Promise<LiveLink | undefined> {
  // PostgreSQL raises an error for a NUL in text, and no token has such characters.
  if (!/^[\w-]+$/.test(token)) return undefined;
  const [link] = await listLiveLinks(executor, now, eq(shareLinks.token, token));
  return link;
}
