import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationField } from '@/components/location/location-field';
import type { LocationValue } from '@/components/location/use-location-input';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import {
  hasNewDetails,
  type IncidentDetails,
  updateIncidentDetails,
} from '@/domain/incidents/edit-incident';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

import { CATEGORY_ICONS } from './category-icons';
import { useActiveTemplates } from './use-active-templates';

interface IncidentDetailsSheetProps {
  onClose: () => void;
}

export function IncidentDetailsSheet({ onClose }: IncidentDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const incident = useIncidentState((state) => state.incident);
  const templates = useActiveTemplates();
  // Holds only what was edited here, so another device's edit to the rest is kept.
  const [edits, setEdits] = useState<Partial<IncidentDetails>>({});
  const details = { ...incident, ...edits };
  const isDirty = hasNewDetails(incident, edits);

  // A type from CAD, or from a retired template, stays selectable.
  const categoriesByType = new Map(
    templates.map(({ incidentType, category }) => [incidentType, category]),
  );
  categoriesByType.set(incident.type, incident.category);

  function editLocation({ address, lat, lon }: LocationValue): void {
    const hasMoved = lat !== details.lat || lon !== details.lon;
    setEdits({
      ...edits,
      ...(address !== details.address && { address }),
      ...(hasMoved && { lat, lon }),
    });
  }

  function saveDetails(): void {
    if (!isDirty || runCommand(updateIncidentDetails, edits)) onClose();
  }

  return (
    <Sheet
      size="lg"
      title={t('incidents.details.title')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} className="flex-1" onPress={saveDetails} />}
    >
      <LocationField
        value={{ address: details.address, lat: details.lat, lon: details.lon }}
        onChange={editLocation}
      />
      <Field label={t('incidents.details.type')} hint={t('incidents.details.typeHint')}>
        <View
          role="radiogroup"
          aria-label={t('incidents.details.type')}
          className="flex-row flex-wrap gap-2"
        >
          {[...categoriesByType].map(([type, category]) => (
            <Chip
              key={type}
              label={type}
              icon={CATEGORY_ICONS[category]}
              isSelected={type === details.type}
              onPress={() => setEdits({ ...edits, type, category })}
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}
