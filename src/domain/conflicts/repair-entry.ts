import { deriveId } from '@/domain/log/derive-id';
import type { EntryDraft, FieldWrite, IncidentState } from '@/domain/log/types';

/**
 * Returns the `id` and `at` of the entry that repairs what `write` did to `recordId`. It sorts
 * right after `write`, so every later decision overrides it, and every device derives the same one.
 */
export function getRepairIdentity(
  state: IncidentState,
  recordId: string,
  write: Pick<FieldWrite, 'entryId' | 'at'>,
): Pick<EntryDraft, 'id' | 'at'> {
  return {
    id: deriveId(state.incidentId, 'repair', recordId, write.entryId),
    at: new Date(Date.parse(write.at) + 1).toISOString(),
  };
}
