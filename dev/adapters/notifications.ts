import { createPressEmitter } from '@/adapters/notifications/press-emitter';
import type { LocalNotification, NotificationsAdapter } from '@/adapters/notifications/types';

const DENIED_KEY = 'bugle.dev.notificationsDenied';

/**
 * Shows notifications through the browser's Notification API where the user has allowed it for
 * the preview's address. It never prompts, and reports the permission as granted unless
 * `localStorage` has `bugle.dev.notificationsDenied`.
 */
export function createBrowserNotifications(): NotificationsAdapter {
  const pressEmitter = createPressEmitter();
  const cancellers = new Map<string, () => void>();

  async function cancelNotification(id: string): Promise<void> {
    cancellers.get(id)?.();
    cancellers.delete(id);
  }

  async function displayNotification({
    id,
    channel,
    title,
    body,
    target,
  }: LocalNotification): Promise<void> {
    await cancelNotification(id);
    if (channel === 'quiet' || globalThis.Notification?.permission !== 'granted') return;
    const notification = new Notification(title, { body, tag: id, silent: channel === 'muted' });
    notification.onclick = () => {
      window.focus();
      pressEmitter.emit(target);
    };
    cancellers.set(id, () => notification.close());
  }

  return {
    createChannels: async () => undefined,
    getPermission: async () => (localStorage.getItem(DENIED_KEY) === null ? 'granted' : 'denied'),
    async requestPermission() {
      localStorage.removeItem(DENIED_KEY);
      return 'granted';
    },
    openPermissionSettings: async () => undefined,
    display: displayNotification,
    async schedule(notification, deviceTime) {
      await cancelNotification(notification.id);
      const timeoutId = setTimeout(
        () => void displayNotification(notification),
        deviceTime - Date.now(),
      );
      cancellers.set(notification.id, () => clearTimeout(timeoutId));
    },
    listIds: async () => [...cancellers.keys()],
    cancel: cancelNotification,
    async cancelAll() {
      await Promise.all([...cancellers.keys()].map(cancelNotification));
    },
    subscribeToPress: pressEmitter.subscribe,
  };
}
