import { createPressEmitter } from '@/adapters/notifications/press-emitter';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationsAdapter,
  NotificationTarget,
} from '@/adapters/notifications/types';

const ANDROID_TRIGGER_LIMIT = 50;

export interface TestNotifications extends NotificationsAdapter {
  permission: NotificationPermission;
  displayed: Map<string, LocalNotification>;
  scheduled: Map<string, LocalNotification & { deviceTime: number }>;
  settingsOpenCount: number;
  /** Simulates a tap. Before the app renders, it simulates a cold start from a notification. */
  press(target: NotificationTarget): void;
}

export function createTestNotifications(): TestNotifications {
  const pressEmitter = createPressEmitter();
  const notifications: TestNotifications = {
    permission: 'granted',
    displayed: new Map(),
    scheduled: new Map(),
    settingsOpenCount: 0,
    press: pressEmitter.emit,
    subscribeToPress: pressEmitter.subscribe,
    createChannels: async () => undefined,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = 'granted';
      return notifications.permission;
    },
    async openPermissionSettings() {
      notifications.settingsOpenCount += 1;
    },
    async display(notification) {
      notifications.displayed.set(notification.id, notification);
    },
    async schedule(notification, deviceTime) {
      const { scheduled } = notifications;
      if (!scheduled.has(notification.id) && scheduled.size >= ANDROID_TRIGGER_LIMIT) {
        throw new Error(`at most ${ANDROID_TRIGGER_LIMIT} triggers can be pending`);
      }
      scheduled.set(notification.id, { ...notification, deviceTime });
    },
    listIds: async () => [...notifications.scheduled.keys(), ...notifications.displayed.keys()],
    async cancel(id) {
      notifications.displayed.delete(id);
      notifications.scheduled.delete(id);
    },
    async cancelAll() {
      notifications.displayed.clear();
      notifications.scheduled.clear();
    },
  };
  return notifications;
}
