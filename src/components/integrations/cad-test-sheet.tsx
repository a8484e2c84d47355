import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { getApiError } from '@/api/errors';
import { testCad } from '@/api/generated/sdk.gen';
import type { DispatchPreview } from '@/api/generated/types.gen';
import { zCallTypeMapping } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { SettingsGroup } from '@/components/settings/settings-group';
import { Badge } from '@/components/ui/badge';
import { TextField } from '@/components/ui/form';
import { ListRow } from '@/components/ui/list-row';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';

const schema = z.object({ type: withTrim(zCallTypeMapping.shape.callType), callSigns: z.string() });

interface MatchRowProps {
  title: string;
  match: string | null;
  fallback: string;
  hasDivider?: boolean;
}

function MatchRow({ match, fallback, ...rowProps }: MatchRowProps): ReactElement {
  const badge = (
    <Badge
      label={match ?? fallback}
      tone={match === null ? 'warning' : 'success'}
      className="shrink"
    />
  );
  return <ListRow trailing={badge} {...rowProps} />;
}

interface CadTestSheetProps {
  onClose: () => void;
}

export function CadTestSheet({ onClose }: CadTestSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: createFormResolver(t, schema, { type: t('integrations.callTypes.callTypeRequired') }),
    defaultValues: { type: '', callSigns: '' },
  });
  const preview = useMutation({
    async mutationFn({ type, callSigns }: z.infer<typeof schema>): Promise<DispatchPreview> {
      const units = callSigns
        .split(',')
        .flatMap((callSign) => (callSign.trim() === '' ? [] : { callSign }));
      return (await testCad({ client: apiClient, body: { type, units } })).data;
    },
  });

  const runTest = handleSubmit((values) => {
    // The result appears below the fields, where the keyboard would cover it.
    Keyboard.dismiss();
    preview.mutate(values);
  });

  function describeError(error: Error): string {
    const hasInvalidCallSign = getApiError(error)?.status === 400;
    return hasInvalidCallSign ? t('integrations.cadTest.callSignsInvalid') : getErrorMessage(error);
  }

  return (
    <FormSheet
      title={t('integrations.cad.test')}
      subtitle={t('integrations.cadTest.subtitle')}
      submitLabel={t('integrations.cadTest.run')}
      isDirty={formState.isDirty && !preview.isSuccess}
      isSubmitting={preview.isPending}
      error={preview.error && describeError(preview.error)}
      onSubmit={runTest}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="type"
        label={t('integrations.callTypes.callType')}
        placeholder={t('integrations.cadTest.callTypePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => setFocus('callSigns')}
      />
      <TextField
        control={control}
        name="callSigns"
        label={t('integrations.cadTest.callSigns')}
        hint={t('integrations.cadTest.callSignsHint')}
        placeholder={t('integrations.cadTest.callSignsPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => runTest()}
      />
      {preview.data && (
        <SettingsGroup title={t('integrations.cadTest.result')}>
          <MatchRow
            title={t('integrations.callTypes.template')}
            match={preview.data.templateName}
            fallback={t('integrations.callTypes.askCommander')}
          />
          {preview.data.units.map(({ callSign, rosterCallSign }, index) => (
            <MatchRow
              key={index}
              title={callSign}
              match={rosterCallSign}
              fallback={t('integrations.cadTest.mutualAid')}
              hasDivider
            />
          ))}
        </SettingsGroup>
      )}
    </FormSheet>
  );
}
