import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { CachedResource } from '@/services/resources/cached-resource';

interface ResourceFallbackProps<Data> {
  resource: CachedResource<Data>;
  errorTitle: string;
  /** Shown when the resource has loaded and there is nothing to list. */
  children: ReactElement;
}

export function ResourceFallback<Data>({
  resource,
  errorTitle,
  children,
}: ResourceFallbackProps<Data>): ReactElement {
  const { t } = useTranslation();
  const status = useStoreSelector(resource.store, (state) => state.status);
  if (status === 'ready') return children;
  if (status === 'loading') return <SkeletonList />;
  return (
    <EmptyState
      isError
      title={errorTitle}
      description={t('common.errors.unreachable')}
      action={{ label: t('common.retry'), onPress: resource.refresh }}
    />
  );
}
