import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAlerts } from '@/hooks/use-alerts';
import { useIncidentState } from '@/hooks/use-incident-state';

/** Tells the alerts which incident is on screen, for as long as its dashboard has the focus. */
export function OpenIncidentTracker(): null {
  const incidentId = useIncidentState((state) => state.incidentId);
  const trackOpenIncident = useAlerts((state) => state.trackOpenIncident);
  useFocusEffect(useCallback(() => trackOpenIncident(incidentId), [incidentId, trackOpenIncident]));
  return null;
}
