import { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import {
  type ComponentRef,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { fromCoordinates, toCoordinates } from '@/lib/geo/position';

import { MapboxLayers } from './mapbox-layers';
import { configureMapbox } from './mapbox-setup';
import type { MapViewProps } from './types';
import { useMapboxStyle } from './use-mapbox-style';

const ORNAMENT_MARGIN = 8;

function ConfiguredMapboxView({ ref, ...props }: MapViewProps): ReactElement {
  const { initialCamera, sources, layers, pins } = props;
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const styleProps = useMapboxStyle(props);
  const ornamentBottom = props.bottomInset + ORNAMENT_MARGIN;

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }, durationMs) =>
      cameraRef.current?.setCamera({
        centerCoordinate: toCoordinates(center),
        zoomLevel: zoom,
        animationDuration: durationMs,
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
      }),
  }));

  return (
    <MapView
      {...styleProps}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // A SurfaceView ignores clipping and transforms inside a pager or a sheet on Android.
      surfaceView={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      attributionPosition={{ right: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      onCameraChanged={({ properties }) =>
        props.onCameraChange({ center: fromCoordinates(properties.center), zoom: properties.zoom })
      }
      onPress={({ geometry }) => props.onPress(fromCoordinates(geometry.coordinates))}
      onLongPress={({ geometry }) => props.onLongPress(fromCoordinates(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{
          centerCoordinate: toCoordinates(initialCamera.center),
          zoomLevel: initialCamera.zoom,
        }}
      />
      <MapboxLayers sources={sources} layers={layers} />
      {pins.map((pin) => (
        <MarkerView key={pin.id} coordinate={toCoordinates(pin.position)} allowOverlap>
          {pin.element}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Mounts the native view only after the SDK has the token: Android throws otherwise. */
export function MapboxView(props: MapViewProps): ReactElement | null {
  const { accessToken } = props;
  const [isConfigured, setIsConfigured] = useState(false);

  useEffect(() => {
    if (accessToken) void configureMapbox(accessToken).then(() => setIsConfigured(true));
  }, [accessToken]);

  return isConfigured ? <ConfiguredMapboxView {...props} /> : null;
}
