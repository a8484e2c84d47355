import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Unit } from '@/api/generated';
import { zUnit, zUnitType } from '@/api/generated/zod.gen';
import { useFindActiveMembers } from '@/components/roster/use-roster';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { ChoiceField, StepperField, SwitchField, TextField } from '@/components/ui/form';
import { pickChangedFields } from '@/domain/settings/changed-fields';
import { isSameName } from '@/domain/settings/search-records';
import { useAdapters } from '@/hooks/use-adapters';
import { useQueueSettingsEdit } from '@/hooks/use-queue-settings-edit';
import { useSettings } from '@/hooks/use-settings';

import { DefaultCrewField } from './default-crew-field';
import { inferUnitType } from './infer-unit-type';

const DEFAULT_CAPACITY = 4;

interface UnitFormSheetProps {
  /** Omit it to add a unit. */
  unit?: Unit;
  onClose: () => void;
}

export function UnitFormSheet({ unit, onClose }: UnitFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const queueEdit = useQueueSettingsEdit();
  const findActiveMembers = useFindActiveMembers();
  const units = useSettings((settings) => settings.units);
  const [id] = useState(() => unit?.id ?? ids.createId());

  const isCallSignInUse = (callSign: string): boolean =>
    units.some(
      (other) => other.id !== id && !other.isRetired && isSameName(other.callSign, callSign),
    );
  const schema = z
    .object({ ...zUnit.omit({ id: true }).shape, callSign: withTrim(zUnit.shape.callSign) })
    .refine(({ callSign, isRetired }) => isRetired || !isCallSignInUse(callSign), {
      path: ['callSign'],
      error: t('settings.units.form.callSignInUse'),
    })
    .refine(({ defaultCrewMemberIds, capacity }) => defaultCrewMemberIds.length <= capacity, {
      path: ['defaultCrewMemberIds'],
      error: t('settings.units.form.crewExceedsCapacity'),
    });
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: createFormResolver(t, schema, {
      callSign: t('settings.units.form.callSignRequired'),
    }),
    defaultValues: {
      callSign: unit?.callSign ?? '',
      type: unit?.type ?? 'engine',
      capacity: unit?.capacity ?? DEFAULT_CAPACITY,
      defaultCrewMemberIds: findActiveMembers(unit?.defaultCrewMemberIds ?? []).map(
        (member) => member.id,
      ),
      isRetired: unit?.isRetired ?? false,
    },
  });
  const [typedCallSign, capacity] = useWatch({ control, name: ['callSign', 'capacity'] });
  const crew = useController({ control, name: 'defaultCrewMemberIds' });

  // A new unit's type follows its call sign until the user chooses one.
  const inferredType =
    unit || formState.dirtyFields.type ? undefined : inferUnitType(typedCallSign);
  useEffect(() => {
    if (inferredType) setValue('type', inferredType);
  }, [inferredType, setValue]);

  const saveUnit = handleSubmit((values) => {
    const summary = t('settings.units.editSummary', { callSign: values.callSign });
    const isQueued = queueEdit(
      unit
        ? {
            action: 'update',
            collection: 'units',
            id,
            fields: pickChangedFields(unit, values),
            summary,
          }
        : { action: 'create', collection: 'units', record: { id, ...values }, summary },
    );
    if (isQueued) onClose();
  });

  return (
    <FormSheet
      title={t(unit ? 'settings.units.form.editTitle' : 'settings.units.form.addTitle')}
      isDirty={formState.isDirty}
      onSubmit={saveUnit}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="callSign"
        label={t('settings.units.form.callSign')}
        placeholder={t('settings.units.form.callSignExample')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!unit}
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('settings.units.form.type')}
        options={zUnitType.options.map((value) => ({
          value,
          label: t(`settings.units.types.${value}`),
        }))}
      />
      <StepperField
        control={control}
        name="capacity"
        label={t('settings.units.form.capacity')}
        min={zUnit.shape.capacity.minValue ?? 1}
        max={zUnit.shape.capacity.maxValue ?? Infinity}
      />
      <DefaultCrewField
        memberIds={crew.field.value}
        capacity={capacity}
        error={crew.fieldState.error?.message}
        onChange={crew.field.onChange}
      />
      {unit && (
        <SwitchField
          control={control}
          name="isRetired"
          label={t('settings.retired')}
          hint={t('settings.units.form.retiredHint')}
        />
      )}
    </FormSheet>
  );
}
