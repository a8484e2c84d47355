import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scenario } from '@/api/generated/types.gen';
import { Screen } from '@/components/common/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useLayout } from '@/hooks/use-layout';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { FinishedRun } from '@/stores/simulator/simulator-store';

import { BriefingSheet } from './briefing-sheet';
import { ActiveRunList, FinishedRunList } from './run-lists';
import { ScenarioCard } from './scenario-card';
import { ScenariosFallback } from './scenarios-fallback';

function getBestPercent(runs: readonly FinishedRun[], scenario: Scenario): number | undefined {
  const percents = runs.filter((run) => run.scenarioId === scenario.id).map((run) => run.percent);
  return percents.length > 0 ? Math.max(...percents) : undefined;
}

export function SimulatorScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { simulator } = useFeatureStores();
  const scenarios = useStoreSelector(simulator.scenarios.store, ({ data }) => data?.scenarios);
  const runs = useStoreSelector(simulator.finishedRuns, (state) => state.runs);
  const [selectedScenario, setSelectedScenario] = useState<Scenario | null>(null);

  return (
    <Screen title={t('simulator.title')} subtitle={t('simulator.subtitle')}>
      {scenarios ? (
        <>
          <ActiveRunList scenarios={scenarios} />
          <View className="gap-2.5">
            <SectionLabel>{t('simulator.scenarios')}</SectionLabel>
            <View className="flex-row flex-wrap gap-3">
              {scenarios.map((scenario) => (
                <View
                  key={scenario.id}
                  className={
                    isTablet && scenario.difficulty !== 'guided' ? 'grow basis-2/5' : 'w-full'
                  }
                >
                  <ScenarioCard
                    scenario={scenario}
                    bestPercent={getBestPercent(runs, scenario)}
                    onPress={() => setSelectedScenario(scenario)}
                  />
                </View>
              ))}
            </View>
          </View>
          <FinishedRunList scenarios={scenarios} runs={runs} />
        </>
      ) : (
        <ScenariosFallback />
      )}
      {selectedScenario && (
        <BriefingSheet
          scenario={selectedScenario}
          navigation="push"
          onClose={() => setSelectedScenario(null)}
        />
      )}
    </Screen>
  );
}
