// `npx tsx dev/create-upgrade-fixture.ts NAME`: dumps a small database of the current version into
// the server's upgrade fixtures. Run it for each release, and never edit or replace an older dump.
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  createUnit,
  linkCad,
  linkEoc,
  saveResourceRequest,
  uploadPreplan,
} from '@/api/generated/sdk.gen';
import { addNote } from '@/domain/notes/notes';
import { assignTask } from '@/domain/tasks/assign-task';
import { addUnits } from '@/domain/units/add-units';

import { buildSampleDispatch, sendDispatch } from './integrations/dispatch';
import { DEMO_CAD_KEY, DEMO_EOC_KEY } from './integrations/keys';
import { createDepartment } from './seed/accounts';
import { startSeededIncident } from './seed/incident-writer';
import { runPostgresProgram } from './stack/temporary-cluster';
import { startTemporaryServer, type TemporaryServer } from './stack/temporary-server';
import { buildUnit, getTask, getUnit } from './testing/builders/units';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../server/src/__tests__/upgrade-fixtures');

/** Creates the records that server/src/__tests__/upgrade.test.ts expects. */
async function seedFixture(server: TemporaryServer): Promise<void> {
  const admin = await createDepartment(server, {
    name: 'Alder Creek Fire',
    timezone: 'America/New_York',
    adminName: 'Dana Morgan',
    adminEmail: 'chief@bugle.test',
  });
  const { client } = admin;
  await createUnit({
    client,
    body: { id: randomUUID(), callSign: 'Engine 5', type: 'engine', capacity: 4 },
  });
  const file = new File(['lat,lon,gpm\n42.37,-71.1,1200\n'], 'hydrants.csv');
  await uploadPreplan({ client, body: { kind: 'hydrants', file } });

  const incident = await startSeededIncident(admin, { address: '418 Alder Street' });
  incident.run(addUnits, { units: [buildUnit('Engine 1')], status: 'onScene' });
  const unitOnSceneId = getUnit(incident.getState(), 'Engine 1').id;
  incident.run(assignTask, {
    unitOnSceneId,
    taskId: getTask(incident.getState(), 'Fire attack').id,
  });
  incident.run(addNote, { text: 'Smoke showing from the café' });
  await incident.upload();

  await linkCad({ client, body: { key: DEMO_CAD_KEY } });
  await sendDispatch(server.url, admin.department.id, buildSampleDispatch({ dispatchId: 'F-1' }));
  await linkEoc({ client, body: { url: server.eoc.url, key: DEMO_EOC_KEY } });
  await saveResourceRequest({
    client,
    body: { incidentId: incident.id, resourceType: 'Shelter', qty: 1, isDraft: true },
  });
}

async function createFixture(name: string | undefined): Promise<void> {
  if (!name) throw new Error('NAME is required, such as 0.1.0');
  const server = await startTemporaryServer();
  try {
    await seedFixture(server);
    // Lesson videos are large, and `db:migrate` installs them again.
    const dump = await runPostgresProgram('pg_dump', [
      '--inserts',
      '--no-owner',
      '--no-privileges',
      '--exclude-table-data=lessons',
      server.databaseUrl,
    ]);
    // The test loads it with the driver, which does not know psql's backslash commands.
    const statements = dump.replace(/^(\\|--).*\n/gm, '').replace(/\n{2,}/g, '\n');
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.sql`), statements, { flag: 'wx' });
  } finally {
    await server.dispose();
  }
}

void createFixture(process.argv[2]);
