import { describe, expect, it } from 'vitest';

import { createTestDepartment } from '../../../testing/test-department.js';
import { fetchLog, startIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { buildRecord, createRecord, fetchSettings } from '../../../testing/test-settings.js';

const server = useTestServer();

describe('units', () => {
  it('keeps the default crew in order', async () => {
    const { admin } = await createTestDepartment(server);
    const crew = [await createRecord(admin, 'members', { name: 'Zoe Lund' }), admin.member.id];

    await createRecord(admin, 'units', { defaultCrewMemberIds: crew });

    expect((await fetchSettings(admin)).units).toMatchObject([{ defaultCrewMemberIds: crew }]);
  });

  it('ignores a repeated create, even after an edit', async () => {
    const { admin } = await createTestDepartment(server);
    const id = await createRecord(admin, 'units');
    await admin.api.patch(`/units/${id}`).send({ capacity: 6 }).expect(204);

    await createRecord(admin, 'units', { id });

    expect((await fetchSettings(admin)).units).toMatchObject([{ id, capacity: 6 }]);
  });

  it('keeps both of two concurrent edits to different fields', async () => {
    const { admin } = await createTestDepartment(server);
    const id = await createRecord(admin, 'units');

    await Promise.all([
      admin.api.patch(`/units/${id}`).send({ capacity: 6 }).expect(204),
      admin.api.patch(`/units/${id}`).send({ type: 'tender' }).expect(204),
    ]);

    expect((await fetchSettings(admin)).units).toMatchObject([{ capacity: 6, type: 'tender' }]);
  });

  it('refuses a call sign that is in service, in any case', async () => {
    const { admin } = await createTestDepartment(server);
    await createRecord(admin, 'units', { callSign: 'Engine 1' });

    const response = await admin.api
      .post('/units')
      .send(buildRecord('units', { callSign: ' ENGINE 1' }));

    expect(response).toMatchObject({ status: 409, body: { code: 'callSignInUse' } });
  });

  it("allows a new unit to take a retired unit's call sign", async () => {
    const { admin } = await createTestDepartment(server);
    await createRecord(admin, 'units', { isRetired: true });

    await admin.api.post('/units').send(buildRecord('units')).expect(204);
  });

  it('refuses a capacity below the size of the default crew', async () => {
    const { admin } = await createTestDepartment(server);
    const defaultCrewMemberIds = [admin.member.id, await createRecord(admin, 'members')];
    const id = await createRecord(admin, 'units', { defaultCrewMemberIds });

    const response = await admin.api.patch(`/units/${id}`).send({ capacity: 1 });

    expect(response).toMatchObject({ status: 422, body: { code: 'crewExceedsCapacity' } });
  });

  it.each([
    ['a blank call sign', { callSign: ' ' }],
    ['NUL in a call sign', { callSign: 'E\u00001' }],
    ['an unknown type', { type: 'submarine' }],
    ['a capacity of 0', { capacity: 0 }],
  ])('refuses %s', async (_description, fields) => {
    const { admin } = await createTestDepartment(server);

    await admin.api.post('/units').send(buildRecord('units', fields)).expect(400);
  });

  it("leaves an incident's log and export unchanged when its unit and crew are renamed and retired", async () => {
    const { admin } = await createTestDepartment(server);
    const memberId = await createRecord(admin, 'members');
    const unitId = await createRecord(admin, 'units', { defaultCrewMemberIds: [memberId] });
    const incidentId = await startIncident(admin);
    await admin.api.put(`/incidents/${incidentId}/units/${unitId}`).send({}).expect(200);
    const expectedLog = await fetchLog(admin, incidentId);
    const expectedCsv = (await admin.api.get(`/export/${incidentId}?format=csv`).expect(200)).text;

    await admin.api
      .patch(`/units/${unitId}`)
      .send({ callSign: 'Reserve 9', isRetired: true })
      .expect(204);
    await admin.api
      .patch(`/members/${memberId}`)
      .send({ name: 'Sam Hill', isActive: false })
      .expect(204);

    expect(await fetchLog(admin, incidentId)).toEqual(expectedLog);
    expect((await admin.api.get(`/export/${incidentId}?format=csv`)).text).toBe(expectedCsv);
  });
});
