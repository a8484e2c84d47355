import type { IncidentState } from '@/domain/log/types';
import {
  getCrewId,
  listOpenMissingAlerts,
  type MissingAlert,
} from '@/domain/safety/open-emergencies';
import { memoizeByState } from '@/domain/units/memoize-by-state';

/** The open Missing alerts of one crew, combined. Two devices can each have opened one. */
export interface MissingCrew {
  crewId: string;
  name: string;
  alerts: MissingAlert[];
  openedAt: string;
  /** The lowest count reported, or null if none was. */
  presentCount: number | null;
  expectedCount: number;
  missingNames: string[];
}

function addAlert(crew: MissingCrew, alert: MissingAlert): MissingCrew {
  const presentCounts = [crew.presentCount, alert.presentCount].filter((count) => count !== null);
  return {
    ...crew,
    alerts: [...crew.alerts, alert],
    presentCount: presentCounts.length > 0 ? Math.min(...presentCounts) : null,
    expectedCount: Math.max(crew.expectedCount, alert.expectedCount ?? 0),
    missingNames: [...new Set([...crew.missingNames, ...alert.missingNames])],
  };
}

export const listMissingCrews = memoizeByState((state): readonly MissingCrew[] => {
  const crewsById = new Map<string, MissingCrew>();
  for (const alert of listOpenMissingAlerts(state)) {
    const crewId = getCrewId(alert) ?? alert.id;
    const crew = crewsById.get(crewId) ?? {
      crewId,
      name: alert.crewName,
      alerts: [],
      openedAt: alert.openedAt,
      presentCount: null,
      expectedCount: 0,
      missingNames: [],
    };
    crewsById.set(crewId, addAlert(crew, alert));
  }
  return [...crewsById.values()];
});

export function findMissingCrew(state: IncidentState, crewId: string): MissingCrew | undefined {
  return listMissingCrews(state).find((crew) => crew.crewId === crewId);
}
