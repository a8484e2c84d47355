import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

interface DistanceLabelProps {
  feet: number;
}

/** Sits on the measured line. The panel reads the same figure to a screen reader. */
export function DistanceLabel({ feet }: DistanceLabelProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  return (
    // On a phone the label would hide most of the line, so the padding lifts it clear.
    <View aria-hidden className={isTablet ? undefined : 'pb-14'}>
      <View className="rounded-lg bg-accent px-2.5 py-1">
        <Text
          variant="subheading"
          tone="on-accent"
          isTabular
          numberOfLines={1}

          className="font-bold"
        >
          {t('map.feet', { feet })}
        </Text>
      </View>
    </View>
  );
}
