import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { listRecords } from '@/domain/log/records';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useLayout } from '@/hooks/use-layout';
import { joinDetails } from '@/lib/join-details';
import { formatDuration, formatTime } from '@/lib/time';

import { GroupHeading } from './group-heading';

/** The board of a finished incident: each unit and its time on scene. */
export function ReleasedUnits(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { timezone } = useDashboard();
  const units = useIncidentState((state) => listRecords(state, 'unitOnScene'));

  return (
    <ScrollView contentContainerClassName="gap-1 p-4">
      <GroupHeading
        name={t('board.status.released')}
        details={t('board.group.unitCount', { count: units.length })}
      />
      <View className="-mx-1 flex-row flex-wrap">
        {units.map(({ id, callSign, agency, arrivedAt, releasedAt }) => (
          <View key={id} className={isTablet ? 'w-1/5 p-1' : 'w-1/2 p-1'}>
            <Card accessible className="grow gap-0.5 px-3 py-2.5">
              <Text variant="heading" numberOfLines={1}>
                {callSign}
              </Text>
              <Text variant="detail" tone="muted" isTabular>
                {arrivedAt && releasedAt
                  ? `${formatTime(arrivedAt, timezone)}–${formatTime(releasedAt, timezone)}`
                  : t(arrivedAt ? 'board.status.released' : 'board.neverArrived')}
              </Text>
              <Text variant="detail" tone="muted" numberOfLines={1}>
                {joinDetails(
                  arrivedAt &&
                    releasedAt &&
                    formatDuration(Date.parse(releasedAt) - Date.parse(arrivedAt)),
                  agency,
                )}
              </Text>
            </Card>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
