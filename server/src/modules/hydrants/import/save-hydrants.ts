import { isDeepStrictEqual } from 'node:util';

import { sql } from 'drizzle-orm';

import type { Transaction } from '../../../db/database.js';
import { normalizeAddress } from '../../addresses/normalize-address.js';
import type { ParsedHydrant } from './types.js';

const BATCH_SIZE = 2_000;

interface ImportTarget {
  departmentId: string;
  preplanId: string;
}

type HydrantRow = ParsedHydrant & { importKey: string; normalizedAddress: string };

/**
 * Ids in real files repeat or are empty, so a hydrant is identified by its position, and by its
 * order among different rows at that position. A repeat of the first such row is skipped.
 */
function* listDistinctRows(hydrants: ParsedHydrant[]): Generator<HydrantRow> {
  const firstByPosition = new Map<string, ParsedHydrant>();
  const repeatCounts = new Map<string, number>();
  for (const hydrant of hydrants) {
    const position = [hydrant.lat, hydrant.lon].join();
    const first = firstByPosition.get(position);
    if (!first) firstByPosition.set(position, hydrant);
    else if (isDeepStrictEqual(first, hydrant)) continue;
    else repeatCounts.set(position, (repeatCounts.get(position) ?? 0) + 1);

    const importKey = `${position},${repeatCounts.get(position) ?? 0}`;
    yield { ...hydrant, importKey, normalizedAddress: normalizeAddress(hydrant.address) };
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
