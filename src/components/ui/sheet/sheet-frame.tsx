import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';
import { useSafeAreaPadding } from '@/hooks/use-safe-area-padding';

const DIALOG_WIDTHS = { sm: 440, md: 560, lg: 760 };
const SCREEN_MARGIN = 20;
const ENTRANCE_DURATION_MS = 180;

export type SheetSize = keyof typeof DIALOG_WIDTHS | 'full';

interface SheetFrameProps {
  size: SheetSize;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Places a sheet: centered on a tablet, at the bottom on a phone, and above the keyboard. */
export function SheetFrame({ size, onRequestClose, children }: SheetFrameProps): ReactElement {
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = useSafeAreaPadding();
  // The keyboard covers the home bar, so this padding may lie under it.
  const bottomInset = isTablet && size !== 'full' ? 0 : insets.bottom;
  const offset = useSharedValue(isTablet ? 12 : 80);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  if (size === 'full') {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View
          className="flex-1 bg-surface"
          style={safeAreaPadding}
          onAccessibilityEscape={onRequestClose}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    );
  }

  const panelStyle: ViewStyle = {
    flexShrink: 1,
    width: '100%',
    maxWidth: isTablet ? DIALOG_WIDTHS[size] : undefined,
  };
  return (
    <View className="flex-1 bg-scrim/60">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onRequestClose}
        />
        <View
          className={isTablet ? 'flex-1 items-center justify-center p-5' : 'flex-1 justify-end'}
          style={[styles.passThrough, { paddingTop: insets.top + SCREEN_MARGIN }]}
        >
          <Animated.View style={[panelStyle, entranceStyle]}>
            <View
              className={
                isTablet
                  ? 'shrink overflow-hidden rounded-[20px] border border-outline bg-surface'
                  : 'shrink overflow-hidden rounded-t-[20px] bg-surface'
              }
              style={{ paddingBottom: bottomInset }}
              onAccessibilityEscape={onRequestClose}
            >
              {children}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
});
