import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getApiError } from '@/api/errors';
import { changePassword } from '@/api/generated';
import { zPasswordChange } from '@/api/generated/zod.gen';
import { FormSheet } from '@/components/settings/form-sheet';
import { createFormResolver } from '@/components/settings/form-validation';
import { PasswordField } from '@/components/ui/form';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServices } from '@/hooks/use-services';
import { useToastStore } from '@/hooks/use-toast-store';

import { DEVICES_QUERY_KEY } from './device-list';

const schema = zPasswordChange
  .extend({ confirmation: z.string() })
  .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
    path: ['confirmation'],
  });

interface PasswordSheetProps {
  onClose: () => void;
}

export function PasswordSheet({ onClose }: PasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const showToast = useToastStore((store) => store.showToast);
  const lengthRule = t('auth.passwordRule', {
    min: zPasswordChange.shape.newPassword.minLength,
  });
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: createFormResolver(t, schema, {
      currentPassword: t('settings.account.password.currentRequired'),
      newPassword: lengthRule,
      confirmation: t('settings.account.password.mismatch'),
    }),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });

  const savePassword = handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await changePassword({ client: apiClient, body: { currentPassword, newPassword } });
    } catch (error) {
      if (getApiError(error)?.code === 'wrongPassword') {
        setError('currentPassword', { message: t('settings.account.password.currentWrong') });
      } else {
        setError('root', { message: getErrorMessage(error) });
      }
      return;
    }
    void queryClient.invalidateQueries({ queryKey: [DEVICES_QUERY_KEY] });
    showToast({ message: t('settings.account.password.changed') });
    onClose();
  });

  return (
    <FormSheet
      title={t('settings.account.password.change')}
      size="sm"
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      error={formState.errors.root?.message}
      onSubmit={savePassword}
      onClose={onClose}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('settings.account.password.current')}
        autoComplete="current-password"
        autoFocus
        onNext={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('settings.account.password.new')}
        hint={lengthRule}
        autoComplete="new-password"
        onNext={() => setFocus('confirmation')}
      />
      <PasswordField
        control={control}
        name="confirmation"
        label={t('settings.account.password.confirmation')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => savePassword()}
      />
    </FormSheet>
  );
}
