import type { TestUser } from '../../../testing/test-department.js';
import type { TestServer } from '../../../testing/test-server.js';
import {
  type SharedDashboard,
  sharedDashboardSchema,
  sharedIncidentListSchema,
  type ShareLink,
  shareLinkSchema,
} from '../schemas.js';

export async function startSharing(user: TestUser, incidentId: string): Promise<ShareLink> {
  const response = await user.api.post(`/incidents/${incidentId}/share`).expect(200);
  return shareLinkSchema.parse(response.body);
}

export async function listSharedIds(user: TestUser): Promise<string[]> {
  const response = await user.api.get('/shared').expect(200);
  const { incidents } = sharedIncidentListSchema.parse(response.body);
  return incidents.map((incident) => incident.incidentId);
}

/** Sends no session, and throws if the response has a field that the schema lacks. */
export async function fetchDashboard(server: TestServer, token: string): Promise<SharedDashboard> {
  const response = await server.api.get(`/shared/${token}`).expect(200);
  return sharedDashboardSchema.strict().parse(response.body);
}
