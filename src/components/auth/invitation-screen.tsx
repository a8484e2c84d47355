import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getApiError } from '@/api/errors';
import { zAcceptInvitationRequest } from '@/api/generated/zod.gen';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { PasswordField, TextField } from '@/components/ui/form';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSessionStore } from '@/hooks/use-session-store';

import { AuthFrame } from './auth-frame';

const { code: codeSchema, password: passwordSchema } = zAcceptInvitationRequest.shape;
const schema = z.object({ code: withTrim(codeSchema), password: passwordSchema });

export function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const acceptInvitation = useSessionStore((state) => state.acceptInvitation);
  const lengthRule = t('auth.passwordRule', { min: passwordSchema.minLength });
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: createFormResolver(t, schema, {
      code: t('auth.invitation.codeRequired'),
      password: lengthRule,
    }),
    defaultValues: { code: '', password: '' },
  });
  const submitError = formState.errors.root?.message;

  const submitInvitation = handleSubmit(async (invitation) => {
    try {
      await acceptInvitation(invitation);
    } catch (error) {
      if (getApiError(error)?.code === 'invalidInvitation') {
        setError('code', { message: t('auth.invitation.codeInvalid') });
      } else {
        setError('root', { message: getErrorMessage(error) });
      }
    }
  });

  return (
    <AuthFrame title={t('auth.invitation.title')} description={t('auth.invitation.description')}>
      <TextField
        control={control}
        name="code"
        label={t('auth.invitation.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        onNext={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.invitation.password')}
        hint={lengthRule}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitInvitation()}
      />
      {submitError && <Banner tone="danger" icon={CircleAlert} title={submitError} />}
      <Button
        label={t('auth.invitation.submit')}
        isLoading={formState.isSubmitting}
        className="mt-2"
        onPress={submitInvitation}
      />
      <Button
        variant="link"
        label={t('auth.backToSignIn')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </AuthFrame>
  );
}
