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

export function isSamePosition(a: Position | null, b: Position | null): boolean {
  return a?.lat === b?.lat && a?.lon === b?.lon;
}

/** The planar midpoint, for positions on one screen. */
export function getMidpoint(a: Position, b: Position): Position {
  return { lat: (a.lat + b.lat) / 2, lon: (a.lon + b.lon) / 2 };
}
