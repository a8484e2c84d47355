import { useEffect, useEffectEvent } from 'react';

import type { Position } from '@/lib/geo/position';
import {
  getAnchoredCamera,
  projectPosition,
  type ScreenPoint,
  type Viewport,
} from '@/lib/geo/viewport';

import type { CameraControls } from './use-map-camera';

/** The radius of the crosshair and of a selected pin's ring. */
const PANEL_CLEARANCE = 40;

/** The center of the map, raised as far as is needed to clear the bottom panel. */
export function getFocalPoint({ width, height }: Viewport, panelHeight: number): ScreenPoint {
  return { x: width / 2, y: Math.min(height / 2, height - panelHeight - PANEL_CLEARANCE) };
}

/** Pans `position` to the focal point when the bottom panel would cover it. */
export function useRevealPosition(
  controls: CameraControls,
  position: Position | undefined,
  panelHeight: number,
): void {
  const revealPosition = useEffectEvent(() => {
    const viewport = controls.getViewport();
    const maxY = viewport.height - panelHeight - PANEL_CLEARANCE;
    if (!position || projectPosition(viewport, position).y <= maxY) return;
    const point = getFocalPoint(viewport, panelHeight);
    controls.moveCamera(getAnchoredCamera(viewport, { position, point }, viewport.zoom));
  });

  useEffect(() => {
    revealPosition();
  }, [position?.lat, position?.lon, panelHeight]);
}
