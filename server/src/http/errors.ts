import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    code: z.string().meta({ description: 'Stable and camelCase; clients branch on it.' }),
    message: z.string().meta({ description: 'For developers; not shown to users.' }),
    rowErrors: z.array(z.object({ lineNumber: z.int(), message: z.string() })).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A failure that the client is told about. `details` are merged into the response body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Omit<ErrorResponse, 'code' | 'message'> = {},
  ) {
    super(message);
  }

  toResponse(): ErrorResponse {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Errors that any route can answer. A module lists its own in its `errors.ts`. */
export const httpErrors = {
  invalidRequest: (message: string): ApiError => new ApiError(400, 'invalidRequest', message),
  unauthenticated: (): ApiError =>
    new ApiError(401, 'unauthenticated', 'Authorization must hold a valid bearer token'),
  forbidden: (message: string): ApiError => new ApiError(403, 'forbidden', message),
  notFound: (resourceName: string, id: string): ApiError =>
    new ApiError(404, 'notFound', `${resourceName} ${id} does not exist`),
  routeNotFound: (): ApiError =>
    new ApiError(404, 'routeNotFound', 'No route matches the request method and path'),
  conflict: (message: string): ApiError => new ApiError(409, 'conflict', message),
  payloadTooLarge: (partName: string, maxBytes: number): ApiError =>
    new ApiError(413, 'payloadTooLarge', `${partName} must be at most ${maxBytes} bytes`),
  tooManyAttempts: (windowMinutes: number): ApiError =>
    new ApiError(
      429,
      'tooManyAttempts',
      `Too many failed attempts within ${windowMinutes} minutes`,
    ),
  internal: (): ApiError => new ApiError(500, 'internal', 'Internal server error'),
  databaseUnavailable: (): ApiError =>
    new ApiError(503, 'databaseUnavailable', 'The database is unavailable'),
};
