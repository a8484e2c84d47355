import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useIsOnline } from '@/hooks/use-is-online';
import { useQueueCounts } from '@/hooks/use-queue-counts';
import { useStoreSelector } from '@/hooks/use-store-selector';

const APPEARANCES = {
  synced: { icon: CloudCheck, tone: 'muted' },
  syncing: { icon: CloudUpload, tone: 'muted' },
  offline: { icon: CloudOff, tone: 'warning' },
  refused: { icon: TriangleAlert, tone: 'danger' },
} as const;

function useSyncStatus(): keyof typeof APPEARANCES {
  const isOnline = useIsOnline();
  const { pendingCount, reviewCount } = useQueueCounts();
  const isInSync = useStoreSelector(useDepartmentServices().sync.store, (state) => state.isInSync);
  if (!isOnline) return 'offline';
  if (reviewCount > 0) return 'refused';
  return isInSync && pendingCount === 0 ? 'synced' : 'syncing';
}

export function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { icon, tone } = APPEARANCES[status];
  // The minimum width keeps neighbors still as the label changes with every write.
  return (
    <View className="min-w-20 flex-row items-center gap-1.5">
      <Icon as={icon} size={16} tone={tone} />
      <Text variant="detail" tone={tone}>
        {t(`sync.status.${status}`)}
      </Text>
    </View>
  );
}
