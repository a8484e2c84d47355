import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Triage } from '@/domain/victims/victims';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';
import { useLayout } from '@/hooks/use-layout';

import { TRIAGE_STYLES } from './triage-styles';

const WIDTHS = { tablet: 96, phone: 76 };

interface TriageTagProps {
  triage: Triage | null;
  /** Without it, an icon takes its place. */
  label?: string;
}

/** The colored square at the start of a victim's row. */
export function TriageTag({ triage, label }: TriageTagProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const width =
    WIDTHS[isTablet ? 'tablet' : 'phone'] * Math.min(useFontScale(), COMPACT_FONT_SCALE);
  const { tone, tileClassName } = TRIAGE_STYLES[triage ?? 'none'];
  return (
    <View
      className={`min-h-14 items-center justify-center rounded-control border px-1 ${tileClassName}`}
      style={{ width }}
    >
      {label ? (
        <Text variant="heading" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      ) : (
        <Icon as={HeartPulse} size={24} tone={tone} />
      )}
      <Text
        variant="caption"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`victims.triage.${triage ?? 'none'}`)}
      </Text>
    </View>
  );
}
