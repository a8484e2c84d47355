import { type RefObject, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapHandle } from '@/adapters/map/types';
import { useLayout } from '@/hooks/use-layout';
import { useDistrict } from '@/hooks/use-map-data';
import type { Position } from '@/lib/geo/position';
import type { Camera, Viewport } from '@/lib/geo/viewport';

/** About 400 m across the screen: the fire, its exposures and the nearest hydrants. */
const SCENE_ZOOMS = { tablet: 17, phone: 16.2 };
const DISTRICT_ZOOM = 15;
const COUNTRY_CAMERA: Camera = { center: { lat: 39.8, lon: -98.6 }, zoom: 3 };
const MOVE_DURATION_MS = 400;
const VIEWPORT_THROTTLE_MS = 200;

export interface CameraControls {
  initialCamera: Camera;
  mapRef: RefObject<MapHandle | null>;
  /** The exact view at this moment. */
  getViewport: () => Viewport;
  moveCamera: (camera: Camera, durationMs?: number) => void;
  centerOn: (position: Position) => void;
  onCameraChange: (camera: Camera) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface MapCamera {
  controls: CameraControls;
  /** Trails the exact view by up to 200 ms, so that a pan does not render on every frame. */
  viewport: Viewport;
}

/** Starts at `scene`, or else over the department's district. */
export function useMapCamera(scene: Position | null): MapCamera {
  const sceneZoom = SCENE_ZOOMS[useLayout().isTablet ? 'tablet' : 'phone'];
  const district = useDistrict();
  const districtCamera = district
    ? { center: district.center, zoom: DISTRICT_ZOOM }
    : COUNTRY_CAMERA;
  const defaultCamera = scene ? { center: scene, zoom: sceneZoom } : districtCamera;
  const [initialCamera] = useState(defaultCamera);
  const [viewport, setViewport] = useState<Viewport>({ ...initialCamera, width: 0, height: 0 });
  const mapRef = useRef<MapHandle>(null);
  const viewportRef = useRef(viewport);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  const controls = useMemo<CameraControls>(() => {
    const moveCamera = (camera: Camera, durationMs = MOVE_DURATION_MS): void =>
      mapRef.current?.moveCamera(camera, durationMs);
    return {
      initialCamera,
      mapRef,
      getViewport: () => viewportRef.current,
      moveCamera,
      centerOn: (center) => moveCamera({ center, zoom: sceneZoom }),
      onCameraChange: (camera) => {
        viewportRef.current = { ...viewportRef.current, ...camera };
        timerRef.current ??= setTimeout(() => {
          timerRef.current = undefined;
          setViewport(viewportRef.current);
        }, VIEWPORT_THROTTLE_MS);
      },
      onLayout: ({ nativeEvent: { layout } }) => {
        viewportRef.current = {
          ...viewportRef.current,
          width: layout.width,
          height: layout.height,
        };
        setViewport(viewportRef.current);
      },
    };
  }, [initialCamera, sceneZoom]);

  // The incident's position, or the district's data, may arrive after the map has opened.
  const resetCamera = useEffectEvent(() => controls.moveCamera(defaultCamera));
  useEffect(() => {
    resetCamera();
  }, [defaultCamera.center.lat, defaultCamera.center.lon]);

  return { controls, viewport };
}
