import { and, eq } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { type IncidentRow, incidents } from '../../db/schema/incidents.js';
import { resourceRequests } from '../../db/schema/integrations.js';
import { listRecordEntries } from '../log/queries.js';
import { buildIncidentSummary, getRecord } from '../log/summary.js';
import { eocErrors } from './errors.js';
import { type ResourceRequest, toResourceRequest } from './schemas.js';

export interface RequestOnIncident {
  request: ResourceRequest;
  /** May be closed or deleted. */
  incident: IncidentRow;
}

export async function findIncidentRequest(
  executor: QueryExecutor,
  incident: IncidentRow,
  requestId: string,
): Promise<ResourceRequest | undefined> {
  const summary = buildIncidentSummary(
    incident.id,
    await listRecordEntries(executor, incident, requestId),
  );
  const record = getRecord(summary, 'resourceRequest', requestId);
  return record && toResourceRequest(incident.id, record);
}

/** Throws 404 for a request that is unknown or another department's. */
export async function getRequest(
  executor: QueryExecutor,
  departmentId: string,
  requestId: string,
): Promise<RequestOnIncident> {
  const [row] = await executor
    .select({ incident: incidents })
    .from(resourceRequests)
    .innerJoin(incidents, eq(incidents.id, resourceRequests.incidentId))
    .where(
      and(eq(resourceRequests.departmentId, departmentId), eq(resourceRequests.id, requestId)),
    );
  const request = row && (await findIncidentRequest(executor, row.incident, requestId));
  if (!request) throw eocErrors.requestNotFound(requestId);
  return { request, incident: row.incident };
}
