import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useDropZone } from './drag-context';

// A measured width is rounded. Targets that filled it exactly could overflow their row and wrap.
const ROUNDING_MARGIN = 1;

interface DropScrollViewProps {
  contentClassName: string;
  onWidthChange: (width: number) => void;
  children: ReactNode;
}

/** The scrolling pane that holds a zone's `DropTarget`s. It scrolls when a drag rests at an edge. */
export function DropScrollView({
  contentClassName,
  onWidthChange,
  children,
}: DropScrollViewProps): ReactElement {
  const zone = useDropZone();
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const viewport = viewportRef.current;
    const scrollView = scrollViewRef.current;
    const content = contentRef.current;
    if (viewport && scrollView && content) zone.setViews({ viewport, scrollView, content });
    return () => zone.setViews(null);
  }, [zone]);

  return (
    <View
      ref={viewportRef}
      testID="drop-viewport"
      collapsable={false}
      className="flex-1"
      onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width - ROUNDING_MARGIN)}
    >
      <ScrollView
        ref={scrollViewRef}
        testID="drop-scroll-view"
        contentContainerClassName="grow"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => zone.setScrollOffset(nativeEvent.contentOffset.y)}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} className={contentClassName}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
