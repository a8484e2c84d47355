import type { Change, LogEntry, Member, StoredLogEntry } from '@/api/generated/types.gen';

import type { EntryKind } from './entry-kinds';

export type RecordType = Change['recordType'];

type FieldsByRecordType = { [Item in Change as Item['recordType']]: Item['fields'] };

/** Any subset of a record's fields, as a change carries them. */
export type RecordFields<Type extends RecordType> = FieldsByRecordType[Type];

/** The value of each field until an entry writes it. */
export type RecordDefaults<Types extends RecordType> = {
  [Type in Types]: Omit<Required<RecordFields<Type>>, 'deletedAt'>;
};

export interface FieldWrite {
  entryId: string;
  at: string;
  isUndo: boolean;
  previousValue: unknown;
}

/** What every record has, whatever its type. */
export interface BaseRecord {
  id: string;
  deletedAt: string | null;
  createdByEntryId: string;
  createdByMemberId: string | null;
  /** The latest entry that named this record, even if it wrote no field. */
  lastEntryId: string;
  /** The latest write to each field. A field that still has its default has none. */
  fieldWrites: Readonly<Partial<Record<string, FieldWrite>>>;
}

export type IncidentRecord<Type extends RecordType> = Readonly<
  Required<RecordFields<Type>> & BaseRecord
>;

export type RecordMaps = {
  readonly [Type in RecordType]: ReadonlyMap<string, IncidentRecord<Type>>;
};

/** An entry that is still queued lacks the fields that the server adds, such as `sequence`. */
export type IncidentEntry = LogEntry & Partial<Omit<StoredLogEntry, keyof LogEntry>>;

export interface IncidentState {
  readonly incidentId: string;
  /** Ordered by `at`, then by server sequence. */
  readonly entries: readonly IncidentEntry[];
  readonly incident: IncidentRecord<'incident'>;
  /** Includes deleted records; `listRecords` and `getRecord` leave them out. */
  readonly records: RecordMaps;
}

/** What a command decides. The write path adds the author, the times and the incident id. */
export interface EntryDraft {
  kind: EntryKind;
  text: string;
  changes: Change[];
  /** Set only on an entry that several devices may write, from `deriveId`. */
  id?: string;
  /** Set only on an entry that takes the time of the threshold it records. */
  at?: string;
  undoesEntryId?: string;
}

export interface CommandContext {
  /** The `at` of the entry being built. */
  at: string;
  /** The device's uncorrected clock. */
  deviceTime: string;
  member: Pick<Member, 'id' | 'name' | 'rank' | 'role'>;
  createId: () => string;
}

/** Returns null when `state` already reflects `input`, so a repeated tap writes one entry. */
export type Command<Input> = (
  state: IncidentState,
  input: Input,
  context: CommandContext,
) => EntryDraft | null;
