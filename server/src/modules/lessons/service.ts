import { and, asc, eq, sql } from 'drizzle-orm';

import { getOnlyRow, type QueryExecutor } from '../../db/database.js';
import { lessons, lessonViews } from '../../db/schema/lessons.js';
import type { Dependencies } from '../../dependencies.js';
import { httpErrors } from '../../http/errors.js';
import { listCueTexts } from './media-formats.js';
import { createMediaGrant, formatGrantQuery } from './media-grant.js';
import type { Lesson } from './schemas.js';

export interface LessonMedia {
  id: string;
  videoByteCount: number;
  videoChecksum: string;
  thumbnail: Buffer | null;
  captions: string | null;
}

/** Built-in lessons come first, then the provider's in the order they were added. */
export async function listLessons(
  { database, config, clock }: Dependencies,
  memberId: string,
  publicUrl: string,
): Promise<Lesson[]> {
  const rows = await database
    .select({
      id: lessons.id,
      videoId: lessons.videoId,
      title: lessons.title,
      summary: lessons.summary,
      durationSec: lessons.durationSec,
      captions: lessons.captions,
      hasThumbnail: sql<boolean>`${lessons.thumbnail} is not null`,
      isWatched: sql<boolean>`${lessonViews.watchedAt} is not null`,
    })
    .from(lessons)
    .leftJoin(
      lessonViews,
      and(eq(lessonViews.lessonId, lessons.id), eq(lessonViews.memberId, memberId)),
    )
    .orderBy(asc(lessons.builtInPosition), asc(lessons.createdAt));

  return rows.map(({ captions, hasThumbnail, ...lesson }) => {
    const baseUrl = `${publicUrl}/lessons/${lesson.videoId}`;
    const query = formatGrantQuery(createMediaGrant(config.secretKey, lesson.videoId, clock.now()));
    return {
      ...lesson,
      playerUrl: `${baseUrl}/player?${query}`,
      thumbnailUrl: hasThumbnail ? `${baseUrl}/thumbnail?${query}` : null,
      transcript: listCueTexts(captions ?? ''),
    };
  });
}

export async function getLessonMedia(
  executor: QueryExecutor,
  videoId: string,
): Promise<LessonMedia> {
  const [media] = await executor
    .select({
      id: lessons.id,
      videoByteCount: sql<number>`octet_length(${lessons.video})`,
      videoChecksum: lessons.videoChecksum,
      thumbnail: lessons.thumbnail,
      captions: lessons.captions,
    })
    .from(lessons)
    .where(eq(lessons.videoId, videoId));
  if (!media) throw httpErrors.notFound('lesson', videoId);
  return media;
}

/** Reads the bytes from `start` to `end`, both inclusive, without transferring the others. */
export async function readVideoRange(
  executor: QueryExecutor,
  lessonId: string,
  start: number,
  end: number,
): Promise<Buffer> {
  const rows = await executor
    .select({
      content: sql<Buffer>`substring(${lessons.video} from ${start + 1}::int for ${end - start + 1}::int)`,
    })
    .from(lessons)
    .where(eq(lessons.id, lessonId));
  return getOnlyRow(rows).content;
}

export async function markLessonWatched(
  { database, clock }: Dependencies,
  memberId: string,
  videoId: string,
): Promise<void> {
  const { id: lessonId } = await getLessonMedia(database, videoId);
  await database
    .insert(lessonViews)
    .values({ memberId, lessonId, watchedAt: clock.now() })
    .onConflictDoNothing();
}
