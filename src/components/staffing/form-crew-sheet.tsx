import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { MultiChoiceField, TextField } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { formCrew, suggestCrewCallSign } from '@/domain/staffing/form-crew';
import { isInEmergency } from '@/domain/staffing/staffing-commands';
import type { Person } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

import { createCallSignSchema, MAX_CALL_SIGN_LENGTH } from './call-sign-schema';
import { getPersonLabel } from './person-text';

interface FormCrewSheetProps {
  /** The people to choose from: one unit's crew, or those with no unit. */
  people: readonly Person[];
  /** Called once the crew is formed. Defaults to `onClose`. */
  onDone?: () => void;
  onClose: () => void;
}

export function FormCrewSheet({
  people,
  onClose,
  onDone = onClose,
}: FormCrewSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const state = useIncidentState((value) => value);
  const schema = z.object({
    callSign: createCallSignSchema(state, t),
    personIds: z.array(z.string()).min(1, t('staffing.crew.peopleRequired')),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { callSign: suggestCrewCallSign(state), personIds: [] },
  });
  const submitForm = handleSubmit((values) => runCommand(formCrew, values) && onDone());

  return (
    <Sheet
      title={t('staffing.crew.title')}
      subtitle={t('staffing.crew.subtitle')}
      isDirty={formState.dirtyFields.callSign}
      onClose={onClose}
      footer={<Button label={t('staffing.crew.submit')} className="flex-1" onPress={submitForm} />}
    >
      <MultiChoiceField
        control={control}
        name="personIds"
        label={t('staffing.crew.people')}
        options={people
          .filter((person) => !isInEmergency(state, person))
          .map((person) => ({ value: person.id, label: getPersonLabel(person, t) }))}
      />
      <TextField
        control={control}
        name="callSign"
        label={t('staffing.callSign')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_CALL_SIGN_LENGTH}
      />
    </Sheet>
  );
}
