import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

/** Leaves room for a line of error text under the input. */
const INPUT_MARGIN = 28;

interface SheetScrollViewProps {
  className: string;
  children: ReactNode;
}

/** A sheet's body. The keyboard shrinks it, and iOS then leaves the focused input out of view. */
export function SheetScrollView({ className, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = contentRef.current;
      if (!content) return;
      // Measuring fails, and nothing scrolls, when the input belongs to another sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y, _width, height) => {
        const viewport = viewportRef.current;
        const offset = Math.min(y, y + height + INPUT_MARGIN - viewport.height);
        if (offset > viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      className={className}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      // Content that ends exactly at the footer gives no other sign that it scrolls.
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} className="gap-4 px-5 pb-5">
        {children}
      </View>
    </ScrollView>
  );
}
