import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IncidentFallback } from '@/components/dashboard/incident-fallback';
import { DebriefScreen } from '@/components/simulator/debrief-screen';
import { IncidentProvider } from '@/hooks/incident-provider';
import { useGoBack } from '@/hooks/use-go-back';

export default function DebriefRoute(): ReactElement {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  const goBack = useGoBack('/simulator');
  return (
    <IncidentProvider
      incidentId={incidentId}
      renderFallback={(props) => <IncidentFallback {...props} onBack={goBack} />}
    >
      <DebriefScreen onBack={goBack} />
    </IncidentProvider>
  );
}
