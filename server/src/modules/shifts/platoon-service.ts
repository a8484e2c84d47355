import { eq } from 'drizzle-orm';

import { platoonAssignments, platoons } from '../../db/schema/shifts.js';
import { assertOwnedIds, hasRecord } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import { assertOwnedAssignments } from './assignments.js';
import type { Platoon, ShiftAssignment } from './schemas.js';

export async function replacePlatoonAssignments(
  write: SettingsWrite,
  platoonId: string,
  assignments: ShiftAssignment[],
): Promise<void> {
  const { transaction } = write;
  await assertOwnedIds(write, platoons, [platoonId]);
  await assertOwnedAssignments(write, assignments);
  await transaction.delete(platoonAssignments).where(eq(platoonAssignments.platoonId, platoonId));
  if (assignments.length === 0) return;
  await transaction
    .insert(platoonAssignments)
    .values(assignments.map((assignment, position) => ({ ...assignment, platoonId, position })));
}

export async function createPlatoon(
  write: SettingsWrite,
  { id, label, assignments }: Platoon,
): Promise<void> {
  if (await hasRecord(write, platoons, id)) return;
  await write.transaction.insert(platoons).values({ id, departmentId: write.departmentId, label });
  await replacePlatoonAssignments(write, id, assignments);
}
