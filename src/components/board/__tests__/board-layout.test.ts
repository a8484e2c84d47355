import { type BoardLayout, computeBoardLayout } from '../board-layout';

function computeLayout(
  groupSizes: number[],
  overrides: { width?: number; isTablet?: boolean; fontScale?: number } = {},
): BoardLayout {
  const unitCount = groupSizes.reduce((total, size) => total + size, 0);
  return computeBoardLayout({
    width: 930,
    isTablet: true,
    fontScale: 1,
    groupSizes,
    unitCount,
    ...overrides,
  });
}

it('lets small divisions share a line, and gives the last of each line the spare columns', () => {
  expect(computeLayout([2, 2, 2, 1, 4])).toMatchObject({
    cardSize: 'regular',
    columnSpans: [2, 2, 2, 2, 4],
  });
});

it.each([
  [16, 'regular'],
  [17, 'dense'],
])('gives %d units on a tablet %s cards', (unitCount, expected) => {
  expect(computeLayout([unitCount]).cardSize).toBe(expected);
});

it('sets five divisions side by side when that is shorter', () => {
  expect(computeLayout([7, 7, 7, 7, 2]).columnSpans).toEqual([1, 1, 1, 1, 1]);
});

it('adds a narrower column on a small tablet when a division would scroll', () => {
  expect(computeLayout([12, 6, 5, 4, 3], { width: 792 })).toMatchObject({
    cardWidth: 127,
    columnSpans: [2, 1, 1, 1, 1],
  });
});

it('wraps the divisions when one of them would make a tall column', () => {
  expect(computeLayout([26, 1, 1, 1, 1]).columnSpans).toEqual([6, 1, 1, 1, 3]);
});

it('uses compact cards in the width that a Mayday panel leaves', () => {
  expect(computeLayout([2, 2, 2], { width: 534 }).cardSize).toBe('compact');
});

it('has two columns on a phone', () => {
  expect(computeLayout([9], { width: 366, isTablet: false })).toMatchObject({
    cardSize: 'compact',
    cardWidth: 179,
  });
});

it('has one column on a phone with large text', () => {
  expect(computeLayout([9], { width: 366, isTablet: false, fontScale: 1.5 }).cardWidth).toBe(366);
});
