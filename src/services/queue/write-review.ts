import type { IncidentLogs } from '../incidents/incident-logs';
import { findDependents } from './find-dependents';
import type { QueuedWrite, Refusal, RefusedWrite } from './types';
import type { WriteQueue } from './write-queue';

/** Moves writes into and out of review. Only `discard` drops one. */
export interface WriteReview {
  /** Moves each write to review, together with the later writes that depend on it. */
  refuse(refusals: ReadonlyMap<string, Refusal>): void;
  /** Returns refused writes and their dependents to their positions in the queue. */
  retry(...writeIds: string[]): void;
  /** Permanently deletes refused writes and their dependents, or unreadable writes. */
  discard(...writeIds: string[]): void;
}

export function createWriteReview(queue: WriteQueue, incidents: IncidentLogs): WriteReview {
  function updateWrites(writes: readonly QueuedWrite[]): void {
    if (writes.length === 0) return;
    queue.update(writes);
    const entries = writes.flatMap((write) => (write.type === 'entry' ? [write.entry] : []));
    new Set(entries.map((entry) => entry.incidentId)).forEach(incidents.rebuildState);
  }

  function listWithDependents(writeIds: readonly string[]): RefusedWrite[] {
    const ids = new Set(writeIds);
    const { refusedWrites } = queue.store.getState();
    return refusedWrites.filter(
      ({ id, refusal }) => ids.has(id) || ids.has(refusal.causeWriteId ?? id),
    );
  }

  return {
    refuse(refusals) {
      if (refusals.size === 0) return;
      const pendingWrites = [...queue.iteratePending()];
      const refusedWrites = new Map<string, RefusedWrite>();
      pendingWrites.forEach((write, index) => {
        const refusal = refusals.get(write.id);
        if (!refusal || refusedWrites.has(write.id)) return;
        refusedWrites.set(write.id, { ...write, refusal });
        const laterWrites = pendingWrites
          .slice(index + 1)
          .filter(({ id }) => !refusedWrites.has(id));
        for (const dependent of findDependents(write, laterWrites, incidents.isRecordStored)) {
          const dependentRefusal = { ...refusal, causeWriteId: write.id };
          refusedWrites.set(dependent.id, { ...dependent, refusal: dependentRefusal });
        }
      });
      updateWrites([...refusedWrites.values()]);
    },
    retry(...writeIds) {
      updateWrites(listWithDependents(writeIds).map((write) => ({ ...write, refusal: undefined })));
    },
    discard(...writeIds) {
      queue.remove([...writeIds, ...listWithDependents(writeIds).map(({ id }) => id)]);
    },
  };
}
