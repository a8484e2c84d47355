import { type GeoJSONSource, type LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { MapLayer, MapViewProps } from '@/adapters/map/types';
import { fromCoordinates, toCoordinates } from '@/lib/geo/position';

import { MapLibreMarker } from './maplibre-marker';
import { addPressListeners } from './press-listeners';

/** With no `glyphs` URL, MapLibre draws text with a font of the page. */
const LABEL_FONT = ['Inter_500Medium', 'sans-serif'];

function toLayerSpecification(layer: MapLayer): LayerSpecification {
  const layout =
    layer.type === 'symbol' ? { ...layer.layout, 'text-font': LABEL_FONT } : layer.layout;
  // MapLayer leaves property values untyped; MapLibre validates them when the layer is added.
  return { ...layer, layout: layout ?? {} } as LayerSpecification;
}

/** Sets `data-drawing` on the container until the frame is complete. Screenshots wait for that. */
function markWhileDrawing(map: MapLibreMap): void {
  const container = map.getContainer();
  container.toggleAttribute('data-drawing', true);
  for (const type of ['dataloading', 'render', 'idle']) {
    map.on(type, () => container.toggleAttribute('data-drawing', type !== 'idle'));
  }
}

export function MapLibreView({ ref, ...props }: MapViewProps): ReactElement {
  const { sources, layers, pins, backgroundColor } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const instanceRef = useRef<MapLibreMap>(null);
  const drawnSourcesRef = useRef<MapViewProps['sources']>({});
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }, durationMs) => {
      // An animation that starts before the style has loaded overwrites any resize during it.
      const duration = loadedMap ? durationMs : 0;
      instanceRef.current?.easeTo({ center: toCoordinates(center), zoom, duration });
    },
  }));

  useEffect(() => {
    if (!containerRef.current) return;
    const { initialCamera } = getProps();
    const map = new MapLibreMap({
      container: containerRef.current,
      style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
      fadeDuration: 0,
      center: toCoordinates(initialCamera.center),
      zoom: initialCamera.zoom,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      trackResize: false,
    });
    // MapLibre's own observer ignores its first event, and so misses a resize just after mounting.
    const resizeObserver = new ResizeObserver(() => map.resize());
    resizeObserver.observe(containerRef.current);
    instanceRef.current = map;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.on('load', () => setLoadedMap(map));
    markWhileDrawing(map);
    map.on('move', () =>
      getProps().onCameraChange({
        center: fromCoordinates(map.getCenter().toArray()),
        zoom: map.getZoom(),
      }),
    );
    addPressListeners(map, {
      onPress: (lngLat) => getProps().onPress(fromCoordinates(lngLat.toArray())),
      onLongPress: (lngLat) => getProps().onLongPress(fromCoordinates(lngLat.toArray())),
    });
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => {
    if (!loadedMap) return;
    for (const [id, data] of Object.entries(sources)) {
      const source = loadedMap.getSource<GeoJSONSource>(id);
      if (!source) loadedMap.addSource(id, { type: 'geojson', data });
      else if (drawnSourcesRef.current[id] !== data) source.setData(data);
    }
    drawnSourcesRef.current = sources;
  }, [loadedMap, sources]);

  useEffect(() => {
    if (!loadedMap) return;
    for (const layer of layers) {
      if (!loadedMap.getLayer(layer.id)) loadedMap.addLayer(toLayerSpecification(layer));
      for (const [name, value] of Object.entries(layer.paint))
        loadedMap.setPaintProperty(layer.id, name, value);
    }
  }, [loadedMap, layers]);

  return (
    <div
      ref={containerRef}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        touchAction: 'none',
        zIndex: 0,
        backgroundColor,
      }}
    >
      {loadedMap &&
        pins.map((pin, index) => (
          <MapLibreMarker key={pin.id} map={loadedMap} pin={pin} zIndex={index} />
        ))}
    </div>
  );
}
