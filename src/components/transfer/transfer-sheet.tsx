import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MenuItem } from '@/components/dashboard/types';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { hasCommandAuthority } from '@/domain/incidents/permissions';
import { assumeCommand, canAssumeCommand } from '@/domain/transfer/command-changes';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';
import { useSession } from '@/hooks/use-session';

import { CandidateList } from './candidate-list';
import { RadioTransferSheet } from './radio-transfer-sheet';
import { PendingTransferCard } from './transfer-prompt';
import { useOpenTransfer } from './use-open-transfer';

interface TransferSheetProps {
  onClose: () => void;
}

function TransferSheet({ onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const runCommand = useRunCommand();
  const incident = useIncidentState((state) => state.incident);
  const transfer = useOpenTransfer();
  const [isRecordingRadio, setIsRecordingRadio] = useState(false);
  const canAssume = canAssumeCommand(incident, member);

  if (isRecordingRadio) {
    return <RadioTransferSheet onClose={() => setIsRecordingRadio(false)} onRecorded={onClose} />;
  }
  return (
    <Sheet
      title={t('transfer.title')}
      subtitle={
        incident.icName
          ? t('transfer.commander', { name: incident.icName })
          : t('transfer.vacant.title')
      }
      onClose={onClose}
    >
      <Card className="p-0">
        {canAssume && (
          <ListRow
            icon={ShieldCheck}
            title={t('transfer.assume.title')}
            subtitle={t('transfer.assume.description')}
            onPress={() => runCommand(assumeCommand, undefined) && onClose()}
          />
        )}
        <ListRow
          icon={Radio}
          title={t('transfer.radio.title')}
          subtitle={t('transfer.radio.description')}
          hasDivider={canAssume}
          onPress={() => setIsRecordingRadio(true)}
        />
      </Card>
      {!incident.isSimulation && (
        <View className="gap-2">
          <SectionLabel>{t('transfer.candidates.title')}</SectionLabel>
          {transfer ? (
            <PendingTransferCard transfer={transfer} />
          ) : (
            <CandidateList onRequested={onClose} />
          )}
        </View>
      )}
    </Sheet>
  );
}

function useCanTransfer(): boolean {
  const { member } = useSession();
  const isReadOnly = useIsReadOnly();
  return useIncidentState(({ incident }) => hasCommandAuthority(incident, member)) && !isReadOnly;
}

export const TRANSFER_COMMAND_ITEM: MenuItem = {
  id: 'transferCommand',
  labelKey: 'transfer.title',
  icon: ArrowLeftRight,
  useIsVisible: useCanTransfer,
  Sheet: TransferSheet,
};
