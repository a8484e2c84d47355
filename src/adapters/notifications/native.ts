import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { buildAndroidChannel, buildNotification, readTarget } from './notifee-payloads';
import { createPressEmitter } from './press-emitter';
import type { NotificationChannel, NotificationPermission, NotificationsAdapter } from './types';

const CHANNELS: NotificationChannel[] = ['emergency', 'alarm', 'notice', 'muted', 'quiet'];

const REQUIRED_CHANNELS: NotificationChannel[] = ['emergency', 'alarm'];

function allowsExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function toPermission(settings: NotificationSettings): Promise<NotificationPermission> {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (settings.authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  // Android lets the user turn off one channel while the app's permission stays granted.
  const blockedStates = await Promise.all(
    REQUIRED_CHANNELS.map((id) => notifee.isChannelBlocked(id)),
  );
  if (blockedStates.includes(true)) return 'denied';
  return allowsExactAlarms(settings) ? 'granted' : 'inexact';
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await notifee.getNotificationSettings());
}

/** Call at the entry point: Notifee needs its background handler before the first render. */
export function createNativeNotifications(): NotificationsAdapter {
  const pressEmitter = createPressEmitter();
  // iOS reports the tap that launched the app as an event. Android reports it only when asked,
  // and each time, which would reopen its incident after the next sign-in.
  let shouldReadLaunchPress = Platform.OS === 'android';

  function reportPress(notification: Notification | undefined): void {
    const target = readTarget(notification);
    if (target) pressEmitter.emit(target);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    createChannels: (channelNames) =>
      notifee.createChannels(
        CHANNELS.map((channel) => buildAndroidChannel(channel, channelNames[channel])),
      ),

    getPermission,

    async requestPermission() {
      return toPermission(await notifee.requestPermission());
    },

    async openPermissionSettings() {
      if (Platform.OS === 'ios') return Linking.openSettings();
      if ((await getPermission()) === 'inexact') return notifee.openAlarmPermissionSettings();
      return notifee.openNotificationSettings();
    },

    async display(notification) {
      await notifee.displayNotification(buildNotification(notification));
    },

    async schedule(notification, deviceTime) {
      // Android silently drops an exact alarm that lacks the permission. An inexact one is late.
      // Doze delays every exact type but the alarm clock when alerts are minutes apart.
      const alarmType = allowsExactAlarms(await notifee.getNotificationSettings())
        ? AlarmType.SET_ALARM_CLOCK
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        // iOS truncates to the second, and never fires a trigger that this puts in the past.
        timestamp: Math.ceil(deviceTime / 1000) * 1000,
        alarmManager: { type: alarmType },
      });
    },

    async listIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return [
        ...(await notifee.getTriggerNotificationIds()),
        ...displayed.flatMap(({ id }) => id ?? []),
      ];
    },

    cancel: (id) => notifee.cancelNotification(id),

    cancelAll: () => notifee.cancelAllNotifications(),

    subscribeToPress(listener) {
      if (shouldReadLaunchPress) {
        shouldReadLaunchPress = false;
        void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
      }
      return pressEmitter.subscribe(listener);
    },
  };
}
