import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';

import { getTintTone, type Tint, TINT_CLASSES } from './tints';

const badgeStyle = tva({
  base: 'flex-row items-center gap-1 rounded-lg px-2 py-0.5',
  variants: { tone: TINT_CLASSES },
});

interface BadgeProps {
  label: string;
  tone?: Tint;
  icon?: IconComponent;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  return (
    <View className={badgeStyle({ tone, class: className })}>
      {icon && <Icon as={icon} size={14} tone={getTintTone(tone)} />}
      <Text
        variant="detail"
        tone={getTintTone(tone)}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink font-semibold text-[13px] leading-[18px]"
      >
        {label}
      </Text>
    </View>
  );
}

const countBadgeStyle = tva({
  base: 'min-h-5 min-w-5 items-center justify-center rounded-full px-1',
  variants: {
    tone: { primary: 'bg-primary', warning: 'bg-warning-solid', danger: 'bg-danger-solid' },
  },
});

interface CountBadgeProps {
  count: number;
  tone?: 'primary' | 'warning' | 'danger';
  className?: string;
}

/** A number on a tab or an icon. Draws nothing for zero. */
export function CountBadge({
  count,
  tone = 'primary',
  className,
}: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className={countBadgeStyle({ tone, class: className })}>
      <Text variant="caption" tone={`on-${tone}`} maxFontSizeMultiplier={1.2} className="font-bold">
        {count}
      </Text>
    </View>
  );
}
