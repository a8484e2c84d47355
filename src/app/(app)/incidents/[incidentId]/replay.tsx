import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IncidentFallback } from '@/components/dashboard/incident-fallback';
import { ReplayScreen } from '@/components/replay/replay-screen';
import { IncidentProvider } from '@/hooks/incident-provider';
import { useGoBack } from '@/hooks/use-go-back';

export default function ReplayRoute(): ReactElement {
  const { incidentId, time } = useLocalSearchParams<{ incidentId: string; time?: string }>();
  const goBack = useGoBack(`/incidents/${incidentId}`);
  return (
    <IncidentProvider
      incidentId={incidentId}
      renderFallback={(props) => <IncidentFallback {...props} onBack={goBack} />}
    >
      <ReplayScreen initialTime={Number(time) || undefined} onBack={goBack} />
    </IncidentProvider>
  );
}
