import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { deleteCallType, mapCallType } from '@/api/generated/sdk.gen';
import type { CallTypeMapping } from '@/api/generated/types.gen';
import { zCallTypeMapping } from '@/api/generated/zod.gen';
import { useActiveTemplates } from '@/components/incidents/use-active-templates';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { ChoiceField, TextField } from '@/components/ui/form';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';

import { useRefreshIntegrations } from './use-integrations';

const schema = zCallTypeMapping.extend({ callType: withTrim(zCallTypeMapping.shape.callType) });

interface CallTypeSheetProps {
  /** Absent when adding a call type. */
  mapping?: CallTypeMapping;
  onClose: () => void;
}

export function CallTypeSheet({ mapping, onClose }: CallTypeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient: client } = useServices();
  const getErrorMessage = useErrorMessage();
  const templates = useActiveTemplates();
  const refreshIntegrations = useRefreshIntegrations();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(t, schema, {
      callType: t('integrations.callTypes.callTypeRequired'),
    }),
    defaultValues: mapping ?? { callType: '', templateId: null },
  });
  const change = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    onSuccess: () => refreshIntegrations().then(onClose),
  });

  return (
    <FormSheet
      title={mapping?.callType ?? t('integrations.callTypes.add')}
      isDirty={formState.isDirty}
      isSubmitting={change.isPending}
      error={change.error && getErrorMessage(change.error)}
      secondaryAction={
        mapping && {
          label: t('common.remove'),
          onPress: () =>
            change.mutate(() => deleteCallType({ client, query: { callType: mapping.callType } })),
        }
      }
      onSubmit={handleSubmit((body) => change.mutate(() => mapCallType({ client, body })))}
      onClose={onClose}
    >
      {!mapping && (
        <TextField
          control={control}
          name="callType"
          label={t('integrations.callTypes.callType')}
          hint={t('integrations.callTypes.callTypeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
        />
      )}
      <ChoiceField
        control={control}
        name="templateId"
        label={t('integrations.callTypes.template')}
        options={[
          { value: null, label: t('integrations.callTypes.askCommander') },
          ...templates.map(({ id, incidentType }) => ({ value: id, label: incidentType })),
        ]}
      />
    </FormSheet>
  );
}
