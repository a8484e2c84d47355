import { z } from 'zod';

import { idSchema } from '../../lib/schemas.js';
import { listStrings } from './parse-entry.js';
import type { UploadedLogEntry } from './schemas.js';

const creatingChangeSchema = z.object({ recordId: idSchema, isInitial: z.literal(true) });

/** Reads what it can from an entry that may be invalid. */
const looseEntrySchema = z
  .object({ id: z.string().catch(''), changes: z.array(z.unknown()).catch([]) })
  .catch({ id: '', changes: [] });

/** Returns the id to report for `input`, which is empty if it has none. */
export function getInputId(input: unknown): string {
  return looseEntrySchema.parse(input).id;
}

/** Lists the records that `input` creates unless they already exist. */
export function listCreatedRecordIds(input: unknown): string[] {
  return looseEntrySchema
    .parse(input)
    .changes.flatMap((change) => creatingChangeSchema.safeParse(change).data?.recordId ?? []);
}

/** Returns the first of `ids` that `entry` changes, points to or undoes. */
export function findReferencedId(entry: UploadedLogEntry, ids: Set<string>): string | undefined {
  if (ids.size === 0) return undefined;
  return listStrings([entry.changes, entry.undoesEntryId]).find((text) => ids.has(text));
}
