import { hasRole } from '../auth/roles.js';
import { listDeviceMembers, type Session } from '../auth/sessions.js';
import { assertIncidentNotDeleted } from '../incidents/permissions.js';
import { authorizeEntry, authorizeFirstEntry } from './authorization/authorize-entry.js';
import type { Author } from './authorization/context.js';
import { checkLateness } from './authorization/lateness.js';
import { logErrors } from './errors.js';
import type { AcceptedEntry, LogWriter } from './log-writer.js';
import type { UploadedLogEntry } from './schemas.js';
import { hasValidSignature } from './signature.js';

/** Returns the entry as it is to be stored, or throws the `ApiError` that rejects it. */
export type EntryAcceptor = (entry: UploadedLogEntry) => Promise<AcceptedEntry>;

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
    if (incident) assertIncidentNotDeleted(incident);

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
    if (incident) await authorizeEntry({ writer, incident, author }, entry);
    else authorizeFirstEntry(entry);
    return acceptedEntry;
  };
}
