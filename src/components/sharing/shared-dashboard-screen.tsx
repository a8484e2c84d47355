import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SharedDashboard } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Dashboard } from '@/components/dashboard/dashboard';
import { SkeletonList } from '@/components/ui/skeleton';
import { buildViewerState } from '@/domain/sharing/viewer-state';
import { IncidentSnapshotProvider } from '@/hooks/incident-snapshot-provider';
import { useAdapters } from '@/hooks/use-adapters';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useSharedDashboard } from '@/hooks/use-shared-dashboard';
import { removeOpenedLink, saveOpenedLink } from '@/services/sharing/opened-links';

import { ViewerBanner } from './viewer-banner';

interface SharedDashboardScreenProps {
  token: string;
  onBack: () => void;
}

interface ViewerDashboardProps extends SharedDashboardScreenProps {
  dashboard: SharedDashboard;
}

function ViewerDashboard({ token, dashboard, onBack }: ViewerDashboardProps): ReactElement {
  const { storage } = useAdapters();
  const { incidentId, records, changedAt, departmentName, timezone } = dashboard;
  const state = useMemo(
    () => buildViewerState({ incidentId, records, changedAt }),
    [incidentId, records, changedAt],
  );
  const { type, address, startedAt, closedAt } = state.incident;

  useEffect(() => {
    saveOpenedLink(storage, { token, departmentName, type, address, startedAt });
  }, [storage, token, departmentName, type, address, startedAt]);

  return (
    <IncidentSnapshotProvider state={state}>
      <Dashboard
        mode="shared"
        timezone={timezone}
        onBack={onBack}
        banner={<ViewerBanner dashboard={dashboard} closedAt={closedAt} />}
      />
    </IncidentSnapshotProvider>
  );
}

/** Needs no session. A failed poll keeps the last dashboard on screen, marked with its age. */
export function SharedDashboardScreen({ token, onBack }: SharedDashboardScreenProps): ReactElement {
  const { t } = useTranslation();
  const { storage } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const { data: dashboard, error, errorUpdateCount, refetch } = useSharedDashboard(token);
  const hasEnded = dashboard === null;

  useEffect(() => {
    if (hasEnded) removeOpenedLink(storage, token);
  }, [hasEnded, storage, token]);

  if (dashboard) return <ViewerDashboard token={token} dashboard={dashboard} onBack={onBack} />;
  return (
    <Screen title={t('sharing.viewer.title')} onBack={onBack}>
      {hasEnded && (
        <EmptyState
          icon={Unlink}
          title={t('sharing.viewer.endedTitle')}
          description={t('sharing.viewer.endedDescription')}
        />
      )}
      {!hasEnded && errorUpdateCount === 0 && <SkeletonList />}
      {!hasEnded && errorUpdateCount > 0 && (
        <EmptyState
          isError
          title={t('sharing.viewer.failedTitle')}
          description={error ? getErrorMessage(error) : t('sharing.viewer.retrying')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
    </Screen>
  );
}
