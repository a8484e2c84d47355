import { eq } from 'drizzle-orm';

import { runTransaction, type Transaction } from '../../db/database.js';
import type { IncidentRow } from '../../db/schema/incidents.js';
import { shareLinks } from '../../db/schema/sharing.js';
import type { Dependencies } from '../../dependencies.js';
import { createToken } from '../../lib/tokens.js';
import type { Session } from '../auth/sessions.js';
import { lockIncident } from '../incidents/access.js';
import { assertCanCommand } from '../incidents/permissions.js';
import { appendServerEntry } from '../log/server-entries.js';
import { sharingErrors } from './errors.js';
import { findLink, getExpiryCutoff, LINK_LIFETIME_HOURS } from './queries.js';
import type { SharedDashboard } from './schemas.js';
import { loadViewerContent } from './viewer-content.js';

async function logSharing(
  transaction: Transaction,
  dependencies: Dependencies,
  { member }: Session,
  incident: IncidentRow,
  isShared: boolean,
): Promise<void> {
  await appendServerEntry(transaction, dependencies, incident, {
    author: member,
    kind: isShared ? 'sharingStarted' : 'sharingStopped',
    text: `Dashboard sharing ${isShared ? 'started' : 'stopped'} by ${member.name}`,
    changes: [{ recordType: 'incident', recordId: incident.id, fields: { isShared } }],
  });
}

/** Returns the link's token. Repeating the call while sharing is on returns the same one. */
export function startSharing(
  dependencies: Dependencies,
  session: Session,
  incidentId: string,
): Promise<string> {
  return runTransaction(dependencies.database, async (transaction) => {
    const incident = await lockIncident(transaction, session, incidentId);
    if (incident.isSimulation) throw sharingErrors.simulationNotShareable(incidentId);
    assertCanCommand(incident, session.member, 'share the dashboard');
    if (incident.closedAt && incident.closedAt <= getExpiryCutoff(dependencies.clock.now())) {
      throw sharingErrors.sharingExpired(incidentId, LINK_LIFETIME_HOURS);
    }

    const [link] = await transaction
      .select()
      .from(shareLinks)
      .where(eq(shareLinks.incidentId, incidentId));
    if (link && incident.isShared) return link.token;

    const token = createToken();
    await transaction
      .insert(shareLinks)
      .values({ incidentId, token })
      .onConflictDoUpdate({ target: shareLinks.incidentId, set: { token } });
    await logSharing(transaction, dependencies, session, incident, true);
    return token;
  });
}

export function stopSharing(
  dependencies: Dependencies,
  session: Session,
  incidentId: string,
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const incident = await lockIncident(transaction, session, incidentId);
    assertCanCommand(incident, session.member, 'stop sharing the dashboard');
    await transaction.delete(shareLinks).where(eq(shareLinks.incidentId, incidentId));
    if (incident.isShared) {
      await logSharing(transaction, dependencies, session, incident, false);
    }
  });
}

/** Returns null when `token` is unknown, revoked or expired. */
export async function findSharedDashboard(
  { database, clock }: Dependencies,
  token: string,
): Promise<SharedDashboard | null> {
  const now = clock.now();
  const link = await findLink(database, token, now);
  if (!link) return null;
  return {
    incidentId: link.incident.id,
    departmentName: link.department.name,
    timezone: link.department.timezone,
    ...(await loadViewerContent(database, link.incident)),
    generatedAt: now.toISOString(),
  };
}
