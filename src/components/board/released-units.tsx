import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CardGrid } from '@/components/common/card-grid';
import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { getRecord, listRecords } from '@/domain/log/records';
import type { IncidentRecord, IncidentState } from '@/domain/log/types';
import { listUnitAssignments } from '@/domain/tasks/assignments';
import { useColumnCount } from '@/hooks/use-column-count';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { joinDetails } from '@/lib/join-details';
import { formatDuration, formatTime } from '@/lib/time';

import { GroupHeading } from './group-heading';

const MIN_COLUMN_WIDTH = 250;

function listTaskNames(state: IncidentState, unitOnSceneId: string): string[] {
  return listUnitAssignments(state, unitOnSceneId).flatMap(
    ({ taskId }) => getRecord(state, 'task', taskId)?.name ?? [],
  );
}

interface ReleasedUnitCardProps {
  unit: IncidentRecord<'unitOnScene'>;
}

function ReleasedUnitCard({ unit }: ReleasedUnitCardProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useDashboard();
  const { id, callSign, agency, arrivedAt, releasedAt } = unit;
  const taskNames = useIncidentState((state) => listTaskNames(state, id));
  const hasTimes = arrivedAt && releasedAt;
  return (
    <Card accessible className="grow gap-0.5 px-3.5 py-2.5">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" numberOfLines={2} className="flex-1 text-[18px]">
          {callSign}
        </Text>
        {hasTimes && (
          <Badge label={formatDuration(Date.parse(releasedAt) - Date.parse(arrivedAt))} />
        )}
      </View>
      <Text tone={taskNames.length > 0 ? 'default' : 'muted'} className="font-medium">
        {taskNames.join(', ') || t('board.noTask')}
      </Text>
      <Text variant="detail" tone="muted" isTabular>
        {joinDetails(
          hasTimes
            ? `${formatTime(arrivedAt, timezone)}–${formatTime(releasedAt, timezone)}`
            : t(arrivedAt ? 'board.status.released' : 'board.neverArrived'),
          agency,
        )}
      </Text>
    </Card>
  );
}

/** The board of a finished incident: each unit, its tasks and its time on scene. */
export function ReleasedUnits(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { columnCount, onLayout } = useColumnCount(MIN_COLUMN_WIDTH * useFontScale());
  const units = useIncidentState((state) => listRecords(state, 'unitOnScene'));

  return (
    <ScrollView
      contentContainerClassName={`gap-1.5 py-3 ${isTablet ? 'px-4' : 'px-3'}`}
      onLayout={onLayout}
    >
      <GroupHeading
        name={t('board.status.released')}
        details={t('board.group.unitCount', { count: units.length })}
      />
      <CardGrid columnCount={columnCount}>
        {units.map((unit) => (
          <ReleasedUnitCard key={unit.id} unit={unit} />
        ))}
      </CardGrid>
    </ScrollView>
  );
}
