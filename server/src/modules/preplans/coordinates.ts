/** No coordinate in degrees, even a mistyped one, is this large; meters and feet are. */
const MIN_PROJECTED_MAGNITUDE = 1_000;

export function isProjected(lon: number, lat: number): boolean {
  return Math.abs(lon) > MIN_PROJECTED_MAGNITUDE && Math.abs(lat) > MIN_PROJECTED_MAGNITUDE;
}

export function isInRange(lon: number, lat: number): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

/** Six decimal places are about 0.1 m. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(6));
}

export function describeProjectedCoordinates(example: string): string {
  return (
    `file has projected coordinates in meters or feet, such as ${example}; ` +
    'export it again with WGS84 (EPSG:4326) latitude and longitude'
  );
}
