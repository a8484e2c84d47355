import { updateRecord } from '@/domain/log/changes';
import { getRecord, listRecords } from '@/domain/log/records';
import type { EntryDraft, FieldWrite, IncidentState } from '@/domain/log/types';
import { listOpenMaydays, listOpenMissingAlerts } from '@/domain/safety/open-emergencies';
import { describePeople } from '@/domain/staffing/describe-people';
import type { Person } from '@/domain/units/types';

import { listRecordWrites } from './record-writes';
import { getRepairIdentity } from './repair-entry';

interface PlacementConflict {
  /** Where the person stays. */
  unitOnSceneId: string | null;
  /** Log text. */
  reason: string;
}

function isEarlierWrite(first: FieldWrite | undefined, second: FieldWrite): boolean {
  return first !== undefined && Date.parse(first.at) < Date.parse(second.at);
}

function isWrittenByCad({ entries }: IncidentState, { entryId }: FieldWrite): boolean {
  return entries.findLast(({ id }) => id === entryId)?.memberId === null;
}

/** CAD leaves alone a person whom a member has placed, so here it had not seen that placement. */
function findCadOverride(
  state: IncidentState,
  person: Person,
  write: FieldWrite,
): PlacementConflict | undefined {
  if (write.entryId === person.createdByEntryId || !isWrittenByCad(state, write)) return undefined;
  const placement = listRecordWrites(state, 'crewMembership', person.id).findLast(
    ({ entry, fields, isInitial }) =>
      entry.memberId !== null && !isInitial && fields.checkedOutAt !== undefined,
  );
  if (placement?.fields.checkedOutAt !== null || placement.entry.undoesEntryId) return undefined;

  const { unitOnSceneId = person.unitOnSceneId } = placement.fields;
  if (person.checkedOutAt === null && unitOnSceneId === person.unitOnSceneId) return undefined;
  return { unitOnSceneId, reason: 'dispatch changed the crew without seeing where they were' };
}

/** Neither a device nor CAD writes such a check-out when it holds the whole log. */
function findCheckOutConflict(
  state: IncidentState,
  person: Person,
  checkOut: FieldWrite,
): PlacementConflict | undefined {
  const unit = getRecord(state, 'unitOnScene', person.unitOnSceneId);
  // An undone check-in restores an earlier check-out.
  if (!unit || person.checkedOutAt === null || checkOut.isUndo) return undefined;

  const followsEmergency = [...listOpenMaydays(state), ...listOpenMissingAlerts(state)].some(
    ({ unitOnSceneId, fieldWrites }) =>
      unitOnSceneId === unit.id && isEarlierWrite(fieldWrites.unitOnSceneId, checkOut),
  );
  if (followsEmergency) {
    const reason = 'another device checked them out during a Mayday or Missing';
    return { unitOnSceneId: unit.id, reason };
  }
  const followsArrival =
    unit.arrivedAt !== null && isEarlierWrite(unit.fieldWrites.arrivedAt, checkOut);
  return followsArrival && isWrittenByCad(state, checkOut)
    ? { unitOnSceneId: unit.id, reason: 'dispatch removed them after the unit had arrived' }
    : undefined;
}

/** Puts back the people whom CAD or a check-out displaced on incomplete information. */
export function listPlacementRepairs(state: IncidentState): EntryDraft[] {
  return listRecords(state, 'crewMembership').flatMap((person) => {
    // Every move and every check-out writes this field.
    const write = person.fieldWrites.checkedOutAt;
    const conflict =
      write &&
      (findCadOverride(state, person, write) ?? findCheckOutConflict(state, person, write));
    if (!conflict) return [];

    const { unitOnSceneId, reason } = conflict;
    const location = getRecord(state, 'unitOnScene', unitOnSceneId)?.callSign ?? 'scene';
    return {
      ...getRepairIdentity(state, person.id, write),
      kind: 'crewChanged',
      text: `${describePeople([person])} kept on ${location}: ${reason}`,
      changes: [
        updateRecord('crewMembership', person.id, {
          checkedOutAt: null,
          ...(unitOnSceneId !== person.unitOnSceneId && { unitOnSceneId }),
        }),
      ],
    };
  });
}
