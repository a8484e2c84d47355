import { EventEmitter } from 'node:events';

import type { Logger } from 'pino';

import type { Database } from '../../db/database.js';
import { listenForChanges } from './change-listener.js';
import { type Cursor, formatCursor } from './cursor.js';
import { loadPage, type SyncPage } from './pages.js';

export interface ChangeFeed {
  /** Resolves with the changes after `cursor`, or with an empty page within `timeoutMs`. */
  waitForPage: (departmentId: string, cursor: Cursor, timeoutMs: number) => Promise<SyncPage>;
  /** Answers every waiter and stops listening. */
  close: () => Promise<void>;
}

/**
 * Serves long polls. A department's devices normally wait at the same cursor, and those share one
 * poll: one query when it opens, one per notification, and none while it is idle.
 */
export function openChangeFeed(
  databaseUrl: string,
  database: Database,
  logger: Logger,
): ChangeFeed {
  const pollsByKey = new Map<string, Promise<SyncPage>>();
  // Event names are department ids.
  const departmentEvents = new EventEmitter().setMaxListeners(0);
  const shutdown = new AbortController();

  function wakeAllPolls(): void {
    for (const departmentId of departmentEvents.eventNames()) departmentEvents.emit(departmentId);
  }

  const listening = listenForChanges(
    databaseUrl,
    logger,
    { onChange: (departmentId) => departmentEvents.emit(departmentId), onConnect: wakeAllPolls },
    shutdown.signal,
  );

  async function pollUntilChanged(
    departmentId: string,
    cursor: Cursor,
    timeoutMs: number,
  ): Promise<SyncPage> {
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<'timeout'>((resolve) => {
      timer = setTimeout(resolve, timeoutMs, 'timeout');
    });
    let wakePoll = (): void => undefined;
    const handleChange = (): void => wakePoll();
    departmentEvents.on(departmentId, handleChange);
    try {
      for (;;) {
        // Created before the query, so that a commit during the query is not missed.
        const notification = new Promise<void>((resolve) => (wakePoll = resolve));
        const page = await loadPage(database, departmentId, cursor);
        if (page.cursor !== formatCursor(cursor) || shutdown.signal.aborted) return page;
        if ((await Promise.race([timeout, notification])) === 'timeout') return page;
      }
    } finally {
      clearTimeout(timer);
      departmentEvents.off(departmentId, handleChange);
    }
  }

  return {
    waitForPage(departmentId, cursor, timeoutMs) {
      if (timeoutMs === 0) return loadPage(database, departmentId, cursor);
      const key = `${departmentId} ${formatCursor(cursor)} ${timeoutMs}`;
      const poll =
        pollsByKey.get(key) ??
        pollUntilChanged(departmentId, cursor, timeoutMs).finally(() => pollsByKey.delete(key));
      pollsByKey.set(key, poll);
      return poll;
    },
    async close() {
      shutdown.abort();
      wakeAllPolls();
      await Promise.allSettled([listening, ...pollsByKey.values()]);
    },
  };
}
