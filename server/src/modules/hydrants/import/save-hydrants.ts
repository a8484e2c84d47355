import { isDeepStrictEqual } from 'node:util';

import { sql } from 'drizzle-orm';

import type { Transaction } from '../../../db/database.js';
import { normalizeAddress } from '../../addresses/normalize-address.js';
import type { ParsedHydrant } from './types.js';

/** A small batch is garbage before it is promoted to the old heap, which keeps memory low. */
const BATCH_SIZE = 500;

interface ImportTarget {
  departmentId: string;
  preplanId: string;
}

type HydrantRow = ParsedHydrant & { importKey: string; normalizedAddress: string };

/**
 * Ids in real files repeat or are empty, so a hydrant is identified by its position, and by its
 * order among different rows at that position. A repeated row is skipped.
 */
function* listDistinctRows(hydrants: ParsedHydrant[]): Generator<HydrantRow> {
  let previous: ParsedHydrant | undefined;
  let ordinal = 0;
  // The sort is stable, so rows at one position keep the file's order.
  for (const hydrant of hydrants.toSorted((a, b) => a.lat - b.lat || a.lon - b.lon)) {
    const isSamePosition = previous?.lat === hydrant.lat && previous.lon === hydrant.lon;
    if (isSamePosition && isDeepStrictEqual(previous, hydrant)) continue;
    ordinal = isSamePosition ? ordinal + 1 : 0;
    previous = hydrant;
    const importKey = `${hydrant.lat},${hydrant.lon},${ordinal}`;
    yield { importKey, normalizedAddress: normalizeAddress(hydrant.address), ...hydrant };
  }
}

/** One JSON parameter a batch; a `values()` list would bind ten parameters for each hydrant. */
async function upsertBatch(
  transaction: Transaction,
  target: ImportTarget,
  rows: HydrantRow[],
): Promise<void> {
  await transaction.execute(sql`
    insert into hydrants (
      department_id, preplan_id, import_key, lat, lon, gpm,
      label, address, normalized_address, comment, is_in_service
    )
    select ${target.departmentId}, ${target.preplanId}, batch.*
    from json_to_recordset(${JSON.stringify(rows)}) as batch (
      "importKey" text, lat float8, lon float8, gpm integer,
      label text, address text, "normalizedAddress" text, comment text, "isInService" boolean
    )
    on conflict (department_id, import_key) do update set
      preplan_id = excluded.preplan_id,
      gpm = excluded.gpm,
      label = excluded.label,
      address = excluded.address,
      normalized_address = excluded.normalized_address,
      comment = excluded.comment,
      is_in_service = excluded.is_in_service and not hydrants.is_marked_out_of_service
  `);
}

/** Inserts new hydrants, updates known ones, and returns how many that is. */
export async function saveHydrants(
  transaction: Transaction,
  target: ImportTarget,
  hydrants: ParsedHydrant[],
): Promise<number> {
  let savedCount = 0;
  let batch: HydrantRow[] = [];
  for (const row of listDistinctRows(hydrants)) {
    batch.push(row);
    savedCount += 1;
    if (batch.length === BATCH_SIZE) {
      await upsertBatch(transaction, target, batch);
      batch = [];
    }
  }
  await upsertBatch(transaction, target, batch);
  return savedCount;
}
