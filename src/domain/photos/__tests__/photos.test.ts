import { OFFICER } from '@dev/testing/builders/department';
import { buildIncident, getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { v4 } from 'uuid';

import type { IncidentState } from '../../log/types';
import { addPhoto, deletePhoto, listPhotos } from '../photos';

const PHOTO_ID = v4();

function addPhotoTakenAt(minute: number): IncidentState {
  const input = {
    photoId: PHOTO_ID,
    takenAt: Date.parse(getTimestamp(minute)),
    position: { lat: 42, lon: -71 },
  };
  return runCommand(buildIncident(), addPhoto, input, { at: getTimestamp(60) });
}

describe('photos', () => {
  it('keeps the time at which a library photo was taken', () => {
    expect(listPhotos(addPhotoTakenAt(50))).toMatchObject([{ takenAt: getTimestamp(50), lat: 42 }]);
  });

  it("does not stamp an hour-old photo with the device's present position", () => {
    expect(listPhotos(addPhotoTakenAt(0))).toMatchObject([{ lat: null, lon: null }]);
  });

  it('clamps a time in the future', () => {
    expect(listPhotos(addPhotoTakenAt(500))).toMatchObject([{ takenAt: getTimestamp(60) }]);
  });

  it("does not delete another member's photo", () => {
    const state = addPhotoTakenAt(50);

    expect(runCommand(state, deletePhoto, { photoId: PHOTO_ID }, { member: OFFICER })).toBe(state);
  });
});
