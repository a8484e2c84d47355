import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/api/generated/types.gen';
import { Field } from '@/components/ui/form';
import { Input } from '@/components/ui/input';
import { Sheet } from '@/components/ui/sheet';
import type { IncidentDetails } from '@/domain/incidents/edit-incident';
import { startIncident } from '@/domain/incidents/start-incident';
import { useStartIncident } from '@/hooks/use-start-incident';

import { TemplateGrid } from './template-grid';

const NO_LOCATION: Pick<IncidentDetails, 'address' | 'lat' | 'lon'> = {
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
      <Field label={t('incidents.details.address')}>
        <Input
          label={t('incidents.details.address')}
          value={location.address}
          onChangeText={(address) => setLocation({ ...location, address })}
        />
      </Field>
      <Field label={t('incidents.new.chooseType')}>
        <TemplateGrid onSelect={startWithTemplate} />
      </Field>
    </Sheet>
  );
}
