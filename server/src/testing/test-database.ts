import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import pg from 'pg';

import { buildConnectionOptions } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';

const SOCKET_DIRECTORY = '/var/run/postgresql';
/** The local server, as the OS user. On Linux only the socket admits that user without a password. */
const DEFAULT_URL = `postgres://localhost/${existsSync(SOCKET_DIRECTORY) ? `?host=${SOCKET_DIRECTORY}` : ''}`;

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Returns DATABASE_URL with its database replaced, so that tests never touch the named one. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseName: string, statement: string): Promise<void> {
  const client = new pg.Client(buildConnectionOptions(getDatabaseUrl(databaseName)));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

interface InitialContent {
  /** A database to copy. It must have no open connections. */
  source?: TestDatabase;
  /** SQL to load before migrating. */
  dump?: string;
}

export async function createTestDatabase({
  source,
  dump,
}: InitialContent = {}): Promise<TestDatabase> {
  const name = `bugle_test_${randomBytes(6).toString('hex')}`;
  const template = source ? `template ${new URL(source.url).pathname.slice(1)}` : '';
  await runStatement('postgres', `create database ${name} ${template}`);
  if (dump !== undefined) await runStatement(name, dump);
  const url = getDatabaseUrl(name);
  await migrateDatabase(url);
  return { url, drop: () => runStatement('postgres', `drop database ${name} with (force)`) };
}
