import { randomUUID } from 'node:crypto';

import { runTransaction } from '../../db/database.js';
import { resourceRequests } from '../../db/schema/integrations.js';
import type { Dependencies } from '../../dependencies.js';
import type { Session } from '../auth/sessions.js';
import { lockIncident } from '../incidents/access.js';
import {
  assertCanCommand,
  assertIncidentActive,
  assertIncidentNotDeleted,
  isIncidentVisible,
} from '../incidents/permissions.js';
import { integrationErrors } from '../integrations/errors.js';
import { findIntegration } from '../integrations/queries.js';
import { updateRecord } from '../log/build-change.js';
import { appendServerEntry } from '../log/server-entries.js';
import { deliverRequestJob } from './delivery.js';
import { eocErrors } from './errors.js';
import { findIncidentRequest, getRequest } from './queries.js';
import type { ResourceRequest, ResourceRequestInput } from './schemas.js';
import { changeRequestStatus, describeRequest, isDelivered } from './status.js';

const CONTENT_FIELDS = ['resourceType', 'qty', 'priority', 'deliveryLocation', 'details'] as const;

function describeSubmission(request: ResourceRequest): string {
  const action = request.status === 'draft' ? 'Draft EOC request saved' : 'EOC request';
  const destination = request.deliveryLocation === '' ? '' : `, to ${request.deliveryLocation}`;
  return `${action}: ${describeRequest(request)}, ${request.priority}${destination}`;
}

/** Saves a draft or queues a request for delivery. Once it is queued, repeats change nothing. */
export function saveRequest(
  dependencies: Dependencies,
  session: Session,
  { id = randomUUID(), incidentId, isDraft = false, ...content }: ResourceRequestInput,
): Promise<ResourceRequest> {
  const { database, jobQueue, clock } = dependencies;
  const { departmentId, member } = session;
  return runTransaction(database, async (transaction) => {
    const incident = await lockIncident(transaction, session, incidentId);
    const previous = await findIncidentRequest(transaction, incident, id);
    if (previous && previous.status !== 'draft') return previous;

    const fields = {
      resourceType: content.resourceType,
      qty: content.qty,
      priority: content.priority ?? 'urgent',
      deliveryLocation: content.deliveryLocation ?? '',
      details: content.details ?? '',
      status: isDraft ? 'draft' : 'queued',
      requestedAt: isDraft ? null : clock.now().toISOString(),
      requestedByName: member.name,
    } as const;
    if (previous && isDraft && CONTENT_FIELDS.every((field) => previous[field] === fields[field]))
      return previous;

    assertCanCommand(incident, member, 'request resources');
    assertIncidentActive(incident);
    if (!isDraft) {
      if (incident.isSimulation) throw eocErrors.simulationNotSent();
      const integration = await findIntegration(transaction, { departmentId, kind: 'eoc' });
      if (!integration) throw integrationErrors.notLinked('eoc');
      const delivery = { departmentId, requestId: id, failureCount: 0 };
      await jobQueue.enqueue(transaction, deliverRequestJob, delivery, clock.now());
    }
    // An id that another incident uses violates the primary key, which answers 409.
    if (!previous)
      await transaction.insert(resourceRequests).values({ departmentId, id, incidentId });

    const request = { id, incidentId, ...fields, sentAt: null, eocNote: '' };
    await appendServerEntry(transaction, dependencies, incident, {
      author: member,
      kind: 'resourceRequested',
      text: describeSubmission(request),
      changes: [updateRecord('resourceRequest', id, fields)],
    });
    return request;
  });
}

export async function loadRequest(
  { database }: Dependencies,
  { departmentId, member }: Session,
  requestId: string,
): Promise<ResourceRequest> {
  const { request, incident } = await getRequest(database, departmentId, requestId);
  if (!isIncidentVisible(incident, member.id)) throw eocErrors.requestNotFound(requestId);
  assertIncidentNotDeleted(incident);
  return request;
}

/** Discards a draft, or stops a delivery so that a request made by radio is not filled twice. */
export function cancelRequest(
  dependencies: Dependencies,
  { departmentId, member }: Session,
  requestId: string,
): Promise<ResourceRequest> {
  return changeRequestStatus(dependencies, departmentId, requestId, ({ request, incident }) => {
    if (!isIncidentVisible(incident, member.id)) throw eocErrors.requestNotFound(requestId);
    assertCanCommand(incident, member, 'cancel a request');
    if (isDelivered(request)) throw eocErrors.alreadyDelivered(requestId);
    if (request.status === 'cancelled') return null;
    const text = `EOC request for ${describeRequest(request)} withdrawn before it was sent`;
    return { author: member, fields: { status: 'cancelled' }, text };
  });
}
