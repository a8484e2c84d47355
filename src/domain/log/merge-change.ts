import type { Change } from '@/api/generated/types.gen';

import { RECORD_DEFAULTS } from './defaults';
import type { BaseRecord, IncidentEntry } from './types';

type UntypedRecord = BaseRecord & Record<string, unknown>;

export function createBaseRecord(
  id: string,
  entry: Pick<IncidentEntry, 'id' | 'memberId'>,
): BaseRecord {
  return {
    id,
    deletedAt: null,
    createdByEntryId: entry.id,
    createdByMemberId: entry.memberId ?? null,
    lastEntryId: entry.id,
    fieldWrites: {},
  };
}

/** Returns a copy of `record` with the fields of `change` that apply to it. */
export function mergeChange(
  record: UntypedRecord | undefined,
  change: Change,
  entry: IncidentEntry,
): UntypedRecord {
  const base: UntypedRecord = record ?? {
    ...RECORD_DEFAULTS[change.recordType],
    ...createBaseRecord(change.recordId, entry),
  };
  const fields = getApplicableFields(base, change, entry);

  const fieldWrites = { ...base.fieldWrites };
  for (const field of Object.keys(fields)) {
    const lastWrite = fieldWrites[field];
    fieldWrites[field] = {
      entryId: entry.id,
      at: entry.at,
      isUndo: Boolean(entry.undoesEntryId),
      // An entry that writes a field twice is undone to the value from before the entry.
      previousValue: lastWrite?.entryId === entry.id ? lastWrite.previousValue : base[field],
    };
  }
  return { ...base, ...fields, fieldWrites, lastEntryId: entry.id };
}

/**
 * Two devices can create the same record, such as a unit on scene. An undo on one of them must
 * not delete what the other is using: the deletion is skipped if another entry named the record
 * before the undo, and reverted if one names it afterwards.
 */
function getApplicableFields(
  record: BaseRecord,
  change: Change,
  { undoesEntryId }: IncidentEntry,
): Record<string, unknown> {
  const fields: Record<string, unknown> = Object.fromEntries(
    Object.entries(change.fields).filter(
      ([field, value]) => value !== undefined && !(change.isInitial && record.fieldWrites[field]),
    ),
  );
  if (undoesEntryId && fields.deletedAt && !isReferencedOnlyBy(record, undoesEntryId)) return {};

  const isDeletedByUndo = record.deletedAt !== null && record.fieldWrites.deletedAt?.isUndo;
  return isDeletedByUndo && !undoesEntryId ? { deletedAt: null, ...fields } : fields;
}

/** True when `entryId` created or restored `record` and no entry has named it since. */
function isReferencedOnlyBy(record: BaseRecord, entryId: string): boolean {
  const sourceEntryId = record.fieldWrites.deletedAt?.entryId ?? record.createdByEntryId;
  return sourceEntryId === entryId && record.lastEntryId === entryId;
}
