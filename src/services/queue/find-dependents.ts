import { z } from 'zod';

import { isStartEntry } from '../incidents/start-entry';
import type { QueuedWrite } from './types';

const createBodySchema = z.object({ id: z.string() });

/** True when a stored entry has also created the record, as two devices can. */
type IsRecordStored = (incidentId: string, recordId: string) => boolean;

// Each refused write of a batch scans the rest of the queue.
const jsonByWrite = new WeakMap<QueuedWrite, string>();

function serializeWrite(write: QueuedWrite): string {
  const json = jsonByWrite.get(write) ?? JSON.stringify(write);
  jsonByWrite.set(write, json);
  return json;
}

function listCreatedIds(write: QueuedWrite, isRecordStored: IsRecordStored): string[] {
  if (write.type === 'request') {
    const body = createBodySchema.safeParse(write.request.body);
    return write.request.method === 'POST' && body.success ? [body.data.id] : [];
  }
  const { changes, id, incidentId } = write.entry;
  if (isStartEntry(write.entry)) return [incidentId];
  const recordIds = changes
    .filter((change) => change.isInitial && !isRecordStored(incidentId, change.recordId))
    .map((change) => change.recordId);
  // An undo or a note deletion refers to the entry itself.
  return [id, ...recordIds];
}

/** Lists the `laterWrites` that refer, directly or not, to a record that `refusedWrite` created. */
export function findDependents(
  refusedWrite: QueuedWrite,
  laterWrites: readonly QueuedWrite[],
  isRecordStored: IsRecordStored,
): QueuedWrite[] {
  const createdIds = listCreatedIds(refusedWrite, isRecordStored);
  const dependents: QueuedWrite[] = [];
  for (const write of laterWrites) {
    // An incident copies what it uses from the settings, so no entry depends on a request.
    if (refusedWrite.type === 'request' && write.type === 'entry') continue;
    const json = serializeWrite(write);
    if (!createdIds.some((id) => json.includes(id))) continue;
    dependents.push(write);
    createdIds.push(...listCreatedIds(write, isRecordStored));
  }
  return dependents;
}
