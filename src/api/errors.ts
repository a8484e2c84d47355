import { isAxiosError } from 'axios';
import { z } from 'zod';

export interface ApiError {
  status: number;
  code: string;
  message: string;
}

const errorBodySchema = z.object({ code: z.string(), message: z.string() });
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns the server's error response, or null when `error` carries none. */
export function getApiError(error: unknown): ApiError | null {
  if (!isAxiosError(error) || !error.response) return null;
  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data).data;
  return { status, ...(body ?? { code: 'unknown', message: error.message }) };
}

/** Returns the error response only when repeating the same request cannot succeed. */
export function getPermanentError(error: unknown): ApiError | null {
  const apiError = getApiError(error);
  if (!apiError || apiError.status < 400 || apiError.status >= 500) return null;
  return RETRYABLE_CLIENT_STATUSES.includes(apiError.status) ? null : apiError;
}
