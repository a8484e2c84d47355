import { z } from 'zod';

import type { LogEntry, StoredLogEntry } from '@/api/generated/types.gen';

// Checks only what the reducer dereferences. The generated schemas would also refuse the record
// types and fields that a newer app version writes, and those entries must stay readable.
const entryShape = z.object({
  id: z.string(),
  incidentId: z.string(),
  at: z.string().refine((at) => !Number.isNaN(Date.parse(at))),
  kind: z.string(),
  text: z.string(),
  changes: z.array(
    z.object({ recordType: z.string(), recordId: z.string(), fields: z.object({}) }),
  ),
});
const storedEntryShape = entryShape.extend({ sequence: z.number() });

export const queuedEntrySchema = z.custom<LogEntry>((value) => entryShape.safeParse(value).success);

export const cachedEntrySchema = z.custom<StoredLogEntry>(
  (value) => storedEntryShape.safeParse(value).success,
);
