import { usePathname, useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { IncidentState } from '@/domain/log/types';
import type { Transfer } from '@/domain/transfer/transfers';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useIsOnline } from '@/hooks/use-is-online';
import { joinDetails } from '@/lib/join-details';

import { Briefing } from './briefing';
import { useTimeLeft } from './use-open-transfer';
import { useAnswerTransfer } from './use-transfer-actions';

interface CountdownProps {
  transfer: Transfer;
}

function Countdown({ transfer }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="detail" tone="muted" isTabular>
      {t('transfer.offer.countdown', { timeLeft: useTimeLeft(transfer) })}
    </Text>
  );
}

interface TransferOfferSheetProps {
  state: IncidentState;
  transfer: Transfer;
  onClose: () => void;
}

export function TransferOfferSheet({
  state,
  transfer,
  onClose,
}: TransferOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const pathname = usePathname();
  const isOnline = useIsOnline();
  const { cache } = useDepartmentServices();
  const { id: incidentId, address, type } = state.incident;

  const answer = useAnswerTransfer(incidentId, transfer.id, (sentAnswer) => {
    onClose();
    if (sentAnswer !== 'accept') return;
    // This device now runs the incident, so it must reopen writable after a restart offline.
    cache.updateSummary(incidentId, { hasLocalWrites: true });
    if (pathname !== `/incidents/${incidentId}`) router.push(`/incidents/${incidentId}`);
  });

  const footer = (['decline', 'accept'] as const).map((action) => (
    <Button
      key={action}
      label={t(`transfer.offer.${action}`)}
      variant={action === 'accept' ? 'primary' : 'secondary'}
      isDisabled={!isOnline || (answer.isPending && answer.variables !== action)}
      isLoading={answer.isPending && answer.variables === action}
      className={action === 'accept' ? 'flex-1' : 'min-w-[33%]'}
      onPress={() => answer.mutate(action)}
    />
  ));

  return (
    <Sheet
      title={
        transfer.fromName
          ? t('transfer.offer.title', { name: transfer.fromName })
          : t('transfer.offer.vacantTitle')
      }
      subtitle={joinDetails(address, type)}
      footer={footer}
      onClose={onClose}
    >
      {!isOnline && <Banner tone="warning" icon={CloudOff} title={t('transfer.offer.offline')} />}
      <Briefing state={state} />
      <Countdown transfer={transfer} />
    </Sheet>
  );
}
