import type { TFunction } from 'i18next';

import { joinDetails } from '@/lib/join-details';

import { formatHydrant } from './hydrant-text';
import type { SceneItem } from './scene-items';

export function formatItemTitle(t: TFunction, item: SceneItem): string {
  switch (item.type) {
    case 'hydrant':
      return formatHydrant(t, item.hydrant);
    case 'plan':
      return item.plan.name;
    case 'incident':
      return item.incident.address || item.incident.type;
    case 'unit':
      return item.unit.callSign;
    case 'marker':
      return t(`map.markers.${item.marker.kind}`);
  }
}

/** The most useful second line for an item; may be empty. */
export function getItemDetail(item: SceneItem): string {
  switch (item.type) {
    case 'hydrant':
      return item.hydrant.address;
    case 'plan':
      return item.plan.hazardNote;
    case 'incident':
      return item.incident.address ? item.incident.type : '';
    case 'unit':
      return joinDetails(item.unit.task?.name, item.unit.division?.name);
    case 'marker':
      return item.marker.note;
  }
}
