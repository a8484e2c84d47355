import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { CARD_MAX_FONT_SCALE } from './unit-card-style';

interface GroupHeadingProps {
  name: string;
  details?: string;
  /** The group's unit count, when that is more than one supervisor can manage. */
  excessiveUnitCount?: number;
  /** Underlines the group's width and tightens the text, for groups that stand side by side. */
  isColumn?: boolean;
}

export function GroupHeading({
  name,
  details,
  excessiveUnitCount,
  isColumn = false,
}: GroupHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-6 flex-row items-center ${isColumn ? 'gap-1.5 border-b-2 border-outline' : 'gap-2 pr-1'}`}
    >
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
        className="max-w-[70%] font-bold"
      >
        {name}
      </Text>
      {excessiveUnitCount !== undefined && (
        <View
          accessible
          aria-label={t('divisions.spanOfControl', { count: excessiveUnitCount })}
          className="flex-row items-center gap-1"
        >
          <Icon as={TriangleAlert} size={14} tone="warning" />
          <Text
            variant="detail"
            tone="warning"
            maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
            className="font-semibold"
          >
            {t('board.group.unitCount', { count: excessiveUnitCount })}
          </Text>
        </View>
      )}
      <Text
        variant={isColumn ? 'caption' : 'detail'}
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={CARD_MAX_FONT_SCALE}
        className="flex-1"
      >
        {details}
      </Text>
    </View>
  );
}
