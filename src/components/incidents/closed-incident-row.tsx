import { tva } from '@gluestack-ui/utils/nativewind-utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';
import type { ClosedIncident } from '@/hooks/use-incident-list';
import { useLayout } from '@/hooks/use-layout';
import { formatDuration } from '@/lib/time';

import { CATEGORY_ICONS } from './category-icons';
import { useStartTime } from './use-start-time';

// The rows of a recycled list cannot share a parent, so each draws its part of the card.
const rowStyle = tva({
  base: 'flex-row items-center gap-3.5 border border-t-0 border-outline bg-surface px-4 py-3.5',
  variants: { isFirst: { true: 'rounded-t-card border-t' }, isLast: { true: 'rounded-b-card' } },
});

interface ClosedIncidentRowProps {
  incident: ClosedIncident;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function ClosedIncidentRow({
  incident,
  isFirst,
  isLast,
  onPress,
}: ClosedIncidentRowProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const hasColumns = useFontScale() <= COMPACT_FONT_SCALE && isTablet;
  const { type, category, address, startedAt, closedAt, source } = incident;
  const { dayAndTime } = useStartTime(startedAt);
  const icName = incident.icName ?? t('incidents.noCommanderClosed');
  const subtitle = address ? type : t('incidents.noAddressClosed');
  const cadBadge = source === 'cad' && <Badge tone="accent" label={t('incidents.cad')} />;

  return (
    <Pressable onPress={onPress} className={rowStyle({ isFirst, isLast })}>
      <IconTile icon={CATEGORY_ICONS[category]} />
      <View className="flex-1">
        <Text
          variant="subheading"
          numberOfLines={hasColumns ? 1 : 2}
          className="font-bold text-[17px]"
        >
          {address || type}
        </Text>
        {!hasColumns && (
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {`${subtitle} · ${dayAndTime}`}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          <Text
            variant={hasColumns ? 'body' : 'detail'}
            tone="muted"
            numberOfLines={1}
            className="shrink"
          >
            {hasColumns ? subtitle : icName}
          </Text>
          {cadBadge}
        </View>
      </View>
      {hasColumns && (
        <>
          <Text numberOfLines={2} className="w-[16%]">
            {icName}
          </Text>
          <View className="w-[19%] items-end">
            <Text isTabular className="text-right">
              {dayAndTime}
            </Text>
            {closedAt !== null && (
              <Text variant="detail" tone="muted" isTabular>
                {formatDuration(Date.parse(closedAt) - Date.parse(startedAt))}
              </Text>
            )}
          </View>
          <Icon as={ChevronRight} tone="muted" />
        </>
      )}
    </Pressable>
  );
}
