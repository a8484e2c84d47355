import type { TFunction } from 'i18next';

import { type MarkerKind, moveMarker, placeMarker } from '@/domain/map/marker-commands';
import { locateIncident, positionUnit } from '@/domain/map/position-commands';
import type { RunCommand } from '@/hooks/incident-context';
import type { Position } from '@/lib/geo/position';

/** Something that is waiting for a position on the map. */
export type Placement =
  | { type: 'newMarker'; kind: MarkerKind; note: string }
  | { type: 'marker'; markerId: string; kind: MarkerKind }
  | { type: 'unit'; unitOnSceneId: string; callSign: string }
  | { type: 'incident' };

export function formatPlacement(t: TFunction, placement: Placement): string {
  if (placement.type === 'incident') return t('map.incidentPin');
  return placement.type === 'unit' ? placement.callSign : t(`map.markers.${placement.kind}`);
}

export function runPlacement(
  runCommand: RunCommand,
  placement: Placement,
  position: Position,
): void {
  switch (placement.type) {
    case 'newMarker':
      runCommand(placeMarker, { kind: placement.kind, note: placement.note, position });
      break;
    case 'marker':
      runCommand(moveMarker, { markerId: placement.markerId, position });
      break;
    case 'unit':
      runCommand(positionUnit, { unitOnSceneId: placement.unitOnSceneId, position });
      break;
    case 'incident':
      runCommand(locateIncident, { position });
      break;
  }
}
