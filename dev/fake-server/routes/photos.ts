import type { GetPhotoImageData, UploadPhotoImageData } from '@/api/generated/types.gen';

import { defineFakeRoute, FakeApiError, FakeFile, type FakeRoute } from '../route';

export const PHOTO_URL = '/incidents/{incidentId}/photos/{photoId}';

export function createPhotoRoutes(): FakeRoute[] {
  const images = new Map<string, Uint8Array>();
  return [
    defineFakeRoute<Omit<UploadPhotoImageData, 'body'> & { body: ArrayBuffer }, void>({
      method: 'PUT',
      url: PHOTO_URL,
      handle({ database, path, body }) {
        images.set(path.photoId, new Uint8Array(body));
        database.notifyResourceChanged('photos');
      },
    }),
    defineFakeRoute<GetPhotoImageData, FakeFile>({
      method: 'GET',
      url: PHOTO_URL,
      handle({ path }) {
        const image = images.get(path.photoId);
        if (!image) throw new FakeApiError(404, 'photoNotUploaded');
        return new FakeFile(image, { 'content-type': 'image/jpeg' });
      },
    }),
  ];
}
