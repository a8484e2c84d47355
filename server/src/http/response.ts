import { createHash } from 'node:crypto';

import type { Request, Response } from 'express';

import type { Clock } from '../lib/clock.js';
import type { FileResponse } from './route.js';

/** Epoch milliseconds. Devices correct their clocks from it, so it is set just before sending. */
export const SERVER_TIME_HEADER = 'X-Server-Time';

export function setCommonHeaders(response: Response, clock: Clock): void {
  response.set({ [SERVER_TIME_HEADER]: clock.now().getTime(), 'Cache-Control': 'no-store' });
}

export function sendFile(response: Response, file: FileResponse): void {
  if (file.fileName !== undefined) response.attachment(file.fileName);
  response.set({ ...file.headers, 'Content-Type': file.contentType }).send(file.content);
}

/** Express's own check is unsuitable: it ignores If-None-Match beside fetch's `no-cache`. */
export function sendJsonWithEtag(request: Request, response: Response, result: unknown): void {
  const json = JSON.stringify(result);
  const etag = `"${createHash('sha256').update(json).digest('base64url')}"`;
  response.set('ETag', etag);
  // `includes` also matches the weak form, W/"…", that a compressing proxy substitutes.
  if (request.get('If-None-Match')?.includes(etag)) response.status(304).end();
  else response.type('json').send(json);
}
