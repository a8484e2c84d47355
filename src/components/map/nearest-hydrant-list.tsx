import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Hydrant } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { listNearestHydrants } from '@/domain/map/hydrant-index';
import { COMPACT_FONT_SCALE } from '@/hooks/use-font-scale';
import { useHydrants } from '@/hooks/use-map-data';
import { getCompassPoint, toRoundedFeet } from '@/lib/geo/distance';
import type { Position } from '@/lib/geo/position';
import { joinDetails } from '@/lib/join-details';

import { formatHydrant } from './hydrant-text';
import { HydrantSymbol } from './pins/hydrant-symbol';

const LISTED_HYDRANT_COUNT = 8;

interface NearestHydrantListProps {
  scene: Position;
  onSelect?: (hydrant: Hydrant) => void;
}

export function NearestHydrantList({ scene, onSelect }: NearestHydrantListProps): ReactElement {
  const { t } = useTranslation();
  const nearestHydrants = listNearestHydrants(useHydrants(), scene, {
    maxCount: LISTED_HYDRANT_COUNT,
  });
  return (
    <Card className="p-0">
      {nearestHydrants.map(({ hydrant, meters }, index) => (
        <ListRow
          key={hydrant.id}
          hasDivider={index > 0}
          leading={<HydrantSymbol hydrant={hydrant} />}
          title={formatHydrant(t, hydrant)}
          subtitle={joinDetails(hydrant.comment, hydrant.address)}
          tone={hydrant.isInService ? 'default' : 'danger'}
          trailing={
            <View className="items-end">
              <Text
                variant="subheading"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                isTabular
                className="font-bold"
              >
                {t('map.feet', { feet: toRoundedFeet(meters) })}
              </Text>
              <Text variant="detail" maxFontSizeMultiplier={COMPACT_FONT_SCALE} tone="muted">
                {t(`map.directions.${getCompassPoint(scene, hydrant)}`)}
              </Text>
            </View>
          }
          onPress={onSelect && (() => onSelect(hydrant))}
        />
      ))}
    </Card>
  );
}
