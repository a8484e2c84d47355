import { eq } from 'drizzle-orm';

import { getOnlyRow, runTransaction, type Transaction } from '../../db/database.js';
import { departments } from '../../db/schema/departments.js';
import type { Dependencies } from '../../dependencies.js';
import { deriveId } from '../../lib/derive-id.js';
import { describeIncident } from '../incidents/describe-incident.js';
import { findIncidentRow } from '../incidents/queries.js';
import { recordIntegrationMessage } from '../integrations/queries.js';
import { type IncidentReference, loadIncidentSummary } from '../log/queries.js';
import { appendServerEntry } from '../log/server-entries.js';
import { lockDepartmentLog } from '../log/storage.js';
import { listMembers } from '../members/service.js';
import { loadCrewsOnDuty } from '../shifts/crew-on-duty.js';
import { listUnits } from '../units/service.js';
import { findTemplate, recordCallType } from './call-types.js';
import { buildCrewUpdate } from './crew-update.js';
import { resolveDispatchTime } from './dispatch-time.js';
import { buildIncidentStart, buildIncidentUpdate } from './incident-update.js';
import type { Dispatch, DispatchResult } from './schemas.js';
import { buildStatusUpdate } from './status-update.js';
import { buildUnitReports, parseDispatchStatus, type Roster } from './unit-reports.js';
import { combineUpdates } from './update.js';

async function loadRoster(
  transaction: Transaction,
  departmentId: string,
  now: Date,
): Promise<Roster> {
  return {
    units: await listUnits(transaction, departmentId),
    members: await listMembers(transaction, departmentId),
    crewsOnDuty: await loadCrewsOnDuty(transaction, departmentId, now),
  };
}

/** Writes what is new in `dispatch` as one entry, which starts the incident if it is the first. */
async function applyDispatch(
  transaction: Transaction,
  dependencies: Dependencies,
  incident: IncidentReference,
  dispatch: Dispatch,
): Promise<void> {
  const { departmentId } = incident;
  const summary = await loadIncidentSummary(transaction, incident);
  // The id derives from the content, so a delayed copy cannot undo the messages that followed it.
  const entryId = deriveId(incident.id, 'dispatch', JSON.stringify(dispatch));
  if (summary.entries.some(({ id }) => id === entryId)) return;

  const now = dependencies.clock.now();
  const { timezone } = getOnlyRow(
    await transaction.select().from(departments).where(eq(departments.id, departmentId)),
  );
  const resolveTime = (time: string): string => resolveDispatchTime(time, timezone, now);
  const isFirst = summary.entries.length === 0;
  const receivedAt = now.toISOString();
  const messageAt = isFirst ? resolveTime(dispatch.dispatchedAt) : receivedAt;

  const template = await findTemplate(transaction, departmentId, dispatch.type);
  await recordCallType(transaction, departmentId, {
    callType: dispatch.type,
    templateId: template?.id ?? null,
  });
  const roster = await loadRoster(transaction, departmentId, now);
  const reports = buildUnitReports(summary, dispatch.units, roster, resolveTime);
  const { changes, descriptions } = combineUpdates([
    isFirst
      ? buildIncidentStart(summary, dispatch, template, messageAt)
      : buildIncidentUpdate(summary, dispatch, template),
    ...reports.map((report) => buildStatusUpdate(summary, report, { messageAt, receivedAt })),
    buildCrewUpdate(summary, reports, receivedAt),
  ]);
  if (changes.length === 0) return;

  await appendServerEntry(transaction, dependencies, incident, {
    id: entryId,
    at: messageAt,
    author: null,
    kind: isFirst ? 'started' : 'cadUpdate',
    text: isFirst
      ? [`Incident started by CAD: ${describeIncident(dispatch)}`, ...descriptions].join('; ')
      : `CAD: ${descriptions.join('; ')}`,
    changes,
  });
}

function listStatusWarnings({ units }: Dispatch): string[] {
  return units.flatMap(({ status }, index) =>
    status && !parseDispatchStatus(status)
      ? `units.${index}.status is unknown and was ignored, received ${status}`
      : [],
  );
}

export function receiveDispatch(
  dependencies: Dependencies,
  departmentId: string,
  dispatch: Dispatch,
): Promise<DispatchResult> {
  const incidentId = deriveId(departmentId, 'dispatch', dispatch.dispatchId);
  return runTransaction(dependencies.database, async (transaction) => {
    // Concurrent copies of a message take turns here, and the later ones find nothing new.
    await lockDepartmentLog(transaction, departmentId);
    const incident = await findIncidentRow(transaction, departmentId, incidentId);
    const hasEnded =
      incident !== null && (incident.status === 'closed' || incident.deletedAt !== null);
    if (!hasEnded)
      await applyDispatch(transaction, dependencies, { id: incidentId, departmentId }, dispatch);

    const text =
      describeIncident(dispatch) + (hasEnded ? ' (ignored: the incident is closed)' : '');
    await recordIntegrationMessage(
      transaction,
      { departmentId, kind: 'cad' },
      text,
      dependencies.clock.now(),
    );
    const warnings = hasEnded
      ? ['The incident is closed; the message was ignored']
      : listStatusWarnings(dispatch);
    return { incidentId, warnings };
  });
}
