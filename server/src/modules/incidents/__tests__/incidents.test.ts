import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import {
  appendEntry,
  buildIncidentChange,
  buildStartedEntry,
  closeIncident,
  fetchLog,
  startIncident,
} from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { type IncidentList, incidentListSchema } from '../schemas.js';

const server = useTestServer();

async function fetchList(user: TestUser, query: object = {}): Promise<IncidentList> {
  return incidentListSchema.parse((await user.api.get('/incidents').query(query).expect(200)).body);
}

async function listAddresses(user: TestUser, query?: object): Promise<string[]> {
  return (await fetchList(user, query)).incidents.map(({ address }) => address);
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

describe('listing', () => {
  test('pages through active incidents, then closed ones, newest first', async () => {
    const { admin } = await createTestDepartment(server);
    await startIncident(admin, { address: 'Older', startedAt: '2026-03-14T10:00:00Z' });
    await startIncident(admin, { address: 'Newer', startedAt: '2026-03-14T11:00:00Z' });
    await closeIncident(
      admin,
      await startIncident(admin, { address: 'Closed', startedAt: '2026-03-14T12:00:00Z' }),
    );

    const firstPage = await fetchList(admin, { limit: 2 });
    const secondPage = await fetchList(admin, { limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.incidents).toMatchObject([{ address: 'Newer' }, { address: 'Older' }]);
    expect(secondPage).toMatchObject({ incidents: [{ address: 'Closed' }], nextCursor: null });
  });

  test('a page boundary loses none of several incidents with one start time', async () => {
    const { admin } = await createTestDepartment(server);
    for (const address of ['A', 'B', 'C']) await startIncident(admin, { address });

    const firstPage = await fetchList(admin, { limit: 2 });
    const rest = await listAddresses(admin, { cursor: firstPage.nextCursor });

    expect([...firstPage.incidents.map(({ address }) => address), ...rest].sort()).toEqual([
      'A',
      'B',
      'C',
    ]);
  });

  test('filters by status', async () => {
    const { admin } = await createTestDepartment(server);
    await startIncident(admin, { address: 'Active' });
    await closeIncident(admin, await startIncident(admin, { address: 'Closed' }));

    expect(await listAddresses(admin, { status: 'closed' })).toEqual(['Closed']);
  });

  test('search needs every word, in the type, address or IC', async () => {
    const { admin } = await createTestDepartment(server);
    await startIncident(admin, { address: '418 Alder Street' });
    await startIncident(admin, { address: '9 Birch Road' });

    expect(await listAddresses(admin, { search: 'morgan ALDER fire' })).toEqual([
      '418 Alder Street',
    ]);
  });

  test('search reads % as text', async () => {
    const { admin } = await createTestDepartment(server);
    await startIncident(admin);

    expect(await listAddresses(admin, { search: '%' })).toEqual([]);
  });

  test('a simulation is listed apart, and only for its creator', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const trainee = await signIn('member');
    await startIncident(trainee, { address: 'Drill', isSimulation: true });

    expect(await listAddresses(trainee)).toEqual([]);
    expect(await listAddresses(trainee, { kind: 'simulation' })).toEqual(['Drill']);
    expect(await listAddresses(admin, { kind: 'simulation' })).toEqual([]);
  });

  test('a malformed cursor answers 400', async () => {
    const { admin } = await createTestDepartment(server);

    await admin.api.get('/incidents?cursor=nonsense').expect(400);
  });
});

test('another department can neither list, read nor write an incident', async () => {
  const id = await startIncident((await createTestDepartment(server)).admin);
  const { admin: otherDepartmentAdmin } = await createTestDepartment(server);

  expect(await listAddresses(otherDepartmentAdmin)).toEqual([]);
  await otherDepartmentAdmin.api.get(`/incidents/${id}`).expect(404);
  await otherDepartmentAdmin.api.get(`/incidents/${id}/log`).expect(404);
  await otherDepartmentAdmin.api.post(`/incidents/${id}/log`).send({ entries: [] }).expect(404);
});
