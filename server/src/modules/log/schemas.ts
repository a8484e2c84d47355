import { z } from 'zod';

import type { LogEntryRow } from '../../db/schema/log.js';
import { errorResponseSchema } from '../../http/errors.js';
import { idSchema, timeSchema } from '../../lib/schemas.js';
import { changeSchema } from './changes.js';

export const MAX_TEXT_LENGTH = 4000;
const MAX_BATCH_SIZE = 100;

const entryShape = {
  id: idSchema,
  incidentId: idSchema,
  at: timeSchema.describe("On the device's corrected clock. The server clamps a future time."),
  deviceTime: timeSchema.describe("The device's uncorrected time."),
  memberId: idSchema.nullable().describe('The author. Stored as null only by the server itself.'),
  kind: z.string().regex(/^[A-Za-z][\w.-]{0,63}$/),
  text: z.string().max(MAX_TEXT_LENGTH),
  changes: z.array(changeSchema),
  undoesEntryId: idSchema.optional(),
};

const baseSequenceSchema = z
  .int()
  .min(0)
  .optional()
  .describe('The highest sequence of this incident that the device held when it wrote the entry.');

const signedShape = {
  memberName: z.string().nullable().describe("The author's name when the entry was stored."),
  isLate: z.boolean().describe('Arrived after the incident closed.'),
  signature: z
    .string()
    .max(64)
    .optional()
    .describe('Proves that this server accepted the entry, when it is uploaded after a restore.'),
};

export const logEntrySchema = z
  .object({ ...entryShape, baseSequence: baseSequenceSchema })
  .meta({ id: 'LogEntry' });

export const storedLogEntrySchema = z
  .object({
    ...entryShape,
    ...signedShape,
    sequence: z.int().describe('Increases by one with each entry of the department.'),
    isRecovered: z.boolean().describe('Uploaded after a restore by someone other than its author.'),
  })
  .meta({ id: 'StoredLogEntry' });

export const uploadedLogEntrySchema = z
  .object({ ...logEntrySchema.shape, ...z.object(signedShape).partial().shape })
  .meta({
    id: 'UploadedLogEntry',
    description: 'A new entry, or a stored entry sent again unchanged after a database restore.',
  });

/** Entries are validated one at a time, so that an invalid entry cannot block its batch. */
export const appendRequestSchema = z.object({ entries: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

export const documentedAppendRequestSchema = z.object({
  entries: z.array(uploadedLogEntrySchema).max(MAX_BATCH_SIZE),
});

export const appendResultSchema = z
  .discriminatedUnion('status', [
    z.object({ id: z.string(), status: z.literal('accepted'), entry: storedLogEntrySchema }),
    z.object({ id: z.string(), status: z.literal('rejected'), error: errorResponseSchema }),
  ])
  .meta({ id: 'AppendResult' });

export type LogEntry = z.infer<typeof logEntrySchema>;
export type StoredLogEntry = z.infer<typeof storedLogEntrySchema>;
export type UploadedLogEntry = z.infer<typeof uploadedLogEntrySchema>;
export type AppendResult = z.infer<typeof appendResultSchema>;

export function toStoredLogEntry(row: LogEntryRow): StoredLogEntry {
  return {
    id: row.id,
    incidentId: row.incidentId,
    sequence: row.sequence,
    at: row.at.toISOString(),
    deviceTime: row.deviceTime.toISOString(),
    memberId: row.memberId,
    memberName: row.memberName,
    kind: row.kind,
    text: row.text,
    changes: row.changes,
    undoesEntryId: row.undoesEntryId ?? undefined,
    isLate: row.isLate,
    isRecovered: row.isRecovered,
    signature: row.signature,
  };
}
