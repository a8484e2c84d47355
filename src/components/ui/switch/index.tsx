import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

const rowStyle = tva({
  base: 'min-h-13 flex-row items-center justify-between gap-3',
  variants: { isDisabled: { true: 'opacity-40' } },
});

const trackStyle = tva({
  base: 'h-7 w-12 flex-row rounded-full bg-outline-strong p-[3px]',
  variants: { isOn: { true: 'justify-end bg-success-solid' } },
});

interface SwitchProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  className?: string;
}

/** The label and the track are one target, because a bare track is too small for a gloved hand. */
export function Switch({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
  className,
}: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={rowStyle({ isDisabled, class: className })}
    >
      <View className="shrink">
        <Text className="font-semibold">{label}</Text>
        {description ? (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <View className={trackStyle({ isOn: value })}>
        <View className="h-[22px] w-[22px] rounded-full bg-on-scrim" />
      </View>
    </Pressable>
  );
}
