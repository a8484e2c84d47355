import { type ReactElement, type TouchEvent, useRef } from 'react';

import type { PagerAdapter, PagerProps } from '@/adapters/pager/types';

const MIN_SWIPE_DISTANCE = 80;

/** As on a device, a horizontal list that can scroll takes the swipe before the pager does. */
function isInHorizontalList(target: EventTarget | null): boolean {
  if (!(target instanceof Element)) return false;
  const isScrollable =
    getComputedStyle(target).overflowX === 'auto' && target.scrollWidth > target.clientWidth;
  return isScrollable || isInHorizontalList(target.parentElement);
}

function Pager({ pageIndex, isSwipeEnabled, onPageChange, children }: PagerProps): ReactElement {
  const swipeStart = useRef<{ x: number; y: number } | null>(null);

  function startSwipe({ touches, target, currentTarget }: TouchEvent): void {
    const touch = touches[0];
    // React bubbles events out of portals, so a touch in a sheet arrives here too.
    const isOnPage = target instanceof Node && currentTarget.contains(target);
    swipeStart.current =
      touch && isOnPage && !isInHorizontalList(target)
        ? { x: touch.clientX, y: touch.clientY }
        : null;
  }

  function cancelDisabledSwipe(): void {
    if (!isSwipeEnabled) swipeStart.current = null;
  }

  function endSwipe({ changedTouches }: TouchEvent): void {
    const touch = changedTouches[0];
    if (!touch || !swipeStart.current) return;
    const deltaX = touch.clientX - swipeStart.current.x;
    const deltaY = touch.clientY - swipeStart.current.y;
    if (Math.abs(deltaX) < Math.max(MIN_SWIPE_DISTANCE, 2 * Math.abs(deltaY))) return;
    const nextIndex = pageIndex - Math.sign(deltaX);
    if (children[nextIndex]) onPageChange(nextIndex);
  }

  return (
    <div
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, minWidth: 0 }}
      onTouchStart={startSwipe}
      onTouchMove={cancelDisabledSwipe}
      onTouchEnd={endSwipe}
    >
      {children[pageIndex]}
    </div>
  );
}

export const browserPager: PagerAdapter = { Pager };
