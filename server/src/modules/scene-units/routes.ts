import { defineRoute } from '../../http/route.js';
import { sceneUnitParamsSchema, sceneUnitResultSchema, sceneUnitUpdateSchema } from './schemas.js';
import { updateSceneUnit } from './service.js';

export const sceneUnitRoutes = [
  defineRoute({
    method: 'put',
    path: '/incidents/:incidentId/units/:unitId',
    operationId: 'updateSceneUnit',
    summary: "Set a unit's status and crew, adding it to the incident if needed",
    access: 'member',
    params: sceneUnitParamsSchema,
    body: sceneUnitUpdateSchema,
    response: sceneUnitResultSchema,
    handle: ({ dependencies, session, params, body }) =>
      updateSceneUnit(dependencies, session, params, body),
  }),
];
