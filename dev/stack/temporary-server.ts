import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from './database';
import { getFreePort } from './ports';
import { runServerCommand, type ServerProcess, startServerProcess } from './server-process';

export interface TemporaryServer extends ServerProcess {
  /** Stops the server and drops its database. */
  dispose: () => Promise<void>;
}

/** Starts the real server on loopback with a database of its own, for tests and benchmarks. */
export async function startTemporaryServer(
  environment: Record<string, string> = {},
): Promise<TemporaryServer> {
  const databaseName = `bugle_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  await createDatabaseIfAbsent(databaseUrl);
  try {
    await runServerCommand(databaseUrl, 'migrate');
    const server = await startServerProcess({
      databaseUrl,
      port: await getFreePort(),
      environment: { HOST: '127.0.0.1', ...environment },
    });
    return { ...server, dispose: () => server.stop().then(() => dropDatabase(databaseUrl)) };
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
}
