import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/generated/types.gen';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';
import { formatElapsed } from '@/lib/time';

export function formatLessonLength({ durationSec }: Lesson): string {
  return formatElapsed(durationSec * 1000).replace(/^0/, '');
}

interface LessonThumbnailProps {
  lesson: Lesson;
  className: string;
}

export function LessonThumbnail({ lesson, className }: LessonThumbnailProps): ReactElement {
  return (
    <View
      className={`aspect-[16/10] items-center justify-center overflow-hidden border-outline bg-surface-raised ${className}`}
    >
      {lesson.thumbnailUrl !== null && (
        <Image
          source={lesson.thumbnailUrl}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="h-11 w-11 items-center justify-center rounded-full bg-scrim/80 pl-0.5">
        <Icon as={Play} tone="on-scrim" />
      </View>
      <View className="absolute bottom-1.5 right-1.5 rounded-md bg-scrim px-1.5 py-0.5">
        <Text
          variant="caption"
          tone="on-scrim"
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="font-semibold"
        >
          {formatLessonLength(lesson)}
        </Text>
      </View>
    </View>
  );
}
