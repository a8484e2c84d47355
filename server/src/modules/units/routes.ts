import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../settings/field-schemas.js';
import { runSettingsWrite } from '../settings/settings-write.js';
import { newUnitSchema, unitPatchSchema } from './schemas.js';
import { createUnit, updateUnit } from './service.js';

export const unitRoutes = [
  defineRoute({
    method: 'post',
    path: '/units',
    operationId: 'createUnit',
    summary: 'Create a unit; idempotent by id',
    access: 'admin',
    body: newUnitSchema,
    handle: (context) => runSettingsWrite(context, (write) => createUnit(write, context.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/units/:id',
    operationId: 'updateUnit',
    summary: 'Edit, retire or restore a unit',
    access: 'admin',
    params: idParamsSchema,
    body: unitPatchSchema,
    handle: (context) =>
      runSettingsWrite(context, (write) => updateUnit(write, context.params.id, context.body)),
  }),
];
