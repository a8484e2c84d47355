import type { Geometry, GeometryCollection, Position } from 'geojson';

import { isInRange, isProjected, roundCoordinate } from './coordinates.js';
import { isArray, isObject } from './geojson.js';

export type OverlayGeometry = Exclude<Geometry, GeometryCollection>;

type Reader<Result> = (value: unknown) => Result | null;

const readPosition: Reader<Position> = (value) => {
  const [lon, lat] = isArray(value) ? value : [];
  if (typeof lon !== 'number' || typeof lat !== 'number' || !isInRange(lon, lat)) return null;
  return [roundCoordinate(lon), roundCoordinate(lat)];
};

function createListReader<Item>(readItem: Reader<Item>, minLength: number): Reader<Item[]> {
  return (value) => {
    if (!Array.isArray(value) || value.length < minLength) return null;
    const items = value.map(readItem).filter((item) => item !== null);
    return items.length === value.length ? items : null;
  };
}

const readLine = createListReader(readPosition, 2);
const readPolygon = createListReader(createListReader(readPosition, 4), 1);

const COORDINATE_READERS = new Map<unknown, Reader<unknown>>([
  ['Point', readPosition],
  ['MultiPoint', createListReader(readPosition, 1)],
  ['LineString', readLine],
  ['MultiLineString', createListReader(readLine, 1)],
  ['Polygon', readPolygon],
  ['MultiPolygon', createListReader(readPolygon, 1)],
]);

/** Returns a two-dimensional copy of a valid WGS84 geometry, or null. */
export function readGeometry(geometry: unknown): OverlayGeometry | null {
  if (!isObject(geometry)) return null;
  const coordinates = COORDINATE_READERS.get(geometry.type)?.(geometry.coordinates);
  // The reader was chosen by `type`, so the coordinates have that type's nesting.
  return coordinates ? ({ type: geometry.type, coordinates } as OverlayGeometry) : null;
}

function listNumbers(coordinates: unknown): number[] {
  return [coordinates].flat(4).filter((value) => typeof value === 'number');
}

/** Returns the first position as text if it is projected. */
export function findProjectedPosition(geometry: unknown): string | null {
  const [x = 0, y = 0] = isObject(geometry) ? listNumbers(geometry.coordinates) : [];
  return isProjected(x, y) ? `${x}, ${y}` : null;
}

/** The mean of the vertices, which is close enough to place a pin on a building. */
export function getCenter(geometry: OverlayGeometry): { lat: number; lon: number } {
  const numbers = listNumbers(geometry.coordinates);
  const getMean = (axis: number): number =>
    numbers.reduce((sum, value, index) => (index % 2 === axis ? sum + value : sum), 0) /
    (numbers.length / 2);
  return { lon: roundCoordinate(getMean(0)), lat: roundCoordinate(getMean(1)) };
}
