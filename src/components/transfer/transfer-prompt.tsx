import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/emergency/prompt-card';
import { Button } from '@/components/ui/button';
import { hasCommandAuthority } from '@/domain/incidents/permissions';
import { assumeCommand, isCommandVacant } from '@/domain/transfer/command-changes';
import type { Transfer } from '@/domain/transfer/transfers';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSession } from '@/hooks/use-session';

import { TransferOfferSheet } from './transfer-offer-sheet';
import { useOpenTransfer, useTimeLeft } from './use-open-transfer';
import { useAnswerTransfer } from './use-transfer-actions';

interface TransferCardProps {
  transfer: Transfer;
}

export function PendingTransferCard({ transfer }: TransferCardProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const isOnline = useIsOnline();
  const incident = useIncidentState((state) => state.incident);
  const answer = useAnswerTransfer(incident.id, transfer.id);
  const timeLeft = useTimeLeft(transfer);
  return (
    <PromptCard
      icon={ArrowLeftRight}
      tone="accent"
      title={t('transfer.pending.title', { name: transfer.toName })}
      description={t(isOnline ? 'transfer.timeLeft' : 'transfer.pending.offline', { timeLeft })}
    >
      {hasCommandAuthority(incident, member) && (
        <Button
          label={t('common.cancel')}
          aria-label={t('transfer.pending.cancel')}
          variant="outline"
          isDisabled={!isOnline}
          isLoading={answer.isPending}
          onPress={() => answer.mutate('cancel')}
        />
      )}
    </PromptCard>
  );
}

/** Reopens the offer for a receiver who closed it without answering. */
function OfferCard({ transfer }: TransferCardProps): ReactElement {
  const { t } = useTranslation();
  const state = useIncidentState((incidentState) => incidentState);
  const timeLeft = useTimeLeft(transfer);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PromptCard
      icon={ArrowLeftRight}
      tone="warning"
      title={t('transfer.offer.cardTitle')}
      description={t('transfer.timeLeft', { timeLeft })}
    >
      <Button label={t('transfer.offer.review')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TransferOfferSheet state={state} transfer={transfer} onClose={() => setIsOpen(false)} />
      )}
    </PromptCard>
  );
}

/** The dashboard's card for a transfer in progress, or for an incident that has no IC. */
export function TransferPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useSession();
  const runCommand = useRunCommand();
  const isReadOnly = useIsReadOnly();
  const isVacant = useIncidentState(({ incident }) => isCommandVacant(incident));
  const transfer = useOpenTransfer();

  if (transfer?.toMemberId === member.id) return <OfferCard transfer={transfer} />;
  if (transfer) return <PendingTransferCard transfer={transfer} />;
  if (!isVacant || isReadOnly) return null;
  return (
    <PromptCard
      icon={ShieldAlert}
      tone="warning"
      title={t('transfer.vacant.title')}
      description={t('transfer.vacant.description')}
    >
      <Button
        label={t('transfer.vacant.action')}
        onPress={() => runCommand(assumeCommand, undefined)}
      />
    </PromptCard>
  );
}
