import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Platoon } from '@/api/generated';
import { zPlatoon } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { TextField } from '@/components/ui/form';
import { isSameName } from '@/domain/settings/search-records';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';

interface PlatoonNameSheetProps {
  platoon: Platoon;
  onClose: () => void;
}

export function PlatoonNameSheet({
  platoon: { id, label },
  onClose,
}: PlatoonNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const queueEdit = useQueueSettingsEdit();
  const platoons = useSettings((settings) => settings.platoons);

  const isLabelFree = (newLabel: string): boolean =>
    !platoons.some((other) => other.id !== id && isSameName(other.label, newLabel));
  const schema = z.object({
    label: withTrim(zPlatoon.shape.label.refine(isLabelFree, t('shifts.rename.inUse'))),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(t, schema, { label: t('shifts.form.labelRequired') }),
    defaultValues: { label },
  });
  const title = t('shifts.rename.title', { label });

  const saveLabel = handleSubmit((fields) => {
    if (queueEdit({ action: 'update', collection: 'platoons', id, fields, summary: title })) {
      onClose();
    }
  });

  return (
    <FormSheet
      title={title}
      size="sm"
      isDirty={formState.isDirty}
      onSubmit={saveLabel}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="label"
        label={t('shifts.form.label')}
        hint={t('shifts.rename.hint')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => saveLabel()}
      />
    </FormSheet>
  );
}
