import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../settings/field-schemas.js';
import { runSettingsWrite } from '../settings/settings-write.js';
import { templatePatchSchema, templateSchema } from './schemas.js';
import { createTemplate, updateTemplate } from './service.js';

export const templateRoutes = [
  defineRoute({
    method: 'post',
    path: '/templates',
    operationId: 'createTemplate',
    summary: 'Create a template; idempotent by id',
    access: 'admin',
    body: templateSchema,
    handle: (context) => runSettingsWrite(context, (write) => createTemplate(write, context.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/templates/:id',
    operationId: 'updateTemplate',
    summary: 'Edit, retire or restore a template',
    access: 'admin',
    params: idParamsSchema,
    body: templatePatchSchema,
    handle: (context) =>
      runSettingsWrite(context, (write) => updateTemplate(write, context.params.id, context.body)),
  }),
];
