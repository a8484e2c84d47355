import { filterBySearch, sortByName } from '../search-records';

describe('sortByName', () => {
  it('orders numbers by value and ignores case', () => {
    expect(sortByName(['Engine 10', 'engine 2', 'Brush 1'], String)).toEqual([
      'Brush 1',
      'engine 2',
      'Engine 10',
    ]);
  });
});

describe('filterBySearch', () => {
  it('matches words in any order and without accents', () => {
    expect(filterBySearch(['José Núñez', 'Jose Park'], 'nunez jose', String)).toEqual([
      'José Núñez',
    ]);
  });
});
