import {
  createDivision,
  findDivision,
  moveUnitToDivision,
  setSupervisor,
} from '@/domain/divisions/division-commands';
import { assignTask } from '@/domain/tasks/assign-task';
import { listTimerEntries } from '@/domain/timers/timer-thresholds';
import { addUnits, type ArrivalStatus } from '@/domain/units/add-units';
import { listAddableUnits } from '@/domain/units/addable-units';
import { formatMemberName } from '@/lib/member-name';

import { getTask, getUnit } from '../testing/builders/units';
import { DEMO_LOCATIONS } from './district/locations';
import { type IncidentWriter, startSeededIncident } from './incident-writer';
import type { SeedContext } from './types';

interface Arrival {
  callSign: string;
  minute: number;
  status?: ArrivalStatus;
  assignment?: { task: string; division: string; minute: number };
}

const ADDRESS = '418 Alder Street';
const MINUTES_AGO = 26;
const DIVISION_NAMES = ['Floor 1', 'Floor 2', 'Side A', 'Medical group'];

// One timer is past its alarm, one is past its warning, and the rest are green.
const ARRIVALS: Arrival[] = [
  {
    callSign: 'Engine 1',
    minute: 4,
    assignment: { task: 'Fire attack', division: 'Floor 1', minute: 5.5 },
  },
  {
    callSign: 'Engine 2',
    minute: 9,
    assignment: { task: 'Backup line', division: 'Floor 1', minute: 14.1 },
  },
  {
    callSign: 'Ladder 1',
    minute: 11,
    assignment: { task: 'Primary search', division: 'Floor 2', minute: 17.4 },
  },
  {
    callSign: 'Engine 4',
    minute: 13,
    assignment: { task: 'RIT', division: 'Side A', minute: 20.1 },
  },
  {
    callSign: 'Engine 3',
    minute: 15,
    assignment: { task: 'Water supply', division: 'Side A', minute: 17.9 },
  },
  {
    callSign: 'Rescue 1',
    minute: 19,
    assignment: { task: 'Extension check', division: 'Floor 2', minute: 22.9 },
  },
  {
    callSign: 'Medic 1',
    minute: 20.5,
    assignment: { task: 'Patient care', division: 'Medical group', minute: 21.5 },
  },
  { callSign: 'Ladder 2', minute: 23.2 },
  { callSign: 'Engine 5', minute: 24.6, status: 'enroute' },
];

function addArrival(
  incident: IncidentWriter,
  { callSign, minute, status = 'onScene', assignment }: Arrival,
): void {
  const addableUnits = listAddableUnits(incident.getState(), incident.settings, Date.now());
  incident.run(
    addUnits,
    { units: addableUnits.filter((unit) => unit.callSign === callSign), status },
    minute,
  );
  if (!assignment) return;

  const { id: unitOnSceneId, crew } = getUnit(incident.getState(), callSign);
  const division = findDivision(incident.getState(), assignment.division);
  if (!division) throw new Error(`DIVISION_NAMES lacks "${assignment.division}"`);
  const divisionId = division.id;
  const [officer] = crew;

  if (officer?.name && division.supervisorName === null) {
    const name = formatMemberName({ name: officer.name, rank: officer.rank });
    incident.run(
      setSupervisor,
      { divisionId, supervisor: { memberId: officer.memberId, name } },
      assignment.minute - 0.2,
    );
  }
  incident.run(moveUnitToDivision, { unitOnSceneId, divisionId }, assignment.minute - 0.1);
  incident.run(
    assignTask,
    { unitOnSceneId, taskId: getTask(incident.getState(), assignment.task).id },
    assignment.minute,
  );
}

/** Writes a working house fire with nine units on scene. The caller uploads it. */
export async function seedAlderFire({ admin }: SeedContext): Promise<IncidentWriter> {
  const incident = await startSeededIncident(admin, {
    address: ADDRESS,
    ...DEMO_LOCATIONS[ADDRESS],
    minutesAgo: MINUTES_AGO,
  });

  DIVISION_NAMES.forEach((name, index) =>
    incident.run(createDivision, { name }, 4.2 + index * 0.2),
  );
  ARRIVALS.forEach((arrival) => addArrival(incident, arrival));

  const crew = Array.from({ length: 4 }, () => ({ name: null }));
  const mutualAidUnit = { unitId: null, callSign: 'Engine 71', agency: 'Fairview Fire', crew };
  incident.run(addUnits, { units: [mutualAidUnit], status: 'staged' }, 23.9);

  for (const draft of listTimerEntries(incident.getState(), Date.now())) {
    incident.run(() => draft, undefined);
  }
  return incident;
}
