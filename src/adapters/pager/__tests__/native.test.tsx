import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import { nativePager } from '../native';
import type { PagerProps } from '../types';

const setPage = jest.fn();

function buildPager(props: Partial<PagerProps> = {}): ReactElement {
  return (
    <nativePager.Pager pageIndex={0} isSwipeEnabled onPageChange={jest.fn()} {...props}>
      {['first', 'second', 'third'].map((key) => (
        <View key={key} />
      ))}
    </nativePager.Pager>
  );
}

function selectPage(position: number): void {
  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position } });
}

it('opens on pageIndex, with swiping as given', () => {
  render(buildPager({ pageIndex: 1, isSwipeEnabled: false }));

  expect(screen.UNSAFE_getByType(PagerView).props).toMatchObject({
    initialPage: 1,
    scrollEnabled: false,
  });
});

it('jumps to a new pageIndex', () => {
  render(buildPager());
  screen.UNSAFE_getByType(PagerView).instance.setPageWithoutAnimation = setPage;

  screen.rerender(buildPager({ pageIndex: 1 }));

  expect(setPage).toHaveBeenCalledWith(1);
});

it('reports a swipe to another page, but not the selection of the current one', () => {
  const onPageChange = jest.fn();
  render(buildPager({ onPageChange }));

  selectPage(0);
  selectPage(1);

  expect(onPageChange.mock.calls).toEqual([[1]]);
});

it('does not take the late report of an earlier jump for a swipe', () => {
  const onPageChange = jest.fn();
  render(buildPager({ onPageChange }));
  screen.rerender(buildPager({ pageIndex: 1, onPageChange }));
  screen.rerender(buildPager({ pageIndex: 2, onPageChange }));

  selectPage(1);
  selectPage(2);

  expect(onPageChange).not.toHaveBeenCalled();
});

it('reports a swipe that follows a jump which the native view never reported', () => {
  const onPageChange = jest.fn();
  render(buildPager({ onPageChange }));
  screen.rerender(buildPager({ pageIndex: 1, onPageChange }));

  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageScrollStateChanged', {
    nativeEvent: { pageScrollState: 'dragging' },
  });
  selectPage(2);

  expect(onPageChange.mock.calls).toEqual([[2]]);
});
