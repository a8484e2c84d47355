import { useRouter } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import History from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scenario } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { buildDebrief } from '@/domain/simulator/debrief';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { useScenario } from '@/hooks/use-scenario';

import { BriefingSheet } from './briefing-sheet';
import { ObjectiveRow } from './objective-row';
import { ScenariosFallback } from './scenarios-fallback';
import { ScoreCard } from './score-card';

interface DebriefResultsProps {
  scenario: Scenario;
}

function DebriefResults({ scenario }: DebriefResultsProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const router = useRouter();
  const state = useIncidentState((current) => current);
  const debrief = useMemo(() => buildDebrief(state, scenario), [state, scenario]);
  const [isBriefingOpen, setIsBriefingOpen] = useState(false);
  const replayPath = `/incidents/${state.incidentId}/replay` as const;

  return (
    <View className={isTablet ? 'flex-row items-start gap-5' : 'gap-4'}>
      <View className={isTablet ? 'w-80' : undefined}>
        <ScoreCard debrief={debrief}>
          <View className="gap-2.5">
            <Button
              label={t('simulator.debrief.replay')}
              icon={History}
              onPress={() => router.push(replayPath)}
            />
            <Button
              label={t('simulator.debrief.runAgain')}
              icon={RotateCcw}
              variant="secondary"
              onPress={() => setIsBriefingOpen(true)}
            />
          </View>
        </ScoreCard>
      </View>
      <View className={isTablet ? 'flex-1 gap-2.5' : 'gap-2.5'}>
        <SectionLabel>{t('simulator.debrief.objectives')}</SectionLabel>
        <Card className="p-0">
          {debrief.results.map((result, index) => (
            <ObjectiveRow
              key={result.objective.title}
              result={result}
              hasDivider={index > 0}
              onReplay={(time) => router.push(`${replayPath}?time=${time}`)}
            />
          ))}
        </Card>
      </View>
      {isBriefingOpen && (
        <BriefingSheet
          scenario={scenario}
          navigation="replace"
          onClose={() => setIsBriefingOpen(false)}
        />
      )}
    </View>
  );
}

interface DebriefScreenProps {
  onBack: () => void;
}

export function DebriefScreen({ onBack }: DebriefScreenProps): ReactElement {
  const { t } = useTranslation();
  const scenario = useScenario();
  const hasEnded = useIncidentState(
    ({ incident }) => incident.isSimulation && incident.status === 'closed',
  );

  return (
    <Screen
      title={t('simulator.debrief.title')}
      subtitle={scenario && `${t('simulator.banner.label')} · ${scenario.title}`}
      onBack={onBack}
    >
      {hasEnded && (scenario ? <DebriefResults scenario={scenario} /> : <ScenariosFallback />)}
      {!hasEnded && (
        <EmptyState
          icon={ClipboardCheck}
          title={t('simulator.debrief.unavailableTitle')}
          description={t('simulator.debrief.unavailableDescription')}
        />
      )}
    </Screen>
  );
}
