import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSessionStore } from '@/hooks/use-session-store';

import { AuthFrame } from './auth-frame';

export function InactiveScreen(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { restore, signOut, session } = useSessionStore((state) => state);
  const check = useMutation({ mutationFn: () => restore(), networkMode: 'always' });

  return (
    <AuthFrame
      title={t('auth.inactive.title')}
      description={t('auth.inactive.description', { department: session?.department.name })}
    >
      {check.isSuccess && (
        <Banner tone="warning" icon={CircleAlert} title={t('auth.inactive.stillInactive')} />
      )}
      {check.isError && (
        <Banner tone="danger" icon={CircleAlert} title={getErrorMessage(check.error)} />
      )}
      <Button
        icon={RotateCw}
        label={t('auth.inactive.checkAgain')}
        isLoading={check.isPending}
        onPress={() => check.mutate()}
      />
      <Button variant="link" label={t('auth.backToSignIn')} onPress={signOut} />
    </AuthFrame>
  );
}
