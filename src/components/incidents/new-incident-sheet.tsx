import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/api/generated/types.gen';
import { LocationField } from '@/components/location/location-field';
import type { LocationValue } from '@/components/location/use-location-input';
import { Field } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { startIncident } from '@/domain/incidents/start-incident';
import { useStartIncident } from '@/hooks/use-start-incident';

import { TemplateGrid } from './template-grid';

const NO_LOCATION: LocationValue = {
  address: '',
  lat: null,
  lon: null,
};

interface NewIncidentSheetProps {
  onStarted: (incidentId: string) => void;
  onClose: () => void;
}

export function NewIncidentSheet({ onStarted, onClose }: NewIncidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const runStartCommand = useStartIncident();
  const [location, setLocation] = useState(NO_LOCATION);
  const hasStartedRef = useRef(false);

  function startWithTemplate(template: Template): void {
    // A second tap can land before the sheet has closed.
    if (hasStartedRef.current) return;
    const incidentId = runStartCommand(startIncident, { template, ...location });
    if (incidentId === null) return;
    hasStartedRef.current = true;
    onClose();
    onStarted(incidentId);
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
      <Field label={t('incidents.new.chooseType')}>
        <TemplateGrid onSelect={startWithTemplate} />
      </Field>
    </Sheet>
  );
}
