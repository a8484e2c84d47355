import {
  createTestDepartment,
  type TestDepartment,
  type TestUser,
} from '../../../testing/test-department.js';
import { fetchLog, fetchSummary, startIncident } from '../../../testing/test-incident.js';
import type { TestServer } from '../../../testing/test-server.js';

export interface Scene extends TestDepartment {
  captain: TestUser;
  incidentId: string;
  path: string;
}

export async function createScene(server: TestServer): Promise<Scene> {
  const department = await createTestDepartment(server);
  const captain = await department.signIn('officer', { name: 'Lee Shaw' });
  const incidentId = await startIncident(department.admin);
  return { ...department, captain, incidentId, path: `/incidents/${incidentId}/transfer` };
}

/** Dana Morgan has offered command to Lee Shaw. */
export async function createPendingScene(server: TestServer): Promise<Scene> {
  const scene = await createScene(server);
  const body = { toMemberId: scene.captain.member.id, toName: 'Capt Shaw' };
  await scene.admin.api.post(scene.path).send(body).expect(200);
  return scene;
}

export async function fetchTexts({ admin, incidentId }: Scene): Promise<string[]> {
  return (await fetchLog(admin, incidentId)).slice(2).map(({ text }) => text);
}

export async function fetchCommander({
  admin,
  incidentId,
}: Scene): Promise<string | null | undefined> {
  return (await fetchSummary(admin, incidentId)).incident.icName;
}
