import { defineRoute } from '../../http/route.js';
import { idSchema } from '../../lib/schemas.js';
import { incidentParamsSchema } from '../incidents/schemas.js';
import { loadPhotoImage, savePhotoImage } from './service.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const PHOTO_CONTENT_TYPE = 'image/jpeg';

const photoParamsSchema = incidentParamsSchema.extend({ photoId: idSchema });

export const photoRoutes = [
  defineRoute({
    method: 'put',
    path: '/incidents/:incidentId/photos/:photoId',
    operationId: 'uploadPhotoImage',
    summary: 'Upload the image of a photo that the log already holds. Idempotent.',
    access: 'member',
    params: photoParamsSchema,
    upload: { maxBytes: MAX_PHOTO_BYTES, rawContentType: PHOTO_CONTENT_TYPE },
    handle: ({ dependencies, session, params, file }) =>
      savePhotoImage(dependencies.database, session, params, file),
  }),

  defineRoute({
    method: 'get',
    path: '/incidents/:incidentId/photos/:photoId',
    operationId: 'getPhotoImage',
    summary: "Read a photo's image",
    access: 'member',
    params: photoParamsSchema,
    response: { contentTypes: [PHOTO_CONTENT_TYPE] },
    handle: ({ dependencies, session, params }) =>
      loadPhotoImage(dependencies.database, session, params),
  }),
];
