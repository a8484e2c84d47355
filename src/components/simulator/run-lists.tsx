import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Scenario } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { listDeliveredEvents } from '@/domain/simulator/script';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useSession } from '@/hooks/use-session';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatDateTime } from '@/lib/time';
import type { FinishedRun } from '@/stores/simulator/simulator-store';

const VISIBLE_RUN_COUNT = 10;

interface ActiveRunListProps {
  scenarios: readonly Scenario[];
}

export function ActiveRunList({ scenarios }: ActiveRunListProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { member } = useSession();
  const states = useStoreSelector(useDepartmentServices().incidents.store, ({ states }) =>
    [...states.values()].filter(
      ({ incident }) =>
        incident.isSimulation &&
        incident.status === 'active' &&
        !incident.deletedAt &&
        incident.createdByMemberId === member.id,
    ),
  );
  if (states.length === 0) return null;

  return (
    <View className="gap-2.5">
      <SectionLabel>{t('simulator.inProgress')}</SectionLabel>
      <Card className="p-0">
        {states.map((state, index) => {
          const scenario = scenarios.find(({ id }) => id === state.incident.scenarioId);
          const counts = {
            delivered: listDeliveredEvents(state).length,
            total: scenario?.script.length,
          };
          return (
            <ListRow
              key={state.incidentId}
              title={scenario?.title ?? state.incident.address}
              subtitle={scenario && t('simulator.progress', counts)}
              hasDivider={index > 0}
              trailing={
                <Button
                  label={t('simulator.resume')}
                  icon={Play}
                  onPress={() => router.push(`/incidents/${state.incidentId}`)}
                />
              }
            />
          );
        })}
      </Card>
    </View>
  );
}

interface FinishedRunListProps extends ActiveRunListProps {
  runs: readonly FinishedRun[];
}

export function FinishedRunList({ scenarios, runs }: FinishedRunListProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { timezone } = useSession().department;
  if (runs.length === 0) return null;

  return (
    <View className="gap-2.5">
      <SectionLabel>{t('simulator.pastRuns')}</SectionLabel>
      <Card className="p-0">
        {runs
          .slice(0, VISIBLE_RUN_COUNT)
          .map(({ incidentId, scenarioId, startedAt, percent }, index) => (
            <ListRow
              key={incidentId}
              title={
                scenarios.find(({ id }) => id === scenarioId)?.title ?? t('simulator.banner.label')
              }
              subtitle={formatDateTime(startedAt, timezone)}
              hasDivider={index > 0}
              trailing={
                <Badge
                  label={t('simulator.percent', { percent })}
                  tone={percent === 100 ? 'success' : 'neutral'}
                />
              }
              onPress={() => router.push(`/incidents/${incidentId}/debrief`)}
            />
          ))}
      </Card>
    </View>
  );
}
