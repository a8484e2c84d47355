import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getApiError } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { LITERAL_TEXT_STYLE, Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIncidentState } from '@/hooks/use-incident-state';
import { useIsOnline } from '@/hooks/use-is-online';
import type { useSetSharing } from '@/hooks/use-set-sharing';
import { useShareText } from '@/hooks/use-share-text';
import { useSharedIncidents } from '@/hooks/use-shared-incidents';
import { useToastStore } from '@/hooks/use-toast-store';

import { QrCode } from './qr-code';

const TERMS = [
  { key: 'visible', icon: Eye },
  { key: 'hidden', icon: EyeOff },
  { key: 'lifetime', icon: Timer },
] as const;

interface ShareSheetProps {
  sharing: ReturnType<typeof useSetSharing>;
  canChange: boolean;
  onClose: () => void;
}

export function ShareSheet({ sharing, canChange, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const showToast = useToastStore((state) => state.showToast);
  const incident = useIncidentState((state) => state.incident);
  const links = useSharedIncidents(isOnline);
  const url = links.data?.find(({ incidentId }) => incidentId === incident.id)?.url;
  const isShared = links.data ? url !== undefined : incident.isShared;
  const isLoading = links.isLoading || sharing.isPending;
  const error = sharing.error ?? links.error;
  const failedChange = sharing.variables ? 'start' : 'stop';

  function sendLink(): void {
    shareText(t('sharing.sheet.message', { name: incident.address || incident.type, url }));
  }

  function stopSharing(): void {
    sharing.mutate(false, {
      onSuccess: () => {
        onClose();
        showToast({ message: t('sharing.stopped') });
      },
    });
  }

  const changeProps = { isDisabled: !isOnline || !canChange, isLoading, className: 'flex-1' };
  return (
    <Sheet
      title={t('sharing.sheet.title')}
      subtitle={t('sharing.sheet.subtitle')}
      onClose={onClose}
      footer={
        isShared ? (
          <>
            <Button
              {...changeProps}
              label={t('sharing.sheet.stop')}
              variant="destructive"
              onPress={stopSharing}
            />
            <Button
              label={t('sharing.sheet.send')}
              icon={Share}
              isDisabled={!url}
              className="flex-1"
              onPress={sendLink}
            />
          </>
        ) : (
          <Button
            {...changeProps}
            label={t('sharing.sheet.start')}
            onPress={() => sharing.mutate(true)}
          />
        )
      }
    >
      {!isOnline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('sharing.offline.title')}
          description={t('sharing.offline.description')}
        />
      )}
      {!canChange && <Banner icon={Lock} title={t('sharing.notAllowed')} />}
      {isOnline && error && (
        <Banner
          tone="danger"
          title={t(`sharing.failed.${sharing.error ? failedChange : 'load'}`)}
          description={
            getApiError(error)?.status === 404 ? t('sharing.notUploaded') : getErrorMessage(error)
          }
        />
      )}
      {url ? (
        <View className="items-center gap-2">
          <QrCode text={url} label={t('sharing.sheet.qrCode')} />
          <Text className="text-center font-semibold">{t('sharing.sheet.scan')}</Text>
          <Text
            selectable
            variant="caption"
            tone="muted"
            className="max-w-full text-center"
            style={LITERAL_TEXT_STYLE}
          >
            {url}
          </Text>
        </View>
      ) : (
        isLoading && <Skeleton className="mb-14 h-[218px] w-[218px] self-center rounded-card" />
      )}
      <View className="gap-2.5">
        {TERMS.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3">
            <Icon as={icon} tone="muted" />
            <Text variant="detail" tone="muted" className="flex-1">
              {t(`sharing.sheet.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
