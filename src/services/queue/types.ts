import { z } from 'zod';

import type { SettingsEdit } from '@/domain/settings/settings-edit';

import { queuedEntrySchema } from '../storage/entry-schemas';

const queuedRequestSchema = z.object({
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  url: z.string(),
  body: z.unknown().optional(),
  /** What the review screen shows if the server refuses the request. */
  description: z.string(),
  settingsEdit: z.custom<SettingsEdit>((value) => value instanceof Object).optional(),
});

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Set on a write that was held back because it refers to a record of this refused write. */
  causeWriteId: z.string().optional(),
});

const writeFields = {
  id: z.string(),
  /** Upload order, ascending. */
  position: z.number(),
  refusal: refusalSchema.optional(),
};

export const queuedWriteSchema = z.discriminatedUnion('type', [
  z.object({ ...writeFields, type: z.literal('entry'), entry: queuedEntrySchema }),
  z.object({ ...writeFields, type: z.literal('request'), request: queuedRequestSchema }),
]);

/** An idempotent API call other than a log entry, such as a settings edit or an EOC request. */
export type QueuedRequest = z.infer<typeof queuedRequestSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type EntryWrite = Extract<QueuedWrite, { type: 'entry' }>;
export type RequestWrite = Extract<QueuedWrite, { type: 'request' }>;
export type RefusedWrite = QueuedWrite & { refusal: Refusal };

/** A queue value that is corrupt or of an unknown format version. */
export interface UnreadableWrite {
  id: string;
  rawText: string;
}
