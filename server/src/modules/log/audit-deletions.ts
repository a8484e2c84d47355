import { recordAuditEvent } from '../audit/service.js';
import type { Session } from '../auth/sessions.js';
import { describeIncident } from '../incidents/describe-incident.js';
import { isDeletion } from './authorization/ownership.js';
import type { LogWriter } from './log-writer.js';
import type { StoredLogEntry } from './schemas.js';

/** Shows admins who deleted an incident, note, photo or marker, and when. */
export async function auditDeletions(
  { transaction, incident }: LogWriter,
  session: Session,
  entry: StoredLogEntry,
): Promise<void> {
  if (!incident || incident.isSimulation) return;
  for (const { recordType } of entry.changes.filter(isDeletion)) {
    const subject = recordType === 'incident' ? 'the incident' : `a ${recordType} from`;
    const deletion = `${subject} ${describeIncident(incident)}`;
    await recordAuditEvent(transaction, {
      departmentId: session.departmentId,
      at: new Date(entry.at),
      category: 'deletion',
      // A recovered entry's author may be a member that the restore removed, so only the text names them.
      actorMemberId: entry.isRecovered ? session.member.id : entry.memberId,
      text: entry.isRecovered
        ? `Recovered ${entry.memberName ?? 'a member'}'s deletion of ${deletion}`
        : `Deleted ${deletion}`,
    });
  }
}
