import type { Member, UploadedLogEntry } from '@/api/generated/types.gen';
import type { IncidentEntry } from '@/domain/log/types';

import type { EntryCache } from '../incidents/entry-cache';
import type { IncidentDownloader } from '../incidents/incident-downloader';
import type { IncidentLogs } from '../incidents/incident-logs';
import { isStartEntry } from '../incidents/start-entry';
import type { RefusedWrite } from '../queue/types';
import type { WriteQueue } from '../queue/write-queue';
import type { WriteReview } from '../queue/write-review';

export interface RecoveryDependencies {
  cache: EntryCache;
  downloader: IncidentDownloader;
  incidents: IncidentLogs;
  queue: WriteQueue;
  review: WriteReview;
  getMember: () => Pick<Member, 'id' | 'role'>;
}

/** The rest is sent unchanged: its signature lets the server accept it from any uploader. */
function buildUpload({ sequence, isRecovered, ...entry }: IncidentEntry): UploadedLogEntry {
  return entry;
}

function compareUploadOrder(first: IncidentEntry, second: IncidentEntry): number {
  return (
    Number(isStartEntry(second)) - Number(isStartEntry(first)) ||
    (first.sequence ?? 0) - (second.sequence ?? 0)
  );
}

async function recoverIncident(
  { cache, downloader, incidents, queue, getMember }: RecoveryDependencies,
  incidentId: string,
  signal: AbortSignal,
): Promise<void> {
  // Read before the request, so that an entry accepted meanwhile is not taken for a lost one.
  const state = incidents.loadState(incidentId);
  const member = getMember();
  // The server hides another member's simulation, which would look like a lost incident.
  if (!state || (state.incident.isSimulation && state.incident.createdByMemberId !== member.id))
    return;

  const serverLog = await downloader.fetchLog(incidentId, signal);
  if (serverLog === 'deleted') return incidents.removeIncident(incidentId);

  const serverIds = new Set(serverLog === 'unknown' ? [] : serverLog.map(({ id }) => id));
  const isOwn = (entry: IncidentEntry): boolean => entry.memberId === member.id;
  // A member's entries need their incident to exist. Its start alone would reopen a closed one.
  const isStartNeeded = state.incident.status === 'active' || state.entries.some(isOwn);
  const lostEntries = state.entries
    .filter((entry) => entry.sequence !== undefined && !serverIds.has(entry.id))
    .filter(
      (entry) => isOwn(entry) || member.role !== 'member' || (isStartNeeded && isStartEntry(entry)),
    )
    .sort(compareUploadOrder);
  if (lostEntries.length === 0) return;

  queue.prependEntries(lostEntries.map(buildUpload));
  lostEntries.forEach(({ id }) => cache.removeEntry(incidentId, id));
  incidents.rebuildState(incidentId);
}

/**
 * A restored log reuses sequences, so a queued `baseSequence` could say that this device had seen
 * a close that came later. No entry is written after its device has seen the close.
 */
function resetBaseSequences(queue: WriteQueue): void {
  const writes = [...queue.iteratePending(), ...queue.store.getState().refusedWrites];
  queue.update(
    writes.flatMap((write) =>
      write.type === 'entry' ? { ...write, entry: { ...write.entry, baseSequence: 0 } } : [],
    ),
  );
}

function isRefusedByRestore(write: RefusedWrite): boolean {
  if (write.type !== 'entry') return false;
  const { code } = write.refusal;
  return code === 'notFound' || (code === 'incidentClosed' && write.entry.baseSequence === 0);
}

/**
 * Queues again the entries that a restore may have made the server refuse. A device does not always
 * detect the restore: another one can put back the same entries at the same sequences first.
 */
export function retryEntriesRefusedByRestore({ queue, review }: RecoveryDependencies): void {
  const { refusedWrites } = queue.store.getState();
  review.retry(...refusedWrites.filter(isRefusedByRestore).map(({ id }) => id));
}

/**
 * After a database restore, queues the cached entries that the server no longer has: the member's
 * own and, for an officer or admin, everyone else's.
 */
export async function recoverEntries(
  dependencies: RecoveryDependencies,
  signal: AbortSignal,
): Promise<void> {
  const { cache, queue, review } = dependencies;
  for (const incidentId of cache.listIncidentIds()) {
    await recoverIncident(dependencies, incidentId, signal);
  }
  resetBaseSequences(queue);
  // An upload that ran before the restore was detected may have found its incident missing.
  const { refusedWrites } = queue.store.getState();
  review.retry(
    ...refusedWrites.filter(({ refusal }) => refusal.code === 'notFound').map(({ id }) => id),
  );
}
