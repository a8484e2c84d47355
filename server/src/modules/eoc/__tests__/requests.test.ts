import { describe, expect, test } from 'vitest';

import { closeIncident, startIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { createLinkedIncident } from './linked-incident.js';
import { useStubEoc } from './stub-eoc.js';

const eoc = await useStubEoc();
const server = useTestServer({ EOC_ALLOWED_ORIGINS: eoc.origin });

describe('saving', () => {
  test('a request stays queued until the EOC has it', async () => {
    const { saveRequest } = await createLinkedIncident(server, eoc.origin);

    expect((await saveRequest()).body).toMatchObject({ status: 'queued', sentAt: null });
  });

  test.each([false, true])(
    'simultaneous repeats with isDraft %s write one entry',
    async (isDraft) => {
      const { saveRequest, fetchLogTexts } = await createLinkedIncident(server, eoc.origin);

      await Promise.all([1, 2, 3].map(() => saveRequest({ isDraft }).expect(200)));

      expect(await fetchLogTexts()).toHaveLength(1);
    },
  );

  test('a draft is not delivered', async () => {
    const { saveRequest, runDelivery } = await createLinkedIncident(server, eoc.origin);
    await saveRequest({ isDraft: true });

    await runDelivery();

    expect(eoc.calls).toEqual([]);
  });

  test('a draft can be edited and sent', async () => {
    const { saveRequest } = await createLinkedIncident(server, eoc.origin);
    await saveRequest({ isDraft: true });

    expect((await saveRequest({ qty: 3 })).body).toMatchObject({ status: 'queued', qty: 3 });
  });

  test('a member who is not the IC is refused', async () => {
    const { signIn, input } = await createLinkedIncident(server, eoc.origin);

    await (await signIn('member')).api.post('/eoc/requests').send(input).expect(403);
  });

  test("a simulation's request is refused", async () => {
    const { admin, saveRequest } = await createLinkedIncident(server, eoc.origin);

    const response = await saveRequest({
      incidentId: await startIncident(admin, { isSimulation: true }),
    });

    expect(response.body.code).toBe('simulationNotSent');
  });

  test('a department with no EOC is refused', async () => {
    const { admin, saveRequest } = await createLinkedIncident(server, eoc.origin);
    await admin.api.delete('/integrations/eoc');

    expect((await saveRequest().expect(409)).body.code).toBe('integrationNotLinked');
  });

  test('a quantity of 0 is refused with its value', async () => {
    const { saveRequest } = await createLinkedIncident(server, eoc.origin);

    expect((await saveRequest({ qty: 0 }).expect(400)).body.message).toMatch(/^qty: .*received 0$/);
  });
});

describe("the EOC's reports", () => {
  test('each new status is logged once, and a delayed one changes nothing', async () => {
    const { saveRequest, runDelivery, reportStatus, fetchLogTexts } = await createLinkedIncident(
      server,
      eoc.origin,
    );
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
      await createLinkedIncident(server, eoc.origin);
    await saveRequest();
    await runDelivery();
    await closeIncident(admin, incidentId);

    await reportStatus('refused').expect(200);

    expect(await fetchStatus()).toBe('refused');
  });

  test('a report shows that a cancelled request had reached the EOC', async () => {
    const { admin, requestId, saveRequest, reportStatus, fetchStatus } = await createLinkedIncident(
      server,
      eoc.origin,
    );
    await saveRequest();
    await admin.api.delete(`/eoc/requests/${requestId}`);

    await reportStatus('filled');

    expect(await fetchStatus()).toBe('filled');
  });

  test('a wrong key answers 401', async () => {
    const { saveRequest, reportStatus } = await createLinkedIncident(server, eoc.origin);
    await saveRequest();

    await reportStatus('filled', undefined, 'wrong-key').expect(401);
  });
});
