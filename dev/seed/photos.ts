import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { uploadPhotoImage } from '@/api/generated/sdk.gen';
import { addPhoto } from '@/domain/photos/photos';
import { getPosition } from '@/lib/geo/position';

import type { IncidentWriter } from './incident-writer';
import type { SeedContext } from './types';

const PHOTO_MINUTES = { 'side-a': 2.1, 'side-c': 3.2, 'gas-meter': 12.4, hydrant: 19.7 };

/** One of the drawings that stand in for scene photos. */
export function getDemoPhotoPath(name: string): string {
  return path.join(__dirname, 'photos', `${name}.jpg`);
}

export async function seedPhotos({ admin }: SeedContext, incident: IncidentWriter): Promise<void> {
  const position = getPosition(incident.getState().incident);
  for (const [name, minute] of Object.entries(PHOTO_MINUTES)) {
    const photoId = randomUUID();
    incident.run(addPhoto, { photoId, takenAt: null, position }, minute);
    await incident.upload();
    await uploadPhotoImage({
      client: admin.client,
      path: { incidentId: incident.id, photoId },
      body: new Blob([await readFile(getDemoPhotoPath(name))], { type: 'image/jpeg' }),
    });
  }
}
