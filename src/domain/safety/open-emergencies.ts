import type { IncidentRecord, IncidentState } from '@/domain/log/types';
import { memoizeByState } from '@/domain/units/memoize-by-state';

export type Mayday = IncidentRecord<'mayday'>;
export type MissingAlert = IncidentRecord<'missingAlert'>;

// Both selectors ignore deletedAt on purpose: only resolvedAt ends a Mayday or a Missing alert.

/** Lists the unresolved Maydays, oldest first. */
export const listOpenMaydays = memoizeByState((state): readonly Mayday[] =>
  [...state.records.mayday.values()].filter(({ resolvedAt }) => resolvedAt === null),
);

/** Lists the unresolved Missing alerts, oldest first. One crew can have several. */
export const listOpenMissingAlerts = memoizeByState((state): readonly MissingAlert[] =>
  [...state.records.missingAlert.values()].filter(({ resolvedAt }) => resolvedAt === null),
);

export function hasOpenMayday(state: IncidentState): boolean {
  return listOpenMaydays(state).length > 0;
}

/** Returns the id of the unit or person that `record` names, or null if it names neither. */
export function getCrewId(
  record: Pick<Mayday, 'unitOnSceneId' | 'crewMembershipId'>,
): string | null {
  return record.unitOnSceneId ?? record.crewMembershipId;
}
