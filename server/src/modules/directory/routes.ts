import { defineRoute } from '../../http/route.js';
import { listMembers } from '../members/service.js';
import { getShiftAssignments } from '../shifts/assignments.js';
import { listPlatoons, listRecentShifts } from '../shifts/queries.js';
import { listTemplates } from '../templates/queries.js';
import { memberListSchema, shiftListSchema, templateListSchema } from './schemas.js';

/**
 * Read-only lists for other systems, with each record's derived fields. Devices load `/settings`,
 * which omits them: repeating a platoon's members on every shift would multiply its size.
 */
export const directoryRoutes = [
  defineRoute({
    method: 'get',
    path: '/members',
    operationId: 'listMembers',
    summary: 'List the roster',
    access: 'member',
    response: memberListSchema,
    async handle({ dependencies: { database }, session: { departmentId } }) {
      const members = await listMembers(database, departmentId);
      return {
        members: members.map((member) => ({
          ...member,
          authSubject: member.hasAccount ? member.email : null,
        })),
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/shifts',
    operationId: 'listShifts',
    summary: 'List shifts and their members, except shifts that ended more than a year ago',
    access: 'member',
    response: shiftListSchema,
    async handle({ dependencies: { database, clock }, session: { departmentId } }) {
      const shifts = await listRecentShifts(database, departmentId, clock.now());
      const platoons = await listPlatoons(database, departmentId);
      return {
        shifts: shifts.map((shift) => ({
          ...shift,
          departmentId,
          memberIds: getShiftAssignments(shift, platoons).map(({ memberId }) => memberId),
        })),
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/templates',
    operationId: 'listTemplates',
    summary: 'List incident templates',
    access: 'member',
    response: templateListSchema,
    async handle({ dependencies: { database }, session: { departmentId } }) {
      const templates = await listTemplates(database, departmentId);
      return {
        templates: templates.map((template) => ({
          ...template,
          departmentId,
          taskIds: template.tasks.map(({ id }) => id),
          checklistIds: template.checklists.map(({ id }) => id),
        })),
      };
    },
  }),
];
