import { z } from 'zod';

import type { StoredLogEntry } from '@/api/generated/types.gen';

import type { EntryCache } from '../incidents/entry-cache';
import type { VersionedStorage } from '../storage/versioned-storage';

const POSITION_KEY = 'position';
const RECEIPTS_KEY = 'receipts';

const positionSchema = z.object({ cursor: z.string(), sequence: z.number() });

/** How far this device has read the department's log. */
export interface SyncPosition {
  /** Undefined before the first snapshot. */
  getCursor(): string | undefined;
  /**
   * The highest sequence read through sync. An upload's own sequence does not count: it says
   * nothing about the entries before it, such as a close.
   */
  getSequence(): number;
  advance(cursor: string, entries: readonly StoredLogEntry[]): void;
  reset(): void;
  /**
   * A receipt is the id of an accepted upload that sync has yet to deliver. One that is never
   * delivered reveals a database restore to a point after the cursor.
   */
  listReceipts(): string[];
  addReceipts(acceptedEntries: readonly StoredLogEntry[]): void;
  removeReceipts(entryIds: readonly string[]): void;
}

export function createSyncPosition(storage: VersionedStorage, cache: EntryCache): SyncPosition {
  let position = storage.read(POSITION_KEY, positionSchema);
  let receipts = storage.read(RECEIPTS_KEY, z.array(z.string())) ?? [];
  const getSequence = (): number => position?.sequence ?? 0;

  function setReceipts(entryIds: string[]): void {
    if (entryIds.length === receipts.length) return;
    receipts = entryIds;
    storage.tryWrite(RECEIPTS_KEY, receipts);
  }

  function removeReceipts(entryIds: readonly string[]): void {
    const removedIds = new Set(entryIds);
    setReceipts(receipts.filter((entryId) => !removedIds.has(entryId)));
  }

  return {
    getCursor: () => position?.cursor,
    getSequence,
    advance(cursor, entries) {
      if (cursor === position?.cursor) return;
      const sequence = entries.reduce((max, entry) => Math.max(max, entry.sequence), getSequence());
      position = { cursor, sequence };
      removeReceipts(entries.map(({ id }) => id));
      // A cursor ahead of the cached entries would skip them for good after a restart.
      if (!cache.hasFailedWrite()) storage.tryWrite(POSITION_KEY, position);
    },
    reset() {
      position = undefined;
      storage.remove(POSITION_KEY);
    },
    listReceipts: () => receipts,
    addReceipts(acceptedEntries) {
      const undeliveredEntries = acceptedEntries.filter((entry) => entry.sequence > getSequence());
      setReceipts([...receipts, ...undeliveredEntries.map(({ id }) => id)]);
    },
    removeReceipts,
  };
}
