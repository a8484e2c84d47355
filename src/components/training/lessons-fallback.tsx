import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError } from '@/api/errors';
import { EmptyState } from '@/components/common/empty-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';

interface LessonsFallbackProps {
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for the lessons until they have loaded. */
export function LessonsFallback({ error, onRetry }: LessonsFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const retryAction = { label: t('common.retry'), onPress: onRetry };

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('training.offline.title')}
        description={t('training.offline.description')}
        action={retryAction}
      />
    );
  }
  if (!error) return <SkeletonList />;

  const isInactive = getApiError(error)?.code === 'subscriptionInactive';
  return (
    <EmptyState
      isError
      title={t('training.loadFailed')}
      description={isInactive ? t('training.inactive') : getErrorMessage(error)}
      action={retryAction}
    />
  );
}
