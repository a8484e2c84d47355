import { listRecords } from '../log/records';
import type { IncidentRecord, IncidentState } from '../log/types';

export type Transfer = IncidentRecord<'transfer'>;

// The server logs the end of every transfer, but an offline device must not wait for that entry.

/** Returns the unanswered transfer, unless the incident has since closed or changed IC. */
export function getPendingTransfer(state: IncidentState): Transfer | undefined {
  const transfer = listRecords(state, 'transfer').at(-1);
  if (transfer?.status !== 'pending') return undefined;
  const { icMemberId, icName, status } = state.incident;
  const hasSameCommander =
    icMemberId === transfer.fromMemberId && (icName ?? '') === transfer.fromName;
  return hasSameCommander && status === 'active' ? transfer : undefined;
}

export function isTransferExpired({ expiresAt }: Transfer, now: number): boolean {
  return now >= Date.parse(expiresAt);
}
