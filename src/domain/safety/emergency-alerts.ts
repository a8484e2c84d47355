import type { PlannedAlert } from '@/domain/alerts/types';
import { getOpenEvacuation } from '@/domain/evacuation/open-evacuation';
import type { IncidentState } from '@/domain/log/types';

import { listOpenMaydays } from './open-emergencies';

/** Plans one alert for each open Mayday and evacuation, under the id of its record. */
export function planEmergencyAlerts(state: IncidentState): PlannedAlert[] {
  const alerts = listOpenMaydays(state).map(({ id, declaredAt, crewName }): PlannedAlert => ({
    id,
    kind: 'mayday',
    at: Date.parse(declaredAt),
    subject: crewName,
  }));
  const evacuation = getOpenEvacuation(state);
  if (!evacuation) return alerts;
  const { id, orderedAt } = evacuation;
  return [...alerts, { id, kind: 'evacuation', at: Date.parse(orderedAt), subject: '' }];
}

/** True during a Mayday or an evacuation, when routine prompts wait. */
export function hasOpenEmergency(state: IncidentState): boolean {
  return planEmergencyAlerts(state).length > 0;
}
