import type { LogEntry } from '@/api/generated/types.gen';

import { isStartEntry } from '../incidents/start-entry';
import type { EntryWrite, QueuedWrite, RequestWrite } from './types';

const MAX_ENTRY_COUNT = 100;
const MAX_BYTE_COUNT = 500_000;

export type Batch =
  | { type: 'request'; writes: [RequestWrite] }
  | { type: 'start'; writes: [EntryWrite] }
  | { type: 'entries'; incidentId: string; writes: EntryWrite[] };

function getByteCount(entry: LogEntry): number {
  return new TextEncoder().encode(JSON.stringify(entry)).length;
}

/** Takes the longest run from the head of `pendingWrites` that fits in one request. */
export function selectBatch(pendingWrites: IterableIterator<QueuedWrite>): Batch | null {
  const head = pendingWrites.next();
  if (head.done) return null;
  if (head.value.type === 'request') return { type: 'request', writes: [head.value] };
  if (isStartEntry(head.value.entry)) return { type: 'start', writes: [head.value] };

  const { incidentId } = head.value.entry;
  const writes = [head.value];
  let byteCount = getByteCount(head.value.entry);
  for (const write of pendingWrites) {
    if (write.type !== 'entry' || write.entry.incidentId !== incidentId) break;
    byteCount += getByteCount(write.entry);
    if (writes.length === MAX_ENTRY_COUNT || byteCount > MAX_BYTE_COUNT) break;
    writes.push(write);
  }
  return { type: 'entries', incidentId, writes };
}
