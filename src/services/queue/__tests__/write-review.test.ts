import { FakeApiError } from '@dev/fake-server/route';
import { INCIDENT_ID } from '@dev/testing/builders/incident';
import {
  getPendingCount,
  listStoredNotes,
  LOG_URL,
  startIncidentOn,
  startSyncScenario,
  type SyncScenario,
  writeNote,
} from '@dev/testing/sync-scenario';
import { advanceTime, type TestDevice } from '@dev/testing/test-device';

import { addVictim, updateVictim } from '@/domain/victims/victim-commands';

const FORBIDDEN = { code: 'forbidden', message: 'role must be officer' };

function listRefusedTexts(device: TestDevice): string[] {
  return device.department.queue.store
    .getState()
    .refusedWrites.map((write) =>
      write.type === 'entry' ? write.entry.text : write.request.description,
    );
}

async function startWithRefusedNote(): Promise<SyncScenario & { entryId: string }> {
  const { server, device } = await startSyncScenario();
  server.database.getRejection = ({ text }) => (text === 'Refused' ? FORBIDDEN : undefined);
  const { id } = writeNote(device, 'Refused');
  writeNote(device, 'Accepted');
  await advanceTime();
  return { server, device, entryId: id };
}

describe('a rejected entry', () => {
  it('moves to review with its reason', async () => {
    const { device, entryId } = await startWithRefusedNote();

    expect(device.department.queue.store.getState().refusedWrites).toMatchObject([
      { id: entryId, refusal: FORBIDDEN },
    ]);
  });

  it('does not block the entries after it', async () => {
    const { server } = await startWithRefusedNote();

    expect(listStoredNotes(server)).toEqual(['Accepted']);
  });

  it('leaves the incident', async () => {
    const { device } = await startWithRefusedNote();

    expect(device.listTexts()).toEqual(['Incident started', 'Accepted']);
  });

  it('is still in review after a restart', async () => {
    const { device } = await startWithRefusedNote();

    await device.restart();

    expect(listRefusedTexts(device)).toEqual(['Refused']);
  });

  it('is stored when retried', async () => {
    const { server, device, entryId } = await startWithRefusedNote();
    server.database.getRejection = () => undefined;

    device.department.review.retry(entryId);
    await advanceTime();

    expect(device.listTexts()).toEqual(['Incident started', 'Refused', 'Accepted']);
    expect(listRefusedTexts(device)).toEqual([]);
  });

  it('is gone for good when discarded', async () => {
    const { device, entryId } = await startWithRefusedNote();

    device.department.review.discard(entryId);
    await device.restart();

    expect(listRefusedTexts(device)).toEqual([]);
    expect(getPendingCount(device)).toBe(0);
  });

  it('takes along the later writes that refer to a record it created', async () => {
    const { server, device } = await startSyncScenario();
    server.database.getRejection = ({ kind }) => (kind === 'victimAdded' ? FORBIDDEN : undefined);
    const { writer } = device.department;
    const victimId =
      writer.runCommand(INCIDENT_ID, addVictim, { tag: '7' })?.changes[0]?.recordId ?? '';
    // Ends the batch, so that the update is still on the device when the rejection arrives.
    startIncidentOn(device);
    writer.runCommand(INCIDENT_ID, updateVictim, { victimId, status: 'removed' });
    writeNote(device, 'Unrelated');

    await advanceTime();

    expect(listRefusedTexts(device)).toEqual(['Victim 7 found', 'Victim 7 removed']);
    expect(listStoredNotes(server)).toEqual(['Unrelated']);
  });
});

describe('a 4xx response', () => {
  it.each([400, 403, 404, 413, 422])('moves the batch to review on status %i', async (status) => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', LOG_URL, new FakeApiError(status, 'failure'));

    writeNote(device, 'First');
    writeNote(device, 'Second');
    await advanceTime();

    expect(listRefusedTexts(device)).toEqual(['First', 'Second']);
  });

  it('holds back every entry of an incident whose start was refused', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', '/incidents', new FakeApiError(403, 'forbidden'));

    writeNote(device, 'Nothing showing', startIncidentOn(device));
    await advanceTime();

    expect(listRefusedTexts(device)).toEqual(['Incident started', 'Nothing showing']);
  });

  it('restores the whole incident when its refused start is retried', async () => {
    const { server, device } = await startSyncScenario();
    server.injectFault('POST', '/incidents', new FakeApiError(403, 'forbidden'));
    const incidentId = startIncidentOn(device);
    writeNote(device, 'Nothing showing', incidentId);
    await advanceTime();

    device.department.review.retry(
      device.department.queue.store.getState().refusedWrites[0]?.id ?? '',
    );
    await advanceTime();

    expect(listStoredNotes(server)).toEqual(['Nothing showing']);
    expect(device.listTexts(incidentId)).toEqual(['Incident started', 'Nothing showing']);
  });
});
