import type { Change, RecordFields, RecordType } from '../log/changes.js';
import { type IncidentSummary, listRecords } from '../log/summary.js';
import type { VictimCounts } from './schemas.js';

type FieldAllowlist = { [Type in RecordType]?: (keyof RecordFields<Type>)[] };

const CREW_FIELDS = ['unitOnSceneId', 'crewMembershipId', 'crewName'] as const;

/** Everything that a link reveals. A new record type or field stays private until listed here. */
const VIEWER_FIELDS: FieldAllowlist = {
  incident: [
    'type',
    'category',
    'address',
    'startedAt',
    'closedAt',
    'status',
    'icName',
    'source',
    'strategy',
    'parIntervalMin',
    'unitTimerWarnMin',
    'unitTimerAlarmMin',
    'rehabMin',
  ],
  unitOnScene: [
    'callSign',
    'type',
    'status',
    'isExternal',
    'agency',
    'arrivedAt',
    'releasedAt',
    'releasedCrewIds',
    'timerStartedAt',
    'workCycleCount',
    'assignmentId',
    'divisionId',
  ],
  crewMembership: ['name', 'rank', 'unitOnSceneId', 'checkedOutAt'],
  task: ['name', 'riskLevel', 'isRit', 'position'],
  assignment: ['unitOnSceneId', 'taskId', 'assignedAt', 'endedAt'],
  division: ['name', 'supervisorName'],
  benchmark: ['kind', 'position', 'reachedAt'],
  parCheck: ['startedAt', 'reason'],
  parResult: [
    ...CREW_FIELDS,
    'parCheckId',
    'wasInHazardZone',
    'state',
    'at',
    'presentCount',
    'expectedCount',
  ],
  missingAlert: [
    ...CREW_FIELDS,
    'parCheckId',
    'openedAt',
    'presentCount',
    'expectedCount',
    'resolvedAt',
    'resolution',
  ],
  mayday: [
    ...CREW_FIELDS,
    'declaredAt',
    'lastLocation',
    'taskName',
    'timerStartedAt',
    'resolvedAt',
  ],
  evacuation: ['orderedAt', 'cancelledAt'],
  evacuationCrew: ['evacuationId', 'unitOnSceneId', 'crewName', 'lastLocation', 'outAt'],
};

export function listViewerRecords(summary: IncidentSummary): Change[] {
  // Object.entries widens the keys to string; VIEWER_FIELDS ties each field list to its type.
  const allowlists = Object.entries(VIEWER_FIELDS) as [RecordType, string[]][];
  return allowlists.flatMap(([recordType, fieldNames]) =>
    listRecords(summary, recordType).map((record) => {
      const fields = Object.entries(record).filter(([name]) => fieldNames.includes(name));
      return { recordType, recordId: record.id, fields: Object.fromEntries(fields) };
    }),
  );
}

export function countVictims(summary: IncidentSummary): VictimCounts {
  const victims = listRecords(summary, 'victim');
  const countTriage = (level: string): number =>
    victims.filter(({ triage }) => triage === level).length;
  return {
    total: victims.length,
    immediate: countTriage('immediate'),
    delayed: countTriage('delayed'),
    minor: countTriage('minor'),
    deceased: countTriage('deceased'),
    transported: victims.filter(({ status }) => status === 'transported').length,
  };
}
