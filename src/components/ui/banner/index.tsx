import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactElement, useContext } from 'react';
import { View } from 'react-native';

import { getTintTone, type Tint, TINT_CLASSES } from '@/components/ui/badge/tints';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';

const bannerStyle = tva({
  base: 'flex-row items-center gap-2.5 px-3.5',
  variants: {
    tone: TINT_CLASSES,
    variant: { card: 'rounded-control', strip: 'justify-center' },
  },
});

const messageStyle = tva({
  variants: {
    variant: {
      card: 'flex-1 gap-0.5 py-3',
      strip: 'shrink flex-row flex-wrap items-center gap-x-2 py-1.5',
    },
  },
});

interface BannerProps {
  title: string;
  description?: string;
  tone?: Tint;
  icon?: IconComponent;
  /** `card` sits in content; `strip` spans the screen under a header. */
  variant?: 'card' | 'strip';
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({
  title,
  description,
  tone = 'accent',
  icon,
  variant = 'card',
  action,
  className,
}: BannerProps): ReactElement {
  const textTone = getTintTone(tone);
  const inheritedMaxFontScale = useContext(MaxFontScaleContext);
  // A strip does not scroll away, and an action shares its row with the message.
  const maxFontScale = variant === 'strip' || action ? COMPACT_FONT_SCALE : inheritedMaxFontScale;
  return (
    <MaxFontScaleContext value={maxFontScale}>
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        className={bannerStyle({ tone, variant, class: className })}
      >
        {icon && <Icon as={icon} size={variant === 'card' ? 20 : 18} tone={textTone} />}
        <View className={messageStyle({ variant })}>
          <Text tone={textTone} className="font-semibold">
            {title}
          </Text>
          {description ? (
            <Text variant="detail" tone={textTone}>
              {description}
            </Text>
          ) : null}
        </View>
        {action && (
          <Pressable
            onPress={action.onPress}
            className="min-h-13 min-w-13 items-center justify-center px-1"
          >
            <Text tone={textTone} className="font-bold underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </MaxFontScaleContext>
  );
}
