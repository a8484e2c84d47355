import type { PlannedAlert } from './alerts/types';
import { planChecklistAlerts } from './checklists/checklist-triggers';
import { planParAlerts } from './par/par-schedule';
import { planEmergencyAlerts } from './safety/emergency-alerts';
import { planTimerAlerts } from './timers/timer-thresholds';
import { memoizeByState } from './units/memoize-by-state';

const PLANNERS = [planEmergencyAlerts, planParAlerts, planTimerAlerts, planChecklistAlerts];

/** Lists every alert, due or upcoming, whose cause holds in `state`. None once it is closed. */
export const listPlannedAlerts = memoizeByState((state): readonly PlannedAlert[] => {
  if (state.incident.status !== 'active' || state.incident.deletedAt !== null) return [];
  return PLANNERS.flatMap((planAlerts) => planAlerts(state));
});
