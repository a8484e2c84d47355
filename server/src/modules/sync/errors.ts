import { ApiError } from '../../http/errors.js';

export const syncErrors = {
  cursorGone: (sequence: number): ApiError =>
    new ApiError(
      410,
      'cursorGone',
      `cursor does not match the entry at sequence ${sequence}; request /sync/snapshot`,
    ),
};
