import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app.js';
import { openDatabase } from './db/database.js';
import { departments } from './db/schema/departments.js';
import type { Dependencies } from './dependencies.js';
import { openJobQueue } from './jobs/job-queue.js';
import { jobs } from './modules/index.js';
import { openChangeFeed } from './modules/sync/change-feed.js';

/** Longer than a proxy's usual 60 seconds, so that the proxy closes idle connections first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop: () => Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() alone waits for keep-alive connections that become idle after it is called.
  const sweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(sweep);
  clearTimeout(timeout);
}

/** Serves the API. Queued jobs run only once the caller starts `dependencies.jobQueue`'s workers. */
export async function startServer({
  config,
  clock,
  logger,
}: Pick<Dependencies, 'config' | 'clock' | 'logger'>): Promise<RunningServer> {
  const database = openDatabase(config.databaseUrl, config.databasePoolSize, logger);
  // Fails at startup, rather than on the first request, if the database is not migrated.
  await database.select().from(departments).limit(1);
  const jobQueue = await openJobQueue(database, jobs, logger);
  const changeFeed = openChangeFeed(config.databaseUrl, database, logger);
  const dependencies = { config, clock, logger, database, jobQueue, changeFeed };

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies),
  );
  await once(httpServer.listen({ port: config.port, host: config.host }), 'listening');

  return {
    // A listening TCP server always has an AddressInfo.
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      await Promise.all([closeHttpServer(httpServer), changeFeed.close(), jobQueue.close()]);
      await database.$client.end();
    },
  };
}
