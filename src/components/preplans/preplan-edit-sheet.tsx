import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updatePreplan } from '@/api/generated/sdk.gen';
import type { Preplan } from '@/api/generated/types.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useServices } from '@/hooks/use-services';

import { PreplanFields } from './preplan-fields';
import {
  buildPreplanForm,
  createPreplanResolver,
  type PreplanForm,
  toPreplanPatch,
} from './preplan-form';

interface PreplanEditSheetProps {
  preplan: Preplan;
  onClose: () => void;
}

export function PreplanEditSheet({ preplan, onClose }: PreplanEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const { preplans } = useFeatureStores().map;
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, formState } = useForm<PreplanForm>({
    defaultValues: buildPreplanForm(preplan, ''),
    resolver: createPreplanResolver(t, preplan.kind),
  });
  const save = useMutation({
    mutationFn: (form: PreplanForm) =>
      updatePreplan({
        client: apiClient,
        path: { preplanId: preplan.id },
        body: toPreplanPatch(form),
      }),
    onSuccess: ({ data: saved }) => {
      preplans.update((list) => ({
        preplans: list.preplans.map((item) => (item.id === saved.id ? saved : item)),
      }));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('preplans.editDetails')}
      isDirty={formState.isDirty}
      error={save.error && getErrorMessage(save.error)}
      isSubmitting={save.isPending}
      onSubmit={handleSubmit((form) => save.mutate(form))}
      onClose={onClose}
    >
      <PreplanFields
        control={control}
        kind={preplan.kind === 'plan' ? 'plan' : 'overlay'}
        isNew={false}
      />
    </FormSheet>
  );
}
