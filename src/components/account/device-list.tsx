import { useMutation, useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDevices, revokeDevice, type SignedInDevice } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { formatDateTime } from '@/lib/time';

export const DEVICES_QUERY_KEY = 'devices';

export function DeviceList(): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const { member, department } = useSession();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [revokedDevice, setRevokedDevice] = useState<SignedInDevice | null>(null);
  const query = useQuery({
    queryKey: [DEVICES_QUERY_KEY, member.id],
    queryFn: async () => (await listDevices({ client: apiClient })).data.devices,
    enabled: isOnline,
  });
  const revocation = useMutation({
    mutationFn: (id: string) => revokeDevice({ client: apiClient, path: { id } }),
    onSettled: () => query.refetch(),
  });

  function closeConfirmation(): void {
    setRevokedDevice(null);
    revocation.reset();
  }

  if (!isOnline)
    return <ListRow icon={CloudOff} tone="muted" title={t('settings.needsConnection')} />;
  if (!query.data) {
    return query.isError ? (
      <Banner
        tone="danger"
        title={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    ) : (
      <Skeleton className="m-4 h-8" />
    );
  }

  const getName = ({ name }: SignedInDevice): string =>
    name || t('settings.account.devices.unnamed');
  return (
    <>
      {query.data.map((device, index) => (
        <ListRow
          key={device.id}
          icon={TabletSmartphone}
          title={getName(device)}
          subtitle={
            device.isCurrent
              ? t('settings.account.devices.signedIn', {
                  time: formatDateTime(device.signedInAt, department.timezone),
                })
              : t('settings.account.devices.lastUsed', {
                  time: formatDateTime(device.lastUsedAt, department.timezone),
                })
          }
          hasDivider={index > 0}
          trailing={
            device.isCurrent ? (
              <Badge label={t('settings.account.devices.current')} tone="success" />
            ) : (
              <Button
                label={t('settings.account.devices.signOut')}
                aria-label={t('settings.account.devices.signOutDevice', { name: getName(device) })}
                variant="secondary"
                onPress={() => setRevokedDevice(device)}
              />
            )
          }
        />
      ))}
      {revokedDevice && (
        <ConfirmSheet
          title={t('settings.account.devices.confirmTitle', { name: getName(revokedDevice) })}
          message={t('settings.account.devices.confirmMessage')}
          confirmLabel={t('settings.account.devices.signOut')}
          isDestructive
          isLoading={revocation.isPending}
          error={revocation.error && getErrorMessage(revocation.error)}
          onConfirm={() => revocation.mutate(revokedDevice.id, { onSuccess: closeConfirmation })}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}
