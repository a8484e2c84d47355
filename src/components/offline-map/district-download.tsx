import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useIsOnline } from '@/hooks/use-is-online';
import { useDistrict } from '@/hooks/use-map-data';
import { useSession } from '@/hooks/use-session';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useToastStore } from '@/hooks/use-toast-store';
import { getSizeMiles } from '@/lib/geo/distance';

export function DistrictDownload(): ReactElement {
  const { t } = useTranslation();
  const { member, mapboxAccessToken } = useSession();
  const isOnline = useIsOnline();
  const district = useDistrict();
  const showToast = useToastStore((state) => state.showToast);
  const getErrorMessage = useErrorMessage();
  const tiles = useStoreSelector(useFeatureStores().map.tiles, (state) => state);
  const { districtStatus: status, districtProgress: progress } = tiles;

  if (!mapboxAccessToken) return <Text tone="muted">{t('map.offline.blocked.noToken')}</Text>;
  if (member.role === 'member') {
    return (
      <Text tone="muted">
        {t(status === 'stored' ? 'map.offline.status.stored' : 'map.offline.blocked.role')}
      </Text>
    );
  }
  if (!district) return <Text tone="muted">{t('map.offline.blocked.noData')}</Text>;

  function removeDownload(): void {
    tiles
      .deleteDistrict()
      .catch((error: unknown) => showToast({ message: getErrorMessage(error), tone: 'danger' }));
  }

  return (
    <>
      <Text tone={status === 'failed' ? 'danger' : 'default'} isTabular={status === 'downloading'}>
        {t(`map.offline.status.${status}`, {
          ...getSizeMiles(district.bounds),
          percent: Math.round(progress * 100),
        })}
      </Text>
      {status === 'downloading' ? (
        <ProgressBar label={t('map.offline.progress')} value={progress} />
      ) : (
        <View className="flex-row flex-wrap gap-3">
          <Button
            icon={Download}
            label={t(status === 'stored' ? 'map.offline.update' : 'map.offline.download')}
            variant={status === 'stored' ? 'secondary' : 'primary'}
            isDisabled={!isOnline}
            onPress={() => void tiles.downloadDistrict(district.bounds)}
          />
          {status === 'stored' && (
            <Button
              variant="destructive"
              label={t('map.offline.remove')}
              onPress={removeDownload}
            />
          )}
        </View>
      )}
      {!isOnline && (
        <Text variant="detail" tone="warning">
          {t('map.offline.blocked.offline')}
        </Text>
      )}
    </>
  );
}
