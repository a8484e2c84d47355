import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

const chipStyle = tva({
  base: 'min-h-13 min-w-13 max-w-full flex-row items-center justify-center gap-1.5 rounded-control border border-outline bg-surface-raised px-3.5 py-1',
  variants: {
    isSelected: { true: 'border-accent bg-accent-soft' },
    isDisabled: { true: 'opacity-40' },
  },
});

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** A chip with a selection state is a radio unless `role` says it is a checkbox. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  isDisabled?: boolean;
  className?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  isDisabled = false,
  className,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'accent' : 'default';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={chipStyle({ isSelected, isDisabled, class: className })}
    >
      {icon && <Icon as={icon} size={18} tone={tone} />}
      <Text tone={tone} numberOfLines={2} className="shrink font-semibold">
        {label}
      </Text>
      {/* The mark takes no width, so a selection does not move the chips beside it. */}
      {role === 'checkbox' && isSelected && (
        <View className="absolute right-0 top-0 rounded-bl-lg rounded-tr-[11px] bg-accent px-1 py-0.5">
          <Icon as={Check} size={12} tone="on-accent" />
        </View>
      )}
    </Pressable>
  );
}
