import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChecklistItemList } from '@/components/checklists/checklist-item-list';
import { PanelFrame } from '@/components/emergency/panel-frame';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { listChecklistItems } from '@/domain/checklists/checklist-items';
import { setMaydayCrew } from '@/domain/mayday/mayday-commands';
import type { Mayday } from '@/domain/safety/open-emergencies';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
import { useLayout } from '@/hooks/use-layout';
import { useRunCommand } from '@/hooks/use-run-command';
import { joinDetails } from '@/lib/join-details';

import { MaydayCrewPicker } from './mayday-crew-picker';
import { MaydayDetailsSheet } from './mayday-details-sheet';
import { MaydayFacts } from './mayday-facts';
import { MaydayRit } from './mayday-rit';
import { ResolveMaydaySheet } from './resolve-mayday-sheet';

interface MaydayPanelProps {
  mayday: Mayday;
  onClose: () => void;
}

export function MaydayPanel({ mayday, onClose }: MaydayPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isReadOnly = useIsReadOnly();
  const runCommand = useRunCommand();
  const items = useIncidentState((state) => listChecklistItems(state, mayday.id));
  const [openSheet, setOpenSheet] = useState<'details' | 'resolve' | null>(null);
  const [isChangingCrew, setIsChangingCrew] = useState(false);
  const { crewName, crewMemberNames, taskName, who, what, where } = mayday;
  const isPickingCrew = !isReadOnly && (crewName === '' || isChangingCrew);
  const title =
    [...new Set([...who, crewName])].filter(Boolean).join(', ') || t('mayday.unknownCrew');
  const crewDetails = joinDetails(taskName, crewMemberNames.join(', '));

  function selectCrew(crewId: string): void {
    runCommand(setMaydayCrew, { maydayId: mayday.id, crewId }, { hasToast: false });
    setIsChangingCrew(false);
  }

  return (
    <PanelFrame
      label={t('mayday.name')}
      title={isPickingCrew ? t('mayday.whoCalled') : title}
      subtitle={joinDetails(what, where)}
      onClose={onClose}
      footer={
        <Button
          label={t('mayday.resolve.open')}
          variant="secondary"
          isDisabled={isReadOnly}
          onPress={() => setOpenSheet('resolve')}
        />
      }
    >
      <Text variant="caption" tone="muted">
        {t('mayday.notTransmitted')}
      </Text>
      {isPickingCrew ? (
        <MaydayCrewPicker onSelect={selectCrew} />
      ) : (
        <>
          <MaydayFacts mayday={mayday} />
          {crewDetails !== '' && (
            <Text variant="detail" className="font-medium">
              {crewDetails}
            </Text>
          )}
        </>
      )}
      {!isReadOnly && (
        <Button
          label={t('mayday.details.open')}
          variant="secondary"
          onPress={() => setOpenSheet('details')}
        />
      )}
      <MaydayRit onAssign={isTablet ? undefined : onClose} />
      <ChecklistItemList ownerId={mayday.id} items={items} />
      {openSheet === 'details' && (
        <MaydayDetailsSheet
          mayday={mayday}
          onChangeCrew={() => setIsChangingCrew(true)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'resolve' && (
        <ResolveMaydaySheet mayday={mayday} onClose={() => setOpenSheet(null)} />
      )}
    </PanelFrame>
  );
}
