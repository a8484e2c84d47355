/** WGS84 degrees. */
export interface Position {
  lat: number;
  lon: number;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

/** Returns the position of a record whose coordinates are optional. */
export function getPosition(record: { lat: number | null; lon: number | null }): Position | null {
  return record.lat === null || record.lon === null ? null : { lat: record.lat, lon: record.lon };
}

/** Converts to GeoJSON axis order. */
export function toCoordinates({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

export function fromCoordinates([lon = 0, lat = 0]: readonly number[]): Position {
  return { lat, lon };
}

export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function isSamePosition(first: Position | null, second: Position | null): boolean {
  return first?.lat === second?.lat && first?.lon === second?.lon;
}

/** The planar midpoint, for positions on one screen. */
export function getMidpoint(first: Position, second: Position): Position {
  return { lat: (first.lat + second.lat) / 2, lon: (first.lon + second.lon) / 2 };
}
