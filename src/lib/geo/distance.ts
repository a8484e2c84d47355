import type { Bounds, Position } from './position';

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1_609.344;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Haversine distance on a sphere of radius 6,371,000 m. */
export function getDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Converts to feet and rounds to the nearest 10. */
export function toRoundedFeet(meters: number): number {
  return Math.round(meters / METERS_PER_FOOT / 10) * 10;
}

/** The initial great-circle bearing, as the nearest of eight compass points. */
export function getCompassPoint(from: Position, to: Position): CompassPoint {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const bearing = Math.atan2(
    Math.sin(lonDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta),
  );
  const index = Math.round((toDegrees(bearing) + 360) / 45) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] ?? 'N';
}

/** Flat-earth offset, accurate for the few kilometers around a scene. */
export function offsetPosition(
  origin: Position,
  eastMeters: number,
  northMeters: number,
): Position {
  const parallelRadius = EARTH_RADIUS_METERS * Math.cos(toRadians(origin.lat));
  return {
    lat: origin.lat + toDegrees(northMeters / EARTH_RADIUS_METERS),
    lon: origin.lon + toDegrees(eastMeters / parallelRadius),
  };
}

export function getBoundsAround(center: Position, radiusMeters: number): Bounds {
  const northEast = offsetPosition(center, radiusMeters, radiusMeters);
  const southWest = offsetPosition(center, -radiusMeters, -radiusMeters);
  return { north: northEast.lat, east: northEast.lon, south: southWest.lat, west: southWest.lon };
}

/** The width and height of `bounds`, rounded up to whole miles. */
export function getSizeMiles({ north, south, east, west }: Bounds): {
  width: number;
  height: number;
} {
  const corner = { lat: south, lon: west };
  return {
    width: Math.ceil(getDistanceMeters(corner, { lat: south, lon: east }) / METERS_PER_MILE),
    height: Math.ceil(getDistanceMeters(corner, { lat: north, lon: west }) / METERS_PER_MILE),
  };
}
