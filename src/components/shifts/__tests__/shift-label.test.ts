import { abbreviateShiftLabel } from '../shift-label';

it.each([
  ['A shift', 'A'],
  ['B-Shift', 'B'],
  ['Platoon 2', '2'],
  ['Storm coverage', 'Storm'],
  ['Shift', 'Shift'],
])('abbreviates %s as %s', (label, expected) => {
  expect(abbreviateShiftLabel(label)).toBe(expected);
});
