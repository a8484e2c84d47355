import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { listUnitsAtRisk } from '@/domain/divisions/unit-groups';
import { getShortCallSign } from '@/domain/units/short-call-signs';
import type { UnitSummary } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';

import { describeUnit } from './unit-text';
import { UnitTimerText } from './unit-timer-text';
import { useUnitTimer } from './use-unit-timer';

const tagStyle = tva({
  base: 'min-w-20 max-w-52 rounded-lg border border-danger-solid bg-surface px-1.5 py-0.5',
  variants: {
    level: {
      normal: '',
      neutral: '',
      ready: '',
      warning: 'bg-warning-soft',
      alarm: 'bg-danger-soft',
    },
    hasEmergency: { true: 'bg-danger-solid' },
  },
});

interface HazardTagProps {
  unit: UnitSummary;
}

function HazardTag({ unit }: HazardTagProps): ReactElement {
  const { t } = useTranslation();
  const { timer, level } = useUnitTimer(unit);
  const shortCallSign = useIncidentState((state) => getShortCallSign(state, unit.callSign));
  const tone = unit.emergency ? 'on-danger' : undefined;
  return (
    <View
      accessible
      aria-label={describeUnit(unit, level, t)}
      className={tagStyle({ level, hasEmergency: unit.emergency !== null })}
    >
      <View className="flex-row items-center justify-between gap-1.5">
        <Text
          variant="heading"
          tone={tone}
          numberOfLines={1}
          ellipsizeMode="middle"
          className="shrink text-sm"
        >
          {shortCallSign}
        </Text>
        {timer && (
          <UnitTimerText
            timer={timer}
            level={level}
            tone={tone}
            iconSize={12}
            className="text-sm"
          />
        )}
      </View>
      <Text variant="caption" tone={tone ?? 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {unit.emergency
          ? t(`board.emergency.${unit.emergency}`)
          : (unit.division ?? unit.task)?.name}
      </Text>
    </View>
  );
}

/** A phone's stand-in for the unit column: who is in the hazard zone, where and for how long. */
export function HazardRibbon(): ReactElement | null {
  const units = useIncidentState(listUnitsAtRisk);
  if (units.length === 0) return null;
  return (
    <View className="border-b border-outline">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-3 py-1.5"
      >
        {units.map((unit) => (
          <HazardTag key={unit.id} unit={unit} />
        ))}
      </ScrollView>
    </View>
  );
}
