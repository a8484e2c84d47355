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
  isSmall: boolean;
}

export function LessonThumbnail({ lesson, isSmall }: LessonThumbnailProps): ReactElement {
  return (
    <View
      className={`aspect-[16/10] items-center justify-center overflow-hidden border-outline bg-surface-raised ${isSmall ? 'w-32 rounded-lg border' : 'w-full border-b'}`}
    >
      {lesson.thumbnailUrl !== null && (
        <Image
          source={lesson.thumbnailUrl}
          accessibilityLabel=""
          contentFit="cover"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        className={`items-center justify-center rounded-full bg-scrim/80 pl-0.5 ${isSmall ? 'h-8 w-8' : 'h-11 w-11'}`}
      >
        <Icon as={Play} size={isSmall ? 16 : 20} tone="on-scrim" />
      </View>
      <View className="absolute bottom-1 right-1 rounded-md bg-scrim px-1.5 py-0.5">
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
