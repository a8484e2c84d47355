import type { ComponentType, ReactElement } from 'react';

export interface PagerProps {
  pageIndex: number;
  isSwipeEnabled: boolean;
  /** Called when a swipe settles on a page other than `pageIndex`. */
  onPageChange: (pageIndex: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
}

export interface PagerAdapter {
  Pager: ComponentType<PagerProps>;
}
