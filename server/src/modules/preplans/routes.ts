import { defineRoute } from '../../http/route.js';
import { runMapDataWrite } from './map-data-write.js';
import { readUpload } from './read-upload.js';
import { saveUpload } from './save-upload.js';
import {
  MAX_PDF_BYTES,
  preplanListSchema,
  preplanParamsSchema,
  preplanPatchSchema,
  preplanSchema,
  preplanUploadSchema,
  uploadResultSchema,
} from './schemas.js';
import { deletePreplan, listPreplans, loadPreplanFile, updatePreplan } from './service.js';

export const preplanRoutes = [
  defineRoute({
    method: 'get',
    path: '/preplans',
    operationId: 'listPreplans',
    summary: 'List building plans, overlays and hydrant imports',
    access: 'member',
    response: preplanListSchema,
    hasEtag: true,
    handle: async ({ dependencies, session }) => ({
      preplans: await listPreplans(dependencies.database, session.member.departmentId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/preplans',
    operationId: 'uploadPreplan',
    summary: 'Upload hydrants (CSV or GeoJSON), a PDF plan or a GeoJSON overlay; 422 when rejected',
    access: 'admin',
    upload: { maxBytes: MAX_PDF_BYTES },
    body: preplanUploadSchema,
    response: uploadResultSchema,
    handle: async (context) => {
      const { body: fields, file } = context;
      const upload = await readUpload(file.content, fields);
      return runMapDataWrite(context, (write) =>
        saveUpload(write, { fields, fileName: file.fileName, upload }),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/preplans/:preplanId/file',
    operationId: 'getPreplanFile',
    summary: "Download a pre-plan's file",
    access: 'member',
    params: preplanParamsSchema,
    response: { contentTypes: ['application/pdf', 'application/geo+json', 'text/csv'] },
    handle: ({ dependencies, session, params }) =>
      loadPreplanFile(dependencies.database, session.member.departmentId, params.preplanId),
  }),
  defineRoute({
    method: 'patch',
    path: '/preplans/:preplanId',
    operationId: 'updatePreplan',
    summary: "Edit a pre-plan's details",
    access: 'admin',
    params: preplanParamsSchema,
    body: preplanPatchSchema,
    response: preplanSchema,
    handle: (context) =>
      runMapDataWrite(context, (write) =>
        updatePreplan(write, context.params.preplanId, context.body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/preplans/:preplanId',
    operationId: 'deletePreplan',
    summary: 'Delete a pre-plan, with the hydrants or addresses that came from it',
    access: 'admin',
    params: preplanParamsSchema,
    handle: (context) =>
      runMapDataWrite(context, (write) => deletePreplan(write, context.params.preplanId)),
  }),
];
