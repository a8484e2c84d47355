import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Names the route pattern instead of the URL, because a URL can hold a share token. */
function describeRequest(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number },
): object {
  // Express types `route` as any; it is the matched route, if there is one.
  const route = request.route as { path: string } | undefined;
  return {
    method: request.method,
    route: route?.path,
    status: response.statusCode,
    durationMs: responseTime,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    serializers: { req: () => undefined },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, fields: { responseTime: number }) =>
      describeRequest(request, response, fields),
  });
}
