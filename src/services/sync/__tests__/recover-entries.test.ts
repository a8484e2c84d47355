import type { FakeServer } from '@dev/fake-server';
import { FakeApiError } from '@dev/fake-server/route';
import { FIREFIGHTER, OFFICER } from '@dev/testing/builders/department';
import { buildEntry, getTimestamp, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import {
  listStoredNotes,
  LOG_URL,
  RETRY_WINDOW_MS,
  startIncidentOn,
  startSyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime } from '@dev/testing/test-device';

import { closeIncident } from '@/domain/closing/close-incident';
import { deleteIncident } from '@/domain/incidents/delete-incident';

/** Restores a backup that holds the first `entryCount` entries, and lets devices reconnect. */
async function restoreBackup(
  server: FakeServer,
  entryCount: number,
  onServerStopped?: () => void,
): Promise<void> {
  server.setRunning(false);
  await advanceTime();
  server.database.entries.length = entryCount;
  onServerStopped?.();
  server.setRunning(true);
  await advanceTime(2 * RETRY_WINDOW_MS);
}

describe('after a database restore', () => {
  it("uploads a member's own lost entries, and no one else's", async () => {
    const { server, device } = await startSyncScenario({ member: FIREFIGHTER });
    writeNote(device, 'Own');
    server.database.appendEntry(buildEntry({ text: 'From the chief' }));
    await advanceTime();

    await restoreBackup(server, 1);

    expect(listStoredNotes(server)).toEqual(['Own']);
  });

  it("lets a member's device restore the start of someone else's incident", async () => {
    const { server, device } = await startSyncScenario({ member: FIREFIGHTER });
    writeNote(device, 'Own');
    await advanceTime();

    await restoreBackup(server, 0);

    expect(server.database.entries.map(({ kind }) => kind)).toEqual(['started', 'note']);
  });

  it("does not let a member's device reopen a closed incident that it only watched", async () => {
    const { server } = await startSyncScenario({ member: FIREFIGHTER });
    server.addIncident(
      runCommand(server.database.getIncident(INCIDENT_ID), closeIncident, undefined),
    );
    await advanceTime();

    await restoreBackup(server, 0);

    expect(server.database.entries).toEqual([]);
  });

  it('keeps in its cache the lost entries that it may not upload', async () => {
    const { server, device } = await startSyncScenario({ member: FIREFIGHTER });
    server.database.appendEntry(buildEntry({ text: 'From the chief', at: getTimestamp(1) }));
    await advanceTime();

    await restoreBackup(server, 1);

    expect(device.listTexts()).toEqual(['Incident started', 'From the chief']);
  });

  it("uploads everyone's lost entries from an officer's device, with their signatures", async () => {
    const { server } = await startSyncScenario({ member: OFFICER });
    const lostEntry = server.database.appendEntry(buildEntry({ signature: 'signed' }));
    await advanceTime();

    await restoreBackup(server, 1);

    expect(server.database.entries[1]).toEqual(lostEntry);
  });

  it('creates a lost incident again, and then uploads what was queued for it', async () => {
    const { server, device } = await startSyncScenario();
    const incidentId = startIncidentOn(device);
    writeNote(device, 'Lost', incidentId);
    await advanceTime();

    await restoreBackup(server, 1, () => writeNote(device, 'Queued', incidentId));

    expect(listStoredNotes(server)).toEqual(['Lost', 'Queued']);
    expect(device.department.queue.store.getState()).toMatchObject({
      pendingCount: 0,
      refusedWrites: [],
    });
  });

  it('uploads an accepted entry that was lost beyond its still valid cursor', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('GET', '/sync', 'hang');
    device.adapters.network.setConnected(true);
    await advanceTime();
    writeNote(device, 'Accepted, never synced');
    await advanceTime();

    await restoreBackup(server, 1);

    expect(listStoredNotes(server)).toEqual(['Accepted, never synced']);
  });

  it('receives the entries that were written after the restore', async () => {
    const { server, device } = await startSyncScenario();
    writeNote(device, 'Lost');
    await advanceTime();

    await restoreBackup(server, 1, () =>
      server.database.appendEntry(buildEntry({ text: 'New', at: getTimestamp(2) })),
    );

    expect(device.listTexts()).toEqual(['Incident started', 'Lost', 'New']);
  });

  it('uploads a queued entry as one that had seen no close', async () => {
    const { server, device } = await startSyncScenario();
    writeNote(device, 'Lost');
    await advanceTime();
    server.database.getRejection = ({ baseSequence = 0 }) =>
      baseSequence >= 2 ? { code: 'incidentClosed', message: 'Closed at sequence 2' } : undefined;

    await restoreBackup(server, 1, () => writeNote(device, 'Queued'));

    expect(listStoredNotes(server)).toEqual(['Lost', 'Queued']);
  });

  it('uploads a refused entry once another device has put back the same log', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', LOG_URL, new FakeApiError(404, 'notFound'));
    writeNote(device, 'Refused while the incident was missing');
    await advanceTime();

    await restoreBackup(server, server.database.entries.length);

    expect(listStoredNotes(server)).toEqual(['Refused while the incident was missing']);
  });

  it('does not bring back an incident that has been deleted', async () => {
    const { server, device } = await startSyncScenario();
    writeNote(device, 'Lost');
    await advanceTime();

    await restoreBackup(server, 1, () =>
      server.addIncident(
        runCommand(server.database.getIncident(INCIDENT_ID), deleteIncident, undefined),
      ),
    );

    expect(listStoredNotes(server)).toEqual([]);
    expect(device.getIncident()).toBeUndefined();
  });
});
