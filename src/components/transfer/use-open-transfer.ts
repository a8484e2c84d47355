import { getPendingTransfer, isTransferExpired, type Transfer } from '@/domain/transfer/transfers';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useNow } from '@/hooks/use-now';
import { formatElapsed } from '@/lib/time';

export function useUnexpiredTransfer(transfer: Transfer | undefined): Transfer | undefined {
  return useNow((now) => (transfer && !isTransferExpired(transfer, now) ? transfer : undefined));
}

/** The current incident's transfer that can still be accepted. */
export function useOpenTransfer(): Transfer | undefined {
  return useUnexpiredTransfer(useIncidentState(getPendingTransfer));
}

/** Re-renders the caller every second. */
export function useTimeLeft({ expiresAt }: Transfer): string {
  return useNow((now) => formatElapsed(Date.parse(expiresAt) - now));
}
