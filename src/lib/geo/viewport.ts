import type { Position } from './position';

/** Mapbox draws the world 512 points wide at zoom 0. */
const WORLD_SIZE_AT_ZOOM_ZERO = 512;

export interface Camera {
  center: Position;
  zoom: number;
}

/** A north-up, unpitched Web Mercator view. Sizes are in points. */
export interface Viewport extends Camera {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

function toWorldPoint({ lat, lon }: Position, zoom: number): ScreenPoint {
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lon / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function projectPosition(viewport: Viewport, position: Position): ScreenPoint {
  const center = toWorldPoint(viewport.center, viewport.zoom);
  const point = toWorldPoint(position, viewport.zoom);
  return {
    x: point.x - center.x + viewport.width / 2,
    y: point.y - center.y + viewport.height / 2,
  };
}

export function unprojectPoint(viewport: Viewport, point: ScreenPoint): Position {
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** viewport.zoom;
  const center = toWorldPoint(viewport.center, viewport.zoom);
  const worldX = (center.x + point.x - viewport.width / 2) / worldSize;
  const worldY = (center.y + point.y - viewport.height / 2) / worldSize;
  return {
    lat: (Math.atan(Math.sinh((0.5 - worldY) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (worldX - 0.5) * 360,
  };
}

/** The camera at `zoom` that draws `position` at `point`. */
export function getAnchoredCamera(
  viewport: Viewport,
  anchor: { position: Position; point: ScreenPoint },
  zoom: number,
): Camera {
  const center = unprojectPoint(
    { ...viewport, center: anchor.position, zoom },
    { x: viewport.width - anchor.point.x, y: viewport.height - anchor.point.y },
  );
  return { center, zoom };
}

/** The candidate drawn nearest to `point` within `radius` points, or else the position under it. */
export function snapToPosition(
  viewport: Viewport,
  point: ScreenPoint,
  candidates: readonly Position[],
  radius: number,
): Position {
  let nearest = { position: unprojectPoint(viewport, point), distance: radius };
  for (const { lat, lon } of candidates) {
    const { x, y } = projectPosition(viewport, { lat, lon });
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance <= nearest.distance) nearest = { position: { lat, lon }, distance };
  }
  return nearest.position;
}
