import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Department } from '@/api/generated';
import { zDepartment } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { SuggestionChips } from '@/components/settings/suggestion-chips';
import { TextField } from '@/components/ui/form';
import { pickChangedFields } from '@/domain/settings/changed-fields';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { isTimeZone } from '@/lib/time-zone';

const COMMON_TIME_ZONES = [
  { key: 'eastern', value: 'America/New_York' },
  { key: 'central', value: 'America/Chicago' },
  { key: 'mountain', value: 'America/Denver' },
  { key: 'arizona', value: 'America/Phoenix' },
  { key: 'pacific', value: 'America/Los_Angeles' },
  { key: 'alaska', value: 'America/Anchorage' },
  { key: 'hawaii', value: 'Pacific/Honolulu' },
] as const;

const schema = z.object({
  name: withTrim(zDepartment.shape.name),
  timezone: withTrim(zDepartment.shape.timezone.refine(isTimeZone)),
});

interface DepartmentSheetProps {
  department: Department;
  onClose: () => void;
}

export function DepartmentSheet({ department, onClose }: DepartmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const queueEdit = useQueueSettingsEdit();
  const [initialValues] = useState({ name: department.name, timezone: department.timezone });
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: createFormResolver(t, schema, {
      name: t('settings.department.nameRequired'),
      timezone: t('settings.department.timezoneInvalid'),
    }),
    defaultValues: initialValues,
  });
  const timezone = useWatch({ control, name: 'timezone' });

  const saveDepartment = handleSubmit((values) => {
    const fields = pickChangedFields(initialValues, values);
    const summary = t('settings.department.editSummary');
    if (queueEdit({ action: 'updateDepartment', fields, summary })) onClose();
  });

  return (
    <FormSheet
      title={t('settings.department.edit')}
      isDirty={formState.isDirty}
      onSubmit={saveDepartment}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('settings.department.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="timezone"
        label={t('settings.department.timezone')}
        hint={t('settings.department.timezoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SuggestionChips
        label={t('settings.department.commonTimezones')}
        options={COMMON_TIME_ZONES.map(({ key, value }) => ({
          value,
          label: t(`settings.department.timezones.${key}`),
        }))}
        value={timezone}
        onSelect={(value) =>
          setValue('timezone', value, { shouldDirty: true, shouldValidate: true })
        }
      />
    </FormSheet>
  );
}
