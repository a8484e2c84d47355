import { and, eq, gt, isNull, ne, type SQL, sql } from 'drizzle-orm';

import { definePreparedQuery, type QueryExecutor, type Transaction } from '../../db/database.js';
import { sessions } from '../../db/schema/auth.js';
import { type DepartmentRow, departments } from '../../db/schema/departments.js';
import { type MemberRow, members } from '../../db/schema/members.js';
import { createToken, hashToken } from '../../lib/tokens.js';
import { notifyResourceChanged } from '../sync/notifications.js';
import type { Device } from './schemas.js';

const IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60_000;
/** `lastUsedAt` is written at most this often, which keeps most requests free of writes. */
const LAST_USED_RESOLUTION_MS = 60_000;

export interface Account {
  member: MemberRow;
  department: DepartmentRow;
}

export interface Session extends Account {
  id: string;
  departmentId: string;
  deviceId: string | null;
  wasSubscribedAtSignIn: boolean;
}

const getSessionQuery = definePreparedQuery((executor) =>
  executor
    .select({
      id: sessions.id,
      departmentId: members.departmentId,
      deviceId: sessions.deviceId,
      wasSubscribedAtSignIn: sessions.wasSubscribedAtSignIn,
      lastUsedAt: sessions.lastUsedAt,
      member: members,
      department: departments,
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .innerJoin(departments, eq(departments.id, members.departmentId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        isNull(sessions.revokedAt),
        eq(members.isActive, true),
      ),
    )
    .prepare('find_session'),
);

/** Returns null for an unknown, revoked or expired token, and for a deactivated member. */
export async function findSession(
  executor: QueryExecutor,
  token: string,
  now: Date,
): Promise<Session | null> {
  const [session] = await getSessionQuery(executor).execute({ tokenHash: hashToken(token) });
  if (!session) return null;
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= IDLE_TIMEOUT_MS) return null;
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await executor.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
  }
  return session;
}

/** A condition on `sessions` that matches those neither revoked nor expired at `now`. */
export function matchLiveSessions(now: Date): SQL | undefined {
  const oldestLiveUse = new Date(now.getTime() - IDLE_TIMEOUT_MS);
  return and(isNull(sessions.revokedAt), gt(sessions.lastUsedAt, oldestLiveUse));
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  { member, department }: Account,
  { deviceId, deviceName }: Device,
  now: Date,
): Promise<string> {
  const token = createToken();
  await executor.insert(sessions).values({
    memberId: member.id,
    tokenHash: hashToken(token),
    deviceId,
    deviceName,
    wasSubscribedAtSignIn: department.subscriptionActive,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

interface SessionFilter {
  onlySessionId?: string;
  exceptSessionId?: string;
}

/** Revokes the member's sessions that match `filter`, and returns how many there were. */
export async function revokeSessions(
  transaction: Transaction,
  member: Pick<MemberRow, 'id' | 'departmentId'>,
  now: Date,
  { onlySessionId, exceptSessionId }: SessionFilter = {},
): Promise<number> {
  // Ends the open long polls, so that a revoked device receives no later entry.
  await notifyResourceChanged(transaction, member.departmentId, 'sessions');
  const revokedRows = await transaction
    .update(sessions)
    .set({ revokedAt: now })
    .where(
      and(
        eq(sessions.memberId, member.id),
        isNull(sessions.revokedAt),
        onlySessionId === undefined ? undefined : eq(sessions.id, onlySessionId),
        exceptSessionId === undefined ? undefined : ne(sessions.id, exceptSessionId),
      ),
    )
    .returning({ id: sessions.id });
  return revokedRows.length;
}

/** Lists the members who have ever signed in on the session's device. */
export async function listDeviceMembers(
  executor: QueryExecutor,
  { departmentId, deviceId }: Session,
): Promise<MemberRow[]> {
  if (deviceId === null) return [];
  const rows = await executor
    .selectDistinct({ member: members })
    .from(members)
    .innerJoin(sessions, eq(sessions.memberId, members.id))
    .where(and(eq(members.departmentId, departmentId), eq(sessions.deviceId, deviceId)));
  return rows.map((row) => row.member);
}
