import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElapsedTime } from '@/components/common/elapsed-time';
import { Text } from '@/components/ui/text';
import type { Mayday } from '@/domain/safety/open-emergencies';

interface FactProps {
  label: string;
  children: ReactNode;
}

function Fact({ label, children }: FactProps): ReactElement {
  return (
    <View accessible className="shrink grow rounded-control bg-surface-raised px-2.5 py-2">
      <Text
        variant="label"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="tracking-normal"
      >
        {label}
      </Text>
      <Text variant="heading" numberOfLines={2}>
        {children}
      </Text>
    </View>
  );
}

interface MaydayFactsProps {
  mayday: Mayday;
}

/** Where the crew was, how long it has been on air, and how much air it reported. */
export function MaydayFacts({
  mayday: { lastLocation, timerStartedAt, air },
}: MaydayFactsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Fact label={t('mayday.lastSeen')}>{lastLocation || t('mayday.unknown')}</Fact>
      <Fact label={t('mayday.working')}>
        {timerStartedAt ? (
          <ElapsedTime since={timerStartedAt} variant="heading" />
        ) : (
          t('mayday.unknown')
        )}
      </Fact>
      <Fact label={t('mayday.airReported')}>
        {air ? t(`mayday.air.${air}`) : t('mayday.unknown')}
      </Fact>
    </View>
  );
}
