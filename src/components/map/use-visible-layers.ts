import { useMemo } from 'react';

import type { Hydrant } from '@/api/generated/types.gen';
import type { Overlay } from '@/domain/map/overlays';
import { listVisibleHydrants } from '@/domain/map/visible-hydrants';
import { useHydrants, useOverlays } from '@/hooks/use-map-data';
import type { Position } from '@/lib/geo/position';
import type { Viewport } from '@/lib/geo/viewport';

import { type SceneItem, useSceneItems } from './scene-items';

interface VisibleLayers {
  overlays: readonly Overlay[];
  hydrantDots: readonly Hydrant[];
  items: SceneItem[];
}

/** What the scene map draws in `viewport`, without the item types and overlays that are hidden. */
export function useVisibleLayers(
  scene: Position | null,
  viewport: Viewport,
  hiddenLayerIds: readonly string[],
): VisibleLayers {
  const allHydrants = useHydrants();
  const allOverlays = useOverlays();
  const hydrants = useMemo(
    () => listVisibleHydrants(hiddenLayerIds.includes('hydrant') ? [] : allHydrants, viewport),
    [allHydrants, viewport, hiddenLayerIds],
  );
  const overlays = useMemo(
    () => allOverlays.filter(({ id }) => !hiddenLayerIds.includes(id)),
    [allOverlays, hiddenLayerIds],
  );
  const items = useSceneItems(scene, hydrants.pins).filter(
    ({ type }) => !hiddenLayerIds.includes(type),
  );
  return { overlays, hydrantDots: hydrants.dots, items };
}
