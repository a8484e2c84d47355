import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { runTransaction } from '../../../db/database.js';
import { TEST_START_TIME } from '../../../testing/test-clock.js';
import { createTestDepartment } from '../../../testing/test-department.js';
import {
  appendEntry,
  buildEntry,
  buildIncidentChange,
  closeIncident,
  createTestIncident,
  postEntries,
  startIncident,
} from '../../../testing/test-incident.js';
import { TestServer, useTestServer } from '../../../testing/test-server.js';
import { fetchSnapshot, pollChanges } from '../../../testing/test-sync.js';
import { cursorSchema } from '../cursor.js';
import { notifyResourceChanged } from '../notifications.js';

const server = useTestServer();

describe('the snapshot', () => {
  test("holds the active incidents' entries only", async () => {
    const { admin, incidentId } = await createTestIncident(server);
    await closeIncident(admin, await startIncident(admin));

    expect(await fetchSnapshot(admin)).toMatchObject({
      entries: [{ incidentId }],
      serverTime: TEST_START_TIME,
    });
  });

  test('of an empty department gives a cursor that finds the first entry', async () => {
    const { admin } = await createTestDepartment(server);
    const { cursor } = await fetchSnapshot(admin);

    await startIncident(admin);

    expect((await pollChanges(admin, cursor)).entries).toMatchObject([{ kind: 'started' }]);
  });
});

describe('the long poll', () => {
  test('wakes every waiting device when an entry is stored', async () => {
    const { admin, signIn, incidentId } = await createTestIncident(server);
    const { cursor } = await fetchSnapshot(admin);
    const polls = [admin, await signIn('member')].map((user) => pollChanges(user, cursor));

    const { id } = await appendEntry(admin, incidentId);

    expect(await Promise.all(polls)).toMatchObject([{ entries: [{ id }] }, { entries: [{ id }] }]);
  });

  test('wakes on an entry that another server process stored', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const otherServer = new TestServer();
    await otherServer.start(server.dependencies.config.databaseUrl);
    onTestFinished(() => otherServer.stop());
    const remoteAdmin = { ...admin, api: otherServer.api.auth(admin.token, { type: 'bearer' }) };
    const poll = pollChanges(remoteAdmin, (await fetchSnapshot(remoteAdmin)).cursor);

    const { id } = await appendEntry(admin, incidentId);

    expect((await poll).entries).toMatchObject([{ id }]);
  });

  test.each([0, 1])(
    'answers with the same cursor when nothing changes in %i seconds',
    async (waitSeconds) => {
      const { admin } = await createTestIncident(server);
      const { cursor } = await fetchSnapshot(admin);

      expect(await pollChanges(admin, cursor, waitSeconds)).toMatchObject({
        cursor,
        entries: [],
        hasMore: false,
      });
    },
  );

  test('devices that wait at one cursor share one query', async () => {
    const { id, admin } = await createTestIncident(server);
    const cursor = cursorSchema.parse((await fetchSnapshot(admin)).cursor);
    const { changeFeed, database } = server.dependencies;
    const querySpy = vi.spyOn(database.$client, 'query');
    onTestFinished(() => querySpy.mockRestore());

    const polls = Array.from({ length: 100 }, () => changeFeed.waitForPage(id, cursor, 1));

    expect(querySpy).toHaveBeenCalledOnce();
    await Promise.all(polls);
  });

  test('delivers a backlog in pages, each entry once', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const { cursor } = await fetchSnapshot(admin);
    for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) {
      await postEntries(
        admin,
        incidentId,
        Array.from({ length: 100 }, () => buildEntry(admin, incidentId)),
      );
    }

    const firstPage = await pollChanges(admin, cursor);
    const secondPage = await pollChanges(admin, firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.entries, ...secondPage.entries].map(({ sequence }) => sequence)).toEqual(
      Array.from({ length: 600 }, (_, index) => index + 2),
    );
  });

  test('reports a changed resource with a new version each time', async () => {
    const { id, admin } = await createTestDepartment(server);
    const changeHydrants = (): Promise<void> =>
      runTransaction(server.dependencies.database, (transaction) =>
        notifyResourceChanged(transaction, id, 'hydrants'),
      );
    await changeHydrants();
    const before = await fetchSnapshot(admin);
    const poll = pollChanges(admin, before.cursor);

    await changeHydrants();

    expect((await poll).resourceVersions.hydrants).toBeGreaterThan(
      before.resourceVersions.hydrants ?? Infinity,
    );
  });

  test('a malformed cursor answers 400', async () => {
    const { admin } = await createTestDepartment(server);

    await admin.api.get('/sync?cursor=nonsense').expect(400);
  });
});

describe('visibility', () => {
  test("another department's entries never arrive", async () => {
    const { admin: otherDepartmentAdmin } = await createTestDepartment(server);
    const { cursor } = await fetchSnapshot(otherDepartmentAdmin);

    await createTestIncident(server);

    expect((await pollChanges(otherDepartmentAdmin, cursor, 0)).entries).toEqual([]);
  });

  test('a simulation reaches only its creator', async () => {
    const { admin, signIn } = await createTestDepartment(server);
    const trainee = await signIn('member');
    const { cursor } = await fetchSnapshot(admin);

    await startIncident(trainee, { isSimulation: true });

    expect((await pollChanges(trainee, cursor)).entries).toHaveLength(1);
    expect((await pollChanges(admin, cursor)).entries).toEqual([]);
    expect((await fetchSnapshot(admin)).entries).toEqual([]);
  });

  test('a deleted incident arrives as a tombstone, without its entries', async () => {
    const { admin, incidentId } = await createTestIncident(server);
    const { cursor } = await fetchSnapshot(admin);
    await appendEntry(admin, incidentId);

    await appendEntry(admin, incidentId, {
      changes: [buildIncidentChange(incidentId, { deletedAt: TEST_START_TIME })],
    });

    expect(await pollChanges(admin, cursor)).toMatchObject({
      entries: [],
      deletedIncidentIds: [incidentId],
    });
  });
});
