import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { QueryExecutor } from '../../db/database.js';
import { lessons } from '../../db/schema/lessons.js';
import { isJpeg, isWebVtt, readMp4DurationSec } from './media-formats.js';
import { lessonDetailsSchema } from './schemas.js';

const BUILT_IN_DIRECTORY = fileURLToPath(new URL('../../../lessons', import.meta.url));
const MAX_VIDEO_BYTES = 50 * 1024 * 1024;

const manifestSchema = lessonDetailsSchema.extend({ position: z.int() });

export interface LessonInput {
  videoId: string;
  title: string;
  summary: string;
  video: Buffer;
  thumbnail: Buffer | null;
  captions: string | null;
}

function buildLessonRow(lesson: LessonInput): typeof lessons.$inferInsert {
  const { video, thumbnail, captions } = lesson;
  if (video.length > MAX_VIDEO_BYTES) {
    throw new Error(`video must be at most ${MAX_VIDEO_BYTES} bytes, received ${video.length}`);
  }
  const durationSec = readMp4DurationSec(video);
  if (durationSec === null) throw new Error('video must be a complete MP4 file');
  if (thumbnail && !isJpeg(thumbnail)) throw new Error('thumbnail must be a JPEG file');
  if (captions !== null && !isWebVtt(captions)) throw new Error('captions must be a WebVTT file');
  return {
    ...lesson,
    durationSec,
    videoChecksum: createHash('sha256').update(video).digest('base64url'),
  };
}

/** Adds a lesson, or replaces the added lesson with the same `videoId`. */
export async function addLesson(executor: QueryExecutor, lesson: LessonInput): Promise<void> {
  const row = buildLessonRow(lesson);
  const savedRows = await executor
    .insert(lessons)
    .values(row)
    .onConflictDoUpdate({
      target: lessons.videoId,
      set: row,
      setWhere: isNull(lessons.builtInPosition),
    })
    .returning({ id: lessons.id });
  if (savedRows.length === 0)
    throw new Error(`videoId ${lesson.videoId} belongs to a built-in lesson`);
}

export async function removeLesson(executor: QueryExecutor, videoId: string): Promise<void> {
  const removedRows = await executor
    .delete(lessons)
    .where(and(eq(lessons.videoId, videoId), isNull(lessons.builtInPosition)))
    .returning({ id: lessons.id });
  if (removedRows.length === 0) throw new Error(`videoId ${videoId} is not an added lesson`);
}

/** Stores the lessons that ship with the server. Repeating it keeps who has watched them. */
export async function installBuiltInLessons(executor: QueryExecutor): Promise<void> {
  const entries = await readdir(BUILT_IN_DIRECTORY, { withFileTypes: true });
  for (const { name: videoId } of entries.filter((entry) => entry.isDirectory())) {
    const readLessonFile = (fileName: string): Promise<Buffer> =>
      readFile(path.join(BUILT_IN_DIRECTORY, videoId, fileName));
    const { position, ...details } = manifestSchema.parse(
      JSON.parse(String(await readLessonFile('lesson.json'))),
    );
    const lesson = {
      videoId,
      ...details,
      video: await readLessonFile('video.mp4'),
      thumbnail: await readLessonFile('thumbnail.jpg'),
      captions: String(await readLessonFile('captions.vtt')),
    };
    const row = { ...buildLessonRow(lesson), builtInPosition: position };
    await executor
      .insert(lessons)
      .values(row)
      .onConflictDoUpdate({ target: lessons.videoId, set: row });
  }
}
