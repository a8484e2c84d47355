import type { NotificationTarget } from '@/adapters/notifications/types';
import type { AlertKind, AlertLevel } from '@/domain/alerts/types';

export interface Alert {
  id: string;
  /** Absent on an alert that no incident log plans. */
  kind?: AlertKind;
  /** Due time in epoch milliseconds on the corrected clock. */
  at: number;
  level: AlertLevel;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Sounds even when the alert-sound preference is off. */
  isMandatory: boolean;
  /** Never becomes a system notification. */
  isInAppOnly: boolean;
}

/** The state of the device that decides how an alert is delivered. */
export interface AlertConditions {
  /** Epoch milliseconds on the corrected clock. */
  now: number;
  /** The corrected time minus the device time. */
  clockOffsetMs: number;
  isForeground: boolean;
  /** The incident whose dashboard is open. */
  openIncidentId: string | null;
  isSoundEnabled: boolean;
  silencedAlertIds: readonly string[];
}
