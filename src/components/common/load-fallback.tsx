import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/use-is-online';

import { EmptyState } from './empty-state';

interface Message {
  title: string;
  description: string;
}

interface LoadFallbackProps {
  offlineMessage: Message;
  /** Null while the request is pending. */
  errorMessage: Message | null;
  onRetry: () => unknown;
}

/** Replaces content that has not loaded from the server: offline, failed or still loading. */
export function LoadFallback({
  offlineMessage,
  errorMessage,
  onRetry,
}: LoadFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = { label: t('common.retry'), icon: RotateCw, onPress: () => void onRetry() };

  if (!isOnline) return <EmptyState icon={CloudOff} action={action} {...offlineMessage} />;
  return errorMessage ? <EmptyState isError action={action} {...errorMessage} /> : <SkeletonList />;
}
