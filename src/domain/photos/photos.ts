import type { Position } from '@/lib/geo/position';

import { createRecord, updateRecord } from '../log/changes';
import { getRecord, listRecords } from '../log/records';
import type { Command, IncidentRecord, IncidentState } from '../log/types';

/** The device's position says nothing about where a library photo older than this was taken. */
const POSITION_MAX_AGE_MS = 30 * 60_000;

export type Photo = IncidentRecord<'photo'>;

export interface AddPhotoInput {
  photoId: string;
  /** Epoch milliseconds, or null for now. */
  takenAt: number | null;
  position: Position | null;
}

/** The most recently added first. */
export function listPhotos(state: IncidentState): Photo[] {
  return [...listRecords(state, 'photo')].reverse();
}

/** The entry takes the photo's id, so the image's upload knows which entry to wait for. */
export const addPhoto: Command<AddPhotoInput> = (state, { photoId, takenAt, position }, { at }) => {
  const now = Date.parse(at);
  const time = Math.min(takenAt ?? now, now);
  const photoPosition = now - time <= POSITION_MAX_AGE_MS ? position : null;
  const fields = {
    takenAt: new Date(time).toISOString(),
    lat: photoPosition?.lat ?? null,
    lon: photoPosition?.lon ?? null,
  };
  return {
    id: photoId,
    kind: 'photoAdded',
    text: 'Photo added',
    changes: [createRecord(state, 'photo', photoId, fields)],
  };
};

export const deletePhoto: Command<{ photoId: string }> = (state, { photoId }, { at, member }) => {
  if (getRecord(state, 'photo', photoId)?.createdByMemberId !== member.id) return null;
  return {
    kind: 'photoDeleted',
    text: 'Photo deleted',
    changes: [updateRecord('photo', photoId, { deletedAt: at })],
  };
};
