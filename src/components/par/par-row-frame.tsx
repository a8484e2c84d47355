import { tva } from '@gluestack-ui/utils/nativewind-utils';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CrewLine } from '@/components/board/crew-line';
import { CARD_MAX_FONT_SCALE } from '@/components/board/unit-card-style';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ParRow } from '@/domain/par/current-par';
import { MaxFontScaleContext, useFontScale } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';

// Past these, a name does not fit beside the buttons.
const MAX_INLINE_FONT_SCALE = 1.15;
const MAX_INLINE_NAME_LENGTHS = { phone: 12, tablet: 16 };

const frameStyle = tva({
  base: 'min-h-[72px] grow justify-center gap-1.5 rounded-card border border-outline bg-surface py-1.5 pl-3 pr-2',
  variants: {
    isStacked: { true: 'py-2', false: 'flex-row items-center' },
    isOverdue: { true: 'border-warning-solid bg-warning-soft' },
    isMissing: { true: 'border-danger-solid bg-danger-soft' },
  },
});

interface ParRowFrameProps {
  row: ParRow;
  detail: string;
  isOverdue?: boolean;
  /** The buttons or the answer. Both take the same height, so that answering moves no row. */
  children: ReactNode;
}

export function ParRowFrame({
  row: { crew, state, hasMayday },
  detail,
  isOverdue = false,
  children,
}: ParRowFrameProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const isStacked =
    useFontScale() > MAX_INLINE_FONT_SCALE ||
    crew.name.length > MAX_INLINE_NAME_LENGTHS[isTablet ? 'tablet' : 'phone'];
  const isMissing = state === 'missing';
  const detailLineCount = isStacked ? 1 : 2;
  const hasCount = state === 'pending' && crew.group !== 'noUnit' && crew.headCount > 0;

  return (
    <View className={frameStyle({ isStacked, isOverdue, isMissing })}>
      <View className={isStacked ? 'flex-none' : 'flex-1'}>
        <View className="flex-row items-center gap-1">
          <Text variant="subheading" numberOfLines={2} className="shrink font-bold text-[18px]">
            {crew.name}
          </Text>
          {isOverdue && (
            <View accessible role="img" aria-label={t('par.noAnswer')}>
              <Icon as={AlarmClock} size={16} tone="warning" />
            </View>
          )}
        </View>
        <View className="flex-row items-start gap-x-1.5">
          {hasCount && <CrewLine headCount={crew.headCount} />}
          <Text
            variant="detail"
            tone="muted"
            numberOfLines={isMissing ? undefined : detailLineCount}
            className="flex-1 py-px leading-[17px]"
          >
            {hasMayday && (
              <Text variant="detail" tone="danger" className="font-bold leading-[17px]">
                {detail ? `${t('mayday.label')} · ` : t('mayday.label')}
              </Text>
            )}
            {detail}
          </Text>
        </View>
      </View>
      <View className={`min-h-13 flex-row items-center gap-1.5 ${isStacked ? '' : 'shrink-0'}`}>
        <MaxFontScaleContext value={CARD_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
    </View>
  );
}
