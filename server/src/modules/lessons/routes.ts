import type { Dependencies } from '../../dependencies.js';
import { httpErrors } from '../../http/errors.js';
import { getPublicUrl } from '../../http/request.js';
import { defineRoute } from '../../http/route.js';
import { authErrors } from '../auth/errors.js';
import { assertMediaGrant, formatGrantQuery } from './media-grant.js';
import { renderPlayerPage } from './player-page.js';
import {
  lessonListSchema,
  lessonParamsSchema,
  type MediaGrant,
  mediaGrantSchema,
} from './schemas.js';
import { getLessonMedia, type LessonMedia, listLessons, markLessonWatched } from './service.js';
import { buildVideoResponse } from './video-response.js';

const THUMBNAIL_HEADERS = {
  'Cache-Control': 'private, max-age=86400',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

const mediaRoute = {
  method: 'get',
  access: 'public',
  params: lessonParamsSchema,
  query: mediaGrantSchema,
} as const;

interface MediaContext {
  dependencies: Dependencies;
  params: { videoId: string };
  query: MediaGrant;
}

function getGrantedMedia({ dependencies, params, query }: MediaContext): Promise<LessonMedia> {
  const { config, clock, database } = dependencies;
  assertMediaGrant(config.secretKey, params.videoId, query, clock.now());
  return getLessonMedia(database, params.videoId);
}

export const lessonRoutes = [
  defineRoute({
    method: 'get',
    path: '/lessons',
    operationId: 'listLessons',
    summary: 'List the video lessons, with the caller’s watched state',
    access: 'member',
    response: lessonListSchema,
    async handle({ dependencies, session, request }) {
      if (!session.department.subscriptionActive) throw authErrors.subscriptionInactive();
      const publicUrl = getPublicUrl(request, dependencies.config);
      return { lessons: await listLessons(dependencies, session.member.id, publicUrl) };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/lessons/:videoId/watched',
    operationId: 'markLessonWatched',
    summary: 'Record that the caller watched a lesson; idempotent',
    access: 'member',
    params: lessonParamsSchema,
    handle: ({ dependencies, session, params }) =>
      markLessonWatched(dependencies, session.member.id, params.videoId),
  }),
  defineRoute({
    ...mediaRoute,
    path: '/lessons/:videoId/player',
    operationId: 'getLessonPlayer',
    summary: 'The page that plays a lesson',
    response: { contentTypes: ['text/html'] },
    async handle(context) {
      const media = await getGrantedMedia(context);
      return renderPlayerPage(
        media,
        formatGrantQuery(context.query),
        context.dependencies.config.corsOrigins,
      );
    },
  }),
  defineRoute({
    ...mediaRoute,
    path: '/lessons/:videoId/video',
    operationId: 'getLessonVideo',
    summary: 'A lesson’s video; supports Range',
    response: { contentTypes: ['video/mp4'] },
    async handle(context) {
      const { dependencies, request, response } = context;
      return buildVideoResponse(
        dependencies.database,
        await getGrantedMedia(context),
        request,
        response,
      );
    },
  }),
  defineRoute({
    ...mediaRoute,
    path: '/lessons/:videoId/thumbnail',
    operationId: 'getLessonThumbnail',
    summary: 'A lesson’s thumbnail',
    response: { contentTypes: ['image/jpeg'] },
    async handle(context) {
      const { thumbnail } = await getGrantedMedia(context);
      if (!thumbnail) throw httpErrors.notFound('thumbnail of lesson', context.params.videoId);
      return { content: thumbnail, contentType: 'image/jpeg', headers: THUMBNAIL_HEADERS };
    },
  }),
  defineRoute({
    ...mediaRoute,
    path: '/lessons/:videoId/captions',
    operationId: 'getLessonCaptions',
    summary: 'A lesson’s captions',
    response: { contentTypes: ['text/vtt'] },
    async handle(context) {
      const { captions } = await getGrantedMedia(context);
      if (!captions) throw httpErrors.notFound('captions of lesson', context.params.videoId);
      return { content: captions, contentType: 'text/vtt; charset=utf-8' };
    },
  }),
];
