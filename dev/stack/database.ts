import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client } from 'pg';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const MISSING_DATABASE_CODE = '3D000';

/** Returns `DATABASE_URL`, or the local `bugle_dev` database as the current OS user. */
export function getDevelopmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/bugle_dev`;
  // Linux packages ask for a password over TCP but trust the OS user on the socket.
  return existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `${url}?host=${LINUX_SOCKET_DIRECTORY}`
    : url;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function queryDatabase<Result>(
  databaseUrl: string,
  query: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await query(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, (client) => client.query('SELECT 1'));
  } catch (error) {
    const isAbsent =
      error instanceof Error && 'code' in error && error.code === MISSING_DATABASE_CODE;
    if (!isAbsent) throw error;
    await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
      client.query(`CREATE DATABASE ${client.escapeIdentifier(getDatabaseName(databaseUrl))}`),
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), (client) => {
    const databaseName = client.escapeIdentifier(getDatabaseName(databaseUrl));
    return client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  });
}
