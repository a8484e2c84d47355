import { type BoardLayout, computeBoardLayout } from '../board-layout';

function layOut(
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
  expect(layOut([2, 2, 2, 1, 4])).toMatchObject({
    cardSize: 'regular',
    columnSpans: [2, 2, 2, 2, 4],
  });
});

it.each([
  [16, 'regular'],
  [17, 'dense'],
])('gives %d units on a tablet %s cards', (unitCount, expected) => {
  expect(layOut([unitCount]).cardSize).toBe(expected);
});

it('sets five divisions side by side when that is shorter', () => {
  expect(layOut([7, 7, 7, 7, 2]).columnSpans).toEqual([1, 1, 1, 1, 1]);
});

it('adds a narrower column on a small tablet when a division would scroll', () => {
  expect(layOut([12, 6, 5, 4, 3], { width: 792 })).toMatchObject({
    cardWidth: 126,
    columnSpans: [2, 1, 1, 1, 1],
  });
});

it('wraps the divisions when one of them would make a tall column', () => {
  expect(layOut([26, 1, 1, 1, 1]).columnSpans).toEqual([6, 1, 1, 1, 3]);
});

it('has two columns on a phone', () => {
  expect(layOut([9], { width: 366, isTablet: false })).toMatchObject({
    cardSize: 'compact',
    cardWidth: 179,
  });
});

it('has one column on a phone with large text', () => {
  expect(layOut([9], { width: 366, isTablet: false, fontScale: 1.5 }).cardWidth).toBe(366);
});
