import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStoreSelector } from '@/hooks/use-store-selector';

/** Shown while this device holds no scenarios. */
export function ScenariosFallback(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { scenarios } = useFeatureStores().simulator;
  const isLoading = useStoreSelector(scenarios.store, ({ status }) => status === 'loading');
  const action = { label: t('common.retry'), onPress: scenarios.refresh };

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('simulator.offlineTitle')}
        description={t('simulator.offlineDescription')}
        action={action}
      />
    );
  }
  return isLoading ? (
    <SkeletonList />
  ) : (
    <EmptyState isError title={t('simulator.failedTitle')} action={action} />
  );
}
