import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Debrief } from '@/domain/simulator/debrief';
import { useThemeColors } from '@/hooks/use-theme-colors';

const RING_SIZE = 148;
const RING_WIDTH = 12;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const GOOD_PERCENT = 70;

const RATING_COLORS = {
  perfect: 'success-solid',
  good: 'success-solid',
  poor: 'warning-solid',
} as const;

function getRating(percent: number): keyof typeof RATING_COLORS {
  if (percent === 100) return 'perfect';
  return percent >= GOOD_PERCENT ? 'good' : 'poor';
}

interface ScoreCardProps {
  debrief: Debrief;
  children: ReactNode;
}

export function ScoreCard({
  debrief: { percent, metCount, results },
  children,
}: ScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const rating = getRating(percent);
  const ring = {
    cx: RING_CENTER,
    cy: RING_CENTER,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };

  return (
    <Card className="gap-4 p-5">
      <View className="items-center justify-center">
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...ring} stroke={colors.outline} />
          {percent > 0 && (
            <Circle
              {...ring}
              stroke={colors[RATING_COLORS[rating]]}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
              transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
            />
          )}
        </Svg>
        <Text variant="clock" className="absolute">
          {t('simulator.percent', { percent })}
        </Text>
      </View>
      <View className="gap-1">
        <Text variant="heading" className="text-center">
          {t('simulator.debrief.score', { metCount, objectiveCount: results.length })}
        </Text>
        <Text tone="muted" className="text-center">
          {t(`simulator.debrief.rating.${rating}`)}
        </Text>
      </View>
      {children}
    </Card>
  );
}
