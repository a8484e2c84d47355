import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { runTransaction } from '../../../db/database.js';
import { appendEntry, createTestIncident } from '../../../testing/test-incident.js';
import { useTestServer } from '../../../testing/test-server.js';
import { fetchSnapshot, pollChanges } from '../../../testing/test-sync.js';
import { cursorSchema } from '../cursor.js';

const server = useTestServer();

async function terminateListener(): Promise<void> {
  await vi.waitUntil(async () => {
    const { rowCount } = await server.dependencies.database.execute(sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
    return rowCount === 1;
  }, 10_000);
}

test('an entry stored while the listener is down reaches a waiting device', async () => {
  const { id, admin, incidentId } = await createTestIncident(server);
  const cursor = cursorSchema.parse((await fetchSnapshot(admin)).cursor);
  const poll = server.dependencies.changeFeed.waitForPage(id, cursor, 25_000);
  await terminateListener();

  const entry = await appendEntry(admin, incidentId);

  expect((await poll).rows).toMatchObject([{ entry: { id: entry.id } }]);
});

test('a connection lost during a transaction does not leak from the pool', async () => {
  const { database, config } = server.dependencies;

  for (let index = 0; index <= config.databasePoolSize; index += 1) {
    const transaction = runTransaction(database, (executor) =>
      executor.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );
    await expect(transaction).rejects.toThrow();
  }

  await server.api.get('/health').expect(200);
});

test('stopping answers the open long polls', async () => {
  const { id, admin } = await createTestIncident(server);
  const { cursor } = await fetchSnapshot(admin);
  const poll = server.dependencies.changeFeed.waitForPage(id, cursorSchema.parse(cursor), 600_000);

  await server.restart();

  expect(await poll).toMatchObject({ cursor, rows: [] });
});

test('a cursor stays valid across a restart', async () => {
  const { admin, incidentId } = await createTestIncident(server);
  const { cursor } = await fetchSnapshot(admin);
  await server.restart();

  const { id } = await appendEntry(admin, incidentId);

  expect((await pollChanges(admin, cursor)).entries).toMatchObject([{ id }]);
});

test("revoking a session ends its device's long poll", async () => {
  const { id, admin } = await createTestIncident(server);
  const cursor = cursorSchema.parse((await fetchSnapshot(admin)).cursor);
  const poll = server.dependencies.changeFeed.waitForPage(id, cursor, 600_000);

  await admin.api.delete('/auth/session');

  expect((await poll).rows).toEqual([]);
});
