import { createRecord, updateRecord } from '@/domain/log/changes';
import { getRecord } from '@/domain/log/records';
import type { Command, IncidentRecord } from '@/domain/log/types';
import { formatPosition, isSamePosition, type Position } from '@/lib/geo/position';

export type Marker = IncidentRecord<'marker'>;
export type MarkerKind = Marker['kind'];

export const MARKER_KINDS: MarkerKind[] = [
  'roadblock',
  'fire',
  'staging',
  'hazard',
  'command',
  'other',
];

const MARKER_NAMES: Record<MarkerKind, string> = {
  roadblock: 'Roadblock',
  fire: 'Fire location',
  staging: 'Staging area',
  hazard: 'Hazard',
  command: 'Command post',
  other: 'Marker',
};

function describeMarker({ kind, note }: Pick<Marker, 'kind' | 'note'>): string {
  return note ? `${MARKER_NAMES[kind]} (${note})` : MARKER_NAMES[kind];
}

export function canDeleteMarker(marker: Marker, memberId: string): boolean {
  return marker.createdByMemberId === memberId;
}

export const placeMarker: Command<{ kind: MarkerKind; note: string; position: Position }> = (
  state,
  { kind, note, position },
  { createId },
) => ({
  kind: 'markerPlaced',
  text: `${describeMarker({ kind, note })} marked at ${formatPosition(position)}`,
  changes: [
    createRecord(state, 'marker', createId(), { kind, note, lat: position.lat, lon: position.lon }),
  ],
});

export const moveMarker: Command<{ markerId: string; position: Position }> = (
  state,
  { markerId, position },
) => {
  const marker = getRecord(state, 'marker', markerId);
  if (!marker || isSamePosition(marker, position)) return null;
  return {
    kind: 'markerMoved',
    text: `${describeMarker(marker)} moved to ${formatPosition(position)}`,
    changes: [updateRecord('marker', markerId, { lat: position.lat, lon: position.lon })],
  };
};

export const setMarkerNote: Command<{ markerId: string; note: string }> = (
  state,
  { markerId, note },
) => {
  const marker = getRecord(state, 'marker', markerId);
  if (!marker || marker.note === note) return null;
  return {
    kind: 'markerEdited',
    text: `${MARKER_NAMES[marker.kind]} note ${note ? `changed to: ${note}` : 'removed'}`,
    changes: [updateRecord('marker', markerId, { note })],
  };
};

export const deleteMarker: Command<{ markerId: string }> = (
  state,
  { markerId },
  { at, member },
) => {
  const marker = getRecord(state, 'marker', markerId);
  if (!marker || !canDeleteMarker(marker, member.id)) return null;
  return {
    kind: 'markerDeleted',
    text: `${describeMarker(marker)} deleted from the map`,
    changes: [updateRecord('marker', markerId, { deletedAt: at })],
  };
};
