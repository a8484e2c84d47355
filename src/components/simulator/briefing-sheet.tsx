import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Scenario } from '@/api/generated/types.gen';
import { WorkOfflinePrompt } from '@/components/sync/work-offline-prompt';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { startSimulation } from '@/domain/simulator/start-simulation';
import { useCanStartIncident } from '@/hooks/use-can-start-incident';
import { useStartIncident } from '@/hooks/use-start-incident';

import { ScenarioBadges } from './scenario-badges';

interface BriefingSheetProps {
  scenario: Scenario;
  /** `replace` leaves the current screen out of the history, as a debrief does for a new run. */
  navigation: 'push' | 'replace';
  onClose: () => void;
}

export function BriefingSheet({ scenario, navigation, onClose }: BriefingSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const startIncident = useStartIncident();
  const canStart = useCanStartIncident();
  const { parIntervalMin, unitTimerWarnMin, unitTimerAlarmMin } = scenario.template;

  function startRun(): void {
    const incidentId = startIncident(startSimulation, { scenario });
    if (incidentId === null) return;
    onClose();
    router[navigation](`/incidents/${incidentId}`);
  }

  return (
    <Sheet
      title={scenario.title}
      subtitle={scenario.address}
      onClose={onClose}
      footer={
        canStart && (
          <Button
            label={t('simulator.briefing.start')}
            icon={Play}
            className="flex-1"
            onPress={startRun}
          />
        )
      }
    >
      <ScenarioBadges scenario={scenario} />
      <Text>{scenario.summary}</Text>
      <Text tone="muted">{t('simulator.briefing.instructions')}</Text>
      <Text tone="muted">
        {t('simulator.briefing.limits', { parIntervalMin, unitTimerWarnMin, unitTimerAlarmMin })}
      </Text>
      {!canStart && <WorkOfflinePrompt />}
    </Sheet>
  );
}
