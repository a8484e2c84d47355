import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../settings/field-schemas.js';
import { runPartnerVisibleWrite } from '../settings/settings-write.js';
import { inventoryItemPatchSchema, inventoryItemSchema } from './schemas.js';
import { createInventoryItem, deleteInventoryItem, updateInventoryItem } from './service.js';

export const inventoryRoutes = [
  defineRoute({
    method: 'post',
    path: '/inventory-items',
    operationId: 'createInventoryItem',
    summary: 'Create an inventory item; idempotent by id',
    access: 'admin',
    body: inventoryItemSchema,
    handle: (context) =>
      runPartnerVisibleWrite(context, (write) => createInventoryItem(write, context.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/inventory-items/:id',
    operationId: 'updateInventoryItem',
    summary: 'Edit, share or unshare an inventory item',
    access: 'admin',
    params: idParamsSchema,
    body: inventoryItemPatchSchema,
    handle: (context) =>
      runPartnerVisibleWrite(context, (write) =>
        updateInventoryItem(write, context.params.id, context.body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/inventory-items/:id',
    operationId: 'deleteInventoryItem',
    summary: 'Delete an inventory item; idempotent',
    access: 'admin',
    params: idParamsSchema,
    handle: (context) =>
      runPartnerVisibleWrite(context, (write) => deleteInventoryItem(write, context.params.id)),
  }),
];
