import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getToneToken } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme-colors';

interface SpinnerProps {
  tone?: Tone;
}

export function Spinner({ tone = 'muted' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[getToneToken(tone)]} />;
}
