import { ApiError } from '../../http/errors.js';

export const authErrors = {
  invalidCredentials: (): ApiError =>
    new ApiError(401, 'invalidCredentials', 'email and password do not match an account'),
  invalidInvitation: (): ApiError =>
    new ApiError(400, 'invalidInvitation', 'code is unknown, expired or already used'),
  subscriptionInactive: (): ApiError =>
    new ApiError(403, 'subscriptionInactive', "The department's subscription is inactive"),
};
