import { userInfo } from 'node:os';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

/**
 * Runs queries, inside a transaction or not. Drizzle's own `transaction` is hidden in favor of
 * `runTransaction`, because it never releases a pooled connection whose BEGIN fails.
 */
export type QueryExecutor = Omit<NodePgDatabase, 'transaction'>;
export type Database = QueryExecutor & { $client: pg.Pool };
export type Transaction = QueryExecutor & { $client: pg.PoolClient };

const CONNECTION_TIMEOUT_MS = 10_000;
/** Frees a department's log lock if the process that holds it freezes or loses its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// Like psql, fall back to the OS user; pg reads only $USER, which services often lack.
pg.defaults.user ??= userInfo().username;

export function buildConnectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({ ...buildConnectionOptions(databaseUrl), max: poolSize });
  // Without these listeners, a PostgreSQL restart ends the process with an unhandled 'error' event.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection lost'));
  });
  pool.on('error', (error) => logger.debug({ error }, 'Idle database connection discarded'));
  return drizzle(pool, { casing: 'snake_case' });
}

/** One Drizzle instance per connection, so that its prepared queries outlive a transaction. */
const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();

/** Commits when `work` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const transaction = transactionsByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
  transactionsByClient.set(client, transaction);
  let isBroken = false;
  try {
    await client.query('begin');
    const result = await work(transaction);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Builds a hot-path query once per executor instead of once per call. */
export function definePreparedQuery<Query extends object>(
  prepareQuery: (executor: QueryExecutor) => Query,
): (executor: QueryExecutor) => Query {
  const queries = new WeakMap<QueryExecutor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? prepareQuery(executor);
    queries.set(executor, query);
    return query;
  };
}

/** Returns the row of a query that always yields one, such as `insert(…).returning()`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Query must return exactly 1 row, received ${rows.length}`);
  }
  return row;
}
