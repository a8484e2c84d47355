import type { Request, Response } from 'express';

import type { QueryExecutor } from '../../db/database.js';
import type { FileResponse } from '../../http/route.js';
import { lessonErrors } from './errors.js';
import { type LessonMedia, readVideoRange } from './service.js';

const RANGE_UNSATISFIABLE = -1;

/**
 * Answers one byte range with 206, which iOS requires of a video source. As RFC 9110 allows, a
 * malformed or multiple range, or one for a replaced video, gets the whole file.
 */
export async function buildVideoResponse(
  executor: QueryExecutor,
  { id, videoByteCount, videoChecksum }: LessonMedia,
  request: Request,
  response: Response,
): Promise<FileResponse> {
  const etag = `"${videoChecksum}"`;
  const isCurrent = (request.get('If-Range') ?? etag) === etag;
  const ranges = isCurrent ? request.range(videoByteCount, { combine: true }) : undefined;
  if (ranges === RANGE_UNSATISFIABLE) {
    response.set('Content-Range', `bytes */${videoByteCount}`);
    throw lessonErrors.rangeNotSatisfiable(videoByteCount);
  }

  const range =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: videoByteCount - 1 };
  const content = await readVideoRange(executor, id, start, end);
  if (range) response.status(206).set('Content-Range', `bytes ${start}-${end}/${videoByteCount}`);
  return { content, contentType: 'video/mp4', headers: { 'Accept-Ranges': 'bytes', ETag: etag } };
}
