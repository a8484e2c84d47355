import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { getTintTone } from '@/components/ui/badge/tints';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { ObjectiveResult } from '@/domain/simulator/debrief';
import { formatElapsed } from '@/lib/time';

const OUTCOME_STYLES = {
  met: { icon: CircleCheck, tone: 'success' },
  late: { icon: ClockAlert, tone: 'warning' },
  missed: { icon: CircleX, tone: 'danger' },
  notReached: { icon: CircleDashed, tone: 'neutral' },
} as const;

interface ObjectiveRowProps {
  result: ObjectiveResult;
  hasDivider: boolean;
  onReplay: (time: number) => void;
}

export function ObjectiveRow({ result, hasDivider, onReplay }: ObjectiveRowProps): ReactElement {
  const { t } = useTranslation();
  const { objective, outcome, startAt, durationMs } = result;
  const { icon, tone } = OUTCOME_STYLES[outcome];
  const details = [
    durationMs === 0 && t(`simulator.debrief.noDelay.${objective.type}`),
    durationMs &&
      t(`simulator.debrief.measurement.${objective.type}`, { time: formatElapsed(durationMs) }),
    'limitSec' in objective &&
      t('simulator.debrief.target', { time: formatElapsed(objective.limitSec * 1000) }),
  ].filter(Boolean);

  return (
    <Pressable
      disabled={startAt === null}
      accessibilityHint={t('simulator.debrief.replayMoment')}
      onPress={() => startAt !== null && onReplay(startAt)}
      className={`min-h-14 flex-row items-start gap-3 px-4 py-3 ${hasDivider ? 'border-t border-outline' : ''}`}
    >
      <Icon as={icon} size={24} tone={getTintTone(tone)} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="subheading" className="flex-1">
            {objective.title}
          </Text>
          <Badge label={t(`simulator.debrief.outcome.${outcome}`)} tone={tone} />
        </View>
        {details.length > 0 && (
          <Text variant="detail" tone="muted">
            {details.join(' · ')}
          </Text>
        )}
        {(outcome === 'late' || outcome === 'missed') && (
          <Text variant="detail">{objective.advice}</Text>
        )}
      </View>
    </Pressable>
  );
}
