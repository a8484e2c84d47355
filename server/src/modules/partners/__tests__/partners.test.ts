import { describe, expect, it } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { useTestServer } from '../../../testing/test-server.js';
import {
  createPartnership,
  fetchAuditTexts,
  fetchSettings,
  issuePartnerCode,
  requestPartnership,
} from '../../../testing/test-settings.js';

const server = useTestServer();

async function createAdmins(): Promise<{ issuer: TestUser; requester: TestUser }> {
  const issuer = (await createTestDepartment(server)).admin;
  const requester = (await createTestDepartment(server, { name: 'Fairview Fire' })).admin;
  return { issuer, requester };
}

describe('partners', () => {
  it('shows a request to both departments until the issuer confirms', async () => {
    const { issuer, requester } = await createAdmins();

    await requestPartnership(issuer, requester);

    expect((await fetchSettings(issuer)).partners).toMatchObject([
      { name: 'Fairview Fire', status: 'awaitingOurConfirmation' },
    ]);
    expect((await fetchSettings(requester)).partners).toMatchObject([
      { name: 'Riverton Fire', status: 'awaitingTheirConfirmation' },
    ]);
  });

  it('refuses confirmation by the requester', async () => {
    const { issuer, requester } = await createAdmins();
    const id = await requestPartnership(issuer, requester);

    await requester.api.post(`/partners/${id}/confirm`).expect(403);
  });

  it('accepts a code once', async () => {
    const { issuer, requester } = await createAdmins();
    const code = await issuePartnerCode(issuer);
    await requester.api.post('/partners').send({ code: code.toLowerCase() }).expect(204);

    await (
      await createTestDepartment(server)
    ).admin.api
      .post('/partners')
      .send({ code })
      .expect(400);
  });

  it('refuses a code after seven days', async () => {
    const { issuer, requester } = await createAdmins();
    const code = await issuePartnerCode(issuer);

    server.clock.advance(7 * 24 * 60 * 60_000);

    await requester.api.post('/partners').send({ code }).expect(400);
  });

  it("refuses the department's own code", async () => {
    const { issuer } = await createAdmins();

    const response = await issuer.api
      .post('/partners')
      .send({ code: await issuePartnerCode(issuer) });

    expect(response).toMatchObject({ status: 409, body: { code: 'ownPartnerCode' } });
  });

  it("creates one partnership when both redeem each other's code at once", async () => {
    const { issuer, requester } = await createAdmins();
    const codes = [await issuePartnerCode(issuer), await issuePartnerCode(requester)];

    const responses = await Promise.all([
      requester.api.post('/partners').send({ code: codes[0] }),
      issuer.api.post('/partners').send({ code: codes[1] }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('throttles after ten wrong codes', async () => {
    const { issuer, requester } = await createAdmins();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await requester.api.post('/partners').send({ code: 'AAAA-AAAA-AAAA' }).expect(400);
    }

    await requester.api
      .post('/partners')
      .send({ code: await issuePartnerCode(issuer) })
      .expect(429);
  });

  it('audits each step in the other department too', async () => {
    const { issuer, requester } = await createAdmins();

    await issuer.api.delete(`/partners/${await createPartnership(issuer, requester)}`).expect(204);

    expect(await fetchAuditTexts(requester)).toEqual([
      'Riverton Fire ended the partnership',
      'Riverton Fire confirmed the partnership',
      'Asked to partner with Riverton Fire',
    ]);
  });
});
