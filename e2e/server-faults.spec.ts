import { startSeededIncident } from '@dev/seed/incident-writer';
import { queryDatabase } from '@dev/stack/database';
import { getFreePort } from '@dev/stack/ports';
import { startServerProcess } from '@dev/stack/server-process';

import { expect } from './support/fixtures';
import { expectNotesReplicated, writeNotes } from './support/notes';
import { test } from './support/temporary-cluster';

// The app's real queue and sync loop against real processes.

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

    await expectNotesReplicated(admin, [writer, watcher], id, texts);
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

  await expectNotesReplicated(admin, [watcher], id, texts);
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

    await expectNotesReplicated(admin, devices, id, texts);
  } finally {
    await secondServer.stop();
  }
});
