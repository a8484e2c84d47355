import { createAccount } from '@dev/seed/accounts';
import { fetchIncidentState, startSeededIncident } from '@dev/seed/incident-writer';

import { closeIncident } from '@/domain/closing/close-incident';
import { deleteIncident } from '@/domain/incidents/delete-incident';
import { updateIncidentDetails } from '@/domain/incidents/edit-incident';
import { declareMayday } from '@/domain/mayday/mayday-commands';
import { addNote } from '@/domain/notes/notes';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';

import { expect } from './support/fixtures';
import { test, waitUntilSynced } from './support/node-devices';

// The app's services against the real server, with no browser: rules that need both sides.

test('the later edit wins although its device clock is ten minutes behind', async ({
  admin,
  startDevice,
}) => {
  const { id } = await startSeededIncident(admin);
  const aheadDevice = await startDevice(admin, 600_000);
  const behindDevice = await startDevice(admin, -600_000);
  aheadDevice.department.writer.runCommand(id, updateIncidentDetails, { address: 'First' });
  await expect
    .poll(() => behindDevice.department.incidents.loadState(id)?.incident.address)
    .toBe('First');

  behindDevice.department.writer.runCommand(id, updateIncidentDetails, { address: 'Second' });

  await expect
    .poll(() => aheadDevice.department.incidents.loadState(id)?.incident.address)
    .toBe('Second');
});

test('a closed incident accepts, as late, what an offline device wrote', async ({
  admin,
  startDevice,
}) => {
  const incident = await startSeededIncident(admin);
  const device = await startDevice(admin);
  device.adapters.network.setConnected(false);
  incident.run(closeIncident, undefined);
  await incident.upload();
  device.department.writer.runCommand(incident.id, addNote, { text: 'Written offline' });

  device.adapters.network.setConnected(true);
  await waitUntilSynced(device);

  const { entries } = await fetchIncidentState(admin, incident.id);
  expect(entries.at(-1)).toMatchObject({ text: 'Written offline', isLate: true });
});

test('the next member to sign in uploads the queue under its author', async ({
  admin,
  startDevice,
}) => {
  const firefighter = await createAccount(admin, { name: 'Sam Bell', rank: '', role: 'member' });
  const { id } = await startSeededIncident(admin);
  const device = await startDevice(admin);
  device.adapters.network.setConnected(false);
  device.department.writer.runCommand(id, closeIncident, undefined);
  await device.services.session.signOut();
  device.adapters.network.setConnected(true);

  await device.signIn(firefighter);
  await waitUntilSynced(device);

  const { entries } = await fetchIncidentState(admin, id);
  expect(entries.at(-1)).toMatchObject({ kind: 'closed', memberId: admin.member.id });
});

test("an offline deletion gives way to another device's Mayday", async ({ admin, startDevice }) => {
  const incident = await startSeededIncident(admin);
  const { adapters, department } = await startDevice(admin);
  adapters.network.setConnected(false);
  department.writer.runCommand(incident.id, deleteIncident, undefined);
  incident.run(declareMayday, {});
  await incident.upload();

  adapters.network.setConnected(true);

  await expect
    .poll(() => department.queue.store.getState().refusedWrites)
    .toMatchObject([{ refusal: { code: 'emergencyOpen' } }]);
  await expect
    .poll(() => {
      const state = department.incidents.loadState(incident.id);
      return state && [state.incident.deletedAt, listOpenMaydays(state).length];
    })
    .toEqual([null, 1]);
});
