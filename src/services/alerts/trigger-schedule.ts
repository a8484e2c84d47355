import type { LocalNotification, NotificationsAdapter } from '@/adapters/notifications/types';

import type { EnqueueOperation } from './notification-queue';

/** Android allows 50 pending triggers and iOS 64. */
const MAX_TRIGGER_COUNT = 50;
/** The clock offset varies slightly with every response, which must not reschedule anything. */
const TIME_TOLERANCE_MS = 1500;

export interface Trigger {
  notification: LocalNotification;
  deviceTime: number;
  /** Gets only the slots that the other triggers leave free. */
  isLowPriority: boolean;
}

export interface TriggerSchedule {
  /** Schedules and cancels the difference between `triggers` and the previous call's. */
  update(triggers: readonly Trigger[]): void;
  /** Stops tracking the trigger `id` without canceling it. */
  release(id: string): void;
  /** Forgets what is scheduled, so the next `update` schedules everything again. */
  invalidate(): void;
}

function isSameTrigger(first: Trigger, second: Trigger): boolean {
  return (
    Math.abs(first.deviceTime - second.deviceTime) < TIME_TOLERANCE_MS &&
    JSON.stringify(first.notification) === JSON.stringify(second.notification)
  );
}

function compareTriggers(first: Trigger, second: Trigger): number {
  return (
    Number(first.isLowPriority) - Number(second.isLowPriority) ||
    first.deviceTime - second.deviceTime
  );
}

export function createTriggerSchedule(
  notifications: NotificationsAdapter,
  enqueue: EnqueueOperation,
): TriggerSchedule {
  // A null value marks a trigger that may be pending but must be scheduled again.
  const scheduledTriggers = new Map<string, Trigger | null>();

  function scheduleTrigger(trigger: Trigger): void {
    const { notification, deviceTime } = trigger;
    scheduledTriggers.set(notification.id, trigger);
    enqueue(() => notifications.schedule(notification, deviceTime));
  }

  return {
    update(triggers) {
      const selectedTriggers = [...triggers].sort(compareTriggers).slice(0, MAX_TRIGGER_COUNT);
      const selectedIds = new Set(selectedTriggers.map(({ notification }) => notification.id));

      for (const id of [...scheduledTriggers.keys()]) {
        if (selectedIds.has(id)) continue;
        scheduledTriggers.delete(id);
        enqueue(() => notifications.cancel(id));
      }
      for (const trigger of selectedTriggers) {
        const scheduledTrigger = scheduledTriggers.get(trigger.notification.id);
        if (!scheduledTrigger || !isSameTrigger(scheduledTrigger, trigger))
          scheduleTrigger(trigger);
      }
    },

    release: (id) => void scheduledTriggers.delete(id),

    invalidate() {
      for (const id of scheduledTriggers.keys()) scheduledTriggers.set(id, null);
    },
  };
}
