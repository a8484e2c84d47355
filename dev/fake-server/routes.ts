import type { FakeRoute } from './route';
import { createAuthRoutes } from './routes/auth';
import { createIncidentRoutes } from './routes/incidents';
import { createSettingsRoutes } from './routes/settings';
import { createSyncRoutes } from './routes/sync';
import { createLessonRoutes } from './routes/lessons';
import { createScenarioRoutes } from './routes/scenarios';
import { createSharingRoutes } from './routes/sharing';
import { createExportRoutes } from './routes/exports';
import { createPhotoRoutes } from './routes/photos';
import { createAccountRoutes } from './routes/account';
import { createTransferRoutes } from './routes/transfers';
import { createIntegrationRoutes } from './routes/integrations';

/** Called once for each fake server, so a feature can keep its data in its factory's closure. */
export function createFakeRoutes(): FakeRoute[] {
  return [
    ...createAuthRoutes(),
    ...createIncidentRoutes(),
    ...createSettingsRoutes(),
    ...createSyncRoutes(),
    ...createLessonRoutes(),
    ...createScenarioRoutes(),
    ...createSharingRoutes(),
    ...createExportRoutes(),
    ...createPhotoRoutes(),
    ...createAccountRoutes(),
    ...createTransferRoutes(),
    ...createIntegrationRoutes(),
  ];
}
