import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { getApiError } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { PasswordField, TextField } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSessionStore } from '@/hooks/use-session-store';

import { AuthFrame } from './auth-frame';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { signIn, isExpired } = useSessionStore((state) => ({
    signIn: state.signIn,
    isExpired: state.isExpired,
  }));
  const schema = z.object({
    email: z
      .string()
      .trim()
      .pipe(z.email(t('auth.signIn.emailRequired'))),
    password: z.string().min(1, t('auth.signIn.passwordRequired')),
  });
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitError = formState.errors.root?.message;

  const submitCredentials = handleSubmit(async (credentials) => {
    try {
      await signIn(credentials);
    } catch (error) {
      const isRefused = getApiError(error)?.code === 'invalidCredentials';
      setError('root', {
        message: isRefused ? t('auth.signIn.wrongCredentials') : getErrorMessage(error),
      });
    }
  });

  return (
    <AuthFrame title={t('auth.signIn.title')} description={t('auth.signIn.description')}>
      {isExpired && (
        <Banner
          icon={Info}
          title={t('auth.signIn.expired')}
          description={t('auth.signIn.expiredDescription')}
        />
      )}
      <TextField
        control={control}
        name="email"
        label={t('auth.signIn.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        onNext={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.signIn.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitCredentials()}
      />
      {submitError && <Banner tone="danger" icon={CircleAlert} title={submitError} />}
      <Button
        label={t('auth.signIn.submit')}
        isLoading={formState.isSubmitting}
        className="mt-2"
        onPress={submitCredentials}
      />
      <View className="mt-4 items-center border-t border-outline pt-5">
        <Text variant="detail" tone="muted" className="text-center">
          {t('auth.signIn.invitationPrompt')}
        </Text>
        <Button
          variant="link"
          label={t('auth.signIn.useInvitation')}
          onPress={() => router.navigate('/invitation')}
        />
      </View>
    </AuthFrame>
  );
}
