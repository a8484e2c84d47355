import type {
  Lesson,
  LessonList,
  ListLessonsData,
  MarkLessonWatchedData,
} from '@/api/generated/types.gen';

import { defineFakeRoute, type FakeRoute } from '../route';

const LESSON_TITLES = {
  'starting-an-incident': 'Starting an incident',
  'par-and-mayday': 'PAR and Mayday',
};

export function createLessonRoutes(): FakeRoute[] {
  const watchedKeys = new Set<string>();

  function listLessons(memberId: string): Lesson[] {
    return Object.entries(LESSON_TITLES).map(([videoId, title], index) => ({
      id: `44444444-4444-4444-8444-44444444444${index}`,
      videoId,
      title,
      summary: 'A short lesson.',
      durationSec: 65 + index,
      playerUrl: `https://bugle.test/lessons/${videoId}/player`,
      thumbnailUrl: null,
      transcript: ['Tap New incident.'],
      isWatched: watchedKeys.has(`${memberId}:${videoId}`),
    }));
  }

  return [
    defineFakeRoute<ListLessonsData, LessonList>({
      method: 'GET',
      url: '/lessons',
      handle: ({ memberId }) => ({ lessons: listLessons(memberId) }),
    }),
    defineFakeRoute<MarkLessonWatchedData, void>({
      method: 'PUT',
      url: '/lessons/{videoId}/watched',
      handle: ({ memberId, path }) => void watchedKeys.add(`${memberId}:${path.videoId}`),
    }),
  ];
}
