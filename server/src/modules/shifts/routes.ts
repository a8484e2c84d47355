import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../settings/field-schemas.js';
import { runSettingsWrite } from '../settings/settings-write.js';
import { createPlatoon, updatePlatoon } from './platoon-service.js';
import {
  platoonPatchSchema,
  platoonSchema,
  shiftBatchSchema,
  shiftPatchSchema,
  shiftSchema,
} from './schemas.js';
import { applyShiftBatch, createShifts, deleteShifts, updateShift } from './shift-service.js';

export const shiftRoutes = [
  defineRoute({
    method: 'post',
    path: '/platoons',
    operationId: 'createPlatoon',
    summary: 'Create a platoon; idempotent by id',
    access: 'admin',
    body: platoonSchema,
    handle: (context) => runSettingsWrite(context, (write) => createPlatoon(write, context.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/platoons/:id',
    operationId: 'updatePlatoon',
    summary: 'Rename a platoon, or replace the assignments that its shifts use',
    access: 'admin',
    params: idParamsSchema,
    body: platoonPatchSchema,
    handle: (context) =>
      runSettingsWrite(context, (write) => updatePlatoon(write, context.params.id, context.body)),
  }),
  defineRoute({
    method: 'post',
    path: '/shifts',
    operationId: 'createShift',
    summary: 'Create a shift; idempotent by id',
    access: 'admin',
    body: shiftSchema,
    handle: (context) => runSettingsWrite(context, (write) => createShifts(write, [context.body])),
  }),
  defineRoute({
    method: 'post',
    path: '/shifts/batch',
    operationId: 'applyShiftBatch',
    summary: 'Delete and create shifts in one transaction; idempotent by id',
    access: 'admin',
    body: shiftBatchSchema,
    handle: (context) => runSettingsWrite(context, (write) => applyShiftBatch(write, context.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/shifts/:id',
    operationId: 'updateShift',
    summary: 'Edit one shift',
    access: 'admin',
    params: idParamsSchema,
    body: shiftPatchSchema,
    handle: (context) =>
      runSettingsWrite(context, (write) => updateShift(write, context.params.id, context.body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/shifts/:id',
    operationId: 'deleteShift',
    summary: 'Delete one shift; idempotent',
    access: 'admin',
    params: idParamsSchema,
    handle: (context) =>
      runSettingsWrite(context, (write) => deleteShifts(write, [context.params.id])),
  }),
];
