import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';

import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { httpErrors } from '../../http/errors.js';
import type { Session } from '../auth/sessions.js';
import { lockIncident } from '../incidents/access.js';
import { assertCanCommand, assertIncidentActive } from '../incidents/permissions.js';
import { updateRecord } from '../log/build-change.js';
import { appendServerEntry } from '../log/server-entries.js';
import { listCandidates } from './candidates.js';
import { transferErrors } from './errors.js';
import { expireTransferJob } from './expiry-job.js';
import type { Transfer, TransferRequest } from './schemas.js';
import {
  describeParties,
  endTransfer,
  loadTransfers,
  TRANSFER_TIMEOUT_MINUTES,
  type TransferOutcome,
} from './transfer-log.js';

export function requestTransfer(
  dependencies: Dependencies,
  session: Session,
  incidentId: string,
  { id = randomUUID(), toMemberId, toName }: TransferRequest,
): Promise<Transfer> {
  const { departmentId, member } = session;
  return runTransaction(dependencies.database, async (transaction) => {
    const incident = await lockIncident(transaction, session, incidentId);
    const transfers = await loadTransfers({ transaction, dependencies, incident });
    const repeatedTransfer = transfers.find((transfer) => transfer.id === id);
    if (repeatedTransfer) return repeatedTransfer;

    assertCanCommand(incident, member, 'transfer command');
    assertIncidentActive(incident);
    const pendingTransfer = transfers.find(({ status }) => status === 'pending');
    if (pendingTransfer) throw transferErrors.alreadyPending(pendingTransfer.id);

    const now = dependencies.clock.now();
    const candidates = await listCandidates(transaction, incident, member.id, now);
    const receiver = candidates.find((candidate) => candidate.id === toMemberId);
    if (!receiver) throw transferErrors.receiverUnavailable(toMemberId);

    const expiresAt = addMinutes(now, TRANSFER_TIMEOUT_MINUTES);
    const fields: Omit<Transfer, 'id'> = {
      fromMemberId: incident.icMemberId,
      fromName: incident.icName ?? '',
      toMemberId,
      toName: toName ?? receiver.name,
      requestedAt: now.toISOString(),
      expiresAt: expiresAt.toISOString(),
      status: 'pending',
    };
    const transfer = { id, ...fields };
    await appendServerEntry(transaction, dependencies, incident, {
      author: member,
      kind: 'transferRequested',
      text: `Transfer of command requested ${describeParties(transfer)}`,
      changes: [updateRecord('transfer', id, fields)],
    });
    const jobData = { departmentId, incidentId, transferId: id };
    await dependencies.jobQueue.enqueue(transaction, expireTransferJob, jobData, expiresAt);
    return transfer;
  });
}

/** Accepts, declines or cancels. Repeating the same answer returns the transfer unchanged. */
export async function answerTransfer(
  dependencies: Dependencies,
  session: Session,
  { incidentId, transferId }: { incidentId: string; transferId?: string | undefined },
  outcome: Exclude<TransferOutcome, 'expired'>,
): Promise<Transfer> {
  const { member } = session;
  const result = await runTransaction(dependencies.database, async (transaction) => {
    const incident = await lockIncident(transaction, session, incidentId);
    const locked = { transaction, dependencies, incident };
    const transfers = await loadTransfers(locked);
    const transfer = transfers.findLast(({ id }) => id === (transferId ?? id));
    if (!transfer) return undefined;

    if (outcome === 'cancelled') {
      assertCanCommand(incident, member, 'cancel a transfer');
    } else if (transfer.toMemberId !== member.id) {
      throw httpErrors.forbidden(`Only member ${transfer.toMemberId} may answer this transfer`);
    }
    return transfer.status === 'pending'
      ? endTransfer(locked, transfer, outcome, member)
      : transfer;
  });
  // Thrown after commit, so that an expiry that loadTransfers logged is kept.
  if (result?.status !== outcome) throw transferErrors.notPending();
  return result;
}
