import { initializeRecord, updateRecord } from '../log/build-change.js';
import type { Change } from '../log/changes.js';
import { getRecord, type IncidentSummary, type SummaryRecord } from '../log/summary.js';
import { buildStatusFields, buildUnitAddition, describeStatus } from '../scene-units/changes.js';
import {
  getTaskName,
  hasOpenEmergency,
  listCrew,
  type UnitRecord,
} from '../scene-units/unit-records.js';
import type { DispatchStatus, UnitReport } from './unit-reports.js';
import type { DispatchUpdate } from './update.js';

const STATUS_ORDER: DispatchStatus[] = ['dispatched', 'enroute', 'staged', 'onScene', 'released'];

/** A status only moves forward, except that a later time dispatches a released unit again. */
function isNewStatus(
  previous: SummaryRecord<'dispatchUnit'> | undefined,
  status: DispatchStatus,
  statusAt: string | undefined,
): boolean {
  if (!previous?.status) return true;
  if (previous.status !== 'released') {
    return STATUS_ORDER.indexOf(status) > STATUS_ORDER.indexOf(previous.status);
  }
  return status !== 'released' && statusAt !== undefined && statusAt > (previous.statusAt ?? '');
}

function findReleaseBlocker(summary: IncidentSummary, unit: UnitRecord): string | undefined {
  if (hasOpenEmergency(summary, unit.id)) return 'open Mayday or Missing';
  return unit.assignmentId ? `assigned to ${getTaskName(summary, unit) ?? 'a task'}` : undefined;
}

/**
 * Never writes `assignmentId`. A task that an offline device has assigned therefore survives, and
 * the app shows a unit with a task as assigned whatever status CAD gave it.
 */
function buildUnitChanges(
  summary: IncidentSummary,
  unit: UnitRecord,
  status: DispatchStatus,
  at: string,
): Change[] {
  if (status === 'released') {
    if (unit.status === 'released') return [];
    const crewIds = listCrew(summary, unit.id).map(({ id }) => id);
    const fields = buildStatusFields(unit, status, crewIds, at);
    return [
      updateRecord('unitOnScene', unit.id, {
        ...fields,
        ...(unit.divisionId && { divisionId: null }),
      }),
    ];
  }

  const isResponding = status === 'dispatched' || status === 'enroute';
  const isReturning =
    unit.status === 'released' &&
    getRecord(summary, 'dispatchUnit', unit.id)?.status === 'released';
  if (isReturning) {
    const fields = buildStatusFields(unit, isResponding ? 'enroute' : status, [], at);
    return [updateRecord('unitOnScene', unit.id, fields)];
  }
  if (isResponding) {
    const times = status === 'enroute' ? { enrouteAt: at } : { dispatchedAt: at };
    return [initializeRecord('unitOnScene', unit.id, times)];
  }
  // Any other status on the board is the IC's, and newer than CAD's.
  const wasStagedByCad =
    unit.status === 'staged' && getRecord(summary, 'dispatchUnit', unit.id)?.status === 'staged';
  if (wasStagedByCad)
    return [updateRecord('unitOnScene', unit.id, buildStatusFields(unit, status, [], at))];
  if (unit.status !== 'enroute') return [];
  // An arrival that a device has already logged keeps its time, and so does its running timer.
  const writeArrival = unit.arrivedAt === null ? updateRecord : initializeRecord;
  const times = { arrivedAt: at, ...(unit.timerStartedAt && { timerStartedAt: at }) };
  return [
    updateRecord('unitOnScene', unit.id, { status }),
    writeArrival('unitOnScene', unit.id, times),
  ];
}

function buildAddition(
  summary: IncidentSummary,
  { unitOnSceneId, unitId, callSign, type }: UnitReport,
  status: DispatchStatus,
  { statusAt, messageAt }: { statusAt: string; messageAt: string },
): Change {
  const fields = {
    unitId,
    callSign,
    type,
    isExternal: unitId === null,
    status: status === 'dispatched' ? 'enroute' : status,
    dispatchedAt: status === 'dispatched' || statusAt < messageAt ? statusAt : messageAt,
    ...(status === 'enroute' && { enrouteAt: statusAt }),
  } as const;
  return buildUnitAddition(summary, unitOnSceneId, fields, statusAt);
}

/**
 * Adds the reported unit or advances its status. `messageAt` is the dispatch time in an
 * incident's first message, and the time of receipt in later ones.
 */
export function buildStatusUpdate(
  summary: IncidentSummary,
  report: UnitReport,
  { messageAt, receivedAt }: { messageAt: string; receivedAt: string },
): DispatchUpdate {
  const { unitOnSceneId, callSign, status = 'dispatched' } = report;
  const previous = getRecord(summary, 'dispatchUnit', unitOnSceneId);
  if (!isNewStatus(previous, status, report.statusAt)) return { changes: [], descriptions: [] };

  const isResponding = status === 'dispatched' || status === 'enroute';
  const statusAt = report.statusAt ?? (isResponding ? messageAt : receivedAt);
  const reportChange = updateRecord('dispatchUnit', unitOnSceneId, { status, statusAt });
  const description =
    status === 'dispatched' ? `${callSign} dispatched` : describeStatus(callSign, status);

  const unit = getRecord(summary, 'unitOnScene', unitOnSceneId);
  const releaseBlocker =
    unit && status === 'released' ? findReleaseBlocker(summary, unit) : undefined;
  if (releaseBlocker !== undefined) {
    const text = `${callSign} cleared by dispatch but kept on the board (${releaseBlocker})`;
    return { changes: [reportChange], descriptions: [text] };
  }
  const unitChanges = unit
    ? buildUnitChanges(summary, unit, status, statusAt)
    : [buildAddition(summary, report, status, { statusAt, messageAt })];
  return { changes: [reportChange, ...unitChanges], descriptions: [description] };
}
