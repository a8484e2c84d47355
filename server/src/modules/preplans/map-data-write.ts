import { sql } from 'drizzle-orm';

import { runTransaction } from '../../db/database.js';
import type { SettingsWrite, WriteRequest } from '../settings/settings-write.js';
import { notifyResourceChanged } from '../sync/notifications.js';

export type MapDataWrite = SettingsWrite;

/**
 * Runs `work` in a transaction that makes devices reload hydrants and pre-plans. The advisory
 * lock serializes a department's map writes. Notifying takes the lock that incident entries need,
 * so it comes last: a long import must not delay a fireground.
 */
export function runMapDataWrite<Result>(
  { dependencies, session }: WriteRequest,
  work: (write: MapDataWrite) => Promise<Result>,
): Promise<Result> {
  const { id: actorMemberId, departmentId } = session.member;
  return runTransaction(dependencies.database, async (transaction) => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext(${`map:${departmentId}`}))`,
    );
    const result = await work({
      transaction,
      departmentId,
      actorMemberId,
      now: dependencies.clock.now(),
    });
    await notifyResourceChanged(transaction, departmentId, 'hydrants');
    await notifyResourceChanged(transaction, departmentId, 'preplans');
    return result;
  });
}
