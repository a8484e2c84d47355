import { listDueEntries } from '@/domain/automatic-entries';

import type { DepartmentServices } from '../create-department-services';
import type { InvolvedIncident } from './incident-involvement';

/**
 * Writes the repair, timer, PAR and checklist entries that are due at `now`. A device that is
 * running the incident always writes them. Any other does only while in sync: its log may be stale.
 */
export function writeDueEntries(
  { sync, writeAccess, writer }: DepartmentServices,
  incidents: readonly InvolvedIncident[],
  now: number,
): void {
  for (const { state, involvement } of incidents) {
    const isAllowed = involvement === 'running' || sync.store.getState().isInSync;
    if (!isAllowed || !writeAccess.canWrite(state.incidentId)) continue;
    try {
      for (const draft of listDueEntries(state, now)) {
        writer.writeAutomaticEntry(state.incidentId, draft);
      }
    } catch (error) {
      // The entries stay due, so the next call tries them again.
      console.warn(`Writing automatic entries failed for incidentId ${state.incidentId}`, error);
    }
  }
}
