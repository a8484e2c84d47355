import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zOverlayType } from '@/api/generated/zod.gen';
import { LocationField } from '@/components/location/location-field';
import { ChoiceField, TextField } from '@/components/ui/form';

import type { PreplanForm } from './preplan-form';

interface PreplanFieldsProps {
  control: Control<PreplanForm>;
  kind: 'plan' | 'overlay';
  /** Only a new overlay's type can be detected. */
  isNew: boolean;
}

export function PreplanFields({ control, kind, isNew }: PreplanFieldsProps): ReactElement {
  const { t } = useTranslation();
  const typeOptions = [
    ...(isNew ? [{ value: null, label: t('preplans.form.detectType') }] : []),
    ...zOverlayType.options.map((value) => ({ value, label: t(`preplans.overlayTypes.${value}`) })),
  ];
  return (
    <>
      <TextField control={control} name="name" label={t('preplans.form.name')} />
      {kind === 'overlay' ? (
        <ChoiceField
          control={control}
          name="overlayType"
          label={t('preplans.form.overlayType')}
          hint={t('preplans.form.overlayHint')}
          options={typeOptions}
        />
      ) : (
        <>
          <Controller
            control={control}
            name="location"
            render={({ field, fieldState }) => (
              <LocationField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <TextField
            control={control}
            name="hazardNote"
            label={t('preplans.form.hazardNote')}
            hint={t('preplans.form.hazardHint')}
            multiline
          />
        </>
      )}
    </>
  );
}
