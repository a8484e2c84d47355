import GripVertical from 'lucide-react-native/icons/grip-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { useDragContext, useDragState } from './drag-context';

const PREVIEW_WIDTH = 204;
const PREVIEW_HEIGHT = 52;
const SCREEN_MARGIN = 8;
// The grip sits under the finger, which leaves the target's call sign visible.
const GRIP_OFFSET = { x: 20, y: 6 };

export function DragPreview(): ReactElement | null {
  const item = useDragState((state) => state.item);
  const { position } = useDragContext();
  const { width, height } = useWindowDimensions();

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    const maxX = width - PREVIEW_WIDTH - SCREEN_MARGIN;
    const maxY = height - PREVIEW_HEIGHT - SCREEN_MARGIN;
    return {
      transform: [
        { translateX: Math.max(Math.min(x - GRIP_OFFSET.x, maxX), SCREEN_MARGIN) },
        { translateY: Math.max(Math.min(y - GRIP_OFFSET.y, maxY), SCREEN_MARGIN) },
        { rotate: '-2deg' },
      ],
    };
  });

  if (!item) return null;
  return (
    <Animated.View aria-hidden testID="drag-preview" style={[styles.preview, positionStyle]}>
      <View className="min-h-13 flex-row items-center gap-2 rounded-control bg-accent px-2.5 shadow-xl shadow-scrim/40">
        <Icon as={GripVertical} size={16} tone="on-accent" />
        <Text tone="on-accent" numberOfLines={1} className="flex-1 font-semibold">
          {item.label}
        </Text>
        {item.isHighRisk && <Icon as={TriangleAlert} size={17} tone="on-accent" />}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', top: 0, left: 0, width: PREVIEW_WIDTH, pointerEvents: 'none' },
});
