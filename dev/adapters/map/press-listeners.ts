import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

const LONG_PRESS_MS = 500;

interface PressListeners {
  onPress: (lngLat: LngLat) => void;
  onLongPress: (lngLat: LngLat) => void;
}

/** MapLibre has no long-press event. Presses on a pin belong to the pin, as on a device. */
export function addPressListeners(map: MapLibreMap, listeners: PressListeners): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasLongPressed = false;

  function startTimer({ lngLat, originalEvent }: { lngLat: LngLat; originalEvent: Event }): void {
    clearTimeout(timer);
    hasLongPressed = false;
    if (originalEvent.target !== map.getCanvas()) return;
    timer = setTimeout(() => {
      hasLongPressed = true;
      listeners.onLongPress(lngLat);
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove']) {
    map.on(type, () => clearTimeout(timer));
  }
  map.on('click', ({ lngLat, originalEvent }) => {
    if (!hasLongPressed && originalEvent.target === map.getCanvas()) listeners.onPress(lngLat);
  });
}
