import { tva } from '@gluestack-ui/utils/nativewind-utils';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { listTaskHolders } from '@/domain/tasks/tasks';
import { getShortCallSign } from '@/domain/units/short-call-signs';
import type { Task } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';

const chipStyle = tva({
  base: 'min-h-13 flex-row items-center gap-1.5 rounded-control border border-outline bg-surface-raised px-2.5 py-1',
  variants: {
    hasGrip: { true: 'max-w-72', false: 'grow' },
    isSelected: { true: 'border-accent bg-accent' },
  },
});

interface TaskChipProps {
  task: Task;
  isSelected: boolean;
  hasGrip: boolean;
  onPress: () => void;
}

export function TaskChip({ task, isSelected, hasGrip, onPress }: TaskChipProps): ReactElement {
  const { t } = useTranslation();
  const holders = useIncidentState((state) =>
    listTaskHolders(state, task.id).map((unit) => unit.callSign),
  );
  const [firstHolder = ''] = holders;
  const shortCallSign = useIncidentState((state) => getShortCallSign(state, firstHolder));
  const isHighRisk = task.riskLevel === 'high';
  const tone = isSelected ? 'on-accent' : undefined;
  const label = [
    task.name,
    isHighRisk && t('board.palette.highRisk'),
    firstHolder && t('board.palette.heldBy', { holders: holders.join(', ') }),
  ];

  return (
    <Pressable
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      className={chipStyle({ hasGrip, isSelected })}
      onPress={onPress}
    >
      {hasGrip && <Icon as={GripVertical} size={16} tone={tone ?? 'muted'} />}
      <Text tone={tone} numberOfLines={2} className="shrink grow font-semibold">
        {task.name}
      </Text>
      {firstHolder ? (
        <Text
          variant="caption"
          tone={tone ?? 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="max-w-16 shrink-0 font-semibold text-[13px]"
        >
          {holders.length > 1 ? `×${holders.length}` : shortCallSign}
        </Text>
      ) : null}
      {isHighRisk && <Icon as={TriangleAlert} size={17} tone={tone ?? 'danger'} />}
    </Pressable>
  );
}
