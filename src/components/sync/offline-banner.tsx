import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { IncidentContext } from '@/hooks/incident-context';
import { useDepartmentServices } from '@/hooks/use-department-services';
import { useIsOnline } from '@/hooks/use-is-online';
import { useQueueCounts } from '@/hooks/use-queue-counts';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { joinDetails } from '@/lib/join-details';

function ConnectionBanner(): ReactElement {
  const { t } = useTranslation();
  const { cache, writeAccess } = useDepartmentServices();
  const { pendingCount } = useQueueCounts();
  const incidentId = use(IncidentContext)?.store.getState().incidentId;
  const canWrite = useStoreSelector(writeAccess.store, ({ isUnlocked }) =>
    incidentId ? writeAccess.canWrite(incidentId) : isUnlocked,
  );

  const isIncomplete = incidentId && cache.getSummary(incidentId)?.isComplete === false;
  const details = [
    pendingCount > 0 && t('sync.banner.waiting', { count: pendingCount }),
    isIncomplete && t('sync.banner.incomplete'),
  ];
  return (
    <Banner
      variant="strip"
      tone="warning"
      icon={CloudOff}
      title={t(canWrite ? 'sync.banner.offline' : 'sync.banner.readOnly')}
      description={joinDetails(...details)}
      action={
        canWrite ? undefined : { label: t('sync.banner.workOffline'), onPress: writeAccess.unlock }
      }
    />
  );
}

/** Shows while the server is unreachable, and while writes wait for review. */
export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { reviewCount } = useQueueCounts();

  return (
    <>
      {!isOnline && <ConnectionBanner />}
      {reviewCount > 0 && (
        <Banner
          variant="strip"
          tone="danger"
          icon={TriangleAlert}
          title={t('sync.banner.refused', { count: reviewCount })}
          action={{ label: t('sync.banner.review'), onPress: () => router.push('/review') }}
        />
      )}
    </>
  );
}
