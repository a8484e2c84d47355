import type { ResourceRequestInput } from '@/api/generated/types.gen';
import { RECORD_DEFAULTS } from '@/domain/log/defaults';
import { listRecords } from '@/domain/log/records';
import type { IncidentState, RecordDefaults } from '@/domain/log/types';

export type ResourceRequestItem = RecordDefaults<'resourceRequest'>['resourceRequest'] & {
  id: string;
};

/** A write about a request that this device holds and the server has not accepted. */
export type UnsentWrite =
  | { type: 'save'; input: ResourceRequestInput & { id: string } }
  | { type: 'cancel'; requestId: string };

/** True until the EOC has the request. */
export function isCancellable({ status }: ResourceRequestItem): boolean {
  return status === 'draft' || status === 'queued';
}

/** Lists an incident's requests, newest first, as they will be once `unsentWrites` are accepted. */
export function listResourceRequests(
  state: IncidentState,
  unsentWrites: readonly UnsentWrite[],
): ResourceRequestItem[] {
  const requests = new Map<string, ResourceRequestItem>(
    listRecords(state, 'resourceRequest').map((record) => [record.id, record]),
  );
  for (const write of unsentWrites) {
    if (write.type === 'cancel') {
      const request = requests.get(write.requestId);
      if (request && isCancellable(request))
        requests.set(request.id, { ...request, status: 'cancelled' });
      continue;
    }
    const { incidentId, isDraft, ...fields } = write.input;
    const previous = requests.get(fields.id) ?? RECORD_DEFAULTS.resourceRequest;
    // Past a draft, the server already has this write, and the log is ahead of the queue.
    if (incidentId !== state.incidentId || previous.status !== 'draft') continue;
    requests.set(fields.id, { ...previous, ...fields, status: isDraft ? 'draft' : 'queued' });
  }
  return [...requests.values()].reverse();
}
