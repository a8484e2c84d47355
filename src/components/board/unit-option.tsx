import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { UnitInput } from '@/domain/units/add-units';

import { listLastNames } from './unit-text';

interface UnitOptionProps {
  unit: UnitInput;
  isChecked: boolean;
  onPress: () => void;
}

export function UnitOption({ unit, isChecked, onPress }: UnitOptionProps): ReactElement {
  const { t } = useTranslation();
  const emptyCrewText = unit.unitId === null ? t('board.status.released') : t('board.add.noCrew');
  return (
    <Pressable
      role="checkbox"
      aria-label={unit.callSign}
      aria-checked={isChecked}
      className={`min-h-[60px] grow flex-row items-center gap-2.5 rounded-control border px-3 py-2 ${isChecked ? 'border-accent bg-accent-soft' : 'border-outline bg-surface-raised'}`}
      onPress={onPress}
    >
      <Icon
        as={isChecked ? SquareCheckBig : Square}
        size={22}
        tone={isChecked ? 'accent' : 'muted'}
      />
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={2} className="font-bold">
          {unit.callSign}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {unit.agency ?? (listLastNames(unit.crew) || emptyCrewText)}
        </Text>
      </View>
    </Pressable>
  );
}
