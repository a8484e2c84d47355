import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { deleteHydrant, updateHydrant } from '@/api/generated/sdk.gen';
import type { Hydrant } from '@/api/generated/types.gen';
import { zHydrant } from '@/api/generated/zod.gen';
import { formatHydrantLabel } from '@/components/map/hydrant-text';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver } from '@/components/settings/form-validation';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { NumberField, SwitchField, TextField } from '@/components/ui/form';
import { pickChangedFields } from '@/domain/settings/changed-fields';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { COMPACT_FONT_SCALE, useFontScale } from '@/hooks/use-font-scale';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';

const formSchema = zHydrant.omit({ id: true, flowColor: true });

type HydrantForm = z.infer<typeof formSchema>;

interface HydrantSheetProps {
  hydrant: Hydrant;
  onClose: () => void;
}

export function HydrantSheet({ hydrant, onClose }: HydrantSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient: client } = useServices();
  const resource = useFeatureStores().map.hydrants;
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isStacked = useFontScale() > COMPACT_FONT_SCALE;
  const pairClassName = isStacked ? 'gap-4' : 'flex-row gap-3';
  const halfClassName = isStacked ? undefined : 'flex-1';
  const path = { hydrantId: hydrant.id };
  const title = formatHydrantLabel(t, hydrant);
  const { control, handleSubmit, formState } = useForm<HydrantForm>({
    defaultValues: hydrant,
    resolver: createFormResolver(t, formSchema, {
      gpm: t('hydrants.form.gpmError'),
      lat: t('hydrants.form.latError'),
      lon: t('hydrants.form.lonError'),
    }),
  });

  const save = useMutation({
    mutationFn: (form: HydrantForm) =>
      updateHydrant({ client, path, body: pickChangedFields(hydrant, form) }),
    onSuccess: ({ data: saved }) => {
      resource.update(({ hydrants }) => ({
        hydrants: hydrants.map((item) => (item.id === saved.id ? saved : item)),
      }));
      onClose();
    },
  });
  const deletion = useMutation({
    mutationFn: () => deleteHydrant({ client, path }),
    onSuccess: () => {
      resource.update(({ hydrants }) => ({
        hydrants: hydrants.filter(({ id }) => id !== hydrant.id),
      }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      error={save.error && getErrorMessage(save.error)}
      isSubmitting={save.isPending}
      secondaryAction={{ label: t('common.delete'), onPress: () => setIsConfirmingDelete(true) }}
      onSubmit={handleSubmit((form) => save.mutate(form))}
      onClose={onClose}
    >
      {!isOnline && !save.isError && <Banner tone="warning" title={t('hydrants.offline')} />}
      <SwitchField
        control={control}
        name="isInService"
        label={t('hydrants.fields.status')}
        hint={t('hydrants.form.statusHint')}
      />
      <View className={pairClassName}>
        <TextField
          control={control}
          name="label"
          label={t('hydrants.fields.label')}
          className={halfClassName}
        />
        <NumberField
          control={control}
          name="gpm"
          label={t('hydrants.fields.gpm')}
          unit={t('hydrants.form.gpmUnit')}
          placeholder={t('map.hydrant.untested')}
          className={halfClassName}
        />
      </View>
      <TextField control={control} name="address" label={t('hydrants.fields.address')} />
      <TextField
        control={control}
        name="comment"
        label={t('hydrants.fields.comments')}
        hint={t('hydrants.form.commentHint')}
      />
      <View className={pairClassName}>
        <NumberField
          control={control}
          name="lat"
          label={t('hydrants.fields.lat')}
          keyboardType="numbers-and-punctuation"
          className={halfClassName}
        />
        <NumberField
          control={control}
          name="lon"
          label={t('hydrants.fields.lon')}
          keyboardType="numbers-and-punctuation"
          className={halfClassName}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        isDestructive
        title={t('preplans.delete.title', { name: title })}
        message={t('hydrants.deleteMessage')}
        confirmLabel={t('common.delete')}
        error={deletion.error && getErrorMessage(deletion.error)}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </FormSheet>
  );
}
