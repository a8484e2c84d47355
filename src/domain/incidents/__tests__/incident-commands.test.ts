import { ADMIN, FIREFIGHTER, OFFICER } from '@dev/testing/builders/department';
import {
  buildIncident,
  getTimestamp,
  INCIDENT_ID,
  mergeStates,
  runCommand,
  STARTED_AT,
} from '@dev/testing/builders/incident';
import { buildTemplate } from '@dev/testing/builders/template';

import { closeIncident } from '@/domain/closing/close-incident';
import { listRecords } from '@/domain/log/records';
import { reduceLogEntries } from '@/domain/log/reduce-log-entries';
import type { IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';
import { listTasks } from '@/domain/tasks/tasks';

import { deleteIncident } from '../delete-incident';
import { addTask, addTemplate, updateIncidentDetails } from '../edit-incident';
import { startIncident, type StartIncidentInput } from '../start-incident';

function startFire(input: Partial<StartIncidentInput> = {}, member = ADMIN) {
  const emptyState = reduceLogEntries(INCIDENT_ID, []);
  return runCommand(
    emptyState,
    startIncident,
    { template: buildTemplate(), ...input },
    { at: STARTED_AT, member },
  );
}

function listTaskNames(state: IncidentState) {
  return listTasks(state).map(({ name }) => name);
}

describe('startIncident', () => {
  it('writes one started entry that names the type, address and commander', () => {
    const { entries } = startFire({ address: ' 418 Alder Street ' });

    expect(entries).toMatchObject([
      {
        kind: 'started',
        text: 'Incident started: Structure fire at 418 Alder Street, BC Morgan in command',
      },
    ]);
  });

  it('takes the limits of the template', () => {
    expect(startFire().incident).toMatchObject({
      parIntervalMin: 12,
      unitTimerWarnMin: 8,
      unitTimerAlarmMin: 16,
      rehabMin: 25,
    });
  });

  it('copies the tasks, benchmarks and checklists of the template', () => {
    const state = startFire();

    expect(listTaskNames(state)).toEqual(['Fire attack', 'RIT']);
    expect(listRecords(state, 'benchmark')).toMatchObject([{ kind: 'Water on fire' }]);
    expect(listRecords(state, 'checklist')).toMatchObject([{ items: ['Fire shrinking'] }]);
  });

  it('flags an incident with a scenario as a simulation', () => {
    expect(startFire({ scenarioId: INCIDENT_ID }).incident).toMatchObject({
      source: 'simulation',
      isSimulation: true,
    });
  });
});

describe('updateIncidentDetails', () => {
  it('logs what changed', () => {
    const state = runCommand(buildIncident(), updateIncidentDetails, {
      type: 'Brush fire',
      address: '9 Elm Road',
    });

    expect(state.entries.at(-1)?.text).toBe(
      'Incident type changed from Structure fire to Brush fire, address set to 9 Elm Road',
    );
  });

  it('writes nothing when no detail differs', () => {
    const state = buildIncident();

    expect(runCommand(state, updateIncidentDetails, { address: '418 Alder Street ' })).toBe(state);
  });

  it('keeps the edits of two offline devices to different details', () => {
    const state = buildIncident();
    const first = runCommand(state, updateIncidentDetails, {
      ...state.incident,
      address: '9 Elm Road',
    });
    const second = runCommand(
      state,
      updateIncidentDetails,
      { ...state.incident, type: 'Brush fire' },
      { at: getTimestamp(1) },
    );

    expect(mergeStates(first, second).incident).toMatchObject({
      address: '9 Elm Road',
      type: 'Brush fire',
    });
  });
});

describe('addTask', () => {
  it('appends the task to the palette', () => {
    const state = runCommand(startFire(), addTask, { name: 'Drone', isHighRisk: false });

    expect(listTaskNames(state)).toEqual(['Fire attack', 'RIT', 'Drone']);
  });

  it('creates one task when two offline devices add the same name', () => {
    const state = startFire();
    const first = runCommand(state, addTask, { name: 'Drone', isHighRisk: false });
    const second = runCommand(
      state,
      addTask,
      { name: 'drone', isHighRisk: false },
      { at: getTimestamp(1) },
    );

    expect(listTaskNames(mergeStates(first, second))).toEqual(['Fire attack', 'RIT', 'Drone']);
  });

  it('adds a task again after its addition was undone', () => {
    const added = runCommand(startFire(), addTask, { name: 'Drone', isHighRisk: false });
    const undone = runCommand(added, undoEntry, { entryId: added.entries.at(-1)?.id ?? '' });

    expect(
      listTaskNames(runCommand(undone, addTask, { name: 'Drone', isHighRisk: true })),
    ).toContain('Drone');
  });
});

describe('addTemplate', () => {
  const crash = buildTemplate({
    incidentType: 'Vehicle crash',
    parIntervalMin: 30,
    tasks: [
      { id: INCIDENT_ID, name: 'rit', riskLevel: 'normal', isRit: true },
      { id: INCIDENT_ID, name: 'Extrication', riskLevel: 'high', isRit: false },
    ],
  });

  it('adds only the tasks that the incident lacks', () => {
    expect(listTaskNames(runCommand(startFire(), addTemplate, { template: crash }))).toEqual([
      'Fire attack',
      'RIT',
      'Extrication',
    ]);
  });

  it('keeps the limits of an incident that has a template', () => {
    expect(runCommand(startFire(), addTemplate, { template: crash }).incident.parIntervalMin).toBe(
      12,
    );
  });

  it('gives its limits to a CAD incident that has no template', () => {
    expect(
      runCommand(buildIncident({ source: 'cad' }), addTemplate, { template: crash }).incident
        .parIntervalMin,
    ).toBe(30);
  });
});

describe('deleteIncident', () => {
  const ownIncident = startFire({}, FIREFIGHTER);
  const closedIncident = runCommand(ownIncident, closeIncident, undefined);

  it.each([
    ['lets a member delete their own active incident', ownIncident, FIREFIGHTER, true],
    ['keeps another member’s active incident', ownIncident, OFFICER, false],
    ['keeps an active CAD incident', buildIncident({ source: 'cad' }), ADMIN, false],
    ['keeps a closed incident from its creator', closedIncident, FIREFIGHTER, false],
    ['lets an admin delete a closed incident', closedIncident, ADMIN, true],
  ])('%s', (_title, state, member, isDeleted) => {
    expect(
      runCommand(state, deleteIncident, undefined, { member }).incident.deletedAt !== null,
    ).toBe(isDeleted);
  });
});
