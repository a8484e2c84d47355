import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import { OfflineItemList } from './offline-item-list';

/** The sidebar's summary of what the device holds. It opens the Offline map settings. */
export function ReadyForOffline(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      className="gap-2 rounded-card bg-surface-raised p-3.5"
      onPress={() => router.navigate('/settings/offline-map')}
    >
      <Text variant="label" tone="muted">
        {t('map.offline.ready')}
      </Text>
      <OfflineItemList />
    </Pressable>
  );
}
