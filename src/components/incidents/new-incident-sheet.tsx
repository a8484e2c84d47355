import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/api/generated/types.gen';
import { useNearbyWarning } from '@/components/dispatch/use-nearby-warning';
import { LocationField } from '@/components/location/location-field';
import type { LocationValue } from '@/components/location/use-location-input';
import { WorkOfflinePrompt } from '@/components/sync/work-offline-prompt';
import { Field } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { startIncident } from '@/domain/incidents/start-incident';
import { useCanStartIncident } from '@/hooks/use-can-start-incident';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useStartIncident } from '@/hooks/use-start-incident';

import { TemplateGrid } from './template-grid';

const NO_LOCATION: LocationValue = {
  address: '',
  lat: null,
  lon: null,
};

interface NewIncidentSheetProps {
  onOpenIncident: (incidentId: string) => void;
  onClose: () => void;
}

export function NewIncidentSheet({ onOpenIncident, onClose }: NewIncidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const runStartCommand = useStartIncident();
  const canStart = useCanStartIncident();
  const runUnlessDoubleTap = useDoubleTapGuard();
  const [location, setLocation] = useState(NO_LOCATION);
  const hasStartedRef = useRef(false);
  const { startUnlessNearby, warningSheet } = useNearbyWarning(openIncident);

  function openIncident(incidentId: string): void {
    onClose();
    onOpenIncident(incidentId);
  }

  function startWithTemplate(template: Template): void {
    // A second tap can land before the sheet has closed.
    if (hasStartedRef.current) return;
    const incidentId = runStartCommand(startIncident, { template, ...location });
    if (incidentId === null) return;
    hasStartedRef.current = true;
    openIncident(incidentId);
  }

  function selectTemplate(template: Template): void {
    runUnlessDoubleTap(() => startUnlessNearby(location, () => startWithTemplate(template)));
  }

  return (
    <Sheet
      size="lg"
      title={t('incidents.new.title')}
      subtitle={t('incidents.new.subtitle')}
      isDirty={location.address.trim() !== '' || location.lat !== null}
      onClose={onClose}
    >
      <LocationField value={location} onChange={setLocation} />
      {canStart ? (
        <Field label={t('incidents.new.chooseType')}>
          <TemplateGrid onSelect={selectTemplate} />
        </Field>
      ) : (
        <WorkOfflinePrompt guardTap={runUnlessDoubleTap} />
      )}
      {warningSheet}
    </Sheet>
  );
}
