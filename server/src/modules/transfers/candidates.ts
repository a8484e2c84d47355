import { and, desc, eq, max } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { sessions } from '../../db/schema/auth.js';
import type { IncidentRow } from '../../db/schema/incidents.js';
import { members } from '../../db/schema/members.js';
import { matchLiveSessions } from '../auth/sessions.js';
import type { TransferCandidate } from './schemas.js';

/** Lists the signed-in members other than the IC and the caller, most recently active first. */
export async function listCandidates(
  executor: QueryExecutor,
  incident: IncidentRow,
  callerId: string,
  now: Date,
): Promise<TransferCandidate[]> {
  // A simulation syncs only to its creator, so nobody else could answer.
  if (incident.isSimulation) return [];

  const lastActiveAt = max(sessions.lastUsedAt);
  const rows = await executor
    .select({ id: members.id, name: members.name, rank: members.rank, lastActiveAt })
    .from(members)
    .innerJoin(sessions, eq(sessions.memberId, members.id))
    .where(
      and(
        eq(members.departmentId, incident.departmentId),
        eq(members.isActive, true),
        matchLiveSessions(now),
      ),
    )
    .groupBy(members.id)
    .orderBy(desc(lastActiveAt), members.name);
  return rows
    .filter(({ id }) => id !== callerId && id !== incident.icMemberId)
    .map((row) => ({ ...row, lastActiveAt: (row.lastActiveAt ?? now).toISOString() }));
}
