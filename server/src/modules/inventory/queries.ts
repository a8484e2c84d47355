import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { inventoryItems, inventoryShares } from '../../db/schema/inventory.js';
import { groupBy } from '../../lib/group-by.js';
import type { InventoryItem, PartnerItem } from './schemas.js';

export async function listInventoryItems(
  executor: QueryExecutor,
  departmentId: string,
): Promise<InventoryItem[]> {
  const itemRows = await executor
    .select()
    .from(inventoryItems)
    .where(eq(inventoryItems.departmentId, departmentId))
    .orderBy(inventoryItems.name, inventoryItems.id);
  const shareRows = await executor
    .select({ itemId: inventoryShares.itemId, partnerId: inventoryShares.partnerDepartmentId })
    .from(inventoryShares)
    .innerJoin(inventoryItems, eq(inventoryItems.id, inventoryShares.itemId))
    .where(eq(inventoryItems.departmentId, departmentId))
    .orderBy(inventoryShares.partnerDepartmentId);
  const shares = groupBy(shareRows, (row) => row.itemId);
  return itemRows.map(({ id, name, qty }) => ({
    id,
    name,
    qty,
    sharedWithDepartmentIds: shares.get(id)?.map(({ partnerId }) => partnerId) ?? [],
  }));
}

/** Lists the items that other departments share with `departmentId`. */
export function listPartnerItems(
  executor: QueryExecutor,
  departmentId: string,
): Promise<PartnerItem[]> {
  return executor
    .select({
      id: inventoryItems.id,
      departmentId: inventoryItems.departmentId,
      name: inventoryItems.name,
      qty: inventoryItems.qty,
    })
    .from(inventoryShares)
    .innerJoin(inventoryItems, eq(inventoryItems.id, inventoryShares.itemId))
    .where(eq(inventoryShares.partnerDepartmentId, departmentId))
    .orderBy(inventoryItems.name, inventoryItems.id);
}
