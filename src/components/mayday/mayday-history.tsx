import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import type { IncidentState } from '@/domain/log/types';
import type { Mayday } from '@/domain/safety/open-emergencies';
import { useIncidentState } from '@/hooks/use-incident-state';
import { joinDetails } from '@/lib/join-details';
import { formatElapsed, formatTime } from '@/lib/time';

function listPastMaydays({ incident, records }: IncidentState): Mayday[] {
  return [...records.mayday.values()]
    .filter(({ resolvedAt }) => resolvedAt !== null || incident.status === 'closed')
    .reverse();
}

export function MaydayHistory(): ReactElement | null {
  const { t } = useTranslation();
  const { timezone } = useDashboard();
  const maydays = useIncidentState(listPastMaydays);
  if (maydays.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionLabel>{t('mayday.history.title')}</SectionLabel>
      <Card className="p-0">
        {maydays.map(
          ({ id, declaredAt, resolvedAt, crewName, who, what, where, outcome }, index) => (
            <ListRow
              key={id}
              hasDivider={index > 0}
              title={joinDetails(
                formatTime(declaredAt, timezone),
                crewName || t('mayday.unknownCrew'),
              )}
              subtitle={joinDetails(
                who.join(', '),
                what,
                where,
                resolvedAt &&
                  t('mayday.history.lasted', {
                    duration: formatElapsed(Date.parse(resolvedAt) - Date.parse(declaredAt)),
                  }),
              )}
              trailing={
                <Badge
                  tone={resolvedAt ? 'neutral' : 'danger'}
                  label={
                    outcome
                      ? t(`mayday.outcomes.${outcome}`)
                      : t(resolvedAt ? 'mayday.history.resolved' : 'mayday.history.unresolved')
                  }
                  className="max-w-[45%]"
                />
              }
            />
          ),
        )}
      </Card>
    </View>
  );
}
