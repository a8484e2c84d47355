import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerAdapter, PagerProps } from './types';

function Pager({ pageIndex, isSwipeEnabled, onPageChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialPage] = useState(pageIndex);

  useEffect(() => {
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPage}
      scrollEnabled={isSwipeEnabled}
      onPageSelected={({ nativeEvent }) => {
        if (nativeEvent.position !== pageIndex) onPageChange(nativeEvent.position);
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
