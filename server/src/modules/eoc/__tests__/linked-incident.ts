import { randomUUID } from 'node:crypto';

import type { Test } from 'supertest';

import type { TestDepartment } from '../../../testing/test-department.js';
import { createTestIncident, fetchLog } from '../../../testing/test-incident.js';
import type { TestServer } from '../../../testing/test-server.js';
import { deliverRequestJob } from '../delivery.js';
import type { ResourceRequestInput } from '../schemas.js';

export const EOC_KEY = 'eoc-key-for-tests-0123456789';

interface LinkedIncident extends TestDepartment {
  incidentId: string;
  requestId: string;
  input: ResourceRequestInput;
  saveRequest: (overrides?: object) => Test;
  runDelivery: () => Promise<void>;
  reportStatus: (status: string, note?: string, key?: string) => Test;
  fetchStatus: () => Promise<unknown>;
  fetchLogTexts: () => Promise<string[]>;
}

export async function createLinkedIncident(
  server: TestServer,
  eocUrl: string,
): Promise<LinkedIncident> {
  const department = await createTestIncident(server);
  const { id: departmentId, admin, incidentId } = department;
  await admin.api.put('/integrations/eoc').send({ url: eocUrl, key: EOC_KEY }).expect(204);
  const requestId = randomUUID();
  const input = {
    id: requestId,
    incidentId,
    resourceType: 'Water tender',
    qty: 2,
    deliveryLocation: 'Staging',
  };
  return {
    ...department,
    requestId,
    input,
    saveRequest: (overrides) => admin.api.post('/eoc/requests').send({ ...input, ...overrides }),
    runDelivery: () =>
      deliverRequestJob.handle({ departmentId, requestId, failureCount: 0 }, server.dependencies),
    reportStatus: (status, note, key = EOC_KEY) =>
      server.api
        .post(`/eoc/${departmentId}/status`)
        .auth(key, { type: 'bearer' })
        .send({ requestId, status, note }),
    fetchStatus: async (): Promise<unknown> =>
      (await admin.api.get(`/eoc/requests/${requestId}`)).body.status,
    fetchLogTexts: async () => (await fetchLog(admin, incidentId)).slice(1).map(({ text }) => text),
  };
}
