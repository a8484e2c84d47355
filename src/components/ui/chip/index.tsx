import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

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
  const leadingIcon = role === 'checkbox' && isSelected ? Check : icon;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={chipStyle({ isSelected, isDisabled, class: className })}
    >
      {leadingIcon && <Icon as={leadingIcon} size={18} tone={tone} />}
      <Text tone={tone} numberOfLines={2} className="shrink font-semibold">
        {label}
      </Text>
    </Pressable>
  );
}
