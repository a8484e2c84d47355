import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';

import type { LocalNotification, NotificationChannel, NotificationTarget } from './types';

/** Base names of the files in assets/alerts, which plugins/with-alert-assets.js embeds. */
const SOUND_NAMES: Partial<Record<NotificationChannel, string>> = {
  notice: 'notice',
  alarm: 'alarm',
  emergency: 'emergency',
};

export function buildAndroidChannel(channel: NotificationChannel, name: string): AndroidChannel {
  const isQuiet = channel === 'quiet';
  return {
    id: channel,
    name,
    importance: isQuiet ? AndroidImportance.LOW : AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    vibration: !isQuiet,
    bypassDnd: channel === 'emergency',
    sound: SOUND_NAMES[channel],
  };
}

export function buildNotification(notification: LocalNotification): Notification {
  const { id, channel, title, body, target } = notification;
  const soundName = SOUND_NAMES[channel];
  const hasBanner = channel !== 'quiet';
  return {
    id,
    title,
    body,
    data: { incidentId: target.incidentId, ...(target.tab ? { tab: target.tab } : {}) },
    android: {
      channelId: channel,
      category: AndroidCategory.ALARM,
      smallIcon: 'notification_icon',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      loopSound: channel === 'emergency',
      onlyAlertOnce: true,
      showTimestamp: true,
    },
    ios: {
      ...(soundName ? { sound: `${soundName}.wav` } : {}),
      interruptionLevel: hasBanner ? 'timeSensitive' : 'passive',
      foregroundPresentationOptions: {
        alert: hasBanner,
        banner: hasBanner,
        list: true,
        sound: soundName !== undefined,
        badge: false,
      },
    },
  };
}

export function readTarget(notification: Notification | undefined): NotificationTarget | null {
  const { incidentId, tab } = notification?.data ?? {};
  if (typeof incidentId !== 'string') return null;
  return typeof tab === 'string' ? { incidentId, tab } : { incidentId };
}
