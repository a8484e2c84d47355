import { tva } from '@gluestack-ui/utils/nativewind-utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, type Tone } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, MaxFontScaleContext, useFontScale } from '@/hooks/use-font-scale';

const LINE_COUNT = 3;

const rowStyle = tva({
  base: 'min-h-14 flex-row items-center gap-3 px-4 py-2.5',
  variants: {
    hasDivider: { true: 'border-t border-outline' },
    isSelected: { true: 'bg-accent-soft' },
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
  isDisabled = false,
  trailing = onPress && !isDisabled && <Icon as={ChevronRight} tone="muted" />,
  isSelected = false,
  tone = isSelected ? 'accent' : 'default',
  hasDivider = false,
  className,
}: ListRowProps): ReactElement {
  const rowClassName = rowStyle({ hasDivider, isSelected, class: className });
  const lineCount = Math.round(LINE_COUNT * useFontScale());
  // The subtitle of a disabled row gives the reason, so the row is muted and not faded.
  const titleTone = isDisabled ? 'muted' : tone;
  const iconTone = tone === 'default' ? 'muted' : tone;
  const content = (
    <>
      {leading}
      {icon && <Icon as={icon} size={22} tone={isDisabled ? 'outline-strong' : iconTone} />}
      <View className="flex-1">
        <Text variant="subheading" tone={titleTone} numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="muted" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{trailing}</MaxFontScaleContext>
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
