import { ApiError } from '../../http/errors.js';

export const lessonErrors = {
  invalidMediaGrant: (): ApiError =>
    new ApiError(
      403,
      'invalidMediaGrant',
      'signature is wrong or has expired; list the lessons again',
    ),
  rangeNotSatisfiable: (byteCount: number): ApiError =>
    new ApiError(416, 'rangeNotSatisfiable', `Range must start below byte ${byteCount}`),
};
