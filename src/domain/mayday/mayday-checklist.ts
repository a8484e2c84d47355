import { listRecords } from '@/domain/log/records';
import type { IncidentState } from '@/domain/log/types';

// These become log text, which is always in English.
const DEFAULT_ITEMS = [
  'Acknowledge the caller',
  'Get who, what, where and air',
  'Clear the channel',
  'Send RIT',
  'Call next alarm and a medic',
  'Assign a new RIT',
  'Name a rescue supervisor',
  'PAR the nearest crews',
  'Keep water on the fire',
];

/** Returns the template's Mayday checklist, or the default for an incident that has none. */
export function getMaydayChecklistItems(state: IncidentState): string[] {
  const checklist = listRecords(state, 'checklist').find(
    ({ trigger, items }) => trigger.kind === 'mayday' && items.length > 0,
  );
  return checklist?.items ?? DEFAULT_ITEMS;
}
