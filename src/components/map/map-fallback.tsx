import Droplet from 'lucide-react-native/icons/droplet';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { NearbyPlanCard } from '@/components/preplans/nearby-plan-card';
import { Banner } from '@/components/ui/banner';
import { SectionLabel } from '@/components/ui/section-label';
import { useHydrants } from '@/hooks/use-map-data';
import type { Position } from '@/lib/geo/position';

import { NearestHydrantList } from './nearest-hydrant-list';

interface MapFallbackProps {
  scene: Position | null;
}

/** The Map tab when the server has no Mapbox token. */
export function MapFallback({ scene }: MapFallbackProps): ReactElement {
  const { t } = useTranslation();
  const hasHydrants = useHydrants().length > 0;
  return (
    <ScrollView contentContainerClassName="grow gap-3 p-3.5">
      <Banner
        icon={MapIcon}
        title={t('map.noToken.title')}
        description={t('map.noToken.description')}
      />
      <NearbyPlanCard />
      {!scene && (
        <EmptyState
          icon={MapPinOff}
          title={t('map.noPin.title')}
          description={t('map.noToken.noPosition')}
        />
      )}
      {scene && !hasHydrants && (
        <EmptyState
          icon={Droplet}
          title={t('hydrants.empty.title')}
          description={t('map.noToken.noHydrants')}
        />
      )}
      {scene && hasHydrants && (
        <>
          <SectionLabel>{t('map.nearestHydrants')}</SectionLabel>
          <NearestHydrantList scene={scene} />
        </>
      )}
    </ScrollView>
  );
}
