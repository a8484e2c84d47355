import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useDashboard } from '@/components/dashboard/dashboard-context';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from '@/hooks/use-font-scale';
import { useIsMapAvailable } from '@/hooks/use-map-data';
import { useScenePosition } from '@/hooks/use-scene-position';

import { MapFallback } from './map-fallback';
import { SceneMap } from './scene-map';

export function MapTab(): ReactElement {
  const scene = useScenePosition();
  const isMapAvailable = useIsMapAvailable();
  const isActive = useDashboard().activeTabId === 'map';
  // The pager also mounts the tabs beside the active one. A map is too costly to start unseen.
  const [hasBeenActive, setHasBeenActive] = useState(isActive);
  if (isActive && !hasBeenActive) setHasBeenActive(true);

  if (!hasBeenActive) return <View className="flex-1" />;
  if (!isMapAvailable) return <MapFallback scene={scene} />;
  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      <SceneMap scene={scene} />
    </MaxFontScaleContext>
  );
}
