import type { HapticsAdapter } from '@/adapters/haptics/types';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationsAdapter,
} from '@/adapters/notifications/types';
import type { SoundAdapter } from '@/adapters/sound/types';

import { createNotificationQueue } from './notification-queue';
import { createTriggerSchedule } from './trigger-schedule';
import type { Alert, AlertConditions } from './types';

/** The foreground app withdraws a trigger this long before it fires, and delivers it itself. */
const HANDOVER_INTERVAL_MS = 2500;
/** A notice that is older than this when the device learns of it is not delivered. */
const NOTICE_EXPIRY_MS = 60_000;

interface AlertSchedulerDependencies {
  notifications: NotificationsAdapter;
  sound: SoundAdapter;
  haptics: HapticsAdapter;
  channelNames: Record<NotificationChannel, string>;
}

export interface AlertScheduler {
  /**
   * Takes every alert whose cause holds. Delivers each due one once, schedules the upcoming ones
   * with the system, and withdraws those that an earlier call had and this one lacks.
   */
  update(alerts: readonly Alert[], conditions: AlertConditions): void;
  /** Makes the next `update` schedule every trigger again, as needed after a permission change. */
  invalidateTriggers(): void;
  /**
   * Withdraws what an earlier run of the app left with the system and the latest `update` lacks.
   * The rest must stay, because Android starts the app in the background when a trigger fires.
   */
  cancelStale(): void;
  cancelAll(): void;
}

function isAudible(alert: Alert, { isSoundEnabled }: AlertConditions): boolean {
  return isSoundEnabled || alert.isMandatory;
}

function getBackgroundChannel(alert: Alert, conditions: AlertConditions): NotificationChannel {
  return isAudible(alert, conditions) ? alert.level : 'muted';
}

function getDisplayChannel(alert: Alert, conditions: AlertConditions): NotificationChannel {
  if (!conditions.isForeground) return getBackgroundChannel(alert, conditions);
  // The app plays the tone itself. Over a dashboard, a system banner would cover Mayday.
  return alert.target.incidentId === conditions.openIncidentId ? 'quiet' : 'muted';
}

function toNotification(alert: Alert, channel: NotificationChannel): LocalNotification {
  const { id, title, body, target } = alert;
  return { id, channel, title, body, target };
}

function reportPlaybackError(error: unknown): void {
  console.warn('Alert tone playback failed', error);
}

export function createAlertScheduler({
  notifications,
  sound,
  haptics,
  channelNames,
}: AlertSchedulerDependencies): AlertScheduler {
  const enqueue = createNotificationQueue();
  const triggerSchedule = createTriggerSchedule(notifications, enqueue);
  let deliveredIds = new Set<string>();
  let currentIds = new Set<string>();
  let isLooping = false;
  let hasLoopFailed = false;

  enqueue(() => notifications.createChannels(channelNames));

  function setLooping(shouldLoop: boolean): void {
    if (shouldLoop === isLooping && !hasLoopFailed) return;
    isLooping = shouldLoop;
    hasLoopFailed = false;
    if (!shouldLoop) return sound.stop();
    sound.loop('emergency').catch((error: unknown) => {
      // A phone call can hold the audio session, so the next update tries again.
      hasLoopFailed = true;
      reportPlaybackError(error);
    });
  }

  function deliverAlerts(alerts: readonly Alert[], conditions: AlertConditions): void {
    for (const alert of alerts.filter(({ isInAppOnly }) => !isInAppOnly)) {
      const notification = toNotification(alert, getDisplayChannel(alert, conditions));
      enqueue(() => notifications.display(notification));
    }
    if (alerts.length === 0 || !conditions.isForeground) return;

    haptics.play(alerts.every(({ level }) => level === 'notice') ? 'warning' : 'error');
    // Alerts that are due together share one tone, and none competes with the emergency tone.
    const audibleAlerts = alerts.filter((alert) => isAudible(alert, conditions));
    if (isLooping || audibleAlerts.length === 0) return;
    const isAlarm = audibleAlerts.some(({ level }) => level === 'alarm');
    sound.play(isAlarm ? 'alarm' : 'notice').catch(reportPlaybackError);
  }

  function scheduleAlerts(alerts: readonly Alert[], conditions: AlertConditions): void {
    const { now, isForeground, clockOffsetMs } = conditions;
    const earliestTime = isForeground ? now + HANDOVER_INTERVAL_MS : now;
    triggerSchedule.update(
      alerts
        .filter(({ at, isInAppOnly }) => at > earliestTime && !isInAppOnly)
        .map((alert) => ({
          notification: toNotification(alert, getBackgroundChannel(alert, conditions)),
          deviceTime: alert.at - clockOffsetMs,
          isLowPriority: alert.level === 'notice',
        })),
    );
  }

  return {
    update(allAlerts, conditions) {
      const { now, isForeground, silencedAlertIds } = conditions;
      const alerts = allAlerts.filter(({ id }) => !silencedAlertIds.includes(id));
      // A mandatory alert has already happened, even if the clock that stamped it runs ahead. A
      // delivered alert stays due when a clock correction moves `now` back.
      const isDue = ({ id, at, isMandatory }: Alert): boolean =>
        at <= now || isMandatory || deliveredIds.has(id);
      currentIds = new Set(alerts.map(({ id }) => id));
      const dueAlerts = alerts.filter(isDue);
      const dueIds = new Set(dueAlerts.map(({ id }) => id));

      for (const id of deliveredIds) {
        if (!dueIds.has(id)) enqueue(() => notifications.cancel(id));
      }
      // In the background the trigger has fired. Canceling and displaying it would sound twice.
      if (!isForeground) dueIds.forEach(triggerSchedule.release);
      scheduleAlerts(
        alerts.filter((alert) => !isDue(alert)),
        conditions,
      );
      setLooping(isForeground && dueAlerts.some(({ level }) => level === 'emergency'));
      deliverAlerts(
        dueAlerts
          .filter(({ id }) => !deliveredIds.has(id))
          .filter(({ level, at }) => level !== 'notice' || now - at <= NOTICE_EXPIRY_MS),
        conditions,
      );
      deliveredIds = dueIds;
    },

    invalidateTriggers: triggerSchedule.invalidate,

    cancelStale() {
      enqueue(async () => {
        const staleIds = (await notifications.listIds()).filter((id) => !currentIds.has(id));
        await Promise.all(staleIds.map((id) => notifications.cancel(id)));
      });
    },

    cancelAll() {
      deliveredIds = new Set();
      triggerSchedule.update([]);
      setLooping(false);
      enqueue(() => notifications.cancelAll());
    },
  };
}
