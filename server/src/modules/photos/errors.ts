import { ApiError } from '../../http/errors.js';

export const photoErrors = {
  notJpeg: (): ApiError => new ApiError(415, 'notJpeg', 'body must be a JPEG image'),
  notLogged: (photoId: string): ApiError =>
    new ApiError(409, 'photoNotLogged', `No log entry of this incident adds photo ${photoId}`),
  notUploaded: (photoId: string): ApiError =>
    new ApiError(404, 'photoNotUploaded', `The image of photo ${photoId} has not been uploaded`),
};
