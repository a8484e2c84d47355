import { httpErrors } from '../../../http/errors.js';
import { assertCanCommand, isIncidentVisible } from '../../incidents/permissions.js';
import type { RecordFields } from '../changes.js';
import { logErrors } from '../errors.js';
import type { LogEntry } from '../schemas.js';
import { authorizeCommanderChange } from './commander.js';
import type { AuthorizationContext } from './context.js';
import { authorizeIncidentDeletion } from './incident-deletion.js';
import { assertOwnership, requiresOwnership } from './ownership.js';
import { assertDeviceWritable } from './record-types.js';
import { authorizeUndo } from './undo.js';

// These rules read record types and fields, never an entry's `kind`, which the client chooses.

type IncidentFields = RecordFields<'incident'>;

function listIncidentFields({ changes }: LogEntry): IncidentFields[] {
  return changes.flatMap((change) => (change.recordType === 'incident' ? [change.fields] : []));
}

export function authorizeFirstEntry(entry: LogEntry): void {
  for (const change of entry.changes) assertDeviceWritable(change, entry.incidentId);
  const [fields, ...otherFields] = listIncidentFields(entry);
  if (!fields?.type?.trim() || otherFields.length > 0) {
    throw logErrors.invalidEntry('The first entry must hold one incident change, with a type');
  }
  if (fields.source === 'cad' || fields.isShared) {
    throw httpErrors.forbidden('Only the server writes source cad and isShared');
  }
  if ((fields.source === 'simulation') !== (fields.isSimulation ?? false)) {
    throw logErrors.invalidEntry('isSimulation must be true exactly when source is simulation');
  }
  if (fields.status === 'closed' || fields.closedAt || fields.deletedAt) {
    throw logErrors.invalidEntry('The first entry must not close or delete the incident');
  }
  if (entry.undoesEntryId !== undefined) {
    throw logErrors.invalidEntry('The first entry must not have an undoesEntryId');
  }
}

async function authorizeIncidentFields(
  context: AuthorizationContext,
  fields: IncidentFields,
  at: string,
): Promise<void> {
  const { incident, author } = context;
  for (const field of ['source', 'isSimulation'] as const) {
    if (fields[field] !== undefined && fields[field] !== incident[field]) {
      throw httpErrors.forbidden(`${field} cannot change`);
    }
  }
  if (fields.isShared !== undefined) throw httpErrors.forbidden('Only the server writes isShared');
  if (fields.status === 'active' || fields.closedAt === null) {
    throw httpErrors.forbidden('An incident cannot be reopened');
  }
  if (fields.status ?? fields.closedAt) assertCanCommand(incident, author, 'close the incident');
  if (fields.deletedAt !== undefined) await authorizeIncidentDeletion(context);
  if (fields.icMemberId !== undefined || fields.icName !== undefined) {
    await authorizeCommanderChange(context, fields, at);
  }
}

/** Throws the `ApiError` that rejects `entry`, if any rule does. */
export async function authorizeEntry(
  context: AuthorizationContext,
  entry: LogEntry,
): Promise<void> {
  const { incident, author } = context;
  if (!isIncidentVisible(incident, author.id)) throw httpErrors.notFound('Incident', incident.id);
  for (const change of entry.changes) assertDeviceWritable(change, incident.id);
  for (const fields of listIncidentFields(entry)) {
    await authorizeIncidentFields(context, fields, entry.at);
  }
  for (const change of entry.changes.filter(requiresOwnership)) {
    await assertOwnership(context, change);
  }
  if (entry.undoesEntryId !== undefined) {
    await authorizeUndo(context, entry.undoesEntryId, entry.changes);
  }
}
