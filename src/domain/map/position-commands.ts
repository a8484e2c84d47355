import { updateRecord } from '@/domain/log/changes';
import { getRecord } from '@/domain/log/records';
import type { Command } from '@/domain/log/types';
import { formatPosition, getPosition, isSamePosition, type Position } from '@/lib/geo/position';

/** A null `position` takes the unit off the map; it stays on scene. */
export const positionUnit: Command<{ unitOnSceneId: string; position: Position | null }> = (
  state,
  { unitOnSceneId, position },
) => {
  const unit = getRecord(state, 'unitOnScene', unitOnSceneId);
  if (!unit || isSamePosition(getPosition(unit), position)) return null;
  return {
    kind: 'unitPlaced',
    text: position
      ? `${unit.callSign} positioned at ${formatPosition(position)}`
      : `${unit.callSign} taken off the map`,
    changes: [
      updateRecord('unitOnScene', unit.id, {
        lat: position?.lat ?? null,
        lon: position?.lon ?? null,
      }),
    ],
  };
};

export const locateIncident: Command<{ position: Position }> = (state, { position }) => {
  if (isSamePosition(getPosition(state.incident), position)) return null;
  return {
    kind: 'incidentLocated',
    text: `Incident pin set at ${formatPosition(position)}`,
    changes: [updateRecord('incident', state.incidentId, { lat: position.lat, lon: position.lon })],
  };
};
