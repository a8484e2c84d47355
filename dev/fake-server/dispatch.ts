import { createHash } from 'node:crypto';

import type { FakeDatabase } from './database';
import { FakeApiError, type FakeRoute, matchUrl } from './route';

export interface FakeRequest {
  method: string;
  pathname: string;
  query: Record<string, string>;
  body: unknown;
  token: string;
  ifNoneMatch: string | undefined;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  etag?: string;
}

async function runRoute(
  route: FakeRoute,
  request: FakeRequest,
  database: FakeDatabase,
  signal: AbortSignal,
): Promise<FakeResponse> {
  const { token, query } = request;
  const memberId = database.sessions.get(token) ?? '';
  if (!route.isPublic && !memberId) throw new FakeApiError(401, 'unauthenticated');

  const path = matchUrl(route.url, request.pathname) ?? {};
  const context = { database, memberId, token, path, query, body: request.body ?? {}, signal };
  const body = await route.handle(context);
  if (body === undefined) return { status: 204 };
  if (!route.hasEtag) return { status: 200, body };

  const etag = `"${createHash('sha256').update(JSON.stringify(body)).digest('base64url')}"`;
  return etag === request.ifNoneMatch ? { status: 304, etag } : { status: 200, body, etag };
}

/** Answers `request` with the first route that matches it. */
export async function dispatchRequest(
  routes: readonly FakeRoute[],
  request: FakeRequest,
  database: FakeDatabase,
  signal: AbortSignal,
): Promise<FakeResponse> {
  try {
    const route = routes.find(
      ({ method, url }) => method === request.method && matchUrl(url, request.pathname),
    );
    if (!route) throw new FakeApiError(404, 'routeNotFound');
    return await runRoute(route, request, database, signal);
  } catch (error) {
    if (error instanceof FakeApiError) return { status: error.status, body: error.body };
    console.error(`The fake route for ${request.method} ${request.pathname} threw`, error);
    throw error;
  }
}
