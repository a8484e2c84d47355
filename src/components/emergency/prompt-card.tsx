import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

const cardStyle = tva({
  base: 'my-1.5 flex-row items-center gap-2 rounded-card border py-1.5 pl-2.5 pr-1.5',
  variants: {
    tone: {
      accent: 'border-accent bg-accent-soft',
      warning: 'border-warning-solid bg-warning-soft',
    },
  },
});

interface PromptCardProps {
  icon: IconComponent;
  tone: 'accent' | 'warning';
  title: string;
  description: string;
  /** The card's buttons. */
  children?: ReactNode;
}

/** Asks for attention without blocking the board. */
export function PromptCard({
  icon,
  tone,
  title,
  description,
  children,
}: PromptCardProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View role="status" aria-live="polite" aria-label={title} className={cardStyle({ tone })}>
      {isTablet && <Icon as={icon} size={22} tone={tone} />}
      <View className="min-h-13 flex-1 justify-center px-1">
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}
