import { httpErrors } from '../../../http/errors.js';
import { hasRole } from '../../auth/roles.js';
import { listOpenEmergencies } from '../emergencies.js';
import { logErrors } from '../errors.js';
import { loadIncidentSummary } from '../queries.js';
import type { AuthorizationContext } from './context.js';

/**
 * Judges by the log as it is now, not at the entry's time: a deletion that was queued offline must
 * not hide a Mayday that its device had not seen.
 */
export async function authorizeIncidentDeletion({
  writer,
  incident,
  author,
}: AuthorizationContext): Promise<void> {
  // Only the member who runs a simulation can write to it.
  if (incident.isSimulation) return;
  if (incident.status === 'closed') {
    if (hasRole(author, 'admin')) return;
    throw httpErrors.forbidden('Only an admin deletes a closed incident');
  }
  if (incident.createdByMemberId !== author.id) {
    throw httpErrors.forbidden('Only its creator deletes an active incident');
  }
  await writer.flush();
  const summary = await loadIncidentSummary(writer.transaction, incident);
  if (listOpenEmergencies(summary).length > 0) throw logErrors.emergencyOpen(incident.id);
}
