import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface DistanceLabelProps {
  feet: number;
}

/** Sits on the measured line. The panel reads the same figure to a screen reader. */
export function DistanceLabel({ feet }: DistanceLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="rounded-lg bg-accent px-2.5 py-1">
      <Text
        variant="subheading"
        tone="on-accent"
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="font-bold"
      >
        {t('map.feet', { feet })}
      </Text>
    </View>
  );
}
