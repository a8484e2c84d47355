import { listBenchmarks, setBenchmarkReached } from '@/domain/benchmarks/benchmarks';
import { closeIncident } from '@/domain/closing/close-incident';
import {
  createDivision,
  findDivision,
  moveUnitToDivision,
} from '@/domain/divisions/division-commands';
import { setStrategy } from '@/domain/evacuation/evacuation-commands';
import { declareMayday, resolveMayday, updateMayday } from '@/domain/mayday/mayday-commands';
import { addNote } from '@/domain/notes/notes';
import { markAccounted } from '@/domain/par/answer-par';
import { getCurrentPar } from '@/domain/par/current-par';
import { markMissing, resolveMissing } from '@/domain/par/missing-commands';
import { startPar } from '@/domain/par/start-par';
import { listOpenMaydays } from '@/domain/safety/open-emergencies';
import { assignTask } from '@/domain/tasks/assign-task';
import { deployRit } from '@/domain/tasks/rit';
import { addUnits } from '@/domain/units/add-units';
import { listAddableUnits } from '@/domain/units/addable-units';
import { setUnitStatus } from '@/domain/units/set-unit-status';
import { addVictim, updateVictim } from '@/domain/victims/victim-commands';
import { listVictims } from '@/domain/victims/victims';

import { getTask, getUnit } from '../testing/builders/units';
import { type IncidentWriter, startSeededIncident } from './incident-writer';
import type { SeedContext } from './types';

const MINUTES_AGO = 9 * 24 * 60 + 190;
const CALL_SIGNS = ['Engine 1', 'Engine 2', 'Ladder 1', 'Engine 3', 'Medic 1', 'Rescue 1'];

function getUnitId(incident: IncidentWriter, callSign: string): string {
  return getUnit(incident.getState(), callSign).id;
}

function assignUnit(
  incident: IncidentWriter,
  callSign: string,
  task: string,
  division: string,
  minute: number,
): void {
  const unitOnSceneId = getUnitId(incident, callSign);
  if (getUnit(incident.getState(), callSign).status === 'enroute') {
    incident.run(setUnitStatus, { unitOnSceneId, status: 'onScene' }, minute - 0.6);
  }
  incident.run(createDivision, { name: division }, minute - 0.2);
  const divisionId = findDivision(incident.getState(), division)?.id ?? null;
  incident.run(moveUnitToDivision, { unitOnSceneId, divisionId }, minute - 0.1);
  incident.run(
    assignTask,
    { unitOnSceneId, taskId: getTask(incident.getState(), task).id },
    minute,
  );
}

function markBenchmark(incident: IncidentWriter, name: string, minute: number): void {
  const benchmark = listBenchmarks(incident.getState()).find(({ kind }) => kind === name);
  if (!benchmark) throw new Error(`no benchmark has kind "${name}"`);
  incident.run(setBenchmarkReached, { benchmarkId: benchmark.id, isReached: true }, minute);
}

function answerPar(incident: IncidentWriter, minute: number): void {
  getCurrentPar(incident.getState())?.pendingRows.forEach(({ crew }, index) =>
    incident.run(markAccounted, { crewId: crew.id }, minute + index * 0.12),
  );
}

function writeAttack(incident: IncidentWriter): void {
  const addableUnits = listAddableUnits(incident.getState(), incident.settings, Date.now());
  const units = addableUnits.filter(({ callSign }) => CALL_SIGNS.includes(callSign));
  incident.run(addUnits, { units, status: 'enroute' }, 0.4);
  assignUnit(incident, 'Engine 3', 'RIT', 'Side A', 4.6);
  markBenchmark(incident, '360 complete', 4.8);
  incident.run(setStrategy, { strategy: 'offensive' }, 4.9);
  assignUnit(incident, 'Engine 1', 'Fire attack', 'Floor 1', 5.7);
  assignUnit(incident, 'Ladder 1', 'Primary search', 'Floor 2', 6.9);
  assignUnit(incident, 'Engine 2', 'Water supply', 'Side A', 8.2);
  markBenchmark(incident, 'Water on fire', 8.7);
  assignUnit(incident, 'Medic 1', 'Patient care', 'Side A', 10.1);
  const victim = { triage: 'delayed', location: 'Floor 2, rear bedroom' } as const;
  incident.run(addVictim, { ...victim, unitOnSceneId: getUnitId(incident, 'Medic 1') }, 11.4);
  incident.run(startPar, undefined, 13);
  answerPar(incident, 13.2);
  markBenchmark(incident, 'Primary search', 14.3);
}

function writeMayday(incident: IncidentWriter): void {
  const crewId = getUnitId(incident, 'Engine 1');
  incident.run(declareMayday, { crewId }, 16.3);
  const maydayId = listOpenMaydays(incident.getState())[0]?.id ?? '';
  const details = {
    what: 'Ceiling down, one trapped',
    where: 'Kitchen, Side C',
    air: 'half',
  } as const;
  incident.run(updateMayday, { maydayId, ...details }, 16.6);
  incident.run(deployRit, { unitOnSceneId: getUnitId(incident, 'Engine 3') }, 16.8);
  incident.run(markMissing, { crewId }, 17);
  answerPar(incident, 17.2);
  assignUnit(incident, 'Rescue 1', 'RIT', 'Side A', 18.6);
  answerPar(incident, 18.9);
  incident.run(resolveMissing, { crewId, resolution: 'found' }, 21.2);
  incident.run(resolveMayday, { maydayId, outcome: 'rescued' }, 21.5);
  answerPar(incident, 21.7);
  incident.run(setUnitStatus, { unitOnSceneId: crewId, status: 'rehab' }, 22);
}

function writeControl(incident: IncidentWriter): void {
  assignUnit(incident, 'Engine 2', 'Fire attack', 'Floor 1', 22.6);
  const victimId = listVictims(incident.getState())[0]?.id ?? '';
  incident.run(
    updateVictim,
    { victimId, status: 'transported', destination: 'Alder General' },
    23.5,
  );
  for (const callSign of ['Ladder 1', 'Engine 3']) {
    incident.run(
      setUnitStatus,
      { unitOnSceneId: getUnitId(incident, callSign), status: 'rehab' },
      24.4,
    );
  }
  markBenchmark(incident, 'Knockdown', 26.2);
  markBenchmark(incident, 'Fire under control', 31.5);
  incident.run(startPar, undefined, 32);
  answerPar(incident, 32.2);
  incident.run(
    addNote,
    { text: 'Owner, José Peña, is staying with family. Investigator requested.' },
    35.3,
  );
  incident.run(
    setUnitStatus,
    { unitOnSceneId: getUnitId(incident, 'Engine 2'), status: 'available' },
    38,
  );
  markBenchmark(incident, 'Loss stopped', 39.4);
}

/** A closed house fire with a rescue and a Mayday, which fills the replay and the report. */
export async function seedBirchFire({ admin }: SeedContext): Promise<IncidentWriter> {
  const incident = await startSeededIncident(admin, {
    address: '52 Birch Street',
    minutesAgo: MINUTES_AGO,
  });
  writeAttack(incident);
  writeMayday(incident);
  writeControl(incident);
  incident.run(closeIncident, undefined, 44);
  await incident.upload();
  return incident;
}
