import { useEffect } from 'react';

import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsOnline } from '@/hooks/use-is-online';
import { useScenePosition } from '@/hooks/use-scene-position';
import { useStoreSelector } from '@/hooks/use-store-selector';

/** Stores the base map around an active incident as soon as its dashboard opens. */
export function IncidentTileCache(): null {
  const scene = useScenePosition();
  const isOnline = useIsOnline();
  const isActive = useIncidentState(({ incident }) => incident.status === 'active');
  const cacheIncidentArea = useStoreSelector(
    useFeatureStores().map.tiles,
    (state) => state.cacheIncidentArea,
  );

  useEffect(() => {
    if (scene && isActive && isOnline) void cacheIncidentArea(scene);
  }, [scene, isActive, isOnline, cacheIncidentArea]);

  return null;
}
