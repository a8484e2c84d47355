import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ChecklistSummary } from '@/domain/checklists/checklists';
import { joinDetails } from '@/lib/join-details';
import { formatTime } from '@/lib/time';

import { ChecklistItemList } from './checklist-item-list';

interface ChecklistCardProps {
  checklist: ChecklistSummary;
}

export function ChecklistCard({ checklist }: ChecklistCardProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useDashboard();
  const {
    id,
    name,
    trigger: { kind, value },
    items,
    checkedCount,
    triggeredAt,
    isDue,
  } = checklist;
  const isAtStart = kind === 'elapsed' && Number(value) === 0;
  const trigger = t(`checklists.triggers.${isAtStart ? 'start' : kind}`, { value });
  const progress = t('checklists.progress', { checked: checkedCount, count: items.length });

  return (
    <Card
      role="group"
      aria-label={name}
      className={isDue ? 'grow border-warning-solid pb-0 pt-3' : 'grow pb-0 pt-3'}
    >
      <View className="flex-row items-center gap-3 pb-3">
        <View className="flex-1">
          <Text role="heading" variant="subheading" className="font-bold text-[18px]">
            {name}
          </Text>
          <Text variant="detail" tone="muted">
            {triggeredAt
              ? t('checklists.triggeredAt', { trigger, time: formatTime(triggeredAt, timezone) })
              : trigger}
          </Text>
        </View>
        {checkedCount === items.length ? (
          <Badge tone="success" icon={Check} label={t('checklists.done')} />
        ) : (
          <Badge
            tone={isDue ? 'warning' : 'neutral'}
            label={joinDetails(isDue && t('checklists.due'), progress)}
          />
        )}
      </View>
      <ChecklistItemList ownerId={id} items={items} hasToast />
    </Card>
  );
}
