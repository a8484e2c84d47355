import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useModalQueue } from '@/components/ui/sheet/sheet-provider';
import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';
import { getPendingTransfer, type Transfer } from '@/domain/transfer/transfers';
import { useAlerts } from '@/hooks/use-alerts';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useIncidentStates } from '@/hooks/use-incident-states';
import { useSession } from '@/hooks/use-session';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useToastStore } from '@/hooks/use-toast-store';

import { TransferOfferSheet } from './transfer-offer-sheet';
import { useUnexpiredTransfer } from './use-open-transfer';

/** Tells the member who asked for a transfer, and the IC, how it ended. */
function useOutcomeToasts(): void {
  const { t } = useTranslation();
  const { incidents } = useDepartmentServices();
  const memberId = useSession().member.id;
  const showToast = useToastStore((state) => state.showToast);

  useEffect(
    () =>
      incidents.store.subscribe(({ states }, previous) => {
        for (const [incidentId, state] of states) {
          const transfer = listRecords(state, 'transfer').at(-1);
          const previousStatus = previous.states
            .get(incidentId)
            ?.records.transfer.get(transfer?.id ?? '')?.status;
          if (!transfer || transfer.status === 'pending' || previousStatus !== 'pending') continue;
          if (![transfer.createdByMemberId, transfer.fromMemberId].includes(memberId)) continue;
          const message = t(`transfer.outcomes.${transfer.status}`, { name: transfer.toName });
          showToast({
            message,
            tone: ['declined', 'expired'].includes(transfer.status) ? 'danger' : 'neutral',
          });
        }
      }),
    [incidents, memberId, showToast, t],
  );
}

type OfferStatus = 'waiting' | 'open' | 'dismissed';

interface OfferProps {
  state: IncidentState;
  transfer: Transfer;
}

/** Mounted for as long as the offer is open. */
function Offer({ state, transfer }: OfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { showAlert, dismissAlert } = useAlerts((alerts) => ({
    showAlert: alerts.showAlert,
    dismissAlert: alerts.dismissAlert,
  }));
  const showToast = useToastStore((store) => store.showToast);
  // The offer waits for an open sheet, which may hold a Mayday. On iOS, removing a sheet from
  // under the system's share sheet would also leave its modal on screen, blocking every touch.
  const isSheetOpen = useModalQueue(({ presentedId }) => presentedId !== null);
  // iOS cannot present a sheet over the camera or the photo picker, and does not try again.
  const isPickerOpen = useStoreSelector(useFeatureStores().photoCapture, ({ isBusy }) => isBusy);
  const isCovered = isSheetOpen || isPickerOpen;
  const [status, setStatus] = useState<OfferStatus>(isCovered ? 'waiting' : 'open');
  if (status === 'waiting' && !isCovered) setStatus('open');
  const { id } = transfer;
  const { incidentId, incident } = state;
  const body = incident.address || incident.type;

  useEffect(() => {
    showAlert({ id, incidentId, title: t('transfer.offer.cardTitle'), body });
    return () => dismissAlert(id);
  }, [body, dismissAlert, id, incidentId, showAlert, t]);

  useEffect(() => {
    if (status !== 'waiting') return;
    const action = { label: t('transfer.offer.review'), onPress: () => setStatus('open') };
    showToast({ message: t('transfer.offer.cardTitle'), action });
  }, [showToast, status, t]);

  if (status !== 'open') return null;
  return (
    <TransferOfferSheet state={state} transfer={transfer} onClose={() => setStatus('dismissed')} />
  );
}

function OfferUntilExpiry({ state }: Pick<OfferProps, 'state'>): ReactElement | null {
  const transfer = useUnexpiredTransfer(getPendingTransfer(state));
  return transfer ? <Offer key={transfer.id} state={state} transfer={transfer} /> : null;
}

/** Prompts the receiver of a transfer on whatever screen is open. */
export function TransferOverlay(): ReactElement {
  const memberId = useSession().member.id;
  const offeredStates = useIncidentStates((states) =>
    states.filter((state) => getPendingTransfer(state)?.toMemberId === memberId),
  );
  useOutcomeToasts();
  return (
    <>
      {offeredStates.map((state) => (
        <OfferUntilExpiry key={state.incidentId} state={state} />
      ))}
    </>
  );
}
