import { zodResolver } from '@hookform/resolvers/zod';
import LogOut from 'lucide-react-native/icons/log-out';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { UnitPicker } from '@/components/board/unit-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Field, TextField } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import {
  checkOutPerson,
  isInEmergency,
  movePerson,
  namePerson,
} from '@/domain/staffing/staffing-commands';
import type { Person } from '@/domain/units/types';
import { getPersonUnit, listActiveUnits } from '@/domain/units/unit-summary';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

import { MAX_NAME_LENGTH } from './person-text';

interface PersonSheetProps {
  person: Person;
  onClose: () => void;
}

export function PersonSheet({ person, onClose }: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const units = useIncidentState(listActiveUnits);
  const currentUnit = useIncidentState((state) => getPersonUnit(state, person));
  const isLocked = useIncidentState((state) => isInEmergency(state, person));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t('staffing.nameRequired')) })),
    defaultValues: { name: person.name ?? '' },
  });
  const personId = person.id;

  const saveName = handleSubmit(({ name }) => {
    runCommand(namePerson, { personId, name });
    onClose();
  });

  function moveTo(unitOnSceneId: string | null): void {
    runCommand(movePerson, { personId, unitOnSceneId });
    onClose();
  }

  function checkOut(): void {
    runCommand(checkOutPerson, { personId });
    onClose();
  }

  return (
    <Sheet
      title={person.name ?? t('staffing.unnamed')}
      subtitle={currentUnit?.callSign ?? t('staffing.noUnit')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        formState.isDirty ? (
          <Button label={t('staffing.saveName')} className="flex-1" onPress={saveName} />
        ) : (
          <Button
            label={t('staffing.checkOut')}
            icon={LogOut}
            variant="secondary"
            isDisabled={isLocked}
            className="flex-1"
            onPress={checkOut}
          />
        )
      }
    >
      {person.memberId === null && (
        <TextField
          control={control}
          name="name"
          label={t('staffing.name')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          onSubmitEditing={saveName}
        />
      )}
      {isLocked && <Banner tone="danger" icon={Siren} title={t('staffing.locked')} />}
      {!isLocked && !formState.isDirty && (
        <Field label={t('staffing.moveTo')}>
          <UnitPicker units={units.filter((unit) => unit !== currentUnit)} onSelect={moveTo}>
            {currentUnit && <Chip label={t('staffing.noUnit')} onPress={() => moveTo(null)} />}
          </UnitPicker>
        </Field>
      )}
    </Sheet>
  );
}
