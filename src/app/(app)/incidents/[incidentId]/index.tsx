import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Dashboard } from '@/components/dashboard/dashboard';
import { IncidentFallback } from '@/components/dashboard/incident-fallback';
import { IncidentProvider } from '@/hooks/incident-provider';
import { useSession } from '@/hooks/use-session';

export default function IncidentRoute(): ReactElement {
  const router = useRouter();
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  const { timezone } = useSession().department;
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

  return (
    <IncidentProvider
      incidentId={incidentId}
      renderFallback={(props) => <IncidentFallback {...props} onBack={goBack} />}
    >
      <Dashboard timezone={timezone} onBack={goBack} />
    </IncidentProvider>
  );
}
