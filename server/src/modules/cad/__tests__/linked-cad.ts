import type { Test } from 'supertest';

import { createTestDepartment, type TestDepartment } from '../../../testing/test-department.js';
import { fetchSummary } from '../../../testing/test-incident.js';
import type { TestServer } from '../../../testing/test-server.js';
import type { IncidentSummary } from '../../log/summary.js';
import { type Dispatch, dispatchResultSchema } from '../schemas.js';

export const CAD_KEY = 'cad-key-for-tests-0123456789';

export interface LinkedCad extends TestDepartment {
  postDispatch: (overrides?: object, key?: string) => Test;
  /** Posts a message that must be accepted, and returns its incident as it then stands. */
  dispatch: (overrides?: Partial<Dispatch>) => Promise<IncidentSummary>;
}

export async function createLinkedCad(server: TestServer): Promise<LinkedCad> {
  const department = await createTestDepartment(server);
  await department.admin.api.put('/integrations/cad').send({ key: CAD_KEY }).expect(204);
  const call = {
    dispatchId: 'F26-0412',
    type: 'F RES STRUC',
    address: '418 Alder St',
    dispatchedAt: '2026-03-14T09:55:00',
    units: [],
  };
  const postDispatch = (overrides = {}, key = CAD_KEY): Test =>
    server.api
      .post(`/cad/${department.id}`)
      .auth(key, { type: 'bearer' })
      .send({ ...call, ...overrides });
  return {
    ...department,
    postDispatch,
    async dispatch(overrides) {
      const { incidentId } = dispatchResultSchema.parse(
        (await postDispatch(overrides).expect(200)).body,
      );
      return fetchSummary(department.admin, incidentId);
    },
  };
}
