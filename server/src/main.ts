import { once } from 'node:events';

import { runCommand } from './cli/command.js';
import { loadConfig } from './config.js';
import { systemClock } from './lib/clock.js';
import { createLogger } from './lib/logger.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer({ config, logger, clock: systemClock });
  server.dependencies.jobQueue.startWorkers(server.dependencies);
  logger.info({ port: server.port }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Server stopping');
  await server.stop();
});
