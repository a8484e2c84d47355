import { buildSampleDispatch, sendDispatch } from '@dev/integrations/dispatch';
import { DEMO_CAD_KEY } from '@dev/integrations/keys';
import { createAccount } from '@dev/seed/accounts';
import { fetchIncidentState, startSeededIncident } from '@dev/seed/incident-writer';
import { createDatabaseIfAbsent, dropDatabase } from '@dev/stack/database';
import type { ServerProcess } from '@dev/stack/server-process';
import { runPostgresProgram } from '@dev/stack/temporary-cluster';
import type { TestInfo } from '@playwright/test';

import { linkCad } from '@/api/generated/sdk.gen';
import { closeIncident } from '@/domain/closing/close-incident';

import { expect } from './support/fixtures';
import { expectNotesReplicated, writeNotes } from './support/notes';
import { test } from './support/temporary-cluster';

/** Returns the path of the dump. */
async function dumpDatabase({ databaseUrl }: ServerProcess, testInfo: TestInfo): Promise<string> {
  const dumpPath = testInfo.outputPath('bugle.dump');
  await runPostgresProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
  return dumpPath;
}

/** The server must be stopped. */
async function restoreDatabase({ databaseUrl }: ServerProcess, dumpPath: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await createDatabaseIfAbsent(databaseUrl);
  const options = ['--no-owner', '--exit-on-error', `--dbname=${databaseUrl}`];
  await runPostgresProgram('pg_restore', [...options, dumpPath]);
}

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
  await expectNotesReplicated(admin, devices, id, earlierTexts);
  const dumpPath = await dumpDatabase(server, testInfo);

  // The dump lacks later notes, a CAD incident, and a member who wrote to that incident.
  const laterTexts = devices.flatMap((device, index) =>
    writeNotes(device, id, `After the dump ${index}`, 3),
  );
  const { incidentId: dispatchId } = await sendDispatch(
    server.url,
    admin.department.id,
    buildSampleDispatch(),
  );
  const newMemberDevice = await startDevice(
    await createAccount(admin, { name: 'Ana Ortiz', rank: '', role: 'member' }),
  );
  const newMemberTexts = writeNotes(newMemberDevice, dispatchId, 'New member', 2);
  await expectNotesReplicated(admin, devices, id, [...earlierTexts, ...laterTexts]);
  await expectNotesReplicated(admin, devices, dispatchId, newMemberTexts);

  await server.stop();
  const queuedTexts = writeNotes(memberDevice, dispatchId, 'During the restore', 2);
  await restoreDatabase(server, dumpPath);
  await server.start();

  await expectNotesReplicated(admin, devices, id, [...earlierTexts, ...laterTexts]);
  await expectNotesReplicated(admin, devices, dispatchId, [...newMemberTexts, ...queuedTexts]);
  const { entries } = await fetchIncidentState(admin, dispatchId);
  expect(entries.find(({ text }) => text === 'New member 0')).toMatchObject({
    memberName: 'Ana Ortiz',
    isRecovered: true,
  });
});

test('an entry that was queued offline is late for an incident closed after a restore', async ({
  admin,
  server,
  startDevice,
}, testInfo) => {
  const incident = await startSeededIncident(admin);
  const device = await startDevice(admin);
  const dumpPath = await dumpDatabase(server, testInfo);
  // These take the device past the sequence that the close will have in the restored log.
  const lostTexts = writeNotes(await startDevice(admin), incident.id, 'After the dump', 3);
  await expectNotesReplicated(admin, [device], incident.id, lostTexts);
  device.adapters.network.setConnected(false);
  const queuedTexts = writeNotes(device, incident.id, 'Offline', 1);
  await server.stop();
  await restoreDatabase(server, dumpPath);
  await server.start();
  incident.run(closeIncident, undefined);
  await incident.upload();

  device.adapters.network.setConnected(true);

  await expectNotesReplicated(admin, [device], incident.id, [...lostTexts, ...queuedTexts]);
  const { entries } = await fetchIncidentState(admin, incident.id);
  expect(entries.find(({ text }) => text === 'Offline 0')).toMatchObject({ isLate: true });
});
