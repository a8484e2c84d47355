import { defineRoute } from '../../http/route.js';
import { runMapDataWrite } from '../preplans/map-data-write.js';
import { MAX_DATA_FILE_BYTES } from '../preplans/schemas.js';
import { previewHydrantFile } from './import/preview.js';
import {
  hydrantListSchema,
  hydrantParamsSchema,
  hydrantPatchSchema,
  hydrantPreviewBodySchema,
  hydrantPreviewSchema,
  hydrantSchema,
} from './schemas.js';
import { deleteHydrant, listHydrants, updateHydrant } from './service.js';

export const hydrantRoutes = [
  defineRoute({
    method: 'get',
    path: '/hydrants',
    operationId: 'listHydrants',
    summary: "List the department's hydrants",
    access: 'member',
    response: hydrantListSchema,
    hasEtag: true,
    handle: async ({ dependencies, session }) => ({
      hydrants: await listHydrants(dependencies.database, session.member.departmentId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/hydrants/preview',
    operationId: 'previewHydrants',
    summary: 'Show how a hydrant file would be read, without saving it',
    access: 'admin',
    upload: { maxBytes: MAX_DATA_FILE_BYTES },
    body: hydrantPreviewBodySchema,
    response: hydrantPreviewSchema,
    handle: ({ file, body }) => previewHydrantFile(file.content, body.mapping),
  }),
  defineRoute({
    method: 'patch',
    path: '/hydrants/:hydrantId',
    operationId: 'updateHydrant',
    summary: 'Edit a hydrant or change whether it is in service',
    access: 'admin',
    params: hydrantParamsSchema,
    body: hydrantPatchSchema,
    response: hydrantSchema,
    handle: (context) =>
      runMapDataWrite(context, (write) =>
        updateHydrant(write, context.params.hydrantId, context.body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/hydrants/:hydrantId',
    operationId: 'deleteHydrant',
    summary: 'Delete a hydrant',
    access: 'admin',
    params: hydrantParamsSchema,
    handle: (context) =>
      runMapDataWrite(context, (write) => deleteHydrant(write, context.params.hydrantId)),
  }),
];
