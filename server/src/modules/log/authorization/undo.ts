import { httpErrors } from '../../../http/errors.js';
import { type Change, hasChangeTo, type RecordType } from '../changes.js';
import { logErrors } from '../errors.js';
import { findEntries } from '../queries.js';
import type { AuthorizationContext } from './context.js';
import { isServerRecordChange } from './record-types.js';

const EMERGENCY_RECORD_TYPES: readonly RecordType[] = ['mayday', 'missingAlert', 'evacuation'];

/** True for what only the server writes, and for starting, closing or opening an emergency. */
function isIrreversible(change: Change): boolean {
  if (change.recordType === 'incident') {
    const { status, isShared } = change.fields;
    return status !== undefined || isShared !== undefined;
  }
  const opensEmergency = EMERGENCY_RECORD_TYPES.includes(change.recordType) && change.isInitial;
  return opensEmergency === true || isServerRecordChange(change);
}

/** Screens and exports strike out an undone entry, so only its author may undo it. */
export async function authorizeUndo(
  { writer, incident, author }: AuthorizationContext,
  undoesEntryId: string,
  changes: Change[],
): Promise<void> {
  await writer.flush();
  const [undoneEntry] = await findEntries(writer.transaction, incident.departmentId, [
    undoesEntryId,
  ]);
  if (undoneEntry?.incidentId !== incident.id) throw httpErrors.notFound('Entry', undoesEntryId);
  if (undoneEntry.memberId !== author.id) {
    throw httpErrors.forbidden(`Only its author undoes entry ${undoesEntryId}`);
  }
  if (undoneEntry.undoesEntryId !== undefined || undoneEntry.changes.some(isIrreversible)) {
    throw httpErrors.forbidden(`Entry ${undoesEntryId} cannot be undone`);
  }
  if (changes.length === 0 || !changes.every((change) => hasChangeTo(undoneEntry, change))) {
    throw logErrors.invalidEntry(
      `changes must name one or more records of entry ${undoesEntryId}, and no others`,
    );
  }
}
