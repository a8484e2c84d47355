import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { type MaydayOutcome, resolveMayday } from '@/domain/mayday/mayday-commands';
import { findMissingCrew } from '@/domain/par/missing-crews';
import { getCrewId, listOpenMaydays, type Mayday } from '@/domain/safety/open-emergencies';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

const OUTCOMES: readonly MaydayOutcome[] = ['rescued', 'selfRescued', 'recovered', 'falseAlarm'];

interface ResolveMaydaySheetProps {
  mayday: Mayday;
  onClose: () => void;
}

export function ResolveMaydaySheet({ mayday, onClose }: ResolveMaydaySheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const [outcome, setOutcome] = useState<MaydayOutcome | null>(null);
  const isMissing = useIncidentState(
    (state) => findMissingCrew(state, getCrewId(mayday) ?? '') !== undefined,
  );
  const hasOtherMayday = useIncidentState((state) => listOpenMaydays(state).length > 1);
  const outcomes: readonly MaydayOutcome[] = hasOtherMayday ? [...OUTCOMES, 'duplicate'] : OUTCOMES;

  function saveOutcome(): void {
    if (outcome && runCommand(resolveMayday, { maydayId: mayday.id, outcome })) onClose();
  }

  return (
    <Sheet
      size="sm"
      title={t('mayday.resolve.title', { name: mayday.crewName || t('mayday.unknownCrew') })}
      subtitle={t('mayday.resolve.subtitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            className="flex-1"
            onPress={onClose}
          />
          <Button
            label={t('mayday.resolve.confirm')}
            isDisabled={outcome === null}
            className="flex-1"
            onPress={saveOutcome}
          />
        </>
      }
    >
      <View role="radiogroup" className="gap-2">
        {outcomes.map((value) => (
          <Chip
            key={value}
            label={t(`mayday.outcomes.${value}`)}
            isSelected={value === outcome}
            onPress={() => setOutcome(value)}
          />
        ))}
      </View>
      {isMissing && (
        <Banner
          tone="warning"
          title={t('mayday.resolve.stillMissing', { name: mayday.crewName })}
        />
      )}
    </Sheet>
  );
}
