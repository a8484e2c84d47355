import { abbreviateCallSign, matchesCallSign } from '../call-sign';

it.each([
  ['Engine 1', 'E1'],
  ['Battalion Chief 12', 'BC12'],
  ['ENG 561', 'E561'],
  ['Engine 705B', 'E705B'],
  ['TK809', 'TK809'],
  ['79', '79'],
  ['Search team', 'Search team'],
])('abbreviates %s as %s', (callSign, expected) => {
  expect(abbreviateCallSign(callSign)).toBe(expected);
});

it.each([
  ['e1', true],
  ['ENG', true],
  ['', true],
  ['l1', false],
])('matches Engine 1 against the search "%s": %s', (search, expected) => {
  expect(matchesCallSign('Engine 1', search)).toBe(expected);
});
