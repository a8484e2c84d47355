import type { IncidentRow } from '../../db/schema/incidents.js';
import { httpErrors } from '../../http/errors.js';
import { hasRole } from '../auth/roles.js';
import { listDeviceMembers, type Session } from '../auth/sessions.js';
import {
  type Author,
  authorizeCommanderChange,
  authorizeEntry,
  authorizeFirstEntry,
  checkLateness,
  isCommanderChange,
  requiresOwnership,
} from './authorization.js';
import type { Change } from './changes.js';
import { logErrors } from './errors.js';
import type { AcceptedEntry, LogWriter } from './log-writer.js';
import { findEntries, listIncidentRecordEntries, listRecordEntries } from './queries.js';
import type { UploadedLogEntry } from './schemas.js';
import { hasValidSignature } from './signature.js';
import { buildIncidentSummary } from './summary.js';

/** Returns the entry as it is to be stored, or throws the `ApiError` that rejects it. */
export type EntryAcceptor = (entry: UploadedLogEntry) => Promise<AcceptedEntry>;

async function assertOwnership(
  writer: LogWriter,
  incident: IncidentRow,
  { recordType, recordId }: Change,
  author: Author,
): Promise<void> {
  await writer.flush();
  if (recordType === 'note') {
    // A note record has the id of the entry that holds the note.
    const [note] = await findEntries(writer.transaction, incident.departmentId, [recordId]);
    const isNote = note?.incidentId === incident.id && note.kind === 'note';
    if (isNote && note.memberId === author.id) return;
  } else {
    const entries = await listRecordEntries(writer.transaction, incident, recordId);
    const creatingEntry = entries.find(({ changes }) =>
      changes.some((change) => change.recordType === recordType && change.recordId === recordId),
    );
    if (!creatingEntry || creatingEntry.memberId === author.id) return;
  }
  throw httpErrors.forbidden(`Only its author deletes ${recordType} ${recordId}`);
}

/**
 * Returns the incident with the IC that it had at `time`. A change of IC made offline is judged by
 * that, so the log keeps it; it cannot displace a later change, because the last write wins.
 */
async function loadIncidentAt(
  writer: LogWriter,
  incident: IncidentRow,
  time: string,
): Promise<IncidentRow> {
  await writer.flush();
  const entries = await listIncidentRecordEntries(writer.transaction, incident);
  const earlierEntries = entries.filter(({ at }) => Date.parse(at) <= Date.parse(time));
  const { icMemberId = null, icName = null } = buildIncidentSummary(
    incident.id,
    earlierEntries,
  ).incident;
  return { ...incident, icMemberId, icName };
}

export function createEntryAcceptor(
  writer: LogWriter,
  session: Session,
  secretKey: string,
): EntryAcceptor {
  const uploader = session.member;
  let deviceMembers: Awaited<ReturnType<typeof listDeviceMembers>> | undefined;

  /** A device's queue survives sign-out, so it can hold an earlier member's entries. */
  async function getAuthor(memberId: string | null): Promise<Author> {
    if (memberId === null || memberId === uploader.id) return uploader;
    deviceMembers ??= await listDeviceMembers(writer.transaction, session);
    const author = deviceMembers.find(({ id }) => id === memberId);
    if (!author) throw logErrors.authorNotAllowed(memberId);
    return author.isActive ? author : { ...author, role: 'member' };
  }

  return async (uploadedEntry) => {
    const { signature, memberName = null, isLate = false, ...entry } = uploadedEntry;
    const { incident } = writer;
    if (incident?.deletedAt) throw logErrors.incidentDeleted(incident.id);

    // An entry that was authorized before a database restore is not judged again.
    const isOwn = entry.memberId === uploader.id;
    // Any member may restore an incident's first entry, because their own entries depend on it.
    const mayRestore = isOwn || incident === null || hasRole(uploader, 'officer');
    if (mayRestore && hasValidSignature(secretKey, session.departmentId, uploadedEntry)) {
      return { ...entry, memberName, isLate, isRecovered: !isOwn, uploaderMemberId: uploader.id };
    }

    const author = await getAuthor(entry.memberId);
    const acceptedEntry = {
      ...entry,
      memberId: author.id,
      memberName: author.name,
      uploaderMemberId: uploader.id,
      isLate: incident !== null && checkLateness(entry, incident),
      isRecovered: false,
    };
    if (!incident) {
      authorizeFirstEntry(entry);
      return acceptedEntry;
    }
    authorizeEntry(entry, incident, author);
    for (const change of entry.changes.filter(isCommanderChange)) {
      authorizeCommanderChange(change, await loadIncidentAt(writer, incident, entry.at), author);
    }
    for (const change of entry.changes.filter(requiresOwnership)) {
      await assertOwnership(writer, incident, change, author);
    }
    return acceptedEntry;
  };
}
