import type { IncidentState } from '@/domain/log/types';
import { listOpenMaydays, listOpenMissingAlerts } from '@/domain/safety/open-emergencies';
import { memoizeByState } from '@/domain/units/memoize-by-state';
import { listUnitsOnScene } from '@/domain/units/unit-summary';
import { isAwaitingTransport, listVictims } from '@/domain/victims/victims';

export interface OpenItem {
  kind: 'mayday' | 'missing' | 'hazardZone' | 'victims';
  /** The crews or victim tags concerned. A Mayday that names no crew yet adds none. */
  names: string[];
}

/** Lists what a commander must see before closing, most serious first. */
export const listOpenItems = memoizeByState((state: IncidentState): readonly OpenItem[] => {
  const items: OpenItem[] = [
    { kind: 'mayday', names: listOpenMaydays(state).map(({ crewName }) => crewName) },
    { kind: 'missing', names: listOpenMissingAlerts(state).map(({ crewName }) => crewName) },
    {
      kind: 'hazardZone',
      names: listUnitsOnScene(state)
        .filter((unit) => unit.isInHazardZone)
        .map(({ callSign }) => callSign),
    },
    {
      kind: 'victims',
      names: listVictims(state)
        .filter(isAwaitingTransport)
        .map(({ label }) => label),
    },
  ];
  return items
    .filter(({ names }) => names.length > 0)
    .map(({ kind, names }) => ({ kind, names: [...new Set(names)].filter(Boolean) }));
});
