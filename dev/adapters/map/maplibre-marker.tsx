import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapPin } from '@/adapters/map/types';

interface MapLibreMarkerProps {
  map: MapLibreMap;
  pin: MapPin;
  zIndex: number;
}

function createMarker(): Marker {
  const element = document.createElement('div');
  Object.assign(element.style, { position: 'absolute', top: '0', left: '0' });
  // MapLibre labels a marker as a button unless these are set; the pin inside has its own label.
  element.setAttribute('role', 'presentation');
  element.setAttribute('aria-label', '');
  return new Marker({ element });
}

export function MapLibreMarker({ map, pin, zIndex }: MapLibreMarkerProps): ReactElement {
  const [marker] = useState(createMarker);
  const { lat, lon } = pin.position;

  useEffect(() => {
    marker.setLngLat([lon, lat]).addTo(map);
    marker.getElement().style.setProperty('z-index', String(zIndex));
    return () => void marker.remove();
  }, [map, marker, lat, lon, zIndex]);

  return createPortal(pin.element, marker.getElement());
}
