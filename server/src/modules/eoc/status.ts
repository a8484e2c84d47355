import { runTransaction } from '../../db/database.js';
import type { MemberRow } from '../../db/schema/members.js';
import type { Dependencies } from '../../dependencies.js';
import { updateRecord } from '../log/build-change.js';
import type { RecordFields } from '../log/changes.js';
import { appendServerEntry } from '../log/server-entries.js';
import { lockDepartmentLog } from '../log/storage.js';
import { getRequest, type RequestOnIncident } from './queries.js';
import type { EocAnswer, ResourceRequest } from './schemas.js';

type Status = ResourceRequest['status'];
type StatusFields = Pick<RecordFields<'resourceRequest'>, 'sentAt' | 'eocNote'> & {
  status: Status;
};

export interface StatusChange {
  author: MemberRow | null;
  fields: StatusFields;
  text: string;
}

/** A delivery can cross a cancellation, so the EOC's receipt outranks `cancelled`. */
const STATUS_RANKS: Record<Status, number> = {
  draft: 0,
  queued: 1,
  cancelled: 2,
  sent: 3,
  acknowledged: 4,
  filled: 5,
  refused: 5,
};

export function isDelivered({ status }: ResourceRequest): boolean {
  return STATUS_RANKS[status] >= STATUS_RANKS.sent;
}

export function describeRequest({
  qty,
  resourceType,
}: Pick<ResourceRequest, 'qty' | 'resourceType'>): string {
  return `${qty} × ${resourceType}`;
}

/** Logs the change that `decideChange` returns for the request's current state, if any. */
export function changeRequestStatus(
  dependencies: Dependencies,
  departmentId: string,
  requestId: string,
  decideChange: (current: RequestOnIncident) => StatusChange | null,
): Promise<ResourceRequest> {
  return runTransaction(dependencies.database, async (transaction) => {
    await lockDepartmentLog(transaction, departmentId);
    const current = await getRequest(transaction, departmentId, requestId);
    const change = decideChange(current);
    if (!change) return current.request;
    await appendServerEntry(transaction, dependencies, current.incident, {
      author: change.author,
      kind: 'resourceStatusChanged',
      text: change.text,
      changes: [updateRecord('resourceRequest', requestId, change.fields)],
    });
    return { ...current.request, ...change.fields };
  });
}

/**
 * Records that the EOC has the request, with its answer if it gave one. A status never moves back,
 * and filled and refused are final, so repeated and delayed reports change nothing.
 */
export function recordEocReport(
  dependencies: Dependencies,
  departmentId: string,
  requestId: string,
  answer: EocAnswer | undefined,
): Promise<ResourceRequest> {
  return changeRequestStatus(dependencies, departmentId, requestId, ({ request }) => {
    const status = answer?.status ?? 'sent';
    const eocNote = answer?.note ?? '';
    const isUpdatedNote =
      status === 'acknowledged' &&
      request.status === status &&
      ![request.eocNote, ''].includes(eocNote);
    const isProgress = STATUS_RANKS[status] > STATUS_RANKS[request.status];
    if (request.status === 'draft' || !(isProgress || isUpdatedNote)) return null;

    const sentAt = request.sentAt ?? dependencies.clock.now().toISOString();
    const text = `EOC ${answer?.status ?? 'received'} the request for ${describeRequest(request)}`;
    return {
      author: null,
      fields: { status, sentAt, eocNote },
      text: eocNote ? `${text}: ${eocNote}` : text,
    };
  });
}
