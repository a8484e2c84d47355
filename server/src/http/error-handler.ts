import type { ErrorRequestHandler } from 'express';

import { isDatabaseUnavailable, isDataException, isUniqueViolation } from '../db/errors.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError, httpErrors } from './errors.js';
import { setCommonHeaders } from './response.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return httpErrors.invalidRequest('path is not valid UTF-8');
  if (isDataException(error)) return httpErrors.invalidRequest('A value cannot be stored');
  if (isUniqueViolation(error)) return httpErrors.conflict('A unique value is already in use');
  if (isDatabaseUnavailable(error)) return httpErrors.databaseUnavailable();
  return httpErrors.internal();
}

export function createErrorHandler({ clock, logger }: Dependencies): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = toApiError(error);
    if (apiError.status >= 500) logger.error({ error }, 'Request handler failed');
    setCommonHeaders(response, clock);
    response.status(apiError.status).json(apiError.toResponse());
  };
}
