import type { FakeRoute } from './route';
import { createAccountRoutes } from './routes/account';
import { createAuthRoutes } from './routes/auth';
import { createExportRoutes } from './routes/exports';
import { createIncidentRoutes } from './routes/incidents';
import { createIntegrationRoutes } from './routes/integrations';
import { createLessonRoutes } from './routes/lessons';
import { createPhotoRoutes } from './routes/photos';
import { createScenarioRoutes } from './routes/scenarios';
import { createSettingsRoutes } from './routes/settings';
import { createSharingRoutes } from './routes/sharing';
import { createSyncRoutes } from './routes/sync';
import { createTransferRoutes } from './routes/transfers';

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
