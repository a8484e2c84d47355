import { eq, type SQL, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { syncStates } from '../../db/schema/sync.js';

export const CHANGE_CHANNEL = 'department_changed';

/** For the RETURNING clause of an update to `sync_states`: wakes every process after commit. */
export const NOTIFY_DEPARTMENT: SQL = sql`pg_notify(${CHANGE_CHANNEL}, ${syncStates.departmentId}::text)`;

/**
 * Tells the department's devices, through `/sync`, to fetch `resource` again. It locks the
 * department's log until commit. Call it first, which avoids a deadlock with settings writes, except
 * in a long transaction, such as an import, that would hold up the log.
 */
export async function notifyResourceChanged(
  transaction: Transaction,
  departmentId: string,
  resource: string,
): Promise<void> {
  // A time rather than a counter, so that a version is never reused after a database restore.
  const version = sql`greatest(
    (${syncStates.resourceVersions} ->> ${resource})::bigint + 1,
    (extract(epoch from clock_timestamp()) * 1000)::bigint
  )`;
  await transaction
    .update(syncStates)
    .set({
      resourceVersions: sql`${syncStates.resourceVersions} || jsonb_build_object(${resource}::text, ${version})`,
    })
    .where(eq(syncStates.departmentId, departmentId))
    .returning({ notification: NOTIFY_DEPARTMENT });
}
