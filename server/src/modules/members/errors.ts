import { ApiError } from '../../http/errors.js';

export const memberErrors = {
  lastAdmin: (id: string): ApiError =>
    new ApiError(409, 'lastAdmin', `Member ${id} is the last active admin with an account`),
  emailInUse: (): ApiError =>
    new ApiError(409, 'emailInUse', 'email belongs to another active member'),
  memberInactive: (id: string): ApiError =>
    new ApiError(409, 'memberInactive', `Member ${id} is deactivated`),
};
