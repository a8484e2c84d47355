import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { Option } from '@/components/ui/segmented-control';

interface SuggestionChipsProps {
  label: string;
  options: readonly Option<string>[];
  value: string;
  onSelect: (value: string) => void;
}

/** One-tap values for the text field above, which also accepts any other. */
export function SuggestionChips({
  label,
  options,
  value,
  onSelect,
}: SuggestionChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-mt-2 flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}
