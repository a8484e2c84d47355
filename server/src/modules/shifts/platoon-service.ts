import { and, eq } from 'drizzle-orm';

import { getOnlyRow } from '../../db/database.js';
import { platoonAssignments, platoons, shifts } from '../../db/schema/shifts.js';
import { assertOwnedIds, hasRecord } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import { assertOwnedAssignments } from './assignments.js';
import type { Platoon, PlatoonPatch, ShiftAssignment } from './schemas.js';

async function replacePlatoonAssignments(
  write: SettingsWrite,
  platoonId: string,
  assignments: ShiftAssignment[],
): Promise<void> {
  const { transaction } = write;
  await assertOwnedAssignments(write, assignments);
  await transaction.delete(platoonAssignments).where(eq(platoonAssignments.platoonId, platoonId));
  if (assignments.length === 0) return;
  await transaction
    .insert(platoonAssignments)
    .values(assignments.map((assignment, position) => ({ ...assignment, platoonId, position })));
}

/** The platoon's shifts take the new label too, except those with a label of their own. */
async function renamePlatoon(
  { transaction }: SettingsWrite,
  platoonId: string,
  label: string,
): Promise<void> {
  const matchPlatoon = eq(platoons.id, platoonId);
  const platoon = getOnlyRow(await transaction.select().from(platoons).where(matchPlatoon));
  await transaction.update(platoons).set({ label }).where(matchPlatoon);
  await transaction
    .update(shifts)
    .set({ label })
    .where(and(eq(shifts.platoonId, platoonId), eq(shifts.label, platoon.label)));
}

export async function createPlatoon(
  write: SettingsWrite,
  { id, label, assignments }: Platoon,
): Promise<void> {
  if (await hasRecord(write, platoons, id)) return;
  await write.transaction.insert(platoons).values({ id, departmentId: write.departmentId, label });
  await replacePlatoonAssignments(write, id, assignments);
}

export async function updatePlatoon(
  write: SettingsWrite,
  platoonId: string,
  { label, assignments }: PlatoonPatch,
): Promise<void> {
  await assertOwnedIds(write, platoons, [platoonId]);
  if (label !== undefined) await renamePlatoon(write, platoonId, label);
  if (assignments) await replacePlatoonAssignments(write, platoonId, assignments);
}
