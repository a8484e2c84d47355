import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useSessionStore } from '@/hooks/use-session-store';

import { AuthFrame } from './auth-frame';

/** Shown while the keychain cannot be read. The read is also retried when the app resumes. */
export function LockedScreen(): ReactElement {
  const { t } = useTranslation();
  const { restore, signOut } = useSessionStore((state) => state);
  return (
    <AuthFrame title={t('auth.locked.title')} description={t('auth.locked.description')}>
      <Button icon={RotateCw} label={t('common.retry')} onPress={restore} />
      <Button variant="link" label={t('auth.locked.signInAgain')} onPress={signOut} />
    </AuthFrame>
  );
}
