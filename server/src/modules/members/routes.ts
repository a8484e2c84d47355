import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../settings/field-schemas.js';
import { runSettingsWrite } from '../settings/settings-write.js';
import {
  invitationRequestSchema,
  invitationSchema,
  memberPatchSchema,
  newMemberSchema,
} from './request-schemas.js';
import { createMember, inviteMember, updateMember } from './service.js';

export const memberRoutes = [
  defineRoute({
    method: 'post',
    path: '/members',
    operationId: 'createMember',
    summary: 'Add a member with no account to the roster; idempotent by id',
    access: 'admin',
    body: newMemberSchema,
    handle: (context) => runSettingsWrite(context, (write) => createMember(write, context.body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/members/:id',
    operationId: 'updateMember',
    summary: 'Edit a member; deactivation revokes their sessions',
    access: 'admin',
    params: idParamsSchema,
    body: memberPatchSchema,
    handle: (context) =>
      runSettingsWrite(context, (write) => updateMember(write, context.params.id, context.body)),
  }),
  defineRoute({
    method: 'post',
    path: '/members/:id/invitation',
    operationId: 'inviteMember',
    summary: "Set a member's email and issue a one-time code that sets their password",
    access: 'admin',
    params: idParamsSchema,
    body: invitationRequestSchema,
    response: invitationSchema,
    handle: (context) =>
      runSettingsWrite(context, (write) =>
        inviteMember(write, context.params.id, context.body.email),
      ),
  }),
];
