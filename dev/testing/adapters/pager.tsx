import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PagerAdapter, PagerProps } from '@/adapters/pager/types';

export interface TestPager extends PagerAdapter {
  /** Swipes one page forward (1) or back (-1). Ignored while swiping is disabled. */
  swipe: (direction: 1 | -1) => void;
}

export function createTestPager(): TestPager {
  let latestProps: PagerProps | null = null;

  function Pager(props: PagerProps): ReactElement {
    return (
      <View
        ref={() => {
          latestProps = props;
        }}
      >
        {props.children[props.pageIndex]}
      </View>
    );
  }

  return {
    Pager,
    swipe(direction) {
      if (latestProps?.isSwipeEnabled) latestProps.onPageChange(latestProps.pageIndex + direction);
    },
  };
}
