import type { ErrorResponse } from '@/api/generated/types.gen';

import type { FakeDatabase } from './database';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The shape of a generated `<Operation>Data` type. */
interface OperationData {
  url: string;
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface FakeRouteContext<Data extends OperationData = OperationData> {
  database: FakeDatabase;
  /** The signed-in member. Empty on a public route. */
  memberId: string;
  token: string;
  path: NonNullable<Data['path']>;
  query: Partial<Record<keyof NonNullable<Data['query']>, string>>;
  body: NonNullable<Data['body']>;
  /** Aborts when the client cancels the request or it times out. */
  signal: AbortSignal;
}

export interface FakeRoute<Data extends OperationData = OperationData, Response = unknown> {
  method: Method;
  /** As in openapi.json: `/incidents/{incidentId}/log`. */
  url: Data['url'];
  isPublic?: boolean;
  hasEtag?: boolean;
  /** Returns the response body. Throw a `FakeApiError` for any other status. */
  handle(context: FakeRouteContext<Data>): Response | Promise<Response>;
}

export class FakeApiError extends Error {
  readonly body: ErrorResponse;

  constructor(
    readonly status: number,
    code: string,
    details: Partial<ErrorResponse> = {},
  ) {
    super(code);
    this.body = { code, message: `The fake server answered ${code}`, ...details };
  }
}

/** What a route returns to answer with a file instead of JSON. Header names are lower case. */
export class FakeFile {
  constructor(
    readonly bytes: Uint8Array,
    readonly headers: Record<string, string>,
  ) {}
}

/** Types a route by its operation: `defineFakeRoute<GetSettingsData, GetSettingsResponse>`. */
export function defineFakeRoute<Data extends OperationData, Response>(
  route: FakeRoute<Data, Response>,
): FakeRoute {
  // The transport passes on whatever the app sent, which the same generated types describe.
  return route as unknown as FakeRoute;
}

/** Returns the path parameters when `pathname` matches the `url` template, otherwise null. */
export function matchUrl(url: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}
