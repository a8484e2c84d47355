import { tva } from '@gluestack-ui/utils/nativewind-utils';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, type Tone } from '@/components/ui/text';
import { abbreviateCallSign } from '@/domain/units/call-sign';
import type { UnitSummary } from '@/domain/units/types';

import type { CardSize } from './board-layout';
import { TimerBar } from './timer-bar';
import { describeActivity, describeUnit, joinDetails, listLastNames } from './unit-text';
import { UnitTimerText } from './unit-timer-text';
import { useUnitTimer } from './use-unit-timer';

// Later variants override earlier ones: an emergency outranks everything.
export const unitCardStyle = tva({
  base: 'grow overflow-hidden rounded-card border-2 border-outline bg-surface',
  variants: {
    size: { regular: 'min-h-24 gap-0.5 px-3 pb-3 pt-2', compact: 'min-h-14 px-2.5 pb-2 pt-1' },
    level: {
      normal: '',
      neutral: '',
      ready: '',
      warning: 'bg-warning-soft',
      alarm: 'bg-danger-soft',
    },
    isInHazardZone: { true: 'border-danger-solid' },
    isHighlighted: { true: 'border-accent bg-accent-soft' },
    hasEmergency: { true: 'border-danger-solid bg-danger-solid' },
  },
});

const MAX_FONT_SCALE = 1.5;
// What the padding, the timer and its icon leave for the call sign, and the width of a letter.
const CALL_SIGN_METRICS = {
  regular: { reservedWidth: 110, letterWidth: 11 },
  compact: { reservedWidth: 88, letterWidth: 8.5 },
};

/** Truncation would cut off the number, which is the part that tells units apart. */
function fitCallSign(callSign: string, size: CardSize, width: number): string {
  const { reservedWidth, letterWidth } = CALL_SIGN_METRICS[size];
  return callSign.length * letterWidth > width - reservedWidth
    ? abbreviateCallSign(callSign)
    : callSign;
}

interface CrewLineProps {
  headCount: number;
  details?: string;
  tone?: Tone;
}

export function CrewLine({ headCount, details, tone }: CrewLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon as={Users} size={15} tone={tone ?? 'muted'} />
      <Text
        variant="detail"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="font-semibold"
      >
        {headCount}
      </Text>
      {details ? (
        <Text
          variant="detail"
          tone={tone ?? 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1 pl-0.5"
        >
          {details}
        </Text>
      ) : null}
    </View>
  );
}

interface UnitCardProps {
  unit: UnitSummary;
  size: CardSize;
  width: number;
  isHighlighted?: boolean;
  onPress: (unitOnSceneId: string) => void;
}

export const UnitCard = memo(function UnitCard({
  unit,
  size,
  width,
  isHighlighted = false,
  onPress,
}: UnitCardProps): ReactElement {
  const { t } = useTranslation();
  const { timer, level } = useUnitTimer(unit);
  const { isInHazardZone, headCount, workCycleCount } = unit;
  const isCompact = size === 'compact';
  const hasEmergency = unit.emergency !== null;
  const tone = hasEmergency ? 'on-danger' : undefined;
  const headingClassName = isCompact ? 'text-lg' : '';

  return (
    <Pressable
      aria-label={describeUnit(unit, level, t)}
      className={unitCardStyle({ size, level, isInHazardZone, isHighlighted, hasEmergency })}
      onPress={() => onPress(unit.id)}
    >
      <View className="flex-row items-center gap-1">
        <Text
          variant="heading"
          tone={tone}
          numberOfLines={1}
          className={`flex-1 ${headingClassName}`}
        >
          {fitCallSign(unit.callSign, size, width)}
        </Text>
        {timer && (
          <UnitTimerText
            timer={timer}
            level={level}
            tone={tone}
            iconSize={isCompact ? 15 : 19}
            className={headingClassName}
          />
        )}
      </View>
      <View className="flex-row items-center gap-1.5">
        {(isInHazardZone || hasEmergency) && (
          <Icon as={TriangleAlert} size={isCompact ? 14 : 17} tone={tone ?? 'danger'} />
        )}
        <Text
          variant={isCompact ? 'detail' : 'subheading'}
          tone={tone ?? (unit.task ? 'default' : 'muted')}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`flex-1 ${isCompact || !unit.task ? 'font-medium' : ''}`}
        >
          {describeActivity(unit, level, t)}
        </Text>
        {workCycleCount > 1 && (
          <Text
            variant="caption"
            tone={tone ?? 'muted'}
            maxFontSizeMultiplier={1.2}
            className="font-semibold"
          >
            {t(isCompact ? 'board.cycleShort' : 'board.cycle', { count: workCycleCount })}
          </Text>
        )}
        {isCompact && <CrewLine headCount={headCount} tone={tone} />}
      </View>
      {!isCompact && (
        <CrewLine
          headCount={headCount}
          details={joinDetails([unit.agency, listLastNames(unit.crew)])}
          tone={tone}
        />
      )}
      {timer && !hasEmergency && <TimerBar timer={timer} level={level} />}
    </Pressable>
  );
});
