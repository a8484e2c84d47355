import { randomUUID } from 'node:crypto';

import type { Test } from 'supertest';
import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../testing/test-clock.js';
import {
  closeIncident,
  createTestIncident,
  fetchLog,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { deliverRequestJob } from '../delivery.js';
import { useStubEoc } from './stub-eoc.js';

const EOC_KEY = 'eoc-key-for-tests-0123456789';
const eoc = await useStubEoc();
const server = useTestServer({ EOC_ALLOWED_ORIGINS: eoc.origin });

async function createLinkedIncident() {
  const department = await createTestIncident(server);
  const { id: departmentId, admin, incidentId } = department;
  await admin.api.put('/integrations/eoc').send({ url: eoc.origin, key: EOC_KEY }).expect(204);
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
    saveRequest: (overrides = {}): Test =>
      admin.api.post('/eoc/requests').send({ ...input, ...overrides }),
    runDelivery: () =>
      deliverRequestJob.handle({ departmentId, requestId, failureCount: 0 }, server.dependencies),
    reportStatus: (status: string, note?: string, key = EOC_KEY): Test =>
      server.api
        .post(`/eoc/${departmentId}/status`)
        .auth(key, { type: 'bearer' })
        .send({ requestId, status, note }),
    fetchStatus: async (): Promise<unknown> =>
      (await admin.api.get(`/eoc/requests/${requestId}`)).body.status,
    fetchLogTexts: async () => (await fetchLog(admin, incidentId)).slice(1).map(({ text }) => text),
  };
}

// First, so that the queue holds no job from another test when its workers start.
test('a request made while the EOC is down is delivered after a restart, and filled once', async () => {
  const { requestId, saveRequest, fetchStatus, fetchLogTexts } = await createLinkedIncident();
  eoc.reply = null;
  server.startWorkers();
  await saveRequest().expect(200);
  await expect.poll(() => eoc.calls, { timeout: 20_000 }).not.toEqual([]);

  await server.restart();
  eoc.reply = { status: 200, body: { status: 'filled' } };
  server.startWorkers();

  await expect.poll(fetchStatus, { timeout: 20_000 }).toBe('filled');
  await server.restart();
  expect(new Set(eoc.calls.map(({ headers }) => headers['idempotency-key']))).toEqual(
    new Set([requestId]),
  );
  expect(await fetchLogTexts()).toEqual([
    'EOC request: 2 × Water tender, urgent, to Staging',
    'EOC filled the request for 2 × Water tender',
  ]);
});

describe('saving', () => {
  test('a request stays queued until the EOC has it', async () => {
    const { saveRequest } = await createLinkedIncident();

    expect((await saveRequest()).body).toMatchObject({ status: 'queued', sentAt: null });
  });

  test.each([false, true])(
    'simultaneous repeats with isDraft %s write one entry',
    async (isDraft) => {
      const { saveRequest, fetchLogTexts } = await createLinkedIncident();

      await Promise.all([1, 2, 3].map(() => saveRequest({ isDraft }).expect(200)));

      expect(await fetchLogTexts()).toHaveLength(1);
    },
  );

  test('a draft is not delivered', async () => {
    const { saveRequest, runDelivery } = await createLinkedIncident();
    await saveRequest({ isDraft: true });

    await runDelivery();

    expect(eoc.calls).toEqual([]);
  });

  test('a draft can be edited and sent', async () => {
    const { saveRequest } = await createLinkedIncident();
    await saveRequest({ isDraft: true });

    expect((await saveRequest({ qty: 3 })).body).toMatchObject({ status: 'queued', qty: 3 });
  });

  test('a member who is not the IC is refused', async () => {
    const { signIn, input } = await createLinkedIncident();

    await (await signIn('member')).api.post('/eoc/requests').send(input).expect(403);
  });

  test("a simulation's request is refused", async () => {
    const { admin, saveRequest } = await createLinkedIncident();

    const response = await saveRequest({
      incidentId: await startIncident(admin, { isSimulation: true }),
    });

    expect(response.body.code).toBe('simulationNotSent');
  });

  test('a department with no EOC is refused', async () => {
    const { admin, saveRequest } = await createLinkedIncident();
    await admin.api.delete('/integrations/eoc');

    expect((await saveRequest().expect(409)).body.code).toBe('integrationNotLinked');
  });

  test('a quantity of 0 is refused with its value', async () => {
    const { saveRequest } = await createLinkedIncident();

    expect((await saveRequest({ qty: 0 }).expect(400)).body.message).toMatch(/^qty: .*received 0$/);
  });
});

