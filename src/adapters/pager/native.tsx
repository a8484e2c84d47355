import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerAdapter, PagerProps } from './types';

function Pager({ pageIndex, isSwipeEnabled, onPageChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialPage] = useState(pageIndex);
  const reportedIndexRef = useRef(pageIndex);
  // The native view also reports each jump, some time later. Taking a stale report for a swipe
  // would make two quickly chosen pages alternate without end.
  const pendingIndexRef = useRef<number | null>(null);

  useEffect(() => {
    if (pageIndex === (pendingIndexRef.current ?? reportedIndexRef.current)) return;
    pendingIndexRef.current = pageIndex;
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  function handlePageSelected(position: number): void {
    reportedIndexRef.current = position;
    if (position === pendingIndexRef.current) pendingIndexRef.current = null;
    else if (pendingIndexRef.current === null && position !== pageIndex) onPageChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPage}
      scrollEnabled={isSwipeEnabled}
      onPageSelected={({ nativeEvent }) => handlePageSelected(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') pendingIndexRef.current = null;
      }}
    >
      {children.map((page) => (
        // Android removes a layout-only view unless collapsable is false, which would drop a page.
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });

export const nativePager: PagerAdapter = { Pager };
