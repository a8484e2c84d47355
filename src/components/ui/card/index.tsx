import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Pressable } from '@/components/ui/pressable';

const cardStyle = tva({
  base: 'overflow-hidden rounded-card border border-outline bg-surface p-4',
});

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, className, ...props }: CardProps): ReactElement {
  const cardClassName = cardStyle({ class: className });
  return onPress ? (
    <Pressable onPress={onPress} className={cardClassName} {...props} />
  ) : (
    <View className={cardClassName} {...props} />
  );
}
