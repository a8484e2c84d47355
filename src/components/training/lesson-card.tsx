import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lesson } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';

import { LessonThumbnail } from './lesson-thumbnail';

interface LessonCardProps {
  lesson: Lesson;
  lessonNumber: number;
  /** A tile has its thumbnail on top; a row has it on the left. */
  variant: 'tile' | 'row';
  onPress: () => void;
}

export function LessonCard({
  lesson,
  lessonNumber,
  variant,
  onPress,
}: LessonCardProps): ReactElement {
  const { t } = useTranslation();
  // Large text has no room beside a thumbnail.
  const isTile = useFontScale() > COMPACT_FONT_SCALE || variant === 'tile';
  return (
    <Card onPress={onPress} className={isTile ? 'grow p-0' : 'flex-row items-center gap-3 p-2.5'}>
      <LessonThumbnail lesson={lesson} isSmall={!isTile} />
      <View className={isTile ? 'gap-0.5 px-4 pb-4 pt-2.5' : 'flex-1'}>
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" tone="muted">
            {t('training.lessonNumber', { number: lessonNumber })}
          </Text>
          {lesson.isWatched && <Badge tone="success" icon={Check} label={t('training.watched')} />}
        </View>
        <Text variant="subheading" className="font-bold">
          {lesson.title}
        </Text>
        <Text variant="detail" tone="muted">
          {lesson.summary}
        </Text>
      </View>
    </Card>
  );
}
