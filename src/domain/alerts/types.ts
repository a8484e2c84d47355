/** `notice` and `alarm` sound once. `emergency` repeats until silenced or no longer planned. */
export type AlertLevel = 'notice' | 'alarm' | 'emergency';

export type AlertKind =
  | 'timerWarning'
  | 'timerAlarm'
  | 'checklist'
  | 'parDue'
  | 'parUnanswered'
  | 'missing'
  | 'evacuation'
  | 'mayday';

/**
 * An alert that follows from an incident's state. A planner returns it for as long as its cause
 * holds, also after `at`; the scheduler delivers it once and withdraws it when it is gone.
 */
export interface PlannedAlert {
  /** Unique across incidents, and unchanged for as long as the cause holds. */
  id: string;
  kind: AlertKind;
  /** Due time in epoch milliseconds on the corrected clock. */
  at: number;
  /** The call sign, person or checklist that the alert names. Empty if it names none. */
  subject: string;
}
