import { type Request, type RequestHandler, Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies.js';
import { hasRole } from '../modules/auth/roles.js';
import { findSession, type Session } from '../modules/auth/sessions.js';
import { httpErrors } from './errors.js';
import { getBearerToken, readJsonBody, readUpload } from './request.js';
import { sendFile, sendJsonWithEtag, setCommonHeaders } from './response.js';
import type { Access, FileResponse, Route } from './route.js';
import { parseInput } from './validation.js';

async function authorizeRequest(
  request: Request,
  access: Access,
  { database, clock }: Dependencies,
): Promise<Session | null> {
  if (access === 'public') return null;
  const token = getBearerToken(request);
  const session = token === undefined ? null : await findSession(database, token, clock.now());
  if (!session) throw httpErrors.unauthenticated();
  if (!hasRole(session.member, access)) {
    throw httpErrors.forbidden(`role must be ${access} or higher, received ${session.member.role}`);
  }
  return session;
}

function createHandler(route: Route, dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    // Authorize first, so that an anonymous caller cannot make the server buffer an upload.
    const session = await authorizeRequest(request, route.access, dependencies);
    const params = route.params && parseInput(route.params, request.params, 'params');
    const query = route.query && parseInput(route.query, request.query, 'query');
    const file = route.upload && (await readUpload(request, response, route.upload));
    if (route.body && !route.upload) await readJsonBody(request, response);
    const body = route.body && parseInput(route.body, request.body ?? {}, 'body');

    const context = { dependencies, session, params, query, body, file, request, response };
    const result = await route.handle(context);

    setCommonHeaders(response, dependencies.clock);
    if (route.response === undefined) response.status(204).end();
    // defineRoute requires a FileResponse from a route that declares content types.
    else if (!(route.response instanceof z.ZodType)) sendFile(response, result as FileResponse);
    else if (route.hasEtag) sendJsonWithEtag(request, response, result);
    else response.json(result);
  };
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) router[route.method](route.path, createHandler(route, dependencies));
  return router;
}
