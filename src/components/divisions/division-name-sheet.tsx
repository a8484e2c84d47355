import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { createDivision, findDivision, renameDivision } from '@/domain/divisions/division-commands';
import type { Division } from '@/domain/units/types';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useRunCommand } from '@/hooks/use-run-command';

const MAX_NAME_LENGTH = 60;

interface DivisionNameSheetProps {
  /** The division to rename, or null to create one. */
  division: Division | null;
  onClose: () => void;
}

export function DivisionNameSheet({ division, onClose }: DivisionNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const state = useIncidentState((value) => value);
  const nameSchema = z
    .string()
    .trim()
    .min(1, t('divisions.nameRequired'))
    .refine(
      (name) => (findDivision(state, name) ?? division)?.id === division?.id,
      t('divisions.nameTaken'),
    );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: division?.name ?? '' },
  });

  const submitForm = handleSubmit(({ name }) => {
    const entry = division
      ? runCommand(renameDivision, { divisionId: division.id, name })
      : runCommand(createDivision, { name });
    if (entry || name === division?.name) onClose();
  });

  return (
    <Sheet
      size="sm"
      title={t(division ? 'divisions.rename' : 'divisions.new')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t(division ? 'common.save' : 'divisions.create')}
          className="flex-1"
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('divisions.name')}
        hint={t('divisions.nameHint')}
        autoFocus
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
