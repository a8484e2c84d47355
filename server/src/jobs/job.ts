import type { z } from 'zod';

import type { Dependencies } from '../dependencies.js';

/** Background work that survives restarts. It can run more than once, so keep it idempotent. */
export interface Job<Data extends object = object> {
  /** The queue's name in PostgreSQL. Renaming it orphans the jobs that are already queued. */
  name: string;
  data: z.ZodType<Data>;
  /** A rejection is retried with exponential backoff. */
  handle(data: Data, dependencies: Dependencies): Promise<void>;
}

export function defineJob<Data extends object>(job: Job<Data>): Job<Data> {
  return job;
}
