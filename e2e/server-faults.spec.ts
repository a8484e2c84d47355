import { type ApiSession, createAccount } from '@dev/seed/accounts';
import { fetchIncidentState, startSeededIncident } from '@dev/seed/incident-writer';
import { createDatabaseIfAbsent, dropDatabase, queryDatabase } from '@dev/stack/database';
import { getFreePort } from '@dev/stack/ports';
import { startServerProcess } from '@dev/stack/server-process';
import {
  runPostgresProgram,
  startTemporaryCluster,
  type TemporaryCluster,
} from '@dev/stack/temporary-cluster';
import { startTemporaryServer } from '@dev/stack/temporary-server';
import type { NodeDevice } from '@dev/testing/node-device';

import { linkCad } from '@/api/generated/sdk.gen';
import type { IncidentState } from '@/domain/log/types';
import { addNote } from '@/domain/notes/notes';

import { buildSampleDispatch, sendDispatch } from '../dev/integrations/dispatch';
import { DEMO_CAD_KEY } from '../dev/integrations/keys';
import { expect } from './support/fixtures';
import { RETRY_TIMEOUT_MS, test as base, waitUntilSynced } from './support/node-devices';

// The app's real queue and sync loop against real processes, on a PostgreSQL cluster of their own.

const test = base.extend<object, { cluster: TemporaryCluster }>({
  cluster: [
    async ({}, use) => {
      const cluster = await startTemporaryCluster();
      await use(cluster);
      await cluster.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  server: [
    async ({ cluster }, use) => {
      const server = await startTemporaryServer({ LOG_LEVEL: 'silent' }, cluster.databaseUrl);
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

/** Writes numbered notes, and returns their texts. */
function writeNotes(
  device: NodeDevice,
  incidentId: string,
  prefix: string,
  count: number,
): string[] {
  const texts = Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
  for (const text of texts) device.department.writer.runCommand(incidentId, addNote, { text });
  return texts;
}

function listNotes(state: IncidentState | null | undefined): string[] {
  return (state?.entries ?? []).flatMap(({ kind, text }) => (kind === 'note' ? text : [])).sort();
}

/** The server and every device come to hold each of `texts` exactly once. */
async function expectNotesEverywhere(
  admin: ApiSession,
  devices: NodeDevice[],
  incidentId: string,
  texts: string[],
): Promise<void> {
  const expectedTexts = [...texts].sort();
  const pollOptions = { timeout: RETRY_TIMEOUT_MS };
  const fetchNotes = (): Promise<string[]> =>
    fetchIncidentState(admin, incidentId).then(listNotes, () => []);
  await expect.poll(fetchNotes, pollOptions).toEqual(expectedTexts);
  for (const device of devices) {
    await expect
      .poll(() => listNotes(device.department.incidents.open(incidentId)), pollOptions)
      .toEqual(expectedTexts);
    await waitUntilSynced(device);
  }
}

/** Starts an upload, holds its transaction open at the INSERT, and runs `injectFault` then. */
function interruptBatch(
  databaseUrl: string,
  startUpload: () => void,
  injectFault: () => Promise<void>,
): Promise<void> {
  return queryDatabase(databaseUrl, async (client) => {
    // A crash of the cluster also ends this connection.
    client.on('error', () => undefined);
    await client.query('BEGIN; LOCK TABLE log_entries IN SHARE MODE');
    startUpload();
    const waitingLocks = `SELECT 1 FROM pg_locks WHERE relation = 'log_entries'::regclass AND NOT granted`;
    await expect.poll(async () => (await client.query(waitingLocks)).rowCount).toBe(1);
    await injectFault();
  });
}

for (const fault of ['the server is killed', 'PostgreSQL crashes'] as const) {
  test(`250 queued entries are stored once when ${fault} mid-batch`, async ({
    admin,
    server,
    cluster,
    startDevice,
  }) => {
    const { id } = await startSeededIncident(admin);
    const [writer, watcher] = [await startDevice(admin), await startDevice(admin)];
    writer.adapters.network.setConnected(false);
    const texts = writeNotes(writer, id, 'Queued', 250);
    const isServerFault = fault === 'the server is killed';

    await interruptBatch(
      server.databaseUrl,
      () => writer.adapters.network.setConnected(true),
      isServerFault ? () => server.stop('SIGKILL') : cluster.crash,
    );
    await (isServerFault ? server.start() : cluster.start());

    await expectNotesEverywhere(admin, [writer, watcher], id, texts);
  });
}

test('a waiting device receives what is written while the listener is dropped', async ({
  admin,
  server,
  startDevice,
}) => {
  const { id } = await startSeededIncident(admin);
  const [writer, watcher] = [await startDevice(admin), await startDevice(admin)];
  const dropListener = `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE application_name = 'bugle-listener'`;
  await expect
    .poll(
      async () =>
        (await queryDatabase(server.databaseUrl, (client) => client.query(dropListener))).rowCount,
    )
    .toBe(1);

  const texts = writeNotes(writer, id, 'Unannounced', 3);

  await expectNotesEverywhere(admin, [watcher], id, texts);
});

test('devices on two server processes converge', async ({ admin, server, startDevice }) => {
  const { id } = await startSeededIncident(admin);
  const environment = { HOST: '127.0.0.1' };
  const secondServer = await startServerProcess({
    databaseUrl: server.databaseUrl,
    port: await getFreePort(),
    environment,
  });
  try {
    const devices = [
      await startDevice(admin),
      await startDevice({ ...admin, serverUrl: secondServer.url }),
    ];

    const texts = devices.flatMap((device, index) =>
      writeNotes(device, id, `Device ${index}`, 250),
    );

    await expectNotesEverywhere(admin, devices, id, texts);
  } finally {
    await secondServer.stop();
  }
});

test('devices put back what restoring an older pg_dump lost', async ({
  admin,
  server,
  startDevice,
}, testInfo) => {
  const firefighter = await createAccount(admin, { name: 'Sam Bell', rank: '', role: 'member' });
  await linkCad({ client: admin.client, body: { key: DEMO_CAD_KEY } });
  const { id } = await startSeededIncident(admin);
  const [chiefDevice, memberDevice] = [await startDevice(admin), await startDevice(firefighter)];
  const devices = [chiefDevice, memberDevice];
  const earlierTexts = writeNotes(memberDevice, id, 'Before the dump', 3);
  await expectNotesEverywhere(admin, devices, id, earlierTexts);
  const dumpPath = testInfo.outputPath('bugle.dump');
  await runPostgresProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    server.databaseUrl,
  ]);

  // The dump lacks later notes, a CAD incident, and a member who wrote to that incident.
  const laterTexts = devices.flatMap((device, index) =>
    writeNotes(device, id, `After the dump ${index}`, 3),
  );
  const { incidentId: dispatchId } = await sendDispatch(
    server.url,
    admin.department.id,
    buildSampleDispatch(),
  );
  const newcomerDevice = await startDevice(
    await createAccount(admin, { name: 'Ana Ortiz', rank: '', role: 'member' }),
  );
  const newcomerTexts = writeNotes(newcomerDevice, dispatchId, 'Newcomer', 2);
  await expectNotesEverywhere(admin, devices, id, [...earlierTexts, ...laterTexts]);
  await expectNotesEverywhere(admin, devices, dispatchId, newcomerTexts);

  await server.stop();
  const queuedTexts = writeNotes(memberDevice, dispatchId, 'During the restore', 2);
  await dropDatabase(server.databaseUrl);
  await createDatabaseIfAbsent(server.databaseUrl);
  await runPostgresProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${server.databaseUrl}`,
    dumpPath,
  ]);
  await server.start();

  await expectNotesEverywhere(admin, devices, id, [...earlierTexts, ...laterTexts]);
  await expectNotesEverywhere(admin, devices, dispatchId, [...newcomerTexts, ...queuedTexts]);
  const { entries } = await fetchIncidentState(admin, dispatchId);
  expect(entries.find(({ text }) => text === 'Newcomer 0')).toMatchObject({
    memberName: 'Ana Ortiz',
    isRecovered: true,
  });
});
