import { and, eq, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { type IntegrationRow, integrations } from '../../db/schema/integrations.js';
import type { Integration, IntegrationFailure, IntegrationKind } from './schemas.js';

export type IntegrationReference = Pick<IntegrationRow, 'departmentId' | 'kind'>;

export function matchIntegration({ departmentId, kind }: IntegrationReference): SQL | undefined {
  return and(eq(integrations.departmentId, departmentId), eq(integrations.kind, kind));
}

export async function findIntegration(
  executor: QueryExecutor,
  reference: IntegrationReference,
): Promise<IntegrationRow | null> {
  const [row] = await executor.select().from(integrations).where(matchIntegration(reference));
  return row ?? null;
}

export async function listLinkedIntegrations(
  executor: QueryExecutor,
  departmentId: string,
): Promise<IntegrationKind[]> {
  const rows = await executor
    .select({ kind: integrations.kind })
    .from(integrations)
    .where(eq(integrations.departmentId, departmentId))
    .orderBy(integrations.kind);
  return rows.map(({ kind }) => kind);
}

/** `text` is shown to admins as it is. */
export async function recordIntegrationMessage(
  executor: QueryExecutor,
  reference: IntegrationReference,
  text: string,
  now: Date,
): Promise<void> {
  await executor
    .update(integrations)
    .set({ lastMessageAt: now, lastMessageText: text })
    .where(matchIntegration(reference));
}

export async function recordIntegrationFailure(
  executor: QueryExecutor,
  reference: IntegrationReference,
  { code, detail }: IntegrationFailure,
  now: Date,
): Promise<void> {
  await executor
    .update(integrations)
    .set({ lastErrorAt: now, lastErrorCode: code, lastErrorDetail: detail })
    .where(matchIntegration(reference));
}

export function toIntegration(row: IntegrationRow): Integration {
  const { lastMessageAt, lastMessageText, lastErrorAt, lastErrorCode, lastErrorDetail } = row;
  return {
    keySetAt: row.keySetAt.toISOString(),
    url: row.url,
    lastMessage: lastMessageAt && { at: lastMessageAt.toISOString(), text: lastMessageText ?? '' },
    lastError: lastErrorAt &&
      lastErrorCode && {
        at: lastErrorAt.toISOString(),
        code: lastErrorCode,
        detail: lastErrorDetail ?? '',
      },
  };
}
