import type { IncidentState } from '@/domain/log/types';

import { getCrewId, listOpenMaydays, listOpenMissingAlerts } from './open-emergencies';

export type UnitEmergency = 'mayday' | 'missing';

/** `crewId` is the id of a `unitOnScene`, or the `crewMembership` id of a person with no unit. */
export function getUnitEmergency(state: IncidentState, crewId: string): UnitEmergency | null {
  if (listOpenMaydays(state).some((mayday) => getCrewId(mayday) === crewId)) return 'mayday';
  if (listOpenMissingAlerts(state).some((alert) => getCrewId(alert) === crewId)) return 'missing';
  return null;
}
