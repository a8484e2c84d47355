import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { getGuidedControl } from '@/domain/simulator/script';
import { useIncidentState } from '@/hooks/use-incident-state';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
  animationDuration: '700ms',
  animationDirection: 'alternate',
  animationIterationCount: 6,
} satisfies CSSAnimationProperties;

interface GuideHighlightProps {
  /** Several when the parent leads to them, as the phone's More tab does. */
  controls: readonly string[];
}

/** Outlines its parent view while a guided scenario points at one of `controls`. */
export function GuideHighlight({ controls }: GuideHighlightProps): ReactElement | null {
  const control = useIncidentState(getGuidedControl);
  if (control === null || !controls.includes(control)) return null;
  return (
    <Animated.View
      testID={`guide-highlight-${control}`}
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, PULSE_ANIMATION]}
    >
      <View className="flex-1 rounded-control border-4 border-accent bg-accent/10" />
    </Animated.View>
  );
}
