import { randomBytes } from 'node:crypto';

import { createMockEoc, type MockEoc } from '../integrations/mock-eoc';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from './database';
import { getFreePort } from './ports';
import { runServerCommand, type ServerProcess, startServerProcess } from './server-process';

export interface TemporaryServer extends ServerProcess {
  eoc: MockEoc;
  /** Stops the server and drops its database. */
  dispose: () => Promise<void>;
}

/** Starts the real server on loopback with a database of its own, for tests and benchmarks. */
export async function startTemporaryServer(
  environment: Record<string, string> = {},
  clusterUrl: string = getDevelopmentDatabaseUrl(),
): Promise<TemporaryServer> {
  const databaseName = `bugle_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(clusterUrl, databaseName);
  const port = await getFreePort();
  const serverUrl = `http://127.0.0.1:${port}`;
  const eoc = createMockEoc({ port: await getFreePort(), serverUrl, stepDelayMs: 300 });

  async function releaseResources(): Promise<void> {
    await eoc.stop();
    await dropDatabase(databaseUrl);
  }

  await createDatabaseIfAbsent(databaseUrl);
  try {
    await eoc.start();
    await runServerCommand(databaseUrl, 'migrate');
    const server = await startServerProcess({
      databaseUrl,
      port,
      environment: { HOST: '127.0.0.1', EOC_ALLOWED_ORIGINS: eoc.url, ...environment },
    });
    return { ...server, eoc, dispose: () => server.stop().then(releaseResources) };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
