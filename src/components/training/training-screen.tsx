import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lesson } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLayout } from '@/hooks/use-layout';
import { useLessons } from '@/hooks/use-lessons';

import { LessonCard } from './lesson-card';
import { LessonsFallback } from './lessons-fallback';

interface LessonListProps {
  lessons: readonly Lesson[];
}

function LessonList({ lessons }: LessonListProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isOnline = useIsOnline();

  if (lessons.length === 0) {
    return (
      <EmptyState
        icon={GraduationCap}
        title={t('training.empty.title')}
        description={t('training.empty.description')}
      />
    );
  }

  const watchedCount = lessons.filter(({ isWatched }) => isWatched).length;
  const progressText = t('training.progress', { watchedCount, count: lessons.length });
  return (
    <>
      {!isOnline && <Banner tone="warning" icon={CloudOff} title={t('training.offline.title')} />}
      <View className="flex-row items-center gap-4">
        <Text variant="detail" tone="muted" className="shrink font-medium">
          {progressText}
        </Text>
        <ProgressBar
          label={progressText}
          value={watchedCount / lessons.length}
          tone="success"
          className="min-w-16 max-w-60 flex-1"
        />
      </View>
      <View className={isTablet ? '-m-2 flex-row flex-wrap' : 'gap-2.5'}>
        {lessons.map((lesson, index) => (
          <View key={lesson.id} className={isTablet ? 'w-1/3 p-2' : undefined}>
            <LessonCard
              lesson={lesson}
              lessonNumber={index + 1}
              variant={isTablet ? 'tile' : 'row'}
              onPress={() => router.navigate(`/lessons/${lesson.videoId}`)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: lessons, error, refetch } = useLessons();
  return (
    <Screen title={t('training.title')}>
      {lessons ? (
        <LessonList lessons={lessons} />
      ) : (
        <LessonsFallback error={error} onRetry={() => refetch()} />
      )}
    </Screen>
  );
}
