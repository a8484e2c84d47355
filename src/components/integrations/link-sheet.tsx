import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { getApiError } from '@/api/errors';
import { linkCad, linkEoc } from '@/api/generated/sdk.gen';
import type { Integration, IntegrationKind } from '@/api/generated/types.gen';
import { zCadLink, zEocLink } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/form';
import { useAdapters } from '@/hooks/use-adapters';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';
import { useShareText } from '@/hooks/use-share-text';
import { useToastStore } from '@/hooks/use-toast-store';

import { useRefreshIntegrations } from './use-integrations';

const SCHEMAS = {
  cad: z.object({ key: withTrim(zCadLink.shape.key), url: z.string() }),
  eoc: z.object({ key: withTrim(zEocLink.shape.key), url: withTrim(zEocLink.shape.url) }),
};
const VERBATIM_INPUT = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

interface LinkSheetProps {
  kind: IntegrationKind;
  integration: Integration | null;
  /** Where the other system posts to this server. */
  incomingUrl: string;
  onClose: () => void;
}

/** The key lives only in this form's state: it is sent directly, never queued or cached. */
export function LinkSheet({
  kind,
  integration,
  incomingUrl,
  onClose,
}: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useAdapters();
  const { apiClient: client } = useServices();
  const getErrorMessage = useErrorMessage();
  const refreshIntegrations = useRefreshIntegrations();
  const shareText = useShareText();
  const showToast = useToastStore((state) => state.showToast);
  const { control, handleSubmit, setError, setFocus, setValue, formState } = useForm({
    resolver: createFormResolver<{ key: string; url: string }, { key: string; url: string }>(
      t,
      SCHEMAS[kind],
      {
        key: t('integrations.form.keyInvalid'),
        url: t('integrations.form.urlInvalid'),
      },
    ),
    defaultValues: { key: '', url: integration?.url ?? '' },
  });
  const typedKey = useWatch({ control, name: 'key' }).trim();

  const saveLink = handleSubmit(async ({ key, url }) => {
    try {
      await (kind === 'cad'
        ? linkCad({ client, body: { key } })
        : linkEoc({ client, body: { key, url } }));
      await refreshIntegrations();
      showToast({ message: t(`integrations.${kind}.saved`) });
      onClose();
    } catch (error) {
      if (kind === 'eoc' && getApiError(error)?.status === 400) {
        setError('url', { message: t('integrations.errors.addressNotAllowed') });
      } else setError('root', { message: getErrorMessage(error) });
    }
  });

  function generateKey(): void {
    setValue('key', ids.createId().replaceAll('-', ''), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormSheet
      title={t(integration ? `integrations.${kind}.replaceKey` : `integrations.${kind}.link`)}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      error={formState.errors.root?.message}
      onSubmit={saveLink}
      onClose={onClose}
    >
      {integration && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t(`integrations.${kind}.replaceWarning`)}
        />
      )}
      {kind === 'eoc' && (
        <TextField
          control={control}
          name="url"
          label={t('integrations.form.url')}
          hint={t('integrations.form.urlHint')}
          keyboardType="url"
          onNext={() => setFocus('key')}
          {...VERBATIM_INPUT}
        />
      )}
      <TextField
        control={control}
        name="key"
        label={t('integrations.form.key')}
        hint={t(`integrations.${kind}.keyHint`)}
        {...VERBATIM_INPUT}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('integrations.form.generate')}
          icon={KeyRound}
          variant="outline"
          className="grow"
          onPress={generateKey}
        />
        <Button
          label={t('integrations.form.share')}
          icon={Share}
          variant="outline"
          isDisabled={typedKey === ''}
          className="grow"
          onPress={() =>
            shareText(t(`integrations.${kind}.shareMessage`, { url: incomingUrl, key: typedKey }))
          }
        />
      </View>
    </FormSheet>
  );
}
