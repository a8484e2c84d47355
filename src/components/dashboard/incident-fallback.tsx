import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SkeletonList } from '@/components/ui/skeleton';

const ICONS = { offline: CloudOff, notFound: SearchX, error: undefined };

interface IncidentFallbackProps {
  status: 'loading' | keyof typeof ICONS;
  retry: () => void;
  onBack: () => void;
}

/** Stands in for the dashboard while the device does not hold the incident. */
export function IncidentFallback({ status, retry, onBack }: IncidentFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingBottom: bottom }}>
      <IconButton icon={ChevronLeft} label={t('common.back')} className="m-1.5" onPress={onBack} />
      {status === 'loading' ? (
        <View className="px-4">
          <SkeletonList />
        </View>
      ) : (
        <EmptyState
          icon={ICONS[status]}
          isError={status === 'error'}
          title={t(`dashboard.fallback.${status}.title`)}
          description={t(`dashboard.fallback.${status}.description`)}
          action={
            status === 'notFound'
              ? { label: t('dashboard.fallback.showIncidents'), onPress: onBack }
              : { label: t('common.retry'), onPress: retry }
          }
        />
      )}
    </View>
  );
}
