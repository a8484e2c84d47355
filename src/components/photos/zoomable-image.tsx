import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** A sideways swipe on the image while it is not zoomed. */
  onSwipe: (direction: 'previous' | 'next') => void;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactElement {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const size = useSharedValue({ width: 0, height: 0 });

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const maximumX = (size.get().width * (scale.get() - 1)) / 2;
    const maximumY = (size.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maximumX, maximumX), y: clamp(y, -maximumY, maximumY) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY));
    }),
    Gesture.Pan()
      .withTestId('photo-swipe')
      .runOnJS(true)
      .maxPointers(1)
      .onEnd(({ translationX }, isSuccess) => {
        if (!isSuccess || scale.get() > 1 || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
        onSwipe(translationX < 0 ? 'next' : 'previous');
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );

  const imageStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden bg-scrim"
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
