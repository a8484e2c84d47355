import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { UnitSummary } from '@/domain/units/types';

interface UnitPickerProps {
  units: readonly UnitSummary[];
  /** Omit it when a tap acts at once instead of leaving a selection. */
  selectedId?: string | null;
  onSelect: (unitOnSceneId: string) => void;
  /** Further chips after the units. */
  children?: ReactNode;
}

export function UnitPicker({
  units,
  selectedId,
  onSelect,
  children,
}: UnitPickerProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {units.map(({ id, callSign }) => (
        <Chip
          key={id}
          label={callSign}
          isSelected={selectedId === undefined ? undefined : id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {children}
    </View>
  );
}
