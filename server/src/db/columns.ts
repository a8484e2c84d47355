import { customType, timestamp } from 'drizzle-orm/pg-core';

/** A `timestamptz` column with the millisecond precision of a JavaScript `Date`. */
export function timestamptz(): ReturnType<typeof timestamp<string, 'date'>> {
  return timestamp('', { withTimezone: true, precision: 3, mode: 'date' });
}

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
