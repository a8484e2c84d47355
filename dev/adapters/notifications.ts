import { createPressEmitter } from '@/adapters/notifications/press-emitter';
import type { LocalNotification, NotificationsAdapter } from '@/adapters/notifications/types';

/**
 * Shows notifications through the browser's Notification API where the user has allowed it for
 * the preview's address. It never prompts, and always reports the permission as granted.
 */
export function createBrowserNotifications(): NotificationsAdapter {
  const pressEmitter = createPressEmitter();
  const cancellers = new Map<string, () => void>();

  async function cancel(id: string): Promise<void> {
    cancellers.get(id)?.();
    cancellers.delete(id);
  }

  async function display({ id, channel, title, body, target }: LocalNotification): Promise<void> {
    await cancel(id);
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
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    openPermissionSettings: async () => undefined,
    display,
    async schedule(notification, deviceTime) {
      await cancel(notification.id);
      const timeoutId = setTimeout(() => void display(notification), deviceTime - Date.now());
      cancellers.set(notification.id, () => clearTimeout(timeoutId));
    },
    listIds: async () => [...cancellers.keys()],
    cancel,
    async cancelAll() {
      await Promise.all([...cancellers.keys()].map(cancel));
    },
    subscribeToPress: pressEmitter.subscribe,
  };
}
