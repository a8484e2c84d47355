import { tva } from '@gluestack-ui/utils/nativewind-utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, type Tone } from '@/components/ui/text';

const rowStyle = tva({
  base: 'min-h-14 flex-row items-center gap-3 px-4 py-2.5',
  variants: {
    hasDivider: { true: 'border-t border-outline' },
    isSelected: { true: 'bg-accent-soft' },
    isDisabled: { true: 'opacity-50' },
  },
});

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass `null` for neither. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  /** A line above the row; set it on every row of a card but the first. */
  hasDivider?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon as={ChevronRight} tone="muted" />,
  isSelected = false,
  tone = isSelected ? 'accent' : 'default',
  hasDivider = false,
  isDisabled = false,
  className,
}: ListRowProps): ReactElement {
  const rowClassName = rowStyle({ hasDivider, isSelected, isDisabled, class: className });
  const content = (
    <>
      {leading}
      {icon && <Icon as={icon} size={22} tone={tone === 'default' ? 'muted' : tone} />}
      <View className="flex-1">
        <Text variant="subheading" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Pressable
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={onPress}
      className={rowClassName}
    >
      {content}
    </Pressable>
  ) : (
    <View className={rowClassName}>{content}</View>
  );
}
