import { minutesToMilliseconds } from 'date-fns';

import type { RecordFields, RecordType } from '../../log/changes.js';
import type { SharedDashboard } from '../schemas.js';

export type ViewerRecord<Type extends RecordType> = RecordFields<Type> & { id: string };

type UnitStatus = NonNullable<RecordFields<'unitOnScene'>['status']>;

export interface UnitCard {
  id: string;
  callSign: string;
  status: UnitStatus;
  taskName: string | undefined;
  isInHazardZone: boolean;
  isRit: boolean;
  emergency: 'Mayday' | 'Missing' | undefined;
  headCount: number;
  timerStartedAt: string | undefined;
  timerLevel: 'neutral' | 'normal' | 'warning' | 'alarm';
  divisionId: string | undefined;
}

// The limits of an incident that has no template yet.
const DEFAULT_WARN_MINUTES = 10;
const DEFAULT_ALARM_MINUTES = 20;

export function selectRecords<Type extends RecordType>(
  { records }: SharedDashboard,
  recordType: Type,
): ViewerRecord<Type>[] {
  return (
    records
      .filter((record) => record.recordType === recordType)
      // The filter selects Type, but TypeScript cannot narrow a union by a generic key.
      .map((record) => ({ ...record.fields, id: record.recordId }) as ViewerRecord<Type>)
  );
}

function findRecord<Type extends RecordType>(
  dashboard: SharedDashboard,
  recordType: Type,
  recordId: string | null | undefined,
): ViewerRecord<Type> | undefined {
  return selectRecords(dashboard, recordType).find(({ id }) => id === recordId);
}

export function getIncident(dashboard: SharedDashboard): RecordFields<'incident'> {
  return findRecord(dashboard, 'incident', dashboard.incidentId) ?? {};
}

export function listOpenMaydays(dashboard: SharedDashboard): ViewerRecord<'mayday'>[] {
  return selectRecords(dashboard, 'mayday').filter(({ resolvedAt }) => !resolvedAt);
}

export function listOpenMissingAlerts(dashboard: SharedDashboard): ViewerRecord<'missingAlert'>[] {
  return selectRecords(dashboard, 'missingAlert').filter(({ resolvedAt }) => !resolvedAt);
}

function listPeople(dashboard: SharedDashboard): ViewerRecord<'crewMembership'>[] {
  return selectRecords(dashboard, 'crewMembership').filter(({ checkedOutAt }) => !checkedOutAt);
}

/** Includes a person who joined a released unit unseen by the device that released it. */
export function countPeopleWithoutUnit(dashboard: SharedDashboard, cards: UnitCard[]): number {
  const units = selectRecords(dashboard, 'unitOnScene');
  return listPeople(dashboard).filter(({ id, unitOnSceneId }) => {
    if (cards.some((card) => card.id === unitOnSceneId)) return false;
    const releasedUnit = units.find((unit) => unit.id === unitOnSceneId);
    return !releasedUnit || releasedUnit.releasedCrewIds?.includes(id) === false;
  }).length;
}

function getEmergency(dashboard: SharedDashboard, unitId: string): UnitCard['emergency'] {
  const isForUnit = (record: { unitOnSceneId?: string | null }): boolean =>
    record.unitOnSceneId === unitId;
  if (listOpenMaydays(dashboard).some(isForUnit)) return 'Mayday';
  return listOpenMissingAlerts(dashboard).some(isForUnit) ? 'Missing' : undefined;
}

function getUnassignedStatus(
  { status = 'onScene', arrivedAt }: ViewerRecord<'unitOnScene'>,
  emergency: UnitCard['emergency'],
): UnitStatus {
  if (status === 'assigned') return 'available';
  if (status === 'enroute' && arrivedAt) return 'onScene';
  return status === 'released' && emergency ? 'onScene' : status;
}

function getTimerLevel(
  dashboard: SharedDashboard,
  status: UnitStatus,
  startedAt: string | undefined,
): UnitCard['timerLevel'] {
  if (!startedAt || status === 'staged' || status === 'rehab') return 'neutral';
  const { unitTimerWarnMin = DEFAULT_WARN_MINUTES, unitTimerAlarmMin = DEFAULT_ALARM_MINUTES } =
    getIncident(dashboard);
  const elapsedMs = Date.parse(dashboard.generatedAt) - Date.parse(startedAt);
  if (elapsedMs >= minutesToMilliseconds(unitTimerAlarmMin)) return 'alarm';
  return elapsedMs >= minutesToMilliseconds(unitTimerWarnMin) ? 'warning' : 'normal';
}

/** As in the app, a unit holds its task until `assignmentId` is cleared, whatever CAD reports. */
function buildUnitCard(dashboard: SharedDashboard, unit: ViewerRecord<'unitOnScene'>): UnitCard {
  const assignment = findRecord(dashboard, 'assignment', unit.assignmentId);
  const task = findRecord(dashboard, 'task', assignment?.taskId);
  const emergency = getEmergency(dashboard, unit.id);
  const status = task ? 'assigned' : getUnassignedStatus(unit, emergency);
  const timerStartedAt =
    status === 'enroute' ? undefined : (unit.timerStartedAt ?? unit.arrivedAt ?? undefined);
  return {
    id: unit.id,
    callSign: unit.callSign ?? '',
    status,
    taskName: task?.name,
    isInHazardZone: task?.riskLevel === 'high',
    isRit: task?.isRit === true,
    emergency,
    headCount: listPeople(dashboard).filter((person) => person.unitOnSceneId === unit.id).length,
    timerStartedAt,
    timerLevel: getTimerLevel(dashboard, status, timerStartedAt),
    divisionId: findRecord(dashboard, 'division', unit.divisionId)?.id,
  };
}

/** Lists the units that are en route or on scene. A crew in trouble stays even if released. */
export function listUnitCards(dashboard: SharedDashboard): UnitCard[] {
  if (getIncident(dashboard).status === 'closed') return [];
  return selectRecords(dashboard, 'unitOnScene')
    .map((unit) => buildUnitCard(dashboard, unit))
    .filter((card) => card.status !== 'released');
}
