import { getCompassPoint, getDistanceMeters, toRoundedFeet } from '../distance';

const ORIGIN = { lat: 40, lon: -100 };

it('measures one degree of latitude on a sphere of radius 6,371,000 m', () => {
  expect(getDistanceMeters(ORIGIN, { lat: 41, lon: -100 })).toBeCloseTo(111_194.93, 1);
});

it('takes the short way across the antimeridian', () => {
  expect(getDistanceMeters({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
    111_194.93,
    1,
  );
});

it.each([
  [89.8, 290],
  [90, 300],
  [92.9, 300],
  [93, 310],
])('rounds %d m to %d ft', (meters, expectedFeet) => {
  expect(toRoundedFeet(meters)).toBe(expectedFeet);
});

it.each([
  [{ lat: 40.01, lon: -100.001 }, 'N'],
  [{ lat: 40, lon: -99.99 }, 'E'],
  [{ lat: 39.99, lon: -100.013 }, 'SW'],
])('finds %j to the %s', (position, expectedPoint) => {
  expect(getCompassPoint(ORIGIN, position)).toBe(expectedPoint);
});
