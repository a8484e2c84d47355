import { setTimeout as delay } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

import { buildConnectionOptions } from '../../db/database.js';
import { CHANGE_CHANNEL } from './notifications.js';

const RECONNECT_DELAY_MS = 500;

interface ChangeHandlers {
  onChange: (departmentId: string) => void;
  /** Notifications sent while no connection was listening are lost. */
  onConnect: () => void;
}

/** Resolves or rejects when the connection ends. */
async function listenOnce(
  databaseUrl: string,
  { onChange, onConnect }: ChangeHandlers,
  signal: AbortSignal,
): Promise<void> {
  const client = new pg.Client({
    ...buildConnectionOptions(databaseUrl),
    application_name: 'bugle-listener',
  });
  let stopListening = (): void => undefined;
  const connectionEnded = new Promise<Error | undefined>((resolve) => {
    stopListening = () => resolve(undefined);
    client.on('error', resolve).on('end', stopListening);
  });
  client.on('notification', ({ payload }) => onChange(payload ?? ''));
  signal.addEventListener('abort', stopListening);
  try {
    await client.connect();
    await client.query(`listen ${CHANGE_CHANNEL}`);
    onConnect();
    const error = await connectionEnded;
    if (error) throw error;
  } finally {
    signal.removeEventListener('abort', stopListening);
    await client.end();
  }
}

/** Holds one LISTEN connection, reconnecting whenever it drops, until `signal` aborts. */
export async function listenForChanges(
  databaseUrl: string,
  logger: Logger,
  handlers: ChangeHandlers,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await listenOnce(databaseUrl, handlers, signal).catch(async (error: unknown) => {
      logger.warn({ error }, 'Change listener disconnected');
      await delay(RECONNECT_DELAY_MS);
    });
  }
}
