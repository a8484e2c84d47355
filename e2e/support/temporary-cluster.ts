import { startTemporaryCluster, type TemporaryCluster } from '@dev/stack/temporary-cluster';
import { startTemporaryServer } from '@dev/stack/temporary-server';

import { test as base } from './node-devices';

/** Runs the server on a PostgreSQL cluster of its own, which a test may crash or restore. */
export const test = base.extend<object, { cluster: TemporaryCluster }>({
  cluster: [
    async ({}, use) => {
      const cluster = await startTemporaryCluster();
      await use(cluster);
      await cluster.dispose();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  server: [
    async ({ cluster }, use) => {
      const server = await startTemporaryServer({ LOG_LEVEL: 'silent' }, cluster.databaseUrl);
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});
