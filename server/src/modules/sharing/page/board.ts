import { minutesToMilliseconds } from 'date-fns';

import type { RecordFields, RecordType } from '../../log/changes.js';
import type { SharedDashboard } from '../schemas.js';

export type ViewerRecord<Type extends RecordType> = RecordFields<Type> & { id: string };

type UnitStatus = NonNullable<RecordFields<'unitOnScene'>['status']>;

export interface UnitCard {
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

/** CAD reports these late and repeatedly, so they do not end a task. The app has the same rule. */
const STATUSES_THAT_KEEP_TASK: UnitStatus[] = ['enroute', 'onScene', 'assigned'];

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

export function countPeople(dashboard: SharedDashboard, unitOnSceneId: string | null): number {
  return selectRecords(dashboard, 'crewMembership').filter(
    (person) => !person.checkedOutAt && (person.unitOnSceneId ?? null) === unitOnSceneId,
  ).length;
}

function getEmergency(dashboard: SharedDashboard, unitId: string): UnitCard['emergency'] {
  const isForUnit = (record: { unitOnSceneId?: string | null }): boolean =>
    record.unitOnSceneId === unitId;
  if (listOpenMaydays(dashboard).some(isForUnit)) return 'Mayday';
  return listOpenMissingAlerts(dashboard).some(isForUnit) ? 'Missing' : undefined;
}

function getDisplayStatus({
  status = 'enroute',
  arrivedAt,
}: ViewerRecord<'unitOnScene'>): UnitStatus {
  if (status === 'assigned') return 'available';
  return status === 'enroute' && arrivedAt ? 'onScene' : status;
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

function buildUnitCard(dashboard: SharedDashboard, unit: ViewerRecord<'unitOnScene'>): UnitCard {
  const keepsTask = STATUSES_THAT_KEEP_TASK.includes(unit.status ?? 'enroute');
  const assignment = keepsTask ? findRecord(dashboard, 'assignment', unit.assignmentId) : undefined;
  const task = findRecord(dashboard, 'task', assignment?.taskId);
  const status = task ? 'assigned' : getDisplayStatus(unit);
  const timerStartedAt =
    status === 'enroute' ? undefined : (unit.timerStartedAt ?? unit.arrivedAt ?? undefined);
  return {
    callSign: unit.callSign ?? '',
    status,
    taskName: task?.name,
    isInHazardZone: task?.riskLevel === 'high',
    isRit: task?.isRit === true,
    emergency: getEmergency(dashboard, unit.id),
    headCount: countPeople(dashboard, unit.id),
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
    .filter((card) => card.status !== 'released' || card.emergency);
}
