/**
 * How a notification presents itself. The first three play the tone of the same name. `muted`
 * shows a banner without sound, and `quiet` only adds a row to the notification list.
 */
export type NotificationChannel = 'notice' | 'alarm' | 'emergency' | 'muted' | 'quiet';

/** The screen that a tap on the notification opens. */
export interface NotificationTarget {
  incidentId: string;
  tab?: string;
}

export interface LocalNotification {
  /** A second notification with the same `id` replaces the first. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** `inexact`: notifications are allowed, but Android's exact-alarm permission is not. */
export type NotificationPermission = 'granted' | 'inexact' | 'denied' | 'undetermined';

export interface NotificationsAdapter {
  /** Call before `display` or `schedule`. Android's settings show `channelNames`. */
  createChannels(channelNames: Record<NotificationChannel, string>): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the system page on which the missing permission is granted. */
  openPermissionSettings(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** `deviceTime` is a future time in epoch milliseconds on the uncorrected device clock. */
  schedule(notification: LocalNotification, deviceTime: number): Promise<void>;
  /** Lists the ids of the scheduled and the displayed notifications. */
  listIds(): Promise<string[]>;
  /** Removes the notification, whether scheduled or displayed. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** A tap that preceded the subscription, such as the one that launched the app, is replayed. */
  subscribeToPress(listener: (target: NotificationTarget) => void): () => void;
}
