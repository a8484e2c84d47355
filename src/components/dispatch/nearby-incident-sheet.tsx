import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveIncidentCard } from '@/components/incidents/active-incident-card';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { NearbyIncident } from '@/domain/dispatch/nearby-incident';
import { toRoundedFeet } from '@/lib/geo/distance';

interface NearbyIncidentSheetProps {
  nearby: NearbyIncident;
  onOpen: () => void;
  onStartAnyway: () => void;
  onClose: () => void;
}

export function NearbyIncidentSheet({
  nearby,
  onOpen,
  onStartAnyway,
  onClose,
}: NearbyIncidentSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      size="sm"
      title={t('integrations.nearby.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('integrations.nearby.startAnyway')}
            variant="secondary"
            className="flex-1"
            onPress={onStartAnyway}
          />
          <Button label={t('integrations.nearby.open')} className="flex-1" onPress={onOpen} />
        </>
      }
    >
      <Text tone="muted">
        {nearby.reason === 'distance'
          ? t('integrations.nearby.distance', { feet: toRoundedFeet(nearby.distanceMeters) })
          : t(`integrations.nearby.${nearby.reason}`)}
      </Text>
      <ActiveIncidentCard state={nearby.state} onPress={onOpen} />
    </Sheet>
  );
}
