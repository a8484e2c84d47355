import { updateRecord } from '@/domain/log/changes';
import type { EntryDraft, IncidentEntry, IncidentState } from '@/domain/log/types';
import type { Person, UnitSummary } from '@/domain/units/types';
import { listActiveUnits } from '@/domain/units/unit-summary';

import { listUnitAdditions } from './record-writes';
import { getRepairIdentity } from './repair-entry';

function countListedPeople({ changes }: IncidentEntry, unitOnSceneId: string): number {
  return changes.filter(
    (change) =>
      change.recordType === 'crewMembership' && change.fields.unitOnSceneId === unitOnSceneId,
  ).length;
}

/** False for a person who has been moved since the entry that first listed them. */
function isAsListed({ fieldWrites, createdByEntryId }: Person): boolean {
  return fieldWrites.unitOnSceneId?.entryId === createdByEntryId;
}

/** Lists the unnamed people by whom the merged crew exceeds the largest reported head count. */
function listSurplusPeople(state: IncidentState, unit: UnitSummary): Person[] {
  const isUnnamed = ({ name }: Person): boolean => name === null;
  const sourceEntryIds = new Set(unit.crew.map(({ createdByEntryId }) => createdByEntryId));
  if (sourceEntryIds.size < 2 || !unit.crew.some(isUnnamed)) return [];

  const additions = listUnitAdditions(state, unit.id);
  const isFromAddition = ({ createdByEntryId }: Person): boolean =>
    additions.some(({ id }) => id === createdByEntryId);
  // CAD can name a crew in a later message than the one that added its unit.
  const listedPeople = unit.crew
    .filter(isAsListed)
    .filter((person) => isFromAddition(person) || person.createdByMemberId === null);
  const headCount = Math.max(0, ...additions.map((entry) => countListedPeople(entry, unit.id)));
  const surplusCount = listedPeople.length - headCount;
  return surplusCount > 0 ? listedPeople.filter(isUnnamed).slice(-surplusCount) : [];
}

/**
 * When two devices, or a device and CAD, list one unit's crew, a person whom one counted unnamed
 * may be one whom the other named. A named person is never removed.
 */
export function listHeadCountRepairs(state: IncidentState): EntryDraft[] {
  return listActiveUnits(state)
    .filter(({ emergency }) => emergency === null)
    .flatMap((unit) =>
      listSurplusPeople(state, unit).flatMap(({ id, fieldWrites: { unitOnSceneId: listing } }) => {
        if (!listing) return [];
        // Dated after the listing, so that naming or moving this person on any device overrides it.
        return {
          ...getRepairIdentity(state, id, listing),
          kind: 'crewChanged',
          text: `1 unnamed person removed from ${unit.callSign}: its crew was entered twice`,
          changes: [updateRecord('crewMembership', id, { deletedAt: listing.at })],
        };
      }),
    );
}
