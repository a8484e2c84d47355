import { randomUUID } from 'node:crypto';

import type { Transaction } from '../../db/database.js';
import type { MemberRow } from '../../db/schema/members.js';
import type { Change } from './changes.js';
import { type LogDependencies, LogWriter } from './log-writer.js';
import type { IncidentReference } from './queries.js';
import { logEntrySchema, MAX_TEXT_LENGTH, type StoredLogEntry } from './schemas.js';

export interface ServerEntryDraft {
  /** The member whose request caused the entry, or null for CAD, the EOC and timeouts. */
  author: Pick<MemberRow, 'id' | 'name'> | null;
  kind: string;
  text: string;
  changes: Change[];
  /** Defaults to a random id. The caller ensures that no entry has it yet. */
  id?: string;
  /** Defaults to now. */
  at?: string;
}

function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${text.slice(0, MAX_TEXT_LENGTH - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

/**
 * Appends an entry without authorizing it, and creates the incident if it is the first one. To
 * decide from the incident's current state, call `lockIncident` before reading that state.
 */
export async function appendServerEntry(
  transaction: Transaction,
  dependencies: LogDependencies,
  incident: IncidentReference,
  { author, kind, text, changes, id, at }: ServerEntryDraft,
): Promise<StoredLogEntry> {
  const writer = await LogWriter.open(
    transaction,
    dependencies,
    incident.departmentId,
    incident.id,
  );
  const now = dependencies.clock.now().toISOString();
  const entry = logEntrySchema.parse({
    id: id ?? randomUUID(),
    incidentId: incident.id,
    at: at ?? now,
    deviceTime: now,
    memberId: author?.id ?? null,
    kind,
    text: truncateText(text),
    // The round trip drops undefined fields, as storage does.
    changes: JSON.parse(JSON.stringify(changes)) as unknown,
  });
  const storedEntry = await writer.append({
    ...entry,
    memberName: author?.name ?? null,
    uploaderMemberId: null,
    isLate: false,
    isRecovered: false,
  });
  await writer.flush();
  return storedEntry;
}
