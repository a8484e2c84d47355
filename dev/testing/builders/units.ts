import {
  createDivision,
  findDivision,
  moveUnitToDivision,
} from '@/domain/divisions/division-commands';
import { createRecord } from '@/domain/log/changes';
import { deriveId } from '@/domain/log/derive-id';
import type { IncidentState, RecordFields } from '@/domain/log/types';
import { listPeople } from '@/domain/staffing/people';
import { assignTask } from '@/domain/tasks/assign-task';
import { listTasks } from '@/domain/tasks/tasks';
import { addUnits, type ArrivalStatus, type UnitInput } from '@/domain/units/add-units';
import type { Person, Task, UnitSummary } from '@/domain/units/types';
import { listActiveUnits, listReleasedUnits } from '@/domain/units/unit-summary';

import { applyDraft, buildIncident, runCommand } from './incident';

const TASKS: RecordFields<'task'>[] = [
  { name: 'Fire attack', riskLevel: 'high' },
  { name: 'Backup line', riskLevel: 'high' },
  { name: 'Primary search', riskLevel: 'high' },
  { name: 'Roof ventilation', riskLevel: 'high' },
  { name: 'Water supply' },
  { name: 'RIT', isRit: true },
  { name: 'Utilities' },
];

/** Builds an active structure fire with a short task palette and no units. */
export function buildIncidentWithTasks(fields: RecordFields<'incident'> = {}): IncidentState {
  const state = buildIncident(fields);
  const changes = TASKS.map((task, position) =>
    createRecord(state, 'task', deriveId(state.incidentId, 'task', position), {
      ...task,
      position,
    }),
  );
  return applyDraft(state, { kind: 'templateAdded', text: 'Tasks added', changes });
}

/** Builds a department unit. The same call sign or name always gets the same id. */
export function buildUnit(callSign: string, crewNames: readonly string[] = []): UnitInput {
  return {
    unitId: deriveId('unit', callSign),
    callSign,
    crew: crewNames.map((name) => ({ id: deriveId('member', name), name, rank: 'Firefighter' })),
  };
}

interface UnitOptions {
  crew?: readonly string[];
  status?: ArrivalStatus;
  task?: string;
  division?: string;
  at?: string;
}

/** Adds a unit on scene, then moves it to `division` (created if absent) and assigns `task`. */
export function withUnit(
  state: IncidentState,
  callSign: string,
  { crew, status = 'onScene', task, division, at }: UnitOptions = {},
): IncidentState {
  let next = runCommand(state, addUnits, { units: [buildUnit(callSign, crew)], status }, { at });
  const unitOnSceneId = getUnit(next, callSign).id;
  if (division) {
    next = runCommand(next, createDivision, { name: division }, { at });
    const divisionId = findDivision(next, division)?.id ?? null;
    next = runCommand(next, moveUnitToDivision, { unitOnSceneId, divisionId }, { at });
  }
  return task ? withTask(next, callSign, task, at) : next;
}

export function withTask(
  state: IncidentState,
  callSign: string,
  taskName: string,
  at?: string,
): IncidentState {
  const input = { unitOnSceneId: getUnit(state, callSign).id, taskId: getTask(state, taskName).id };
  return runCommand(state, assignTask, { ...input, isShared: true }, { at });
}

export function getUnit(state: IncidentState, callSign: string): UnitSummary {
  const units = [...listActiveUnits(state), ...listReleasedUnits(state)];
  const unit = units.find((candidate) => candidate.callSign === callSign);
  if (!unit) throw new Error(`No unit has callSign "${callSign}"`);
  return unit;
}

export function getTask(state: IncidentState, name: string): Task {
  const task = listTasks(state).find((candidate) => candidate.name === name);
  if (!task) throw new Error(`No task has name "${name}"`);
  return task;
}

export function getPerson(state: IncidentState, name: string): Person {
  const person = listPeople(state).find((candidate) => candidate.name === name);
  if (!person) throw new Error(`No person on the incident has name "${name}"`);
  return person;
}
