import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { PanelFrame } from '@/components/emergency/panel-frame';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cancelEvacuation, markCrewOut } from '@/domain/evacuation/evacuation-commands';
import type { EvacuationRow, OpenEvacuation } from '@/domain/evacuation/open-evacuation';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useRunCommand } from '@/hooks/use-run-command';
import { joinDetails } from '@/lib/join-details';
import { formatTimeWithSeconds } from '@/lib/time';

interface CrewRowProps {
  row: EvacuationRow;
}

function CrewRow({ row }: CrewRowProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useDashboard();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const { unitOnSceneId, name, lastLocation, headCount, emergency, outAt } = row;
  return (
    <View
      className={`min-h-[68px] flex-row items-center gap-2 rounded-card border py-1.5 pl-3.5 pr-2 ${outAt ? 'border-outline' : 'border-danger-solid'}`}
    >
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2} className="font-bold text-[18px]">
          {name}
        </Text>
        <Text variant="detail" tone={emergency ? 'danger' : 'muted'} numberOfLines={2}>
          {joinDetails(
            emergency && t(emergency === 'mayday' ? 'mayday.label' : 'mayday.missingLabel'),
            lastLocation,
            headCount > 0 && t('par.divisions.people', { count: headCount }),
          )}
        </Text>
      </View>
      {outAt ? (
        <>
          <Icon as={CircleCheck} tone="success" />
          <Text tone="success" isTabular maxFontSizeMultiplier={1.2} className="pr-1.5 font-bold">
            {t('mayday.evacuation.outAt', { time: formatTimeWithSeconds(outAt, timezone) })}
          </Text>
        </>
      ) : (
        <Button
          label={t('mayday.evacuation.out')}
          aria-label={t('mayday.evacuation.markOut', { name })}
          isDisabled={isReadOnly}
          className="px-7"
          onPress={() => runCommand(markCrewOut, { unitOnSceneId })}
        />
      )}
    </View>
  );
}

interface EvacuationPanelProps {
  evacuation: OpenEvacuation;
  onClose: () => void;
}

export function EvacuationPanel({
  evacuation: { rows, outCount },
  onClose,
}: EvacuationPanelProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  return (
    <PanelFrame
      label={t('mayday.evacuation.name')}
      title={t('mayday.evacuation.name')}
      subtitle={t('mayday.evacuation.progress', { out: outCount, count: rows.length })}
      onClose={onClose}
      footer={
        <Button
          label={t('mayday.evacuation.cancel')}
          variant="secondary"
          isDisabled={isReadOnly}
          onPress={() => setIsConfirmingCancel(true)}
        />
      }
    >
      <Text variant="caption" tone="muted">
        {t('mayday.evacuation.notTransmitted')}
      </Text>
      {rows.map((row) => (
        <CrewRow key={row.unitOnSceneId} row={row} />
      ))}
      <ConfirmSheet
        isOpen={isConfirmingCancel}
        title={t('mayday.evacuation.cancelTitle')}
        message={t('mayday.evacuation.cancelMessage')}
        confirmLabel={t('mayday.evacuation.cancelConfirm')}
        dismissLabel={t('mayday.evacuation.cancelDismiss')}
        onClose={() => setIsConfirmingCancel(false)}
        onConfirm={() => runCommand(cancelEvacuation, undefined)}
      />
    </PanelFrame>
  );
}
