import { tva } from '@gluestack-ui/utils/nativewind-utils';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeActivity } from '@/components/board/unit-text';
import { type DragAxis, Draggable } from '@/components/drag/draggable';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { UnitSummary } from '@/domain/units/types';
import { useIsReadOnly } from '@/hooks/use-is-read-only';

import type { UnitMove } from './use-unit-move';

const chipStyle = tva({
  base: 'min-h-13 flex-row items-center gap-1.5 rounded-control border border-outline bg-surface-raised py-1 pl-2 pr-2.5',
  variants: { isSelected: { true: 'border-accent bg-accent' } },
});

interface DivisionUnitChipProps {
  unit: UnitSummary;
  axis: DragAxis;
  move: UnitMove;
}

export function DivisionUnitChip({ unit, axis, move }: DivisionUnitChipProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { id, callSign } = unit;
  const isSelected = move.selectedUnit?.id === id;
  const tone = isSelected ? 'on-accent' : undefined;

  return (
    <Draggable
      item={{ id, label: callSign }}
      axis={axis}
      isDisabled={isReadOnly}
      onDrop={(divisionId) => move.moveUnit(id, divisionId)}
    >
      <Pressable
        aria-label={isReadOnly ? undefined : t('divisions.moveUnit', { callSign })}
        accessibilityState={{ selected: isSelected }}
        disabled={isReadOnly}
        className={chipStyle({ isSelected })}
        onPress={() => move.toggleUnit(id)}
      >
        {!isReadOnly && <Icon as={GripVertical} size={16} tone={tone ?? 'muted'} />}
        <View className="max-w-56 shrink">
          <Text tone={tone} className="font-bold">
            {callSign}
            <Text variant="detail" tone={tone ?? 'muted'} className="font-medium">
              {`\u00a0·\u00a0${unit.headCount}`}
            </Text>
          </Text>
          <View className="flex-row items-center gap-1">
            {unit.isInHazardZone && <Icon as={TriangleAlert} size={13} tone={tone ?? 'danger'} />}
            <Text
              variant="detail"
              tone={tone ?? (unit.emergency ? 'danger' : 'muted')}
              numberOfLines={2}
              className="shrink leading-[16px]"
            >
              {describeActivity(unit, 'neutral', t)}
            </Text>
          </View>
        </View>
      </Pressable>
    </Draggable>
  );
}
