import { tva } from '@gluestack-ui/utils/nativewind-utils';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CrewLine } from '@/components/board/unit-card';
import { describeActivity } from '@/components/board/unit-text';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { UnitSummary } from '@/domain/units/types';

const chipStyle = tva({
  base: 'min-h-13 flex-row items-center gap-1.5 rounded-control border border-outline bg-surface-raised py-1 pl-2 pr-3',
  variants: { isSelected: { true: 'border-accent bg-accent' } },
});

interface DivisionUnitChipProps {
  unit: UnitSummary;
  isSelected: boolean;
  isReadOnly: boolean;
  onPress: () => void;
}

export function DivisionUnitChip({
  unit,
  isSelected,
  isReadOnly,
  onPress,
}: DivisionUnitChipProps): ReactElement {
  const { t } = useTranslation();
  const tone = isSelected ? 'on-accent' : undefined;
  return (
    <Pressable
      aria-label={isReadOnly ? unit.callSign : t('divisions.moveUnit', { callSign: unit.callSign })}
      aria-selected={isSelected}
      disabled={isReadOnly}
      className={chipStyle({ isSelected })}
      onPress={onPress}
    >
      {!isReadOnly && <Icon as={GripVertical} size={16} tone={tone ?? 'muted'} />}
      <View className="flex-1 pl-0.5">
        <Text tone={tone} numberOfLines={1} className="font-bold">
          {unit.callSign}
        </Text>
        <Text
          variant="detail"
          tone={tone ?? (unit.emergency ? 'danger' : 'muted')}
          numberOfLines={1}
        >
          {describeActivity(unit, 'neutral', t)}
        </Text>
      </View>
      {unit.isInHazardZone && (
        <Icon as={TriangleAlert} size={16} tone={tone ?? 'danger'} label={t('board.hazardZone')} />
      )}
      <CrewLine headCount={unit.headCount} tone={tone} />
    </Pressable>
  );
}
