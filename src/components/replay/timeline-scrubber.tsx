import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ReplayMark, ReplayRange } from '@/domain/replay/replay';

const MARK_CLASSES: Record<ReplayMark['tone'], string> = {
  danger: 'bg-danger-solid',
  success: 'bg-success-solid',
  accent: 'bg-accent',
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function getOffset({ startAt, endAt }: ReplayRange, time: number): DimensionValue {
  const ratio = (time - startAt) / Math.max(endAt - startAt, 1);
  return `${Math.min(Math.max(ratio, 0), 1) * 100}%`;
}

interface MarksProps {
  range: ReplayRange;
  marks: readonly ReplayMark[];
}

const Marks = memo(function Marks({ range, marks }: MarksProps): ReactElement[] {
  return marks.map(({ entryId, at, tone }) => (
    <View
      key={entryId}
      className={`absolute top-1.5 -ml-0.5 h-2.5 w-1 rounded-full ${MARK_CLASSES[tone]}`}
      style={{ left: getOffset(range, at) }}
    />
  ));
});

interface TimelineScrubberProps extends MarksProps {
  time: number;
  valueText: string;
  onSeek: (time: number) => void;
  /** A screen reader's swipe up or down. */
  onStep: (direction: 'previous' | 'next') => void;
}

export function TimelineScrubber({
  range,
  marks,
  time,
  valueText,
  onSeek,
  onStep,
}: TimelineScrubberProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const seekToTouch = ({ x }: { x: number }): void =>
    onSeek(range.startAt + Math.round((x / width) * (range.endAt - range.startAt)));
  const pan = Gesture.Pan()
    .withTestId('timeline-pan')
    .runOnJS(true)
    .minDistance(0)
    .hitSlop({ horizontal: 12 })
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);
  const offset = getOffset(range, time);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('replay.timeline')}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 'next' : 'previous')
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="mx-3 h-13"
      >
        <View pointerEvents="none" className="flex-1 justify-center">
          <Marks range={range} marks={marks} />
          <View className="h-1.5 overflow-hidden rounded-full bg-outline">
            <View className="h-full bg-primary" style={{ width: offset }} />
          </View>
          <View
            className="absolute -ml-3 h-6 w-6 rounded-full border-[3px] border-surface bg-primary"
            style={{ left: offset }}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
