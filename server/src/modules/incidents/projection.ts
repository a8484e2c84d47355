import { eq } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { type IncidentRow, incidents } from '../../db/schema/incidents.js';
import { httpErrors } from '../../http/errors.js';
import { listIncidentRecordEntries } from '../log/queries.js';
import type { StoredLogEntry } from '../log/schemas.js';
import { buildIncidentSummary } from '../log/summary.js';

type MergedColumns = Omit<
  IncidentRow,
  'id' | 'departmentId' | 'createdByMemberId' | 'closedSequence'
>;

function mergeColumns(
  incidentId: string,
  entries: StoredLogEntry[],
  defaultStartedAt: Date,
): MergedColumns {
  const { incident } = buildIncidentSummary(incidentId, entries);
  return {
    type: incident.type ?? '',
    category: incident.category ?? 'other',
    templateId: incident.templateId ?? null,
    address: incident.address ?? '',
    lat: incident.lat ?? null,
    lon: incident.lon ?? null,
    startedAt: incident.startedAt ? new Date(incident.startedAt) : defaultStartedAt,
    closedAt: incident.closedAt ? new Date(incident.closedAt) : null,
    status: incident.status ?? 'active',
    icMemberId: incident.icMemberId ?? null,
    icName: incident.icName ?? null,
    source: incident.source ?? 'manual',
    isSimulation: incident.isSimulation ?? false,
    isShared: incident.isShared ?? false,
    deletedAt: incident.deletedAt ? new Date(incident.deletedAt) : null,
  };
}

export async function insertIncidentRow(
  transaction: Transaction,
  departmentId: string,
  firstEntry: StoredLogEntry,
): Promise<IncidentRow> {
  const id = firstEntry.incidentId;
  const columns = mergeColumns(id, [firstEntry], new Date(firstEntry.at));
  const [incident] = await transaction
    .insert(incidents)
    .values({ ...columns, id, departmentId, createdByMemberId: firstEntry.memberId })
    .onConflictDoNothing()
    .returning();
  if (!incident) throw httpErrors.conflict(`incidentId ${id} is already in use`);
  return incident;
}

/** Merges the incident record again, because `newEntry` may be older than what the row shows. */
export async function refreshIncidentRow(
  transaction: Transaction,
  incident: IncidentRow,
  newEntry: StoredLogEntry,
): Promise<IncidentRow> {
  const entries = await listIncidentRecordEntries(transaction, incident);
  const merged = mergeColumns(incident.id, entries, incident.startedAt);
  const isClosed = merged.status === 'closed';
  const columns = {
    ...merged,
    closedAt: isClosed ? (merged.closedAt ?? incident.closedAt ?? new Date(newEntry.at)) : null,
    closedSequence: isClosed ? (incident.closedSequence ?? newEntry.sequence) : null,
  };
  await transaction.update(incidents).set(columns).where(eq(incidents.id, incident.id));
  return { ...incident, ...columns };
}
