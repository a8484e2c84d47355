import { describe, expect, test } from 'vitest';

import { createTestDepartment, type TestUser } from '../../../testing/test-department.js';
import { closeIncident, startIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { type IncidentList, incidentListSchema } from '../schemas.js';

const server = useTestServer();

async function fetchList(user: TestUser, query: object = {}): Promise<IncidentList> {
  return incidentListSchema.parse((await user.api.get('/incidents').query(query).expect(200)).body);
}

async function listAddresses(user: TestUser, query?: object): Promise<string[]> {
  return (await fetchList(user, query)).incidents.map(({ address }) => address);
}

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
