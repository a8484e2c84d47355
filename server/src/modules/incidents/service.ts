import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, httpErrors } from '../../http/errors.js';
import { authErrors } from '../auth/errors.js';
import type { Session } from '../auth/sessions.js';
import { createEntryAcceptor } from '../log/accept-entry.js';
import { logErrors } from '../log/errors.js';
import { LogWriter } from '../log/log-writer.js';
import { parseEntry } from '../log/parse-entry.js';
import { findEntries } from '../log/queries.js';
import { canUploadToIncident } from './access.js';
import { type CreatedIncident, toIncident } from './schemas.js';

/** Creates an incident from its first entry. Repeating the request returns the same result. */
export function createIncident(
  dependencies: Dependencies,
  session: Session,
  input: unknown,
): Promise<CreatedIncident> {
  const entry = parseEntry(input);
  if (entry instanceof ApiError) throw entry;
  const { departmentId } = session;
  const { incidentId } = entry;

  return runTransaction(dependencies.database, async (transaction) => {
    const writer = await LogWriter.open(transaction, dependencies, departmentId, incidentId);
    const [duplicate] = await findEntries(transaction, departmentId, [entry.id]);
    if (duplicate && duplicate.incidentId !== incidentId) throw logErrors.entryIdInUse(entry.id);
    if (writer.incident) {
      if (!duplicate || !(await canUploadToIncident(transaction, session, writer.incident))) {
        throw httpErrors.conflict(`incidentId ${incidentId} is already in use`);
      }
      return { incident: toIncident(writer.incident), entry: duplicate };
    }
    // A session from before the subscription lapsed may hold an incident that it started offline.
    if (!session.department.subscriptionActive && !session.wasSubscribedAtSignIn) {
      throw authErrors.subscriptionInactive();
    }

    const acceptEntry = createEntryAcceptor(writer, session, dependencies.config.secretKey);
    const storedEntry = await writer.append(await acceptEntry(entry));
    await writer.flush();
    return { incident: toIncident(writer.getIncident()), entry: storedEntry };
  });
}
