import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Dashboard } from '@/components/dashboard/dashboard';
import { IncidentFallback } from '@/components/dashboard/incident-fallback';
import { IncidentProvider } from '@/hooks/incident-provider';
import { useGoBack } from '@/hooks/use-go-back';
import { useSession } from '@/hooks/use-session';

export default function IncidentRoute(): ReactElement {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  const { timezone } = useSession().department;
  const goBack = useGoBack('/');

  return (
    <IncidentProvider
      incidentId={incidentId}
      renderFallback={(props) => <IncidentFallback {...props} onBack={goBack} />}
    >
      <Dashboard timezone={timezone} onBack={goBack} />
    </IncidentProvider>
  );
}
