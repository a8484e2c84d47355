import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useOpenAlertTarget } from '@/hooks/use-open-alert-target';

/**
 * Opens the incident of a tapped notification. It mounts with the signed-in navigator, so the tap
 * that launched the app waits until there is a session and somewhere to navigate.
 */
export function NotificationRouter(): null {
  const { notifications } = useAdapters();
  const openTarget = useOpenAlertTarget();
  useEffect(() => notifications.subscribeToPress(openTarget), [notifications, openTarget]);
  return null;
}
