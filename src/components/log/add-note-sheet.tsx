import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { addNote, NOTE_MAX_LENGTH } from '@/domain/notes/notes';
import { useRunCommand } from '@/hooks/use-run-command';

interface AddNoteSheetProps {
  onClose: () => void;
}

export function AddNoteSheet({ onClose }: AddNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const schema = z.object({
    text: z
      .string()
      .trim()
      .min(1, t('log.note.required'))
      .max(NOTE_MAX_LENGTH, t('log.note.tooLong', { count: NOTE_MAX_LENGTH })),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: '' },
  });

  const submitNote = handleSubmit((note) => {
    if (runCommand(addNote, note, { hasToast: false })) onClose();
  });

  return (
    <Sheet
      title={t('log.addNote')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('log.note.submit')}
          isDisabled={formState.isSubmitting}
          className="flex-1"
          onPress={submitNote}
        />
      }
    >
      <TextField
        control={control}
        name="text"
        label={t('log.note.label')}
        hint={t('log.note.hint')}
        placeholder={t('log.note.placeholder')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
