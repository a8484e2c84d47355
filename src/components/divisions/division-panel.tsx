import { tva } from '@gluestack-ui/utils/nativewind-utils';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeGroupCounts } from '@/components/board/unit-text';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { exceedsSpanOfControl } from '@/domain/divisions/unit-groups';
import type { Division, UnitGroup } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsReadOnly } from '@/hooks/use-is-read-only';

import { DivisionSheet } from './division-sheet';
import { DivisionUnitChip } from './division-unit-chip';
import type { UnitMove } from './use-unit-move';

const panelStyle = tva({
  base: 'grow gap-1.5 rounded-card border-2 border-outline bg-surface px-1.5 pb-1.5',
  variants: {
    isDestination: { true: 'border-accent' },
    isHighlighted: { true: 'border-accent bg-accent-soft' },
  },
});

interface DivisionPanelProps {
  division: Division;
  group: UnitGroup;
  move: UnitMove;
  isHighlighted: boolean;
}

/** While a unit from elsewhere is selected, the heading moves it here. Otherwise it edits. */
export function DivisionPanel({
  division,
  group,
  move,
  isHighlighted,
}: DivisionPanelProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const isClosed = useIncidentState((state) => state.incident.status === 'closed');
  const [isEditing, setIsEditing] = useState(false);
  const { name, supervisorName } = division;
  const { selectedUnit } = move;
  const isDestination = selectedUnit !== undefined && selectedUnit.division?.id !== division.id;
  const emptyText = isClosed ? t('divisions.released') : t('board.people', { count: 0 });

  function pressPanel(): void {
    if (isDestination) move.moveUnit(selectedUnit.id, division.id);
    else setIsEditing(true);
  }

  return (
    <View role="group" aria-label={name} className={panelStyle({ isDestination, isHighlighted })}>
      <Pressable
        aria-label={
          isReadOnly
            ? undefined
            : t(isDestination ? 'divisions.moveTo' : 'divisions.edit', { name })
        }
        disabled={isReadOnly}
        className="px-2 pb-0.5 pt-2"
        onPress={pressPanel}
      >
        <View className="flex-row items-center gap-2">
          <Text variant="subheading" numberOfLines={2} className="flex-1 font-bold">
            {name}
          </Text>
          {!isReadOnly && (
            <Icon
              as={isDestination ? CornerDownRight : Pencil}
              size={16}
              tone={isDestination ? 'accent' : 'muted'}
            />
          )}
        </View>
        <Text
          variant="detail"
          tone={supervisorName ? 'default' : 'muted'}
          numberOfLines={1}
          className="font-medium"
        >
          {supervisorName ?? t('divisions.noSupervisor')}
        </Text>
        <Text variant="detail" tone={isDestination ? 'accent' : 'muted'} numberOfLines={1}>
          {isDestination ? t('divisions.moveHere') : describeGroupCounts(group, t) || emptyText}
        </Text>
      </Pressable>
      {group.units.map((unit) => (
        <DivisionUnitChip key={unit.id} unit={unit} axis="horizontal" move={move} />
      ))}
      {group.units.length === 0 && !isReadOnly && (
        <Pressable
          role="none"
          disabled={!isDestination}
          className="min-h-13 grow items-center justify-center rounded-control border-2 border-dashed border-outline"
          onPress={pressPanel}
        >
          <Text variant="detail" tone="muted">
            {t('divisions.noUnits')}
          </Text>
        </Pressable>
      )}
      {exceedsSpanOfControl(group) && (
        <View className="flex-row gap-1.5 rounded-control bg-warning-soft p-2.5">
          <Icon as={TriangleAlert} size={16} tone="warning" />
          <Text variant="detail" tone="warning" className="flex-1 font-medium">
            {t('divisions.spanOfControl', { count: group.units.length })}
          </Text>
        </View>
      )}
      {isEditing && <DivisionSheet division={division} onClose={() => setIsEditing(false)} />}
    </View>
  );
}
