import { and, eq, isNotNull, like, ne, or, type SQL, sql } from 'drizzle-orm';
import { type PgColumn, unionAll } from 'drizzle-orm/pg-core';

import type { QueryExecutor } from '../../db/database.js';
import { hydrants } from '../../db/schema/hydrants.js';
import { overlayAddresses, preplans } from '../../db/schema/preplans.js';
import { listWordPrefixes, normalizeAddress, splitAddress } from './normalize-address.js';
import type { AddressLookup, KnownAddress } from './schemas.js';

const MAX_SUGGESTION_COUNT = 5;
const MAX_CANDIDATE_COUNT = 50;
const MAX_QUERY_WORD_COUNT = 10;
/** About 200 m. Points with one address that lie further apart are different locations. */
const SAME_LOCATION_DEGREES = 0.002;
/** A plan marks the building itself, and a hydrant only stands near it. */
const SOURCE_PRIORITY: KnownAddress['source'][] = ['plan', 'overlay', 'hydrant'];

type Candidate = KnownAddress & { normalizedAddress: string };
type Condition = (normalizedAddress: PgColumn) => SQL | undefined;

/** Lists shorter addresses first, then by source priority. */
async function listCandidates(
  database: QueryExecutor,
  departmentId: string,
  condition: Condition,
): Promise<Candidate[]> {
  const selectFrom = (
    table: typeof preplans | typeof overlayAddresses | typeof hydrants,
    source: KnownAddress['source'],
  ) =>
    database
      .select({
        address: sql<string>`${table.address}`.as('address'),
        normalizedAddress: sql<string>`${table.normalizedAddress}`.as('normalized_address'),
        lat: sql<number>`${table.lat}`.as('lat'),
        lon: sql<number>`${table.lon}`.as('lon'),
        source: sql<KnownAddress['source']>`${source}`.as('source'),
      })
      .from(table);
  const isMatching = (column: PgColumn): SQL | undefined => and(ne(column, ''), condition(column));
  const isOwnPreplan = eq(preplans.departmentId, departmentId);

  const candidates = unionAll(
    selectFrom(preplans, 'plan').where(
      and(isOwnPreplan, isNotNull(preplans.lat), isMatching(preplans.normalizedAddress)),
    ),
    selectFrom(overlayAddresses, 'overlay')
      .innerJoin(preplans, eq(preplans.id, overlayAddresses.preplanId))
      .where(and(isOwnPreplan, isMatching(overlayAddresses.normalizedAddress))),
    selectFrom(hydrants, 'hydrant').where(
      and(eq(hydrants.departmentId, departmentId), isMatching(hydrants.normalizedAddress)),
    ),
  ).as('candidates');

  return database
    .select()
    .from(candidates)
    .orderBy(
      sql`length(${candidates.normalizedAddress})`,
      sql`${candidates.normalizedAddress}`,
      sql`array_position(${sql.param(SOURCE_PRIORITY)}::text[], ${candidates.source})`,
    )
    .limit(MAX_CANDIDATE_COUNT);
}

function isSameLocation(first: Candidate, second: Candidate): boolean {
  return (
    Math.max(Math.abs(first.lat - second.lat), Math.abs(first.lon - second.lon)) <
    SAME_LOCATION_DEGREES
  );
}

function toKnownAddress({ address, lat, lon, source }: Candidate): KnownAddress {
  return { address, lat, lon, source };
}

/** A stored address may end with a town that the query omits. */
async function findMatch(
  database: QueryExecutor,
  departmentId: string,
  query: string,
): Promise<KnownAddress | null> {
  const normalizedQuery = normalizeAddress(query);
  const candidates = await listCandidates(database, departmentId, (column) =>
    or(eq(column, normalizedQuery), like(column, `${normalizedQuery},%`)),
  );
  const [best] = candidates;
  if (!best || !candidates.every((candidate) => isSameLocation(best, candidate))) return null;
  return toKnownAddress(best);
}

/** Every word of the street line must start a word of the address; a house number must be whole. */
async function listSuggestions(
  database: QueryExecutor,
  departmentId: string,
  query: string,
): Promise<KnownAddress[]> {
  const words = splitAddress(query.split(',')[0] ?? '').slice(0, MAX_QUERY_WORD_COUNT);
  if (words.length === 0) return [];
  const patterns = words.map((word, index) => {
    const isHouseNumber = /^\d+$/.test(word) && index === 0 && words.length > 1;
    return isHouseNumber ? `^${word}(?![0-9])` : `(^| )(${listWordPrefixes(word).join('|')})`;
  });
  const candidates = await listCandidates(database, departmentId, (column) =>
    and(...patterns.map((pattern) => sql`${column} ~ ${pattern}`)),
  );
  const isFirstAtLocation = (candidate: Candidate): boolean =>
    candidate ===
    candidates.find(
      (other) =>
        other.normalizedAddress === candidate.normalizedAddress && isSameLocation(other, candidate),
    );
  return candidates.filter(isFirstAtLocation).slice(0, MAX_SUGGESTION_COUNT).map(toKnownAddress);
}

/** Resolves an address from the department's own data. It never interpolates or guesses. */
export async function lookUpAddress(
  database: QueryExecutor,
  departmentId: string,
  query: string,
): Promise<AddressLookup> {
  return {
    match: await findMatch(database, departmentId, query),
    suggestions: await listSuggestions(database, departmentId, query),
  };
}
