import { eq, sql } from 'drizzle-orm';

import { type Database, getOnlyRow, runTransaction } from '../../db/database.js';
import { departments } from '../../db/schema/departments.js';
import { toDepartment } from '../departments/schemas.js';
import { listLinkedIntegrations } from '../integrations/queries.js';
import { listInventoryItems, listPartnerItems } from '../inventory/queries.js';
import { listMembers } from '../members/service.js';
import { listPartners } from '../partners/queries.js';
import { listPlatoons, listRecentShifts } from '../shifts/queries.js';
import { listTemplates } from '../templates/queries.js';
import { listUnits } from '../units/service.js';
import type { DepartmentPatch, Settings } from './schemas.js';
import type { SettingsWrite } from './settings-write.js';

export function loadSettings(
  database: Database,
  departmentId: string,
  now: Date,
): Promise<Settings> {
  return runTransaction(database, async (transaction) => {
    // One snapshot, so that every id in the result refers to a record in the result.
    await transaction.execute(sql`set transaction isolation level repeatable read, read only`);
    const departmentRow = getOnlyRow(
      await transaction.select().from(departments).where(eq(departments.id, departmentId)),
    );
    return {
      department: toDepartment(departmentRow),
      members: await listMembers(transaction, departmentId),
      units: await listUnits(transaction, departmentId),
      templates: await listTemplates(transaction, departmentId),
      platoons: await listPlatoons(transaction, departmentId),
      shifts: await listRecentShifts(transaction, departmentId, now),
      inventoryItems: await listInventoryItems(transaction, departmentId),
      partners: await listPartners(transaction, departmentId),
      partnerItems: await listPartnerItems(transaction, departmentId),
      linkedIntegrations: await listLinkedIntegrations(transaction, departmentId),
    };
  });
}

export async function updateDepartment(
  { transaction, departmentId }: SettingsWrite,
  patch: DepartmentPatch,
): Promise<void> {
  if (Object.keys(patch).length === 0) return;
  await transaction.update(departments).set(patch).where(eq(departments.id, departmentId));
}