describe('delivery', () => {
  test('carries the key, the request and its incident', async () => {
    const { id, incidentId, requestId, saveRequest, runDelivery, fetchStatus } =
      await createLinkedIncident();
    await saveRequest();

    await runDelivery();

    expect(eoc.calls[0]?.headers).toMatchObject({
      authorization: `Bearer ${EOC_KEY}`,
      'idempotency-key': requestId,
    });
    expect(eoc.calls[0]?.body).toEqual({
      event: 'resourceRequest',
      requestId,
      resourceType: 'Water tender',
      qty: 2,
      priority: 'urgent',
      deliveryLocation: 'Staging',
      details: '',
      requestedAt: TEST_START_TIME,
      requestedByName: 'Dana Morgan',
      department: { id, name: 'Riverton Fire' },
      incident: {
        id: incidentId,
        type: 'Structure fire',
        address: '418 Alder Street',
        lat: null,
        lon: null,
        icName: 'Dana Morgan',
      },
    });
    expect(await fetchStatus()).toBe('sent');
  });

  test('a job that runs twice delivers once', async () => {
    const { saveRequest, runDelivery } = await createLinkedIncident();
    await saveRequest();

    await runDelivery();
    await runDelivery();

    expect(eoc.calls).toHaveLength(1);
  });

  test('a failure leaves the request queued and shows as the last error', async () => {
    const { admin, saveRequest, runDelivery, fetchStatus } = await createLinkedIncident();
    await saveRequest();
    eoc.reply = { status: 401 };

    await runDelivery();

    expect(await fetchStatus()).toBe('queued');
    expect((await admin.api.get('/integrations')).body.eoc.lastError.code).toBe('keyRefused');
  });

  test('a cancelled request is not delivered', async () => {
    const { admin, requestId, saveRequest, runDelivery } = await createLinkedIncident();
    await saveRequest();
    await admin.api.delete(`/eoc/requests/${requestId}`).expect(200);

    await runDelivery();

    expect(eoc.calls).toEqual([]);
  });

  test('a delivered request cannot be cancelled', async () => {
    const { admin, requestId, saveRequest, runDelivery } = await createLinkedIncident();
    await saveRequest();
    await runDelivery();

    await admin.api.delete(`/eoc/requests/${requestId}`).expect(409);
  });

  test('a request is cancelled if its incident closes first', async () => {
    const { admin, incidentId, saveRequest, runDelivery, fetchStatus } =
      await createLinkedIncident();
    await saveRequest();
    await closeIncident(admin, incidentId);

    await runDelivery();

    expect([eoc.calls, await fetchStatus()]).toEqual([[], 'cancelled']);
  });
});

describe("the EOC's reports", () => {
  test('each new status is logged once, and a delayed one changes nothing', async () => {
    const { saveRequest, runDelivery, reportStatus, fetchLogTexts } = await createLinkedIncident();
    await saveRequest();
    await runDelivery();

    for (const status of ['acknowledged', 'acknowledged', 'filled', 'acknowledged', 'refused']) {
      await reportStatus(status, status === 'filled' ? 'ETA 12 min' : undefined).expect(200);
    }

    expect((await fetchLogTexts()).slice(1)).toEqual([
      'EOC received the request for 2 × Water tender',
      'EOC acknowledged the request for 2 × Water tender',
      'EOC filled the request for 2 × Water tender: ETA 12 min',
    ]);
  });

  test('a report is logged after the incident closes', async () => {
    const { admin, incidentId, saveRequest, runDelivery, reportStatus, fetchStatus } =
      await createLinkedIncident();
    await saveRequest();
    await runDelivery();
    await closeIncident(admin, incidentId);

    await reportStatus('refused').expect(200);

    expect(await fetchStatus()).toBe('refused');
  });

  test('a report shows that a cancelled request had reached the EOC', async () => {
    const { admin, requestId, saveRequest, reportStatus, fetchStatus } =
      await createLinkedIncident();
    await saveRequest();
    await admin.api.delete(`/eoc/requests/${requestId}`);

    await reportStatus('filled');

    expect(await fetchStatus()).toBe('filled');
  });

  test('a wrong key answers 401', async () => {
    const { saveRequest, reportStatus } = await createLinkedIncident();
    await saveRequest();

    await reportStatus('filled', undefined, 'wrong-key').expect(401);
  });
});
