import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { IncidentEntry, IncidentState } from '@/domain/log/types';
import {
  getNextEntryTime,
  getPreviousEntryTime,
  getReplayRange,
  listReplayMarks,
} from '@/domain/replay/replay';
import { useLayout } from '@/hooks/use-layout';
import type { Playback } from '@/hooks/use-playback';
import { useSession } from '@/hooks/use-session';
import { formatElapsed, formatTimeWithSeconds } from '@/lib/time';

import { TimelineScrubber } from './timeline-scrubber';

interface ReplayControlsProps {
  /** The whole incident, not the replayed moment. */
  state: IncidentState;
  playback: Playback;
  latestEntry: IncidentEntry | undefined;
}

export function ReplayControls({
  state,
  playback,
  latestEntry,
}: ReplayControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { timezone } = useSession().department;
  const range = useMemo(() => getReplayRange(state), [state]);
  const marks = useMemo(() => listReplayMarks(state), [state]);
  const { time, isPlaying, speed, seek } = playback;
  const position = t('replay.position', {
    elapsed: formatElapsed(time - range.startAt),
    duration: formatElapsed(range.endAt - range.startAt),
  });

  function stepToEntry(direction: 'previous' | 'next'): void {
    seek(direction === 'next' ? getNextEntryTime(state, time) : getPreviousEntryTime(state, time));
  }

  const scrubber = (
    <TimelineScrubber
      range={range}
      marks={marks}
      time={time}
      valueText={position}
      onSeek={seek}
      onStep={stepToEntry}
    />
  );
  return (
    <View
      className={`border-t border-outline bg-surface px-4 pb-2 pt-2.5 ${isTablet ? 'gap-1.5' : ''}`}
    >
      <View className="flex-row items-center gap-2.5">
        <Badge label={t('replay.title')} tone="accent" />
        <Text variant="detail" numberOfLines={1} className="flex-1">
          {latestEntry?.text}
        </Text>
      </View>
      {!isTablet && scrubber}
      <View className="flex-row items-center gap-1">
        <IconButton
          icon={StepBack}
          label={t('replay.previous')}
          onPress={() => stepToEntry('previous')}
        />
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? t('replay.pause') : t('replay.play')}
          variant="primary"
          onPress={playback.togglePlaying}
        />
        <IconButton
          icon={StepForward}
          label={t('replay.next')}
          onPress={() => stepToEntry('next')}
        />
        {isTablet && <View className="flex-1">{scrubber}</View>}
        <View className={isTablet ? 'items-end px-2' : 'flex-1 items-center'}>
          <Text variant="subheading" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatTimeWithSeconds(time, timezone)}
          </Text>
          <Text variant="caption" tone="muted" isTabular className="text-center">
            {position}
          </Text>
        </View>
        <Button
          label={t('replay.speed', { speed })}
          aria-label={t('replay.speedLabel', { speed })}
          variant="secondary"
          className="min-w-14 px-1"
          onPress={playback.selectNextSpeed}
        />
      </View>
    </View>
  );
}
