import { members } from '../../db/schema/members.js';
import { units } from '../../db/schema/units.js';
import { assertOwnedIds } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import type { ShiftAssignment } from './schemas.js';

export async function assertOwnedAssignments(
  write: SettingsWrite,
  assignments: ShiftAssignment[],
): Promise<void> {
  const memberIds = assignments.map(({ memberId }) => memberId);
  const unitIds = assignments.flatMap(({ unitId }) => unitId ?? []);
  await assertOwnedIds(write, members, memberIds);
  await assertOwnedIds(write, units, unitIds);
}
