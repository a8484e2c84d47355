import type { Feature, FeatureCollection, Geometry } from 'geojson';

import { toCoordinates } from '@/lib/geo/position';

import {
  AVENUE_NAMES,
  BLOCK_COLUMN_COUNT,
  BLOCK_DEPTH_METERS,
  BLOCK_WIDTH_METERS,
  buildRing,
  getGridPosition,
  getNoise,
  type Intersection,
  listIntersections,
  STREET_NAMES,
} from './grid';
import { DEMO_LOCATIONS } from './locations';

const SETBACK_METERS = 22;
const COMMERCIAL_STREETS = ['Main Street', 'Harbor Avenue'];
const HOUSE_ROW = { count: 7, firstAlong: 25, spacing: 18.9, width: 11, depth: 16 };
const SHOP_ROW = { count: 3, firstAlong: 36, spacing: 41, width: 33, depth: 19 };

const BUILDING_SIZES: Record<string, { width: number; depth: number }> = {
  '418 Alder Street': { width: 19, depth: 28 },
};

/** Each park fills the block south-east of its intersection. */
const PARKS = [
  { name: 'Ridge Park', avenueIndex: 2, streetIndex: 0 },
  { name: 'Founders Green', avenueIndex: 6, streetIndex: 4 },
  { name: 'Birch Street Playground', avenueIndex: 5, streetIndex: 7 },
  { name: 'Mill Pond Field', avenueIndex: 9, streetIndex: 10 },
];

interface Building {
  address: string;
  center: number[];
  ring: number[][];
}

function buildFeature(geometry: Geometry, properties: Record<string, string>): Feature {
  return { type: 'Feature', geometry, properties };
}

function buildCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** Odd numbers are on the north side of a street, even numbers on the south. */
function listBuildings(corner: Intersection, side: 'north' | 'south'): Building[] {
  const { avenueIndex, streetIndex } = corner;
  const blockRow = side === 'north' ? streetIndex - 1 : streetIndex;
  const isPark = PARKS.some(
    (park) => park.avenueIndex === avenueIndex && park.streetIndex === blockRow,
  );
  if (isPark || avenueIndex === BLOCK_COLUMN_COUNT) return [];

  const street = STREET_NAMES[streetIndex] ?? '';
  const row = COMMERCIAL_STREETS.includes(street) ? SHOP_ROW : HOUSE_ROW;
  const across = side === 'north' ? SETBACK_METERS : -SETBACK_METERS;
  return Array.from({ length: row.count }, (_item, index) => {
    const houseNumber = avenueIndex * 100 + index * 4 + (side === 'north' ? 1 : 2);
    const seed = houseNumber + streetIndex * 2_000;
    const along = row.firstAlong + index * row.spacing;
    const address = `${houseNumber} ${street}`;
    const size = BUILDING_SIZES[address] ?? {
      width: row.width + getNoise(seed) * 4,
      depth: row.depth + getNoise(seed + 0.5) * 7,
    };
    return {
      address,
      center: toCoordinates(getGridPosition(corner, along, across)),
      ring: buildRing(corner, { along, across, ...size }),
    };
  });
}

function buildStreet(name: string, from: Intersection, to: Intersection): Feature {
  const coordinates = [from, to].map((end) => toCoordinates(getGridPosition(end)));
  return buildFeature({ type: 'LineString', coordinates }, { STREET: name });
}

function buildPark({ name, ...corner }: (typeof PARKS)[number]): Feature {
  const ring = buildRing(corner, {
    along: BLOCK_WIDTH_METERS / 2,
    across: -BLOCK_DEPTH_METERS / 2,
    width: BLOCK_WIDTH_METERS,
    depth: BLOCK_DEPTH_METERS,
  });
  return buildFeature({ type: 'Polygon', coordinates: [ring] }, { NAME: name });
}

/** The district's layers by name, as a town's GIS office would export them. */
export function buildOverlays(): Record<string, FeatureCollection> {
  const buildings = listIntersections().flatMap((corner) => [
    ...listBuildings(corner, 'north'),
    ...listBuildings(corner, 'south'),
  ]);
  const addressPoints = new Map<string, number[]>([
    ...buildings.map(({ address, center }) => [address, center] as const),
    ...Object.entries(DEMO_LOCATIONS).map(
      ([address, place]) => [address, toCoordinates(place)] as const,
    ),
  ]);
  const lastStreetIndex = STREET_NAMES.length - 1;

  return {
    Streets: buildCollection([
      ...STREET_NAMES.map((name, streetIndex) =>
        buildStreet(
          name,
          { avenueIndex: 0, streetIndex },
          { avenueIndex: BLOCK_COLUMN_COUNT, streetIndex },
        ),
      ),
      ...AVENUE_NAMES.map((name, avenueIndex) =>
        buildStreet(
          name,
          { avenueIndex, streetIndex: -1 },
          { avenueIndex, streetIndex: lastStreetIndex + 1 },
        ),
      ),
    ]),
    Buildings: buildCollection(
      buildings.map(({ ring }) => buildFeature({ type: 'Polygon', coordinates: [ring] }, {})),
    ),
    Parks: buildCollection(PARKS.map(buildPark)),
    Addresses: buildCollection(
      [...addressPoints].map(([address, coordinates]) =>
        buildFeature({ type: 'Point', coordinates }, { FULL_ADDR: address }),
      ),
    ),
  };
}
