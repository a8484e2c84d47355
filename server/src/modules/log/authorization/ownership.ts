import { httpErrors } from '../../../http/errors.js';
import type { Change, RecordType } from '../changes.js';
import { findCreatingEntry, findEntries } from '../queries.js';
import type { AuthorizationContext } from './context.js';

/** Only the member who created one of these may delete or restore it. */
const OWNED_RECORD_TYPES: readonly RecordType[] = ['note', 'photo', 'marker'];

export function requiresOwnership(change: Change): boolean {
  return OWNED_RECORD_TYPES.includes(change.recordType) && change.fields.deletedAt !== undefined;
}

/** True when `change` deletes an incident, note, photo or marker. */
export function isDeletion(change: Change): boolean {
  const isDeletable = change.recordType === 'incident' || requiresOwnership(change);
  return isDeletable && Boolean(change.fields.deletedAt);
}

export async function assertOwnership(
  { writer, incident, author }: AuthorizationContext,
  { recordType, recordId }: Change,
): Promise<void> {
  await writer.flush();
  if (recordType === 'note') {
    // A note record has the id of the entry that holds the note.
    const [note] = await findEntries(writer.transaction, incident.departmentId, [recordId]);
    const isNote = note?.incidentId === incident.id && note.kind === 'note';
    if (isNote && note.memberId === author.id) return;
  } else {
    const record = { recordType, recordId };
    const creatingEntry = await findCreatingEntry(writer.transaction, incident, record);
    if (!creatingEntry || creatingEntry.memberId === author.id) return;
  }
  throw httpErrors.forbidden(`Only its author deletes ${recordType} ${recordId}`);
}
