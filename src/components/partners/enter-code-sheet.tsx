import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getApiError } from '@/api/errors';
import { requestPartnership } from '@/api/generated';
import { zPartnerRequest } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { TextField } from '@/components/ui/form';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';

const MESSAGE_KEYS_BY_CODE: Partial<Record<string, ParseKeys>> = {
  invalidPartnerCode: 'inventory.partners.errors.invalidCode',
  ownPartnerCode: 'inventory.partners.errors.ownCode',
  alreadyPartner: 'inventory.partners.errors.alreadyPartner',
};

const schema = z.object({ code: withTrim(zPartnerRequest.shape.code) });

interface EnterCodeSheetProps {
  onClose: () => void;
}

export function EnterCodeSheet({ onClose }: EnterCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(t, schema, { code: t('inventory.partners.errors.codeRequired') }),
    defaultValues: { code: '' },
  });

  const sendRequest = handleSubmit(async (body) => {
    try {
      await requestPartnership({ client: apiClient, body });
      onClose();
    } catch (error) {
      const messageKey = MESSAGE_KEYS_BY_CODE[getApiError(error)?.code ?? ''];
      setError('code', { message: messageKey ? t(messageKey) : getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      title={t('inventory.partners.enterCode')}
      size="sm"
      submitLabel={t('inventory.partners.sendRequest')}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={sendRequest}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="code"
        label={t('inventory.partners.code')}
        hint={t('inventory.partners.codeFieldHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => sendRequest()}
      />
    </FormSheet>
  );
}
