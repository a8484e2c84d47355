import { ApiError } from '../../http/errors.js';
import type { IntegrationKind } from './schemas.js';

export const integrationErrors = {
  invalidKey: (): ApiError =>
    new ApiError(
      401,
      'invalidKey',
      "Authorization must hold this department's key as a bearer token",
    ),
  notLinked: (kind: IntegrationKind): ApiError =>
    new ApiError(409, 'integrationNotLinked', `The ${kind} integration is not linked`),
  addressNotAllowed: (message: string): ApiError => new ApiError(400, 'addressNotAllowed', message),
};
