import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';

const groupStyle = tva({
  base: 'flex-row overflow-hidden rounded-control border border-outline bg-surface-raised',
});

const segmentStyle = tva({
  base: 'min-h-13 shrink grow flex-row items-center justify-center gap-1.5 rounded-[11px] px-3',
  variants: { isSelected: { true: 'bg-primary' } },
});

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className={groupStyle({ class: className })}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'on-primary' : 'muted';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={segmentStyle({ isSelected })}
          >
            {option.icon && <Icon as={option.icon} size={18} tone={tone} />}
            <Text
              tone={tone}
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="shrink text-center font-semibold"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
