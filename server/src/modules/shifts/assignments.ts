import { members } from '../../db/schema/members.js';
import { units } from '../../db/schema/units.js';
import { assertOwnedIds } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import type { Platoon, Shift, ShiftAssignment } from './schemas.js';

/** Returns the shift's own assignments, or else its platoon's. */
export function getShiftAssignments(shift: Shift, platoons: Platoon[]): ShiftAssignment[] {
  return shift.assignments ?? platoons.find(({ id }) => id === shift.platoonId)?.assignments ?? [];
}

export async function assertOwnedAssignments(
  write: SettingsWrite,
  assignments: ShiftAssignment[],
): Promise<void> {
  const memberIds = assignments.map(({ memberId }) => memberId);
  const unitIds = assignments.flatMap(({ unitId }) => unitId ?? []);
  await assertOwnedIds(write, members, memberIds);
  await assertOwnedIds(write, units, unitIds);
}
