import type { Logger } from 'pino';

import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { JobQueue } from './jobs/job-queue.js';
import type { Clock } from './lib/clock.js';
import type { ChangeFeed } from './modules/sync/change-feed.js';

/** Everything that a route or job reaches outside itself. Created once, in `startServer`. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  jobQueue: JobQueue;
  changeFeed: ChangeFeed;
}
