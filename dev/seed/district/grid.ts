import { offsetPosition } from '@/lib/geo/distance';
import { type Position, toCoordinates } from '@/lib/geo/position';

/** Open farmland, so that on a device the fictional town covers no real one. */
const ORIGIN: Position = { lat: 41.2, lon: -100.62 };
const ROTATION_RADIANS = (9 * Math.PI) / 180;

export const BLOCK_WIDTH_METERS = 154;
export const BLOCK_DEPTH_METERS = 90;
export const BLOCK_COLUMN_COUNT = 13;

/** East-west streets, from north to south. */
export const STREET_NAMES = [
  'Ridge Trail',
  'Summit Street',
  'Orchard Street',
  'Prospect Street',
  'Church Street',
  'Main Street',
  'Alder Street',
  'Birch Street',
  'Cedar Court',
  'Dogwood Street',
  'Elm Street',
  'Mill Road',
  'Harbor Avenue',
];

/** North-south avenues, from west to east. House numbers east of 4th Avenue start at 400. */
export const AVENUE_NAMES = [
  'Creek Road',
  '1st Avenue',
  '2nd Avenue',
  '3rd Avenue',
  '4th Avenue',
  '5th Avenue',
  '6th Avenue',
  '7th Avenue',
  '8th Avenue',
  '9th Avenue',
  '10th Avenue',
  '11th Avenue',
  '12th Avenue',
  'Route 9',
];

export interface Intersection {
  avenueIndex: number;
  streetIndex: number;
}

/** The position `along` meters up the street and `across` meters north of an intersection. */
export function getGridPosition(
  { avenueIndex, streetIndex }: Intersection,
  along = 0,
  across = 0,
): Position {
  const x = avenueIndex * BLOCK_WIDTH_METERS + along;
  const y = -streetIndex * BLOCK_DEPTH_METERS + across;
  const cos = Math.cos(ROTATION_RADIANS);
  const sin = Math.sin(ROTATION_RADIANS);
  const { lat, lon } = offsetPosition(ORIGIN, x * cos - y * sin, x * sin + y * cos);
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

interface Rectangle {
  along: number;
  across: number;
  width: number;
  depth: number;
}

export function buildRing(
  intersection: Intersection,
  { along, across, width, depth }: Rectangle,
): number[][] {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ] as const;
  return corners.map(([x, y]) =>
    toCoordinates(getGridPosition(intersection, along + (x * width) / 2, across + (y * depth) / 2)),
  );
}

export function listIntersections(): Intersection[] {
  return STREET_NAMES.flatMap((_street, streetIndex) =>
    AVENUE_NAMES.map((_avenue, avenueIndex) => ({ avenueIndex, streetIndex })),
  );
}

/** A repeatable pseudo-random number from 0 to 1, so that every seed builds the same district. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}
