import { parseArgs } from 'node:util';

import type { z } from 'zod';

import { loadDatabaseUrl } from '../config.js';
import { type Database, openDatabase } from '../db/database.js';
import { isDatabaseUnavailable, isMissingTable, unwrapQueryError } from '../db/errors.js';
import { createLogger } from '../lib/logger.js';

function describeFailure(error: unknown): string {
  if (isDatabaseUnavailable(error)) return 'PostgreSQL is not reachable at DATABASE_URL';
  if (isMissingTable(error)) return 'The database is not migrated; run npm run db:migrate';
  const cause = unwrapQueryError(error);
  return cause instanceof Error ? cause.message : String(cause);
}

/** Runs a command-line entry point. A failure prints one line and exits with status 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

/** Parses `--name value` arguments, where each key of `schema` is an option name. */
export function parseOptions<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  const names = Object.keys(schema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' } as const])),
  });
  const result = schema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map((issue) => `--${issue.path.join('.')}: ${issue.message}`).join('; '),
  );
}

export async function useDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(loadDatabaseUrl(process.env), 1, createLogger('silent'));
  try {
    return await work(database);
  } finally {
    await database.$client.end();
  }
}
