import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import {
  appendEntry,
  buildIncidentChange,
  buildStartedEntry,
  fetchLog,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { type IncidentList, incidentListSchema } from '../schemas.js';

const server = useTestServer();

async function fetchList(user: TestUser, query: object = {}): Promise<IncidentList> {
  return incidentListSchema.parse((await user.api.get('/incidents').query(query).expect(200)).body);
}

describe('creating', () => {
  test('the started entry creates the incident and opens its log', async () => {
    const member = await (await createTestDepartment(server)).signIn('member');

    const id = await startIncident(member);

    expect((await fetchList(member)).incidents).toMatchObject([
      {
        id,
        type: 'Structure fire',
        status: 'active',
        source: 'manual',
        icMemberId: member.member.id,
      },
    ]);
    expect(await fetchLog(member, id)).toMatchObject([{ kind: 'started', sequence: 1 }]);
  });

  test('simultaneous repeats create one incident with one entry', async () => {
    const { admin } = await createTestDepartment(server);
    const entry = buildStartedEntry(admin);

    await Promise.all(
      [1, 2, 3].map(() => admin.api.post('/incidents').send({ entry }).expect(200)),
    );

    expect(await fetchLog(admin, entry.incidentId)).toHaveLength(1);
  });

  test('a second started entry for the same incident is refused', async () => {
    const { admin } = await createTestDepartment(server);
    const entry = buildStartedEntry(admin);
    await admin.api.post('/incidents').send({ entry });

    await admin.api
      .post('/incidents')
      .send({ entry: { ...entry, id: randomUUID() } })
      .expect(409);
  });

  test("another department cannot reuse an incident's id", async () => {
    const [first, second] = [
      await createTestDepartment(server),
      await createTestDepartment(server),
    ];
    const entry = buildStartedEntry(first.admin);
    await first.admin.api.post('/incidents').send({ entry });

    await second.admin.api
      .post('/incidents')
      .send({ entry: { ...entry, memberId: second.admin.member.id } })
      .expect(409);
  });

  test.each([
    { title: 'a CAD source', fields: { source: 'cad' }, status: 403 },
    { title: 'sharing', fields: { isShared: true }, status: 403 },
    {
      title: 'a simulation with a manual source',
      fields: { isSimulation: true, source: 'manual' },
      status: 400,
    },
    { title: 'an empty type', fields: { type: ' ' }, status: 400 },
    { title: 'a closed status', fields: { status: 'closed' }, status: 400 },
  ] as const)('a started entry with $title answers $status', async ({ fields, status }) => {
    const { admin } = await createTestDepartment(server);

    await admin.api
      .post('/incidents')
      .send({ entry: buildStartedEntry(admin, fields) })
      .expect(status);
  });
});

describe('the incident row', () => {
  test('keeps the later edit when an older one is uploaded after it', async () => {
    const { admin } = await createTestDepartment(server);
    const id = await startIncident(admin);
    server.clock.set('2026-03-14T15:00:00Z');

    await appendEntry(admin, id, {
      at: '2026-03-14T14:30:00Z',
      changes: [buildIncidentChange(id, { address: '2 Later St' })],
    });
    await appendEntry(admin, id, {
      at: '2026-03-14T14:10:00Z',
      changes: [buildIncidentChange(id, { address: '1 Earlier St' })],
    });

    expect((await admin.api.get(`/incidents/${id}`)).body.address).toBe('2 Later St');
  });
});
