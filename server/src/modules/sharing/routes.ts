import type { Request } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { getPublicUrl } from '../../http/request.js';
import { defineRoute } from '../../http/route.js';
import { limitByAddress, recordFailure } from '../auth/throttle.js';
import { incidentParamsSchema } from '../incidents/schemas.js';
import { sharingErrors } from './errors.js';
import { renderEndedPage } from './page/layout.js';
import { renderSituationReport } from './page/situation-report.js';
import { listDepartmentLinks } from './queries.js';
import {
  type SharedDashboard,
  sharedDashboardSchema,
  sharedIncidentListSchema,
  type ShareLink,
  shareLinkSchema,
  tokenParamsSchema,
} from './schemas.js';
import { findSharedDashboard, startSharing, stopSharing } from './service.js';

const MAX_UNKNOWN_TOKEN_COUNT = 100;

function buildShareLink(request: Request, { config }: Dependencies, token: string): ShareLink {
  return { token, url: `${getPublicUrl(request, config)}/shared/${token}/report` };
}

/** Only unknown tokens are throttled, so a working link never fails because of another viewer. */
async function findDashboardThrottled(
  request: Request,
  dependencies: Dependencies,
  token: string,
): Promise<SharedDashboard | null> {
  const dashboard = await findSharedDashboard(dependencies, token);
  if (!dashboard) {
    await recordFailure(dependencies, [
      limitByAddress(request, 'shareToken', MAX_UNKNOWN_TOKEN_COUNT),
    ]);
  }
  return dashboard;
}

export const sharingRoutes = [
  defineRoute({
    method: 'post',
    path: '/incidents/:incidentId/share',
    operationId: 'startSharing',
    summary: 'Start sharing a read-only dashboard, or return its current link',
    access: 'member',
    params: incidentParamsSchema,
    response: shareLinkSchema,
    handle: async ({ dependencies, session, params, request }) =>
      buildShareLink(
        request,
        dependencies,
        await startSharing(dependencies, session, params.incidentId),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/incidents/:incidentId/share',
    operationId: 'stopSharing',
    summary: 'Revoke the link',
    access: 'member',
    params: incidentParamsSchema,
    handle: ({ dependencies, session, params }) =>
      stopSharing(dependencies, session, params.incidentId),
  }),
  defineRoute({
    method: 'get',
    path: '/shared',
    operationId: 'listSharedIncidents',
    summary: "List the department's incidents that have a working link",
    access: 'member',
    response: sharedIncidentListSchema,
    handle: async ({ dependencies, session, request }) => {
      const { database, clock } = dependencies;
      const links = await listDepartmentLinks(database, session.departmentId, clock.now());
      return {
        incidents: links.map(({ token, incident }) => ({
          ...buildShareLink(request, dependencies, token),
          incidentId: incident.id,
          type: incident.type,
          address: incident.address,
          startedAt: incident.startedAt.toISOString(),
          closedAt: incident.closedAt?.toISOString() ?? null,
          icName: incident.icName,
        })),
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/shared/:token',
    operationId: 'getSharedDashboard',
    summary: 'Read a shared dashboard',
    access: 'public',
    params: tokenParamsSchema,
    response: sharedDashboardSchema,
    handle: async ({ dependencies, params, request }) => {
      const dashboard = await findDashboardThrottled(request, dependencies, params.token);
      if (!dashboard) throw sharingErrors.linkNotFound();
      return dashboard;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/shared/:token/report',
    operationId: 'getSituationReport',
    summary: 'Read a shared dashboard as a self-refreshing web page',
    access: 'public',
    params: tokenParamsSchema,
    response: { contentTypes: ['text/html'] },
    handle: async ({ dependencies, params, request, response }) => {
      try {
        const dashboard = await findDashboardThrottled(request, dependencies, params.token);
        if (dashboard) return renderSituationReport(dashboard, params.token);
        response.status(404);
      } catch (error) {
        // A JSON error would leave an open page showing the revoked report.
        if (!(error instanceof ApiError)) throw error;
        response.status(error.status);
      }
      return renderEndedPage();
    },
  }),
];
