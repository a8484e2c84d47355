import type { ShiftAssignment } from '@/api/generated';

export function groupMemberIdsByUnit(
  assignments: readonly ShiftAssignment[],
): Map<string | null, string[]> {
  const groups = new Map<string | null, string[]>();
  for (const { memberId, unitId } of assignments) {
    const memberIds = groups.get(unitId);
    if (memberIds) memberIds.push(memberId);
    else groups.set(unitId, [memberId]);
  }
  return groups;
}

/** Makes `memberIds` the crew of `unitId`, and takes them off any other unit. */
export function setUnitCrew(
  assignments: readonly ShiftAssignment[],
  unitId: string | null,
  memberIds: readonly string[],
): ShiftAssignment[] {
  return [
    ...assignments.filter(
      (other) => other.unitId !== unitId && !memberIds.includes(other.memberId),
    ),
    ...memberIds.map((memberId) => ({ memberId, unitId })),
  ];
}
