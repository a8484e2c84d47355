import { z } from 'zod';

import { createTextSchema, idSchema } from '../../lib/schemas.js';
import { createIdListSchema } from '../settings/field-schemas.js';

const inventoryItemFields = {
  name: createTextSchema(80).min(1),
  qty: z.int().min(0).max(999_999),
  sharedWithDepartmentIds: createIdListSchema(100),
};

export const inventoryItemSchema = z
  .object({ id: idSchema, ...inventoryItemFields })
  .meta({ id: 'InventoryItem' });

export const inventoryItemPatchSchema = z
  .strictObject(inventoryItemFields)
  .partial()
  .meta({ id: 'InventoryItemPatch' });

/** What a partner sees of a shared item. It omits the owner's other partners. */
export const partnerItemSchema = z
  .object({ id: idSchema, departmentId: idSchema, name: z.string(), qty: z.int() })
  .meta({ id: 'PartnerItem' });

export type InventoryItem = z.infer<typeof inventoryItemSchema>;
export type InventoryItemPatch = z.infer<typeof inventoryItemPatchSchema>;
export type PartnerItem = z.infer<typeof partnerItemSchema>;
