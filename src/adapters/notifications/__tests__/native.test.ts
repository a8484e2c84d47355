import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import type * as NativeNotifications from '../native';
import type { LocalNotification, NotificationsAdapter } from '../types';

const AUTHORIZED = 1;
const PRESS_EVENT_TYPE = 1;
const ALARM_TYPES = { inexactWhileIdle: 1, alarmClock: 4 };
const NOTIFICATION: LocalNotification = {
  id: 'par',
  channel: 'alarm',
  title: 'PAR is due',
  body: '418 Alder Street',
  target: { incidentId: 'incident', tab: 'par' },
};

// Only the native side is replaced, so Notifee's own validation checks every payload.
const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn(async (_channels: unknown) => undefined),
  displayNotification: jest.fn(async (_notification: unknown) => undefined),
  createTriggerNotification: jest.fn(
    async (_notification: unknown, _trigger: unknown) => undefined,
  ),
  getNotificationSettings: jest.fn(),
  getInitialNotification: jest.fn(),
  isChannelBlocked: jest.fn(),
  getTriggerNotificationIds: jest.fn(async () => ['scheduled']),
  getDisplayedNotifications: jest.fn(async () => [{ id: 'displayed' }]),
  openAlarmPermissionSettings: jest.fn(),
  openNotificationSettings: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;
// Notifee reads its native module on import.
const { createNativeNotifications } = jest.requireActual<typeof NativeNotifications>('../native');

const isAndroid = Platform.OS === 'android';
let notifications: NotificationsAdapter;

function setSettings(authorizationStatus: number, alarm: number): void {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
    ios: {},
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setSettings(AUTHORIZED, 1);
  nativeModule.isChannelBlocked.mockResolvedValue(false);
  nativeModule.getInitialNotification.mockResolvedValue(null);
  notifications = createNativeNotifications();
});

it('displays a notification with its target and tone', async () => {
  await notifications.display(NOTIFICATION);
  expect(nativeModule.displayNotification.mock.lastCall?.[0]).toMatchObject({
    data: { incidentId: 'incident', tab: 'par' },
    ...(isAndroid
      ? { android: { channelId: 'alarm', pressAction: { id: 'default' } } }
      : { ios: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' } }),
  });
});

it('schedules a trigger on the next whole second', async () => {
  const timestamp = Date.parse('2100-01-01T00:00:00Z');
  await notifications.schedule(NOTIFICATION, timestamp - 400);
  expect(nativeModule.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({ timestamp });
});

it('lists scheduled and displayed notifications', async () => {
  expect(await notifications.listIds()).toEqual(['scheduled', 'displayed']);
});

it('reports a refused notification permission', async () => {
  setSettings(0, 1);
  expect(await notifications.getPermission()).toBe('denied');
});

it("opens the system's notification settings", async () => {
  setSettings(0, 1);
  await notifications.openPermissionSettings();
  expect(
    isAndroid ? nativeModule.openNotificationSettings : Linking.openSettings,
  ).toHaveBeenCalled();
});

it('replays a tap that preceded the subscription', () => {
  const detail = { notification: { data: { incidentId: 'incident', tab: 'par' } } };
  DeviceEventEmitter.emit('app.notifee.notification-event', { type: PRESS_EVENT_TYPE, detail });
  const listener = jest.fn();
  notifications.subscribeToPress(listener);
  expect(listener.mock.calls).toEqual([[{ incidentId: 'incident', tab: 'par' }]]);
});

if (isAndroid) {
  describe('on Android', () => {
    it('creates a channel for each tone and two without sound', async () => {
      await notifications.createChannels({
        emergency: 'A',
        alarm: 'B',
        notice: 'C',
        muted: 'D',
        quiet: 'E',
      });
      expect(nativeModule.createChannels.mock.lastCall?.[0]).toMatchObject([
        { id: 'emergency', sound: 'emergency', bypassDnd: true },
        { id: 'alarm', sound: 'alarm' },
        { id: 'notice', sound: 'notice' },
        expect.not.objectContaining({ sound: expect.anything() }),
        expect.not.objectContaining({ sound: expect.anything() }),
      ]);
    });

    it('schedules an alarm that Doze does not delay', async () => {
      await notifications.schedule(NOTIFICATION, Date.now() + 600_000);
      expect(nativeModule.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
        alarmManager: { type: ALARM_TYPES.alarmClock },
      });
    });

    it('falls back to an inexact alarm without the exact-alarm permission', async () => {
      setSettings(AUTHORIZED, 0);
      await notifications.schedule(NOTIFICATION, Date.now() + 600_000);
      expect(nativeModule.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
        alarmManager: { type: ALARM_TYPES.inexactWhileIdle },
      });
    });

    it('reports the permission as denied when the alarm channel is turned off', async () => {
      nativeModule.isChannelBlocked.mockImplementation(async (id) => id === 'alarm');
      expect(await notifications.getPermission()).toBe('denied');
    });

    it('opens Alarms & reminders when only that permission is missing', async () => {
      setSettings(AUTHORIZED, 0);
      await notifications.openPermissionSettings();
      expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalled();
    });

    it('reports the tap that launched the app', async () => {
      nativeModule.getInitialNotification.mockResolvedValue({
        notification: { data: { incidentId: 'incident' } },
      });
      const target = await new Promise((resolve) => notifications.subscribeToPress(resolve));
      expect(target).toEqual({ incidentId: 'incident' });
    });

    it('does not report that tap again to the next subscriber', async () => {
      nativeModule.getInitialNotification.mockResolvedValue({
        notification: { data: { incidentId: 'incident' } },
      });
      await new Promise((resolve) => notifications.subscribeToPress(resolve));
      const listener = jest.fn();
      notifications.subscribeToPress(listener);
      await new Promise(setImmediate);
      expect(listener).not.toHaveBeenCalled();
    });
  });
}
