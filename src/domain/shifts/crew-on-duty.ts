import type { Member, Platoon, Settings, Shift, ShiftAssignment, Unit } from '@/api/generated';

import { groupMemberIdsByUnit } from './staffing';

export function getShiftAssignments(
  shift: Pick<Shift, 'assignments' | 'platoonId'>,
  platoons: readonly Platoon[],
): ShiftAssignment[] {
  return shift.assignments ?? platoons.find(({ id }) => id === shift.platoonId)?.assignments ?? [];
}

/** A shift includes its start and excludes its end, so at shift change only the new one is on. */
export function listShiftsOnDuty(shifts: readonly Shift[], now: number): Shift[] {
  return shifts.filter(({ start, end }) => Date.parse(start) <= now && now < Date.parse(end));
}

/**
 * Returns a function that gives the active members whom the shifts on duty put on a unit. When they
 * put nobody on it, it gives the default crew, except members whom those shifts put on another unit.
 */
export function createCrewLookup(
  { members, platoons, shifts }: Pick<Settings, 'members' | 'platoons' | 'shifts'>,
  now: number,
): (unit: Unit) => Member[] {
  const activeMembers = new Map(
    members.filter(({ isActive }) => isActive).map((member) => [member.id, member]),
  );
  const findActiveMembers = (memberIds: string[]): Member[] =>
    [...new Set(memberIds)].flatMap((id) => activeMembers.get(id) ?? []);
  const assignments = listShiftsOnDuty(shifts, now)
    .flatMap((shift) => getShiftAssignments(shift, platoons))
    .filter(({ unitId }) => unitId !== null);
  const memberIdsByUnit = groupMemberIdsByUnit(assignments);
  const assignedIds = new Set(assignments.map(({ memberId }) => memberId));

  return (unit) => {
    const shiftCrew = findActiveMembers(memberIdsByUnit.get(unit.id) ?? []);
    if (shiftCrew.length > 0) return shiftCrew;
    return findActiveMembers(unit.defaultCrewMemberIds.filter((id) => !assignedIds.has(id)));
  };
}
