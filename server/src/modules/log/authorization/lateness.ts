import type { IncidentRow } from '../../../db/schema/incidents.js';
import type { Change } from '../changes.js';
import { logErrors } from '../errors.js';
import type { LogEntry } from '../schemas.js';
import { isDeletion } from './ownership.js';

function isDeletionOnly(change: Change): boolean {
  return isDeletion(change) && Object.keys(change.fields).length === 1;
}

/**
 * A closed incident accepts deletions, and late entries: those from a device that had not yet
 * seen the close. Returns whether `entry` is late, and throws if it is neither.
 */
export function checkLateness(entry: LogEntry, { id, closedSequence }: IncidentRow): boolean {
  if (closedSequence === null) return false;
  if (entry.baseSequence !== undefined && entry.baseSequence < closedSequence) return true;
  if (entry.changes.length > 0 && entry.changes.every(isDeletionOnly)) return false;
  throw logErrors.incidentClosed(id);
}
