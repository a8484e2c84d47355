import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Hydrant } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { findWaterSupply } from '@/domain/map/hydrant-index';
import { useLayout } from '@/hooks/use-layout';
import { useHydrants } from '@/hooks/use-map-data';
import type { Position } from '@/lib/geo/position';

import { formatHydrant, formatOffset } from '../hydrant-text';
import { MAP_STYLES } from '../map-styles';
import { NearestHydrantList } from '../nearest-hydrant-list';
import { HydrantSymbol } from '../pins/hydrant-symbol';
import { WaterSupplyNotes } from './water-supply-notes';

interface NearestHydrantCardProps {
  scene: Position;
  onSelect: (hydrant: Hydrant) => void;
}

/** Names the working hydrant nearest the incident, and opens the list of the next ones. */
export function NearestHydrantCard({
  scene,
  onSelect,
}: NearestHydrantCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const hydrants = useHydrants();
  const [isListOpen, setIsListOpen] = useState(false);
  const supply = useMemo(() => findWaterSupply(hydrants, scene), [hydrants, scene]);
  if (!supply.nearest) return null;
  const { hydrant } = supply.nearest;

  return (
    <>
      <Card
        className={`gap-2 px-3.5 py-2.5 ${isTablet ? 'max-w-[440px] self-start' : ''}`}
        style={MAP_STYLES.floating}
        onPress={() => setIsListOpen(true)}
      >
        <View className="flex-row items-center gap-3">
          <HydrantSymbol hydrant={hydrant} />
          <View className="shrink grow">
            <Text numberOfLines={2} className="font-bold">
              {formatHydrant(t, hydrant)}
            </Text>
            <Text variant="detail" tone="muted">
              {t('map.nearestHydrant')} · {formatOffset(t, scene, hydrant)}
            </Text>
          </View>
          <Icon as={ChevronUp} />
        </View>
        <WaterSupplyNotes supply={supply} />
      </Card>
      <Sheet
        isOpen={isListOpen}
        title={t('map.nearestHydrants')}
        subtitle={t('map.straightLine')}
        onClose={() => setIsListOpen(false)}
      >
        <NearestHydrantList
          scene={scene}
          onSelect={(selectedHydrant) => {
            setIsListOpen(false);
            onSelect(selectedHydrant);
          }}
        />
      </Sheet>
    </>
  );
}
