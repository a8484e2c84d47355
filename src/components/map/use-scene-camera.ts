import { useEffect, useEffectEvent } from 'react';

import { useCenterOnDevice } from '@/components/location/use-center-on-device';
import { useDistrict } from '@/hooks/use-map-data';
import type { Position } from '@/lib/geo/position';

import { getHomeCamera, type MapCamera, useMapCamera } from './canvas/use-map-camera';

interface SceneCamera extends MapCamera {
  /** Returns to the incident, or goes to the device when the incident has no position. */
  recenter: () => void;
}

/** A camera that follows the incident's position, which may arrive after the map has opened. */
export function useSceneCamera(scene: Position | null): SceneCamera {
  const district = useDistrict();
  const homeCamera = getHomeCamera(scene, district?.center);
  const camera = useMapCamera(homeCamera);
  const centerOnDevice = useCenterOnDevice(camera.controls);

  const moveHome = useEffectEvent(() => camera.controls.moveCamera(homeCamera));
  useEffect(() => moveHome(), [homeCamera.center.lat, homeCamera.center.lon]);

  return {
    ...camera,
    recenter: () => (scene ? camera.controls.centerOn(scene) : centerOnDevice()),
  };
}
