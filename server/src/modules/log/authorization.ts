import type { IncidentRow } from '../../db/schema/incidents.js';
import type { MemberRow } from '../../db/schema/members.js';
import { httpErrors } from '../../http/errors.js';
import { hasRole } from '../auth/roles.js';
import { assertCanCommand } from '../incidents/permissions.js';
import type { Change, RecordFields, RecordType } from './changes.js';
import { logErrors } from './errors.js';
import type { LogEntry } from './schemas.js';

// These rules read record types and fields, never an entry's `kind`, which the client chooses.

export type Author = Pick<MemberRow, 'id' | 'name' | 'role'>;
type IncidentFields = RecordFields<'incident'>;

const SERVER_RECORD_TYPES: readonly RecordType[] = [
  'transfer',
  'resourceRequest',
  'dispatch',
  'dispatchUnit',
];
const RESOLVE_ONLY_RECORD_TYPES: readonly RecordType[] = ['mayday', 'missingAlert'];
/** Only the member who created one of these may delete or restore it. */
const OWNED_RECORD_TYPES: readonly RecordType[] = ['note', 'photo', 'marker'];

export function requiresOwnership(change: Change): boolean {
  return OWNED_RECORD_TYPES.includes(change.recordType) && change.fields.deletedAt !== undefined;
}

/** Rejects what no device may write, and returns the fields of each change to the incident. */
function listIncidentFields({ incidentId, changes }: LogEntry): IncidentFields[] {
  return changes.flatMap((change) => {
    if (SERVER_RECORD_TYPES.includes(change.recordType)) {
      throw httpErrors.forbidden(`Only the server writes ${change.recordType} records`);
    }
    if (RESOLVE_ONLY_RECORD_TYPES.includes(change.recordType) && change.fields.deletedAt) {
      throw httpErrors.forbidden(`A ${change.recordType} record is resolved, never deleted`);
    }
    if (change.recordType !== 'incident') return [];
    if (change.recordId !== incidentId) {
      throw logErrors.invalidEntry(`An incident change's recordId must be ${incidentId}`);
    }
    return [change.fields];
  });
}

export function authorizeFirstEntry(entry: LogEntry): void {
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
}

function authorizeIncidentDeletion(incident: IncidentRow, author: Author): void {
  const isCreator = incident.createdByMemberId === author.id;
  if (incident.isSimulation && isCreator) return;
  if (incident.status === 'closed') {
    if (!hasRole(author, 'admin'))
      throw httpErrors.forbidden('Only an admin deletes a closed incident');
  } else if (!isCreator) {
    throw httpErrors.forbidden('Only its creator deletes an active incident');
  }
}

function authorizeIncidentFields(
  fields: IncidentFields,
  incident: IncidentRow,
  author: Author,
): void {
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

  if (fields.deletedAt !== undefined) authorizeIncidentDeletion(incident, author);
}

export function isCommanderChange(change: Change): boolean {
  return (
    change.recordType === 'incident' && ('icMemberId' in change.fields || 'icName' in change.fields)
  );
}

/** Anyone may take a vacant command. Any other change of IC needs the IC or an officer. */
export function authorizeCommanderChange(
  change: Change,
  incident: IncidentRow,
  author: Author,
): void {
  const isVacant = incident.icMemberId === null && incident.icName === null;
  const takesCommand = change.recordType === 'incident' && change.fields.icMemberId === author.id;
  if (!isVacant || !takesCommand) assertCanCommand(incident, author, 'change the IC');
}

/** Checks the rules that need no query. See also `requiresOwnership` and `isCommanderChange`. */
export function authorizeEntry(entry: LogEntry, incident: IncidentRow, author: Author): void {
  for (const fields of listIncidentFields(entry)) authorizeIncidentFields(fields, incident, author);
}

export function isDeletion(change: Change): boolean {
  const isDeletable = change.recordType === 'incident' || requiresOwnership(change);
  return isDeletable && Boolean(change.fields.deletedAt);
}

/**
 * A closed incident accepts deletions, and late entries: those from a device that had not yet
 * seen the close. Returns whether `entry` is late, and throws if it is neither.
 */
export function checkLateness(entry: LogEntry, { id, closedSequence }: IncidentRow): boolean {
  if (closedSequence === null) return false;
  if (entry.baseSequence !== undefined && entry.baseSequence < closedSequence) return true;
  const isDeletionOnly = (change: Change): boolean =>
    isDeletion(change) && Object.keys(change.fields).length === 1;
  if (entry.changes.length > 0 && entry.changes.every(isDeletionOnly)) return false;
  throw logErrors.incidentClosed(id);
}
