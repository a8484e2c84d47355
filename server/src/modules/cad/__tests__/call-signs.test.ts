import { expect, test } from 'vitest';

import { CallSignMatcher, inferUnitType, type NamedUnit } from '../call-signs.js';

const ROSTER: NamedUnit[] = [
  { callSign: 'Engine 1', type: 'engine' },
  { callSign: 'Engine 11', type: 'engine' },
  { callSign: 'Engine 705B', type: 'engine' },
  { callSign: 'E561', type: 'engine' },
  { callSign: 'Truck 809', type: 'ladder' },
  { callSign: 'Battalion 1', type: 'chief' },
  { callSign: 'Brush 1', type: 'brush' },
  { callSign: 'Rescue 2', type: 'rescue' },
  { callSign: 'Rescue Captain 3', type: 'chief' },
  { callSign: 'Hazmat 4', type: 'other' },
  { callSign: 'MA5', type: 'other' },
  { callSign: 'Medic 82', type: 'medic' },
  { callSign: '79', type: 'medic' },
];
const matcher = new CallSignMatcher(ROSTER);

test.each([
  ['E1', 'Engine 1'],
  ['E01', 'Engine 1'],
  ['E-1', 'Engine 1'],
  ['ENG 1', 'Engine 1'],
  ['engine1', 'Engine 1'],
  ['E11', 'Engine 11'],
  ['E705B', 'Engine 705B'],
  ['ENG 561', 'E561'],
  ['TK809', 'Truck 809'],
  ['BATT1', 'Battalion 1'],
  ['BC1', 'Battalion 1'],
  ['BR1', 'Brush 1'],
  ['RC3', 'Rescue Captain 3'],
  ['HAZ4', 'Hazmat 4'],
  ['79', '79'],
])('%s matches %s', (callSign, expected) => {
  expect(matcher.find(callSign)?.callSign).toBe(expected);
});

test.each([
  ['E111', 'no unit has its number'],
  ['E1-1', 'it is not Engine 11'],
  ['E705', 'it lacks the suffix'],
  ['B1', 'it fits Battalion 1 and Brush 1'],
  ['EMS 1', 'it is not a spelling of Engine'],
  ['RC2', 'it is not a spelling of Rescue'],
  ['M5', 'MA5 is a code, not a word'],
  ['82', 'a number alone does not say which kind of unit'],
])('%s matches nothing, because %s', (callSign) => {
  expect(matcher.find(callSign)).toBeUndefined();
});

test.each([
  ['E21', 'engine'],
  ['TRUCK 17', 'ladder'],
  ['T03', 'other'],
  ['79', 'other'],
])('%s is of type %s', (callSign, expected) => {
  expect(inferUnitType(callSign)).toBe(expected);
});
