import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

interface PinButtonProps {
  label: string;
  /** Printed under the symbol. */
  caption?: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A touch target whose center is the symbol's, because the map anchors a pin at its center. */
export function PinButton({
  label,
  caption,
  isSelected,
  onPress,
  children,
}: PinButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className={`items-center justify-center ${caption ? 'h-[68px] w-[68px]' : 'min-h-14 min-w-14'}`}
    >
      {isSelected && (
        <View className="absolute h-14 w-14 rounded-full border-2 border-accent bg-accent/25" />
      )}
      {children}
      {caption ? (
        <View className="absolute bottom-0.5 rounded-md bg-surface/90 px-1">
          <Text
            variant="caption"
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            className="font-bold"
          >
            {caption}
          </Text>
        </View>
      ) : null}
    </Pressable>
  );
}
