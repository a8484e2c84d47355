import type { ApiSession } from '@dev/seed/accounts';
import { fetchIncidentState } from '@dev/seed/incident-writer';
import type { NodeDevice } from '@dev/testing/node-device';

import type { IncidentState } from '@/domain/log/types';
import { addNote } from '@/domain/notes/notes';

import { expect } from './fixtures';
import { RETRY_TIMEOUT_MS, waitUntilSynced } from './node-devices';

/** Writes numbered notes, and returns their texts. */
export function writeNotes(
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
export async function expectNotesReplicated(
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
      .poll(() => listNotes(device.department.incidents.loadState(incidentId)), pollOptions)
      .toEqual(expectedTexts);
    await waitUntilSynced(device);
  }
}
