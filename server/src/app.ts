import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.js';
import { createErrorHandler } from './http/error-handler.js';
import { httpErrors } from './http/errors.js';
import { createRequestLogger } from './http/request-logger.js';
import { SERVER_TIME_HEADER } from './http/response.js';
import { createRouter } from './http/router.js';
import { routes } from './modules/index.js';

const PREFLIGHT_CACHE_SECONDS = 600;

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  if (config.corsOrigins.length > 0) {
    app.use(
      cors({
        origin: config.corsOrigins,
        exposedHeaders: [SERVER_TIME_HEADER, 'ETag', 'Content-Disposition'],
        maxAge: PREFLIGHT_CACHE_SECONDS,
      }),
    );
  }
  app.use(createRouter(routes, dependencies));
  app.use(() => {
    throw httpErrors.routeNotFound();
  });
  app.use(createErrorHandler(dependencies));
  return app;
}
