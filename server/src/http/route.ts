import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies.js';
import type { Session } from '../modules/auth/sessions.js';

/** The lowest role that may call a route: `officer` also admits admins. */
export type Access = 'public' | 'member' | 'officer' | 'admin';

/** What a handler returns when its route's `response` is `{ contentTypes }`. */
export interface FileResponse {
  content: Buffer | string;
  contentType: string;
  /** Makes the response a download with this name. */
  fileName?: string;
  headers?: Record<string, string>;
}

export interface UploadedFile {
  content: Buffer;
  /** Empty for a raw upload. */
  fileName: string;
  /** As declared by the client; check the content before trusting it. */
  contentType: string;
}

interface FileResponseDeclaration {
  contentTypes: string[];
}

export interface UploadDeclaration {
  maxBytes: number;
  /** Makes the whole request body the file, instead of one multipart part. */
  rawContentType?: string;
}

type ResponseDeclaration = z.ZodType | FileResponseDeclaration | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type Awaitable<Value> = Promise<Value> | Value;
type HandlerResult<Declaration> = Declaration extends z.ZodType
  ? Awaitable<z.output<Declaration>>
  : Declaration extends FileResponseDeclaration
    ? Awaitable<FileResponse>
    : Promise<void>;

export interface RouteContext<RouteAccess, Params, Query, Body, Upload> {
  dependencies: Dependencies;
  session: RouteAccess extends 'public' ? null : Session;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  file: Upload extends UploadDeclaration ? UploadedFile : undefined;
  request: Request;
  /** For observing a disconnect. Handlers return their result instead of sending it. */
  response: Response;
}

export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject | undefined = z.ZodObject | undefined,
  Query extends z.ZodObject | undefined = z.ZodObject | undefined,
  Body extends z.ZodType | undefined = z.ZodType | undefined,
  Upload extends UploadDeclaration | undefined = UploadDeclaration | undefined,
  Result extends ResponseDeclaration = ResponseDeclaration,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/incidents/:incidentId`. */
  path: string;
  /** The name of the generated client's function. */
  operationId: string;
  summary?: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  /** The JSON body, or the text fields of an upload. */
  body?: Body;
  /** Replaces `body` in the OpenAPI file when the handler validates part of the body itself. */
  documentedBody?: z.ZodType;
  /** Requires a file: by default, as the multipart part named `file`. */
  upload?: Upload;
  /** A schema answers JSON, `{ contentTypes }` answers a file, and nothing answers 204. */
  response?: Result;
  /** Adds an ETag to a JSON response and answers 304 when `If-None-Match` holds it. */
  hasEtag?: boolean;
  handle: (
    context: RouteContext<RouteAccess, Params, Query, Body, Upload>,
  ) => NoInfer<HandlerResult<Result>>;
}

/** Declares a route once for validation, authorization and the OpenAPI file. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Upload extends UploadDeclaration | undefined = undefined,
  Result extends ResponseDeclaration = undefined,
>(route: Route<RouteAccess, Params, Query, Body, Upload, Result>): Route {
  // Returning the general type lets routes fit in one list. The router upholds the specific types
  // by passing each handler only values that the same route's schemas have parsed.
  return route;
}
