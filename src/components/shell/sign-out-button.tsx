import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useSessionStore } from '@/hooks/use-session-store';
import { useStoreSelector } from '@/hooks/use-store-selector';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSessionStore((state) => state.signOut);
  const unsentCount = useStoreSelector(
    useDepartmentServices().queue.store,
    (state) => state.pendingCount,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon={LogOut}
        label={t('auth.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('auth.signOut.title')}
        message={t('auth.signOut.message')}
        confirmLabel={t('auth.signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Banner
            tone="warning"
            icon={CloudOff}
            title={t('auth.signOut.unsent', { count: unsentCount })}
            description={t('auth.signOut.unsentDescription')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
