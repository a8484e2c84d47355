import { runTransaction, type Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Session } from '../auth/sessions.js';
import { listPartners } from '../partners/queries.js';
import { notifyResourceChanged } from '../sync/notifications.js';

export interface SettingsWrite {
  transaction: Transaction;
  departmentId: string;
  actorMemberId: string;
  now: Date;
}

export interface WriteRequest {
  dependencies: Dependencies;
  session: Session;
}

/**
 * Runs `work` in a transaction that makes devices reload `GET /settings`. Notifying first locks
 * each department's sync row, so a check made in `work` still holds at commit.
 *
 * @param partnerDepartmentIds Other departments whose settings `work` changes.
 */
export function runSettingsWrite<Result>(
  { dependencies, session }: WriteRequest,
  work: (write: SettingsWrite) => Promise<Result>,
  partnerDepartmentIds: string[] = [],
): Promise<Result> {
  const { id: actorMemberId, departmentId } = session.member;
  return runTransaction(dependencies.database, async (transaction) => {
    // A fixed lock order prevents a deadlock between two partners.
    for (const id of [departmentId, ...partnerDepartmentIds].sort()) {
      await notifyResourceChanged(transaction, id, 'settings');
    }
    return work({ transaction, departmentId, actorMemberId, now: dependencies.clock.now() });
  });
}

/** For data that partners hold in their own settings: shared items and the department's name. */
export async function runPartnerVisibleWrite(
  request: WriteRequest,
  work: (write: SettingsWrite) => Promise<void>,
): Promise<void> {
  const { dependencies, session } = request;
  const partners = await listPartners(dependencies.database, session.member.departmentId);
  const partnerDepartmentIds = partners.map(({ departmentId }) => departmentId);
  await runSettingsWrite(request, work, partnerDepartmentIds);
}
