import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scenario } from '@/api/generated/types.gen';
import { WorkOfflinePrompt } from '@/components/sync/work-offline-prompt';
import { Button } from '@/components/ui/button';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { startSimulation } from '@/domain/simulator/start-simulation';
import { useCanStartIncident } from '@/hooks/use-can-start-incident';
import { useStartIncident } from '@/hooks/use-start-incident';

import { ScenarioBadges } from './scenario-badges';

interface BriefingNoteProps {
  icon: IconComponent;
  text: string;
}

function BriefingNote({ icon, text }: BriefingNoteProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon as={icon} tone="accent" />
      <Text variant="detail" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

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
      <View className="gap-3 rounded-card bg-surface-raised p-4">
        <BriefingNote icon={Radio} text={t('simulator.briefing.instructions')} />
        <BriefingNote
          icon={Timer}
          text={t('simulator.briefing.limits', {
            parIntervalMin,
            unitTimerWarnMin,
            unitTimerAlarmMin,
          })}
        />
      </View>
      {!canStart && <WorkOfflinePrompt />}
    </Sheet>
  );
}
