import { startSharing } from '@/api/generated/sdk.gen';

import type { IncidentWriter } from './incident-writer';
import type { SeedContext } from './types';

export async function shareIncident(
  { admin }: SeedContext,
  incident: IncidentWriter,
): Promise<void> {
  await startSharing({ client: admin.client, path: { incidentId: incident.id } });
}
