import type { Transaction } from '../../db/database.js';
import type { IncidentRow } from '../../db/schema/incidents.js';
import { updateRecord } from '../log/build-change.js';
import type { LogDependencies } from '../log/log-writer.js';
import { loadIncidentSummary } from '../log/queries.js';
import { appendServerEntry, type ServerEntryDraft } from '../log/server-entries.js';
import { listRecords } from '../log/summary.js';
import { type Transfer, transferSchema } from './schemas.js';

export const TRANSFER_TIMEOUT_MINUTES = 2;

/** Valid only while the transaction holds the lock from `lockIncident`. */
export interface LockedIncident {
  transaction: Transaction;
  dependencies: LogDependencies;
  incident: IncidentRow;
}

export type TransferOutcome = Exclude<Transfer['status'], 'pending'>;

export function describeParties({ fromName, toName }: Transfer): string {
  return fromName ? `from ${fromName} to ${toName}` : `to ${toName}`;
}

function describeOutcome(
  transfer: Transfer,
  outcome: TransferOutcome,
): Pick<ServerEntryDraft, 'kind' | 'text'> {
  const { fromName, toName } = transfer;
  const cancellation = `Transfer of command ${describeParties(transfer)} canceled`;
  switch (outcome) {
    case 'accepted':
      return {
        kind: 'transferAccepted',
        text: `${toName} accepted command${fromName && ` from ${fromName}`}`,
      };
    case 'declined':
      return { kind: 'transferDeclined', text: `${toName} declined command` };
    case 'cancelled':
      return { kind: 'transferCancelled', text: cancellation };
    case 'expired':
      return {
        kind: 'transferCancelled',
        text: `${cancellation}: no answer in ${TRANSFER_TIMEOUT_MINUTES} minutes`,
      };
  }
}

/** Logs the outcome. An acceptance changes the IC in the same entry. */
export async function endTransfer(
  { transaction, dependencies, incident }: LockedIncident,
  transfer: Transfer,
  outcome: TransferOutcome,
  author: ServerEntryDraft['author'],
): Promise<Transfer> {
  const changes = [updateRecord('transfer', transfer.id, { status: outcome })];
  if (outcome === 'accepted') {
    const commander = { icMemberId: transfer.toMemberId, icName: transfer.toName };
    changes.push(updateRecord('incident', incident.id, commander));
  }
  const at = outcome === 'expired' ? transfer.expiresAt : undefined;
  const draft = { ...describeOutcome(transfer, outcome), author, changes, at };
  await appendServerEntry(transaction, dependencies, incident, draft);
  return { ...transfer, status: outcome };
}

function getAutomaticOutcome(
  { dependencies, incident }: LockedIncident,
  transfer: Transfer,
): TransferOutcome | null {
  if (transfer.status !== 'pending') return null;
  const hasSameCommander =
    incident.icMemberId === transfer.fromMemberId && (incident.icName ?? '') === transfer.fromName;
  if (!hasSameCommander || incident.status === 'closed') return 'cancelled';
  return dependencies.clock.now() >= new Date(transfer.expiresAt) ? 'expired' : null;
}

/**
 * Lists the incident's transfers, oldest first. A pending one that has expired, or whose incident
 * has closed or changed IC, is ended first, so no caller depends on the expiry job having run.
 */
export async function loadTransfers(locked: LockedIncident): Promise<Transfer[]> {
  const summary = await loadIncidentSummary(locked.transaction, locked.incident);
  const transfers: Transfer[] = [];
  for (const record of listRecords(summary, 'transfer')) {
    // After a restore, the log can hold an answer whose request no device has uploaded yet.
    const transfer = transferSchema.safeParse(record).data;
    if (!transfer) continue;
    const outcome = getAutomaticOutcome(locked, transfer);
    transfers.push(outcome ? await endTransfer(locked, transfer, outcome, null) : transfer);
  }
  return transfers;
}
