import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { errorResponseSchema } from './errors.js';
import type { Route } from './route.js';

const binarySchema = z.string().meta({ format: 'binary' });

function describeBody(route: Route): NonNullable<RouteConfig['request']>['body'] {
  if (route.upload?.rawContentType !== undefined) {
    return { required: true, content: { [route.upload.rawContentType]: { schema: binarySchema } } };
  }
  if (route.upload) {
    const fields = route.body instanceof z.ZodObject ? route.body.shape : {};
    const schema = z.object({ ...fields, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  const schema = route.documentedBody ?? route.body;
  return schema && { required: true, content: { 'application/json': { schema } } };
}

function describeSuccess({ response }: Route): RouteConfig['responses'] {
  if (response === undefined) return { 204: { description: 'Done' } };
  const content =
    response instanceof z.ZodType
      ? { 'application/json': { schema: response } }
      : Object.fromEntries(response.contentTypes.map((type) => [type, { schema: binarySchema }]));
  return { 200: { description: 'OK', content } };
}

function describeRoute(route: Route): RouteConfig {
  const failure = { content: { 'application/json': { schema: errorResponseSchema } } };
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    description: [
      route.access === 'public' ? 'Needs no session.' : `Lowest role: ${route.access}.`,
      ...(route.hasEtag ? ['Answers 304 when If-None-Match holds the current ETag.'] : []),
    ].join(' '),
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: {
      ...describeSuccess(route),
      '4XX': { description: 'The request was refused', ...failure },
      '5XX': { description: 'The server failed; retry later', ...failure },
    },
  };
}

/** `extraSchemas` are named schemas that clients need although no route refers to them. */
export function buildOpenApiDocument(routes: Route[], extraSchemas: z.ZodType[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31([...registry.definitions, ...extraSchemas], {
    sortComponents: 'alphabetically',
  }).generateDocument({ openapi: '3.1.0', info: { title: 'Bugle API', version: '1' } });
}
