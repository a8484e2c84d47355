import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { useToastClearance } from '@/components/ui/toast/toast-provider';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';

import { useDashboard } from './dashboard-context';
import { getPromptWidth, PROMPT_GAP } from './prompt-width';

/**
 * One row of prompts that scrolls sideways. It takes its height from the bottom of a tab, so a
 * prompt neither covers nor moves a unit.
 */
export function PromptDock(): ReactElement {
  const { isTablet } = useLayout();
  const { registry } = useDashboard();
  const scrollViewRef = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  // A prompt with nothing to say renders null, which only its measured height reveals.
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  useToastClearance(size.height);

  const promptCount = Object.values(heightsById).filter((height) => height > 0).length;
  const padding = isTablet ? 16 : 12;
  const width = getPromptWidth(size.width - 2 * padding, promptCount);

  function recordHeight(id: string, { nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    setHeightsById((previous) => ({ ...previous, [id]: height }));
  }

  return (
    <View
      className={`border-outline ${promptCount > 0 ? 'border-t' : 'border-t-0'}`}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        scrollEnabled={promptCount > 1}
        snapToInterval={width + PROMPT_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          alignItems: 'center',
          gap: PROMPT_GAP,
          paddingHorizontal: padding,
        }}
        onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: 0 })}
      >
        {registry.prompts.map(({ id, Component }) => (
          <View
            key={id}
            style={{ width, position: heightsById[id] ? 'relative' : 'absolute' }}
            onLayout={(event) => recordHeight(id, event)}
          >
            <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
              <Component />
            </MaxFontScaleContext>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
