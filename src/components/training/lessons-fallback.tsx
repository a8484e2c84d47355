import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError } from '@/api/errors';
import { LoadFallback } from '@/components/common/load-fallback';
import { useErrorMessage } from '@/hooks/use-error-message';

interface LessonsFallbackProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown until the lessons have loaded. */
export function LessonsFallback({ error, onRetry }: LessonsFallbackProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isInactive = getApiError(error)?.code === 'subscriptionInactive';
  return (
    <LoadFallback
      offlineMessage={{
        title: t('training.offline.title'),
        description: t('training.offline.description'),
      }}
      errorMessage={
        error && {
          title: t('training.loadFailed'),
          description: isInactive ? t('training.inactive') : getErrorMessage(error),
        }
      }
      onRetry={onRetry}
    />
  );
}
