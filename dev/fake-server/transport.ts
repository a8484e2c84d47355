import {
  type AxiosAdapter,
  AxiosError,
  AxiosHeaders,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { FakeRequest, FakeResponse } from './dispatch';
import { FakeFile } from './route';

/** Resolves to null when the connection fails. */
export type RequestHandler = (
  request: FakeRequest,
  signal: AbortSignal,
) => Promise<FakeResponse | null>;

function toRequest({ data, headers, method, url }: InternalAxiosRequestConfig): FakeRequest {
  const { pathname, searchParams } = new URL(url ?? '');
  return {
    method: (method ?? 'get').toUpperCase(),
    pathname,
    query: Object.fromEntries(searchParams),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: String(headers.get('Authorization') ?? '').replace('Bearer ', ''),
    ifNoneMatch: headers.get('If-None-Match')?.toString(),
  };
}

function toAxiosResponse(
  { status, body, etag }: FakeResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const headers = new AxiosHeaders({ 'x-server-time': String(Date.now()) });
  if (etag) headers.set('etag', etag);
  // axios parses JSON text, so the app never shares an object with the database.
  const data = body instanceof FakeFile ? Uint8Array.from(body.bytes).buffer : JSON.stringify(body);
  if (body instanceof FakeFile) headers.set(body.headers);
  return { status, statusText: '', headers, config, data };
}

/** An axios adapter with a real one's behavior on timeouts, cancellation and error statuses. */
export function createFakeTransport(handleRequest: RequestHandler): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    let rejectRequest: (error: Error) => void = () => undefined;
    const interruption = new Promise<never>((_resolve, reject) => (rejectRequest = reject));
    const cancelRequest = (): void => rejectRequest(new CanceledError());
    const timeout = setTimeout(
      () => rejectRequest(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config)),
      config.timeout,
    );
    config.signal?.addEventListener?.('abort', cancelRequest);

    try {
      const pendingResponse = handleRequest(toRequest(config), controller.signal);
      const fakeResponse = await Promise.race([interruption, pendingResponse]);
      if (!fakeResponse) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const response = toAxiosResponse(fakeResponse, config);
      if (config.validateStatus?.(response.status) ?? true) return response;
      const message = `Request failed with status code ${response.status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    } finally {
      clearTimeout(timeout);
      config.signal?.removeEventListener?.('abort', cancelRequest);
      controller.abort();
    }
  };
}
