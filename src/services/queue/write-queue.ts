import { createStore } from 'zustand/vanilla';

import type { LogEntry } from '@/api/generated/types.gen';
import type { ReadonlyStore } from '@/lib/readonly-store';

import type { VersionedStorage } from '../storage/versioned-storage';
import {
  type QueuedRequest,
  type QueuedWrite,
  queuedWriteSchema,
  type RefusedWrite,
  type UnreadableWrite,
} from './types';

export interface WriteQueueState {
  pendingCount: number;
  /** The pending writes that are not log entries, in upload order. */
  requests: readonly QueuedRequest[];
  refusedWrites: readonly RefusedWrite[];
  unreadableWrites: readonly UnreadableWrite[];
}

/** Writes that the server has not accepted yet, each stored under its own key. */
export interface WriteQueue {
  store: ReadonlyStore<WriteQueueState>;
  /** True when the write is pending or refused. An entry's write id is its entry id. */
  has(writeId: string): boolean;
  iteratePending(): IterableIterator<QueuedWrite>;
  /** @throws When the entry was not stored. The queue is then unchanged. */
  appendEntry(entry: LogEntry): void;
  /** @throws When the request was not stored. The queue is then unchanged. */
  appendRequest(request: QueuedRequest): void;
  /** Queues `entries` ahead of every other write. @throws When one was not stored. */
  prependEntries(entries: readonly LogEntry[]): void;
  /** Sets or clears the `refusal` of queued writes. Each keeps its position. */
  update(writes: readonly QueuedWrite[]): void;
  /** With `isRetainedOnDisk`, the writes are pending again after a restart. */
  remove(writeIds: readonly string[], options?: { isRetainedOnDisk: boolean }): void;
}

function isRefused(write: QueuedWrite): write is RefusedWrite {
  return write.refusal !== undefined;
}

export function createWriteQueue(storage: VersionedStorage, createId: () => string): WriteQueue {
  // Both maps iterate in position order.
  const pending = new Map<string, QueuedWrite>();
  const refused = new Map<string, RefusedWrite>();
  const unreadable = new Map<string, UnreadableWrite>();
  let firstPosition = 0;
  let lastPosition = 0;

  function insertWrites(writes: readonly QueuedWrite[]): void {
    const allWrites = [...pending.values(), ...refused.values(), ...writes];
    const latestWrites = [...new Map(allWrites.map((write) => [write.id, write])).values()];
    pending.clear();
    refused.clear();
    for (const write of latestWrites.sort((first, second) => first.position - second.position)) {
      if (isRefused(write)) refused.set(write.id, write);
      else pending.set(write.id, write);
      firstPosition = Math.min(firstPosition, write.position);
      lastPosition = Math.max(lastPosition, write.position);
    }
  }

  function buildState(): WriteQueueState {
    return {
      pendingCount: pending.size,
      requests: [...pending.values()].flatMap((write) =>
        write.type === 'request' ? [write.request] : [],
      ),
      refusedWrites: [...refused.values()],
      unreadableWrites: [...unreadable.values()],
    };
  }

  function readWrite(id: string): QueuedWrite[] {
    const write = storage.read(id, queuedWriteSchema);
    if (!write) unreadable.set(id, { id, rawText: storage.readRaw(id) ?? '' });
    return write ? [write] : [];
  }

  insertWrites(storage.listKeys().flatMap(readWrite));
  const store = createStore(buildState);

  function appendWrite(write: QueuedWrite): void {
    storage.write(write.id, write);
    pending.set(write.id, write);
    lastPosition = write.position;
  }

  return {
    store,
    has: (writeId) => pending.has(writeId) || refused.has(writeId),
    iteratePending: () => pending.values(),
    appendEntry(entry) {
      appendWrite({ type: 'entry', id: entry.id, position: lastPosition + 1, entry });
      // buildState scans the queue, and an append must not slow down as the queue grows.
      store.setState({ pendingCount: pending.size });
    },
    appendRequest(request) {
      appendWrite({ type: 'request', id: createId(), position: lastPosition + 1, request });
      store.setState(buildState());
    },
    prependEntries(entries) {
      const writes = entries.map((entry, index): QueuedWrite => {
        const position = firstPosition - entries.length + index;
        return { type: 'entry', id: entry.id, position, entry };
      });
      writes.forEach((write) => storage.write(write.id, write));
      insertWrites(writes);
      store.setState(buildState());
    },
    update(writes) {
      // A failed update leaves the previous value on disk, so the write is not lost.
      writes.forEach((write) => storage.tryWrite(write.id, write));
      insertWrites(writes);
      store.setState(buildState());
    },
    remove(writeIds, options) {
      if (writeIds.length === 0) return;
      const hasOnlyPendingEntries = writeIds.every((id) => pending.get(id)?.type === 'entry');
      for (const id of writeIds) {
        if (!options?.isRetainedOnDisk) storage.remove(id);
        [pending, refused, unreadable].forEach((writes) => writes.delete(id));
      }
      store.setState(hasOnlyPendingEntries ? { pendingCount: pending.size } : buildState());
    },
  };
}
