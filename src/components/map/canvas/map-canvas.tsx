import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { MapPin } from '@/adapters/map/types';
import type { Hydrant } from '@/api/generated/types.gen';
import type { MeasuredLine } from '@/domain/map/measurement';
import { findBuilding, type Overlay } from '@/domain/map/overlays';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/hooks/use-session';
import { useColorScheme } from '@/hooks/use-theme-colors';
import type { Position } from '@/lib/geo/position';
import { TERRAIN_COLORS } from '@/lib/map-colors';

import { buildMapLayers } from './map-layers';
import {
  buildCollection,
  buildHydrantSource,
  buildLineSource,
  buildOverlaySources,
} from './map-sources';
import type { CameraControls } from './use-map-camera';

interface MapCanvasProps {
  controls: CameraControls;
  overlays: readonly Overlay[];
  hydrantDots: readonly Hydrant[];
  pins: MapPin[];
  /** The building that contains this position is outlined. */
  incidentPosition?: Position | null;
  measuredLine?: MeasuredLine | null;
  bottomInset?: number;
  onPress: (position: Position) => void;
  onLongPress: (position: Position) => void;
}

/** Fills its parent with the map adapter's view, given the app's layers and sources. */
export function MapCanvas({
  controls: { mapRef, initialCamera, onCameraChange, onLayout },
  overlays,
  hydrantDots,
  incidentPosition = null,
  measuredLine = null,
  bottomInset = 0,
  ...viewProps
}: MapCanvasProps): ReactElement {
  const { MapView } = useAdapters().map;
  const { mapboxAccessToken } = useSession();
  const isOnline = useIsOnline();
  const colorScheme = useColorScheme();

  // Each source is memoized alone, because a changed one is serialized to the map again.
  const overlaySources = useMemo(() => buildOverlaySources(overlays), [overlays]);
  const hydrantSource = useMemo(() => buildHydrantSource(hydrantDots), [hydrantDots]);
  const lineSource = useMemo(() => buildLineSource(measuredLine), [measuredLine]);
  const buildingSource = useMemo(() => {
    const building = incidentPosition && findBuilding(overlays, incidentPosition);
    return buildCollection(building ? [building] : []);
  }, [overlays, incidentPosition]);
  const layers = useMemo(() => buildMapLayers(colorScheme), [colorScheme]);

  return (
    <View testID="map-canvas" className="absolute inset-0" onLayout={onLayout}>
      <MapView
        ref={mapRef}
        accessToken={mapboxAccessToken}
        colorScheme={colorScheme}
        backgroundColor={TERRAIN_COLORS[colorScheme].land}
        isOnline={isOnline}
        initialCamera={initialCamera}
        sources={{
          ...overlaySources,
          hydrants: hydrantSource,
          measuredLine: lineSource,
          incidentBuilding: buildingSource,
        }}
        layers={layers}
        bottomInset={bottomInset}
        onCameraChange={onCameraChange}
        {...viewProps}
      />
    </View>
  );
}
