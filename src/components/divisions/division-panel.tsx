import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeGroupCounts, joinDetails } from '@/components/board/unit-text';
import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { exceedsSpanOfControl } from '@/domain/divisions/unit-groups';
import type { UnitGroup } from '@/domain/units/types';

interface DivisionPanelProps {
  group: UnitGroup;
  isHighlighted: boolean;
  /** Set while a unit from another group is selected. The heading then moves that unit here. */
  onMoveHere?: () => void;
  onEdit?: () => void;
  children: ReactNode;
}

export function DivisionPanel({
  group,
  isHighlighted,
  onMoveHere,
  onEdit,
  children,
}: DivisionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { division, units } = group;
  const name = division?.name ?? t('board.group.unassigned');
  const supervisorText = division && (division.supervisorName ?? t('divisions.noSupervisor'));
  const onPress = onMoveHere ?? onEdit;

  return (
    <View
      role="group"
      aria-label={name}
      className={`grow gap-1.5 rounded-card border-2 px-2 pb-2 ${isHighlighted ? 'bg-accent-soft' : 'bg-surface'} ${isHighlighted || onMoveHere ? 'border-accent' : 'border-outline'}`}
    >
      <Pressable
        role={onPress ? 'button' : 'heading'}
        aria-label={onPress && t(onMoveHere ? 'divisions.moveTo' : 'divisions.edit', { name })}
        disabled={!onPress}
        className="min-h-[60px] flex-row items-center gap-2 px-1.5 pt-1.5"
        onPress={onPress}
      >
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1} className="text-lg">
            {name}
          </Text>
          <Text variant="detail" tone={onMoveHere ? 'accent' : 'muted'} numberOfLines={1}>
            {onMoveHere
              ? t('divisions.moveHere')
              : joinDetails([supervisorText, describeGroupCounts(group, t)])}
          </Text>
        </View>
        {onPress && (
          <Icon
            as={onMoveHere ? CornerDownRight : Pencil}
            size={18}
            tone={onMoveHere ? 'accent' : 'muted'}
          />
        )}
      </Pressable>
      {children}
      {units.length === 0 && (
        <Pressable
          role="none"
          disabled={!onMoveHere}
          className="min-h-13 grow items-center justify-center rounded-control border-2 border-dashed border-outline"
          onPress={onMoveHere}
        >
          <Text variant="detail" tone="muted">
            {t('divisions.noUnits')}
          </Text>
        </Pressable>
      )}
      {exceedsSpanOfControl(group) && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('divisions.spanOfControl', { count: units.length })}
          description={t('divisions.spanOfControlHint')}
        />
      )}
    </View>
  );
}
