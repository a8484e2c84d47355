import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { useLessons } from '@/hooks/use-lessons';

import { LessonCard } from './lesson-card';
import { LessonPlayer } from './lesson-player';
import { formatLessonLength } from './lesson-thumbnail';
import { LessonsFallback } from './lessons-fallback';

function openTraining(): void {
  router.dismissTo('/training');
}

interface TranscriptProps {
  lines: readonly string[];
}

function Transcript({ lines }: TranscriptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <SectionLabel>{t('training.transcript')}</SectionLabel>
      {lines.map((line, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <Text tone="accent" isTabular className="min-w-5 text-right font-bold">
            {index + 1}
          </Text>
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
    </Card>
  );
}

export function LessonScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isFocused = useIsFocused();
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  const { data: lessons, error, refetch } = useLessons();
  const index = lessons?.findIndex((lesson) => lesson.videoId === videoId) ?? -1;
  const lesson = lessons?.[index];

  if (!lessons || !lesson) {
    return (
      <Screen title={t('training.title')} onBack={openTraining}>
        {lessons ? (
          <EmptyState
            icon={GraduationCap}
            title={t('training.notFound.title')}
            action={{ label: t('training.notFound.action'), onPress: openTraining }}
          />
        ) : (
          <LessonsFallback error={error} onRetry={() => refetch()} />
        )}
      </Screen>
    );
  }

  const nextLesson = lessons[index + 1];
  return (
    <Screen
      title={lesson.title}
      subtitle={t('training.position', {
        number: index + 1,
        count: lessons.length,
        length: formatLessonLength(lesson),
      })}
      onBack={openTraining}
      actions={
        lesson.isWatched && <Badge tone="success" icon={Check} label={t('training.watched')} />
      }
    >
      <View className={isTablet ? 'flex-row items-start gap-5' : 'gap-4'}>
        <View className={isTablet ? 'flex-[2] gap-4' : 'gap-4'}>
          {/* An incident opened over this screen stops the video. */}
          {isFocused && <LessonPlayer key={lesson.id} lesson={lesson} />}
          <Text tone="muted">{lesson.summary}</Text>
        </View>
        <View className={isTablet ? 'flex-1 gap-4' : 'gap-4'}>
          {lesson.transcript.length > 0 && <Transcript lines={lesson.transcript} />}
          {nextLesson && (
            <View className="gap-2">
              <SectionLabel>{t('training.next')}</SectionLabel>
              <LessonCard
                lesson={nextLesson}
                lessonNumber={index + 2}
                variant="row"
                onPress={() => router.replace(`/lessons/${nextLesson.videoId}`)}
              />
            </View>
          )}
        </View>
      </View>
    </Screen>
  );
}
