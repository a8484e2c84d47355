import type { Route } from '../http/route.js';
import type { Job } from '../jobs/job.js';
import { authRoutes } from './auth/routes.js';
import { healthRoutes } from './health/routes.js';
import { incidentRoutes } from './incidents/routes.js';
import { logRoutes } from './log/routes.js';
import { syncRoutes } from './sync/routes.js';

/** Express matches in this order, so the busiest routes come first. */
export const routes: Route[] = [
  ...syncRoutes,
  ...logRoutes,
  ...incidentRoutes,
  ...authRoutes,
  ...healthRoutes,
];

export const jobs: Job[] = [];
