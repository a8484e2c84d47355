import { eq } from 'drizzle-orm';

import { getOnlyRow } from '../../db/database.js';
import { inventoryItems, inventoryShares } from '../../db/schema/inventory.js';
import { auditSettingsWrite } from '../audit/service.js';
import { partnerErrors } from '../partners/errors.js';
import { listPartners } from '../partners/queries.js';
import { assertOwnedIds, hasRecord } from '../settings/ownership.js';
import type { SettingsWrite } from '../settings/settings-write.js';
import type { InventoryItem, InventoryItemPatch } from './schemas.js';

async function replaceShares(
  { transaction, departmentId }: SettingsWrite,
  itemId: string,
  partnerDepartmentIds: string[],
): Promise<void> {
  const partners = await listPartners(transaction, departmentId);
  const shareRows = partnerDepartmentIds.map((partnerDepartmentId) => {
    const partner = partners.find((candidate) => candidate.departmentId === partnerDepartmentId);
    if (partner?.status !== 'active') throw partnerErrors.notPartner(partnerDepartmentId);
    return { itemId, partnershipId: partner.id, partnerDepartmentId };
  });
  await transaction.delete(inventoryShares).where(eq(inventoryShares.itemId, itemId));
  if (shareRows.length > 0) await transaction.insert(inventoryShares).values(shareRows);
}

export async function createInventoryItem(
  write: SettingsWrite,
  { sharedWithDepartmentIds, ...columns }: InventoryItem,
): Promise<void> {
  if (await hasRecord(write, inventoryItems, columns.id)) return;
  const { transaction, departmentId } = write;
  await transaction.insert(inventoryItems).values({ ...columns, departmentId });
  await replaceShares(write, columns.id, sharedWithDepartmentIds);
}

export async function updateInventoryItem(
  write: SettingsWrite,
  id: string,
  { sharedWithDepartmentIds, ...columns }: InventoryItemPatch,
): Promise<void> {
  await assertOwnedIds(write, inventoryItems, [id]);
  if (Object.keys(columns).length > 0) {
    await write.transaction.update(inventoryItems).set(columns).where(eq(inventoryItems.id, id));
  }
  if (sharedWithDepartmentIds) await replaceShares(write, id, sharedWithDepartmentIds);
}

export async function deleteInventoryItem(write: SettingsWrite, id: string): Promise<void> {
  if (!(await hasRecord(write, inventoryItems, id))) return;
  const { name, qty } = getOnlyRow(
    await write.transaction.delete(inventoryItems).where(eq(inventoryItems.id, id)).returning(),
  );
  await auditSettingsWrite(write, 'deletion', `Deleted inventory item ${name} (quantity ${qty})`);
}
