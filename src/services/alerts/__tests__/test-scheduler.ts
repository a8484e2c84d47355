import { createTestHaptics } from '@dev/testing/adapters/haptics';
import {
  createTestNotifications,
  type TestNotifications,
} from '@dev/testing/adapters/notifications';
import { createTestSound, type TestSound } from '@dev/testing/adapters/sound';

import { type AlertScheduler, createAlertScheduler } from '../alert-scheduler';
import type { Alert, AlertConditions } from '../types';

export const NOW = 1_000_000;
const CHANNEL_NAMES = { notice: 'a', alarm: 'b', emergency: 'c', muted: 'd', quiet: 'e' };

export interface TestScheduler {
  notifications: TestNotifications;
  sound: TestSound;
  scheduler: AlertScheduler;
  /** Updates the scheduler, by default at `NOW` over the open dashboard, and runs its queue. */
  updateAlerts: (alerts: Alert[], conditions?: Partial<AlertConditions>) => Promise<void>;
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'par',
    at: NOW,
    level: 'alarm',
    title: 'PAR is due',
    body: '418 Alder Street',
    target: { incidentId: 'incident', tab: 'par' },
    isMandatory: false,
    isInAppOnly: false,
    ...overrides,
  };
}

/** Installs fake timers. */
export function createTestScheduler(): TestScheduler {
  jest.useFakeTimers();
  const notifications = createTestNotifications();
  const sound = createTestSound();
  const scheduler = createAlertScheduler({
    notifications,
    sound,
    haptics: createTestHaptics(),
    channelNames: CHANNEL_NAMES,
  });

  async function updateAlerts(
    alerts: Alert[],
    conditions: Partial<AlertConditions> = {},
  ): Promise<void> {
    scheduler.update(alerts, {
      now: NOW,
      clockOffsetMs: 0,
      isForeground: true,
      openIncidentId: 'incident',
      isSoundEnabled: true,
      silencedAlertIds: [],
      ...conditions,
    });
    await jest.advanceTimersByTimeAsync(0);
  }

  return { notifications, sound, scheduler, updateAlerts };
}
