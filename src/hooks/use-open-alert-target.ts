import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { NotificationTarget } from '@/adapters/notifications/types';

/** Returns the function that opens an alert's incident and tab, above the incident list. */
export function useOpenAlertTarget(): (target: NotificationTarget) => void {
  const router = useRouter();
  return useCallback(
    (target) => router.navigate({ pathname: '/incidents/[incidentId]', params: { ...target } }),
    [router],
  );
}
