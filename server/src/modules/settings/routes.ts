import { defineRoute } from '../../http/route.js';
import { departmentPatchSchema, settingsSchema } from './schemas.js';
import { loadSettings, updateDepartment } from './service.js';
import { runPartnerVisibleWrite } from './settings-write.js';

export const settingsRoutes = [
  defineRoute({
    method: 'get',
    path: '/settings',
    operationId: 'getSettings',
    summary: "Load the department's roster, units, templates, shifts and inventory",
    access: 'member',
    response: settingsSchema,
    hasEtag: true,
    handle: ({ dependencies: { database, clock }, session }) =>
      loadSettings(database, session.member.departmentId, clock.now()),
  }),
  defineRoute({
    method: 'patch',
    path: '/department',
    operationId: 'updateDepartment',
    summary: "Change the department's name or time zone",
    access: 'admin',
    body: departmentPatchSchema,
    handle: (context) =>
      runPartnerVisibleWrite(context, (write) => updateDepartment(write, context.body)),
  }),
];
