import type { QueryExecutor } from '../../db/database.js';
import { groupBy } from '../../lib/group-by.js';
import type { Member } from '../members/schemas.js';
import { listMembers } from '../members/service.js';
import { listUnits } from '../units/service.js';
import { getShiftAssignments } from './assignments.js';
import { listPlatoons, listShiftsOnDuty } from './queries.js';

/**
 * Maps each unit id to the active members that the shifts on duty put on it. When they put nobody
 * on a unit, it has its default crew, except members whom those shifts put on another unit.
 */
export async function loadCrewsOnDuty(
  executor: QueryExecutor,
  departmentId: string,
  time: Date,
): Promise<Map<string, Member[]>> {
  const members = await listMembers(executor, departmentId);
  const units = await listUnits(executor, departmentId);
  const platoons = await listPlatoons(executor, departmentId);
  const shifts = await listShiftsOnDuty(executor, departmentId, time);

  const activeMembers = new Map(
    members.filter(({ isActive }) => isActive).map((member) => [member.id, member]),
  );
  const findActiveMembers = (ids: string[]): Member[] =>
    [...new Set(ids)].flatMap((id) => activeMembers.get(id) ?? []);
  const assignments = shifts
    .flatMap((shift) => getShiftAssignments(shift, platoons))
    .filter(({ unitId }) => unitId !== null);
  const assignmentsByUnit = groupBy(assignments, ({ unitId }) => unitId);
  const assignedIds = new Set(assignments.map(({ memberId }) => memberId));

  return new Map(
    units.map(({ id, defaultCrewMemberIds }) => {
      const shiftCrew = findActiveMembers(
        assignmentsByUnit.get(id)?.map(({ memberId }) => memberId) ?? [],
      );
      const defaultCrew = findActiveMembers(
        defaultCrewMemberIds.filter((memberId) => !assignedIds.has(memberId)),
      );
      return [id, shiftCrew.length > 0 ? shiftCrew : defaultCrew];
    }),
  );
}
