import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const UNDEFINED_TABLE = '42P01';
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const UNAVAILABLE_SOCKET_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
/** pg reports these conditions with a message and no code. */
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded)|is not queryable$/;

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown, constraintName?: string): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === UNIQUE_VIOLATION &&
    (constraintName === undefined || cause.constraint === constraintName)
  );
}

export function isMissingTable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === UNDEFINED_TABLE;
}

/** Returns true when PostgreSQL refused a value, such as NUL in text or an overflowing integer. */
export function isDataException(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code?.startsWith('22') === true;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? UNAVAILABLE_SOCKET_CODE.test(String(cause.code))
    : UNAVAILABLE_MESSAGE.test(cause.message);
}
