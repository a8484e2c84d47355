import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lesson } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/use-adapters';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLessons, useMarkLessonWatched } from '@/hooks/use-lessons';

const LOAD_TIMEOUT_MS = 20_000;

type PlayerStatus = 'loading' | 'ready' | 'failed';

interface LessonPlayerProps {
  lesson: Lesson;
}

export function LessonPlayer({ lesson }: LessonPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { WebView } = useAdapters().webView;
  const isOnline = useIsOnline();
  const { refetch, isFetching } = useLessons();
  const markWatched = useMarkLessonWatched();
  const [status, setStatus] = useState<PlayerStatus>(isOnline ? 'loading' : 'failed');
  // A refreshed list can carry a newly signed URL, which must not restart a playing video.
  const [playerUrl, setPlayerUrl] = useState(lesson.playerUrl);

  useEffect(() => {
    if (status !== 'loading') return;
    const timeout = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [status]);

  function handleMessage(message: string): void {
    if (message === 'ready') setStatus('ready');
    if (message === 'error') setStatus('failed');
    if (message === 'watched') markWatched(lesson.videoId);
  }

  // The failure may be an expired URL, so a retry asks for a new one first.
  async function retryPlayback(): Promise<void> {
    const { data: lessons, isError } = await refetch();
    if (isError) return;
    setPlayerUrl(lessons?.find(({ id }) => id === lesson.id)?.playerUrl ?? playerUrl);
    setStatus('loading');
  }

  return (
    <View className="aspect-[5/4] w-full overflow-hidden rounded-card border border-outline bg-scrim">
      {status === 'failed' ? (
        <View className="flex-1 items-center justify-center gap-4 p-4">
          <View role="alert" className="gap-1">
            <Text variant="heading" tone="on-scrim" className="text-center">
              {t(isOnline ? 'training.player.failed' : 'training.offline.title')}
            </Text>
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="text-center text-on-scrim/80"
            >
              {t('training.player.failedDescription')}
            </Text>
          </View>
          <Button
            variant="outline"
            icon={RotateCw}
            label={t('common.retry')}
            isLoading={isFetching}
            onPress={retryPlayback}
          />
        </View>
      ) : (
        <WebView
          uri={playerUrl}
          accessibilityLabel={t('training.video', { title: lesson.title })}
          onMessage={handleMessage}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'loading' && (
        <View className="absolute inset-0 items-center justify-center bg-scrim">
          <Spinner tone="on-scrim" />
        </View>
      )}
    </View>
  );
}
