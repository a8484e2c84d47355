import Droplet from 'lucide-react-native/icons/droplet';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { IncidentDetailsSheet } from '@/components/incidents/incident-details-sheet';
import { NearbyPlanCard } from '@/components/preplans/nearby-plan-card';
import { Banner } from '@/components/ui/banner';
import { SectionLabel } from '@/components/ui/section-label';
import { useIsReadOnly } from '@/hooks/use-is-read-only';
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
  const isReadOnly = useIsReadOnly();
  const [isEditingLocation, setIsEditingLocation] = useState(false);
  const editAction = {
    label: t('map.noToken.setLocation'),
    onPress: () => setIsEditingLocation(true),
  };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-3 p-3.5">
      <Banner
        icon={MapIcon}
        title={t('map.noToken.title')}
        description={t('map.noToken.description')}
      />
      <NearbyPlanCard />
      {!scene && (
        <EmptyState
          icon={MapPinOff}
          title={t('map.noToken.noPositionTitle')}
          description={t(isReadOnly ? 'map.noPin.readOnly' : 'map.noToken.noPosition')}
          action={isReadOnly ? undefined : editAction}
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
      {isEditingLocation && <IncidentDetailsSheet onClose={() => setIsEditingLocation(false)} />}
    </ScrollView>
  );
}
