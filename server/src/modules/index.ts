import type { Route } from '../http/route.js';
import type { Job } from '../jobs/job.js';
import { accountRoutes } from './account/routes.js';
import { addressRoutes } from './addresses/routes.js';
import { auditRoutes } from './audit/routes.js';
import { authRoutes } from './auth/routes.js';
import { cadRoutes } from './cad/routes.js';
import { directoryRoutes } from './directory/routes.js';
import { deliverRequestJob } from './eoc/delivery.js';
import { eocRoutes } from './eoc/routes.js';
import { exportRoutes } from './exports/routes.js';
import { healthRoutes } from './health/routes.js';
import { hydrantRoutes } from './hydrants/routes.js';
import { incidentRoutes } from './incidents/routes.js';
import { integrationRoutes } from './integrations/routes.js';
import { inventoryRoutes } from './inventory/routes.js';
import { lessonRoutes } from './lessons/routes.js';
import { logRoutes } from './log/routes.js';
import { memberRoutes } from './members/routes.js';
import { partnerRoutes } from './partners/routes.js';
import { photoRoutes } from './photos/routes.js';
import { preplanRoutes } from './preplans/routes.js';
import { scenarioRoutes } from './scenarios/routes.js';
import { sceneUnitRoutes } from './scene-units/routes.js';
import { settingsRoutes } from './settings/routes.js';
import { sharingRoutes } from './sharing/routes.js';
import { shiftRoutes } from './shifts/routes.js';
import { syncRoutes } from './sync/routes.js';
import { templateRoutes } from './templates/routes.js';
import { expireTransferJob } from './transfers/expiry-job.js';
import { transferRoutes } from './transfers/routes.js';
import { unitRoutes } from './units/routes.js';

/** Express matches in this order, so the busiest routes come first. */
export const routes: Route[] = [
  ...syncRoutes,
  ...logRoutes,
  ...incidentRoutes,
  ...authRoutes,
  ...healthRoutes,
  ...settingsRoutes,
  ...memberRoutes,
  ...unitRoutes,
  ...templateRoutes,
  ...shiftRoutes,
  ...inventoryRoutes,
  ...auditRoutes,
  ...accountRoutes,
  ...partnerRoutes,
  ...hydrantRoutes,
  ...preplanRoutes,
  ...addressRoutes,
  ...exportRoutes,
  ...sharingRoutes,
  ...scenarioRoutes,
  ...lessonRoutes,
  ...sceneUnitRoutes,
  ...integrationRoutes,
  ...cadRoutes,
  ...eocRoutes,
  ...photoRoutes,
  ...transferRoutes,
  ...directoryRoutes,
];

export const jobs: Job[] = [deliverRequestJob, expireTransferJob];
