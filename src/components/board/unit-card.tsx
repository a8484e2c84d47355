import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { getShortCallSign } from '@/domain/units/short-call-signs';
import type { UnitSummary } from '@/domain/units/types';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';
import { useIncidentState } from '@/hooks/use-incident-state';
import { joinDetails } from '@/lib/join-details';

import type { CardSize } from './board-layout';
import { CrewLine } from './crew-line';
import { TimerBar } from './timer-bar';
import { CARD_MAX_FONT_SCALE, unitCardStyle } from './unit-card-style';
import { describeActivity, describeUnit, listLastNames } from './unit-text';
import { UnitTimerText } from './unit-timer-text';
import { useUnitTimer } from './use-unit-timer';

// reservedWidth is what the padding, the timer and its icon take from the call sign's row.
const HEADINGS = {
  large: { className: 'text-xl', iconSize: 19, reservedWidth: 114, letterWidth: 10.5 },
  medium: { className: 'text-[18px]', iconSize: 16, reservedWidth: 102, letterWidth: 9.3 },
  small: { className: 'text-lg leading-[20px]', iconSize: 15, reservedWidth: 86, letterWidth: 8.3 },
};
const ACTIVITY_CLASSES: Record<CardSize, string> = {
  regular: 'text-lg',
  compact: 'py-px text-sm leading-[15px]',
  dense: 'pb-0.5 text-[13px] leading-[14px]',
};
const LARGE_HEADING_MIN_WIDTH = 210;
const SMALL_TIMER_MAX_WIDTH = 140;
// A timer of an hour or more is this many letters wider.
const HOUR_LETTER_COUNT = 2;

function getHeading(size: CardSize, width: number): (typeof HEADINGS)['large'] {
  if (size !== 'regular') return HEADINGS.small;
  return width < LARGE_HEADING_MIN_WIDTH ? HEADINGS.medium : HEADINGS.large;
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
  const { timer, level, hasHours } = useUnitTimer(unit);
  const { callSign, isInHazardZone, headCount, workCycleCount } = unit;
  const shortCallSign = useIncidentState((state) => getShortCallSign(state, callSign));
  const fontScale = Math.min(useFontScale(), COMPACT_FONT_SCALE);
  const isRegular = size === 'regular';
  const hasEmergency = unit.emergency !== null;
  const tone = hasEmergency ? 'on-danger' : undefined;
  const heading = getHeading(size, width);
  const letterCount = callSign.length + (hasHours ? HOUR_LETTER_COUNT : 0);
  // Truncation would cut off the number, which is the part that tells units apart.
  const isAbbreviated =
    size === 'dense' ||
    letterCount * heading.letterWidth > width / fontScale - heading.reservedWidth;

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
          ellipsizeMode="middle"
          className={`flex-1 ${heading.className}`}
        >
          {isAbbreviated ? shortCallSign : callSign}
          {size === 'dense' && (
            <Text
              variant="detail"
              tone={tone ?? 'muted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="font-medium"
            >
              {` · ${headCount}`}
            </Text>
          )}
        </Text>
        {timer && (
          <UnitTimerText
            timer={timer}
            level={level}
            tone={tone}
            iconSize={heading.iconSize}
            className={
              size === 'dense' && (hasHours || width < SMALL_TIMER_MAX_WIDTH)
                ? 'text-sm'
                : heading.className
            }
          />
        )}
      </View>
      <View className={`flex-row items-center ${isRegular ? 'gap-1.5' : 'grow gap-1'}`}>
        {(isInHazardZone || hasEmergency) && (
          <Icon as={TriangleAlert} size={isRegular ? 17 : 14} tone={tone ?? 'danger'} />
        )}
        <Text
          tone={tone ?? (unit.task ? 'default' : 'muted')}
          numberOfLines={isRegular ? 1 : 2}
          maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
          className={`flex-1 ${ACTIVITY_CLASSES[size]} ${isRegular && unit.task ? 'font-semibold' : 'font-medium'}`}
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
            {t(heading === HEADINGS.large ? 'board.cycle' : 'board.cycleShort', {
              count: workCycleCount,
            })}
          </Text>
        )}
        {size === 'compact' && <CrewLine headCount={headCount} tone={tone} />}
      </View>
      {isRegular && (
        <CrewLine
          headCount={headCount}
          details={joinDetails(unit.agency, listLastNames(unit.crew))}
          tone={tone}
        />
      )}
      {timer && !hasEmergency && <TimerBar timer={timer} level={level} />}
    </Pressable>
  );
});
