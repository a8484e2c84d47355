import { describe, expect, test } from 'vitest';

import { TEST_START_TIME } from '../../../testing/test-clock.js';
import { closeIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { createLinkedIncident, EOC_KEY } from './linked-incident.js';
import { useStubEoc } from './stub-eoc.js';

const eoc = await useStubEoc();
const server = useTestServer({ EOC_ALLOWED_ORIGINS: eoc.origin });

// First, so that the queue holds no job from another test when its workers start.
test('a request made while the EOC is down is delivered after a restart, and filled once', async () => {
  const { requestId, saveRequest, fetchStatus, fetchLogTexts } = await createLinkedIncident(
    server,
    eoc.origin,
  );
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

describe('delivery', () => {
  test('carries the key, the request and its incident', async () => {
    const { id, incidentId, requestId, saveRequest, runDelivery, fetchStatus } =
      await createLinkedIncident(server, eoc.origin);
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
    const { saveRequest, runDelivery } = await createLinkedIncident(server, eoc.origin);
    await saveRequest();

    await runDelivery();
    await runDelivery();

    expect(eoc.calls).toHaveLength(1);
  });

  test('a failure leaves the request queued and shows as the last error', async () => {
    const { admin, saveRequest, runDelivery, fetchStatus } = await createLinkedIncident(
      server,
      eoc.origin,
    );
    await saveRequest();
    eoc.reply = { status: 401 };

    await runDelivery();

    expect(await fetchStatus()).toBe('queued');
    expect((await admin.api.get('/integrations')).body.eoc.lastError.code).toBe('keyRefused');
  });

  test('a cancelled request is not delivered', async () => {
    const { admin, requestId, saveRequest, runDelivery } = await createLinkedIncident(
      server,
      eoc.origin,
    );
    await saveRequest();
    await admin.api.delete(`/eoc/requests/${requestId}`).expect(200);

    await runDelivery();

    expect(eoc.calls).toEqual([]);
  });

  test('a delivered request cannot be cancelled', async () => {
    const { admin, requestId, saveRequest, runDelivery } = await createLinkedIncident(
      server,
      eoc.origin,
    );
    await saveRequest();
    await runDelivery();

    await admin.api.delete(`/eoc/requests/${requestId}`).expect(409);
  });

  test('a request is cancelled if its incident closes first', async () => {
    const { admin, incidentId, saveRequest, runDelivery, fetchStatus } = await createLinkedIncident(
      server,
      eoc.origin,
    );
    await saveRequest();
    await closeIncident(admin, incidentId);

    await runDelivery();

    expect([eoc.calls, await fetchStatus()]).toEqual([[], 'cancelled']);
  });
});
