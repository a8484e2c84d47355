import type { Member, Platoon, Settings, Shift, ShiftAssignment, Unit } from '@/api/generated';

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
 * The active members that the shifts on duty put on `unit`. When they put nobody on it, its
 * default crew, except members whom those shifts put on another unit.
 */
export function getCrewOnDuty(
  settings: Pick<Settings, 'members' | 'platoons' | 'shifts'>,
  unit: Unit,
  now: number,
): Member[] {
  const assignments = listShiftsOnDuty(settings.shifts, now)
    .flatMap((shift) => getShiftAssignments(shift, settings.platoons))
    .filter(({ unitId }) => unitId !== null);
  const findActiveMembers = (memberIds: string[]): Member[] =>
    [...new Set(memberIds)].flatMap(
      (memberId) => settings.members.find(({ id, isActive }) => id === memberId && isActive) ?? [],
    );

  const shiftCrew = findActiveMembers(
    assignments.filter(({ unitId }) => unitId === unit.id).map(({ memberId }) => memberId),
  );
  if (shiftCrew.length > 0) return shiftCrew;

  const assignedIds = new Set(assignments.map(({ memberId }) => memberId));
  return findActiveMembers(unit.defaultCrewMemberIds.filter((id) => !assignedIds.has(id)));
}
