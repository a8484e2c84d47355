import { and, desc, eq, lt } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database.js';
import { auditEvents } from '../../db/schema/audit.js';
import { members } from '../../db/schema/members.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import type { AuditPage, AuditQuery } from './schemas.js';

const PAGE_SIZE = 50;

type NewAuditEvent = Required<typeof auditEvents.$inferInsert>;

/** Call in the transaction that makes the change. `text` is shown to admins as it is. */
export async function recordAuditEvent(
  transaction: Transaction,
  event: NewAuditEvent,
): Promise<void> {
  await transaction.insert(auditEvents).values(event);
}

export function auditSettingsWrite(
  { transaction, departmentId, actorMemberId, now }: SettingsWrite,
  category: NewAuditEvent['category'],
  text: string,
): Promise<void> {
  return recordAuditEvent(transaction, { departmentId, actorMemberId, at: now, category, text });
}

/** Lists events newest first. */
export async function listAuditEvents(
  executor: QueryExecutor,
  departmentId: string,
  { category, cursor }: AuditQuery,
): Promise<AuditPage> {
  const rows = await executor
    .select({
      id: auditEvents.id,
      at: auditEvents.at,
      actorName: members.name,
      category: auditEvents.category,
      text: auditEvents.text,
    })
    .from(auditEvents)
    .leftJoin(members, eq(members.id, auditEvents.actorMemberId))
    .where(
      and(
        eq(auditEvents.departmentId, departmentId),
        category && eq(auditEvents.category, category),
        cursor === undefined ? undefined : lt(auditEvents.id, cursor),
      ),
    )
    .orderBy(desc(auditEvents.id))
    .limit(PAGE_SIZE + 1);

  const events = rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, at: row.at.toISOString() }));
  return { events, nextCursor: rows.length > PAGE_SIZE ? (events.at(-1)?.id ?? null) : null };
}
