import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { runTransaction } from '../../../db/database.js';
import { createTestDatabase, type TestDatabase } from '../../../testing/test-database.js';
import {
  appendEntry,
  closeIncident,
  createTestIncident,
  fetchLog,
  postEntries,
  startIncident,
} from '../../../testing/test-incident.js';
import { TestServer } from '../../../testing/test-server.js';
import { fetchSnapshot } from '../../../testing/test-sync.js';
import { updateRecord } from '../../log/build-change.js';
import { appendServerEntry } from '../../log/server-entries.js';

const server = new TestServer();
const databases: TestDatabase[] = [];
let liveDatabase: TestDatabase;

beforeAll(async () => {
  liveDatabase = await createTestDatabase();
  databases.push(liveDatabase);
  await server.start(liveDatabase.url);
});

afterAll(async () => {
  await server.stop();
  for (const database of databases) await database.drop();
});

/** Copies the database now, and returns a function that puts the server on that copy. */
async function takeBackup(): Promise<() => Promise<void>> {
  const port = Number(new URL(server.url).port);
  await server.stop();
  const backup = await createTestDatabase({ source: liveDatabase });
  databases.push(backup);
  await server.start(liveDatabase.url, port);
  return async () => {
    liveDatabase = backup;
    await server.restart(backup.url);
  };
}

test('a cursor from after the backup answers 410, even once its sequence is reused', async () => {
  const { admin, incidentId } = await createTestIncident(server);
  const restoreBackup = await takeBackup();
  await appendEntry(admin, incidentId);
  const { cursor } = await fetchSnapshot(admin);
  await restoreBackup();

  await admin.api.get('/sync').query({ cursor }).expect(410);
  await appendEntry(admin, incidentId);
  await admin.api.get('/sync').query({ cursor }).expect(410);
});

test("an officer restores a whole incident: a lost member's entries, the server's and the close", async () => {
  const { id: departmentId, admin, signIn } = await createTestIncident(server);
  const officer = await signIn('officer');
  const restoreBackup = await takeBackup();
  const incidentId = await startIncident(await signIn('member', { name: 'Ana Ortiz' }));
  await runTransaction(server.dependencies.database, (transaction) =>
    appendServerEntry(
      transaction,
      server.dependencies,
      { id: incidentId, departmentId },
      {
        author: null,
        kind: 'resourceStatusChanged',
        text: 'EOC filled the request',
        changes: [updateRecord('resourceRequest', randomUUID(), { status: 'filled', qty: 2 })],
      },
    ),
  );
  await closeIncident(admin, incidentId);
  const [startedEntry, ...otherEntries] = await fetchLog(officer, incidentId);
  await restoreBackup();

  await officer.api.post('/incidents').send({ entry: startedEntry }).expect(200);
  await postEntries(officer, incidentId, otherEntries);

  expect(await fetchLog(officer, incidentId)).toMatchObject([
    { kind: 'started', memberName: 'Ana Ortiz', isRecovered: true },
    { kind: 'resourceStatusChanged', memberId: null, isRecovered: true },
    { kind: 'closed', memberName: 'Dana Morgan', isRecovered: true },
  ]);
  expect((await officer.api.get(`/incidents/${incidentId}`)).body.status).toBe('closed');
});

test("a member restores their own entries and nobody else's", async () => {
  const { admin, signIn, incidentId } = await createTestIncident(server);
  const member = await signIn('member');
  const restoreBackup = await takeBackup();
  const entries = [await appendEntry(member, incidentId), await appendEntry(admin, incidentId)];
  await restoreBackup();

  expect(await postEntries(member, incidentId, entries)).toMatchObject([
    { entry: { isRecovered: false } },
    { error: { code: 'authorNotAllowed' } },
  ]);
});

test("a member restores another member's first entry, which their own entries need", async () => {
  const { admin, signIn } = await createTestIncident(server);
  const member = await signIn('member');
  const restoreBackup = await takeBackup();
  const [entry] = await fetchLog(member, await startIncident(admin));
  await restoreBackup();

  const response = await member.api.post('/incidents').send({ entry }).expect(200);

  expect(response.body.incident.createdByMemberId).toBe(admin.member.id);
});

test("an officer cannot alter another member's entry while restoring it", async () => {
  const { admin, signIn, incidentId } = await createTestIncident(server);
  const entry = await appendEntry(await signIn('member'), incidentId);

  const results = await postEntries(admin, incidentId, [
    { ...entry, id: randomUUID(), text: 'Forged' },
  ]);

  expect(results).toMatchObject([{ error: { code: 'authorNotAllowed' } }]);
});
