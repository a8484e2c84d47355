import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFallback } from '@/components/common/load-fallback';
import { useFeatureStores } from '@/hooks/use-feature-stores';
import { useStoreSelector } from '@/hooks/use-store-selector';

/** Shown while this device holds no scenarios. */
export function ScenariosFallback(): ReactElement {
  const { t } = useTranslation();
  const { scenarios } = useFeatureStores().simulator;
  const isLoading = useStoreSelector(scenarios.store, ({ status }) => status === 'loading');
  return (
    <LoadFallback
      offlineMessage={{
        title: t('simulator.offlineTitle'),
        description: t('simulator.offlineDescription'),
      }}
      errorMessage={
        isLoading
          ? null
          : { title: t('simulator.failedTitle'), description: t('common.errors.server') }
      }
      onRetry={scenarios.refresh}
    />
  );
}
