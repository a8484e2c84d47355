import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { listLessons, markLessonWatched } from '@/api/generated/sdk.gen';
import type { Lesson } from '@/api/generated/types.gen';

import { useServices } from './use-services';

const LESSONS_QUERY_KEY = ['lessons'];
const WATCHED_RETRY_COUNT = 5;

export function useLessons(): UseQueryResult<Lesson[]> {
  const { apiClient: client } = useServices();
  return useQuery({
    queryKey: LESSONS_QUERY_KEY,
    queryFn: async ({ signal }) => (await listLessons({ client, signal })).data.lessons,
  });
}

export function useMarkLessonWatched(): (videoId: string) => void {
  const { apiClient: client } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (videoId: string) => markLessonWatched({ client, path: { videoId } }),
    retry: WATCHED_RETRY_COUNT,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LESSONS_QUERY_KEY }),
  });
  return mutate;
}
