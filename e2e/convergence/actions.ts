import { buildUnit } from '@dev/testing/builders/units';
import type { NodeDevice } from '@dev/testing/node-device';

import type { LogEntry } from '@/api/generated/types.gen';
import { listDueEntries } from '@/domain/automatic-entries';
import { closeIncident } from '@/domain/closing/close-incident';
import { createDivision, moveUnitToDivision } from '@/domain/divisions/division-commands';
import { listRecords } from '@/domain/log/records';
import type { Command, IncidentState } from '@/domain/log/types';
import { undoEntry } from '@/domain/log/undo-entry';
import { declareMayday } from '@/domain/mayday/mayday-commands';
import { addNote } from '@/domain/notes/notes';
import { markAccounted } from '@/domain/par/answer-par';
import { markMissing } from '@/domain/par/missing-commands';
import { startPar } from '@/domain/par/start-par';
import { listPeople } from '@/domain/staffing/people';
import { checkInPerson, checkOutPerson, movePerson } from '@/domain/staffing/staffing-commands';
import { assignTask } from '@/domain/tasks/assign-task';
import { listTasks } from '@/domain/tasks/tasks';
import { assumeCommand, recordRadioTransfer } from '@/domain/transfer/command-changes';
import { addUnits } from '@/domain/units/add-units';
import { setUnitStatus } from '@/domain/units/set-unit-status';
import { listActiveUnits } from '@/domain/units/unit-summary';
import { addVictim, updateVictim } from '@/domain/victims/victim-commands';
import { listVictims } from '@/domain/victims/victims';

// Few units with overlapping crews, so that devices often write to the same records.
export const UNITS = [
  buildUnit('Engine 1', ['Ana Ortiz', 'Jo Kim']),
  buildUnit('Engine 2', ['Jo Kim', 'Max Hale']),
  buildUnit('Ladder 1', ['Eli Reyes', 'Ana Ortiz']),
] as const;

export const RADIO_COMMANDER_NAME = 'Chief Okafor';

/** Two random numbers, from which an action picks its arguments. */
export type Choices = [number, number];

interface ActionContext {
  device: NodeDevice;
  state: IncidentState;
  choices: Choices;
}

/** Returns the entry that it wrote, if any. */
type Action = (context: ActionContext) => LogEntry | null;

function pickItem<Item>(items: readonly [Item, ...Item[]], choice: number): Item {
  return items[choice % items.length] ?? items[0];
}

/** With no records, returns an id that every command ignores. */
function pickId(records: readonly { id: string }[], choice: number): string {
  return records[choice % records.length]?.id ?? '';
}

function pickUnitId(state: IncidentState, choice: number): string {
  return pickId(listActiveUnits(state), choice);
}

/** Picks from two high-risk tasks and one normal task. */
function pickTaskId(state: IncidentState, choice: number): string {
  const name = pickItem(['Fire attack', 'Primary search', 'Water supply'], choice);
  return listTasks(state).find((task) => task.name === name)?.id ?? '';
}

function defineAction<Input>(
  command: Command<Input>,
  buildInput: (state: IncidentState, choices: Choices) => Input,
): Action {
  return ({ device, state, choices }) =>
    device.department.writer.runCommand(state.incidentId, command, buildInput(state, choices));
}

const undoOwnEntry: Action = ({ device: { department }, state }) => {
  const entry = state.entries.findLast(
    ({ memberId }) => memberId === department.getSession().member.id,
  );
  return department.writer.runCommand(state.incidentId, undoEntry, { entryId: entry?.id ?? '' });
};

const writeDueEntry: Action = ({ device, state }) => {
  const [draft] = listDueEntries(state, device.services.clock.getTime());
  return draft ? device.department.writer.writeAutomaticEntry(state.incidentId, draft) : null;
};

export const ACTIONS = {
  addNote: defineAction(addNote, (_state, [first]) => ({ text: `Note ${first}` })),
  addUnit: defineAction(addUnits, (_state, [first]) => ({
    units: [pickItem(UNITS, first)],
    status: 'onScene' as const,
  })),
  setUnitStatus: defineAction(setUnitStatus, (state, [first, second]) => ({
    unitOnSceneId: pickUnitId(state, first),
    status: pickItem(['staged', 'rehab', 'available', 'released'] as const, second),
  })),
  assignTask: defineAction(assignTask, (state, [first, second]) => ({
    unitOnSceneId: pickUnitId(state, first),
    taskId: pickTaskId(state, second),
    isShared: true,
  })),
  checkInPerson: defineAction(checkInPerson, (_state, [first]) => ({
    person: pickItem(UNITS, first).crew[0] ?? { name: null },
    unitOnSceneId: null,
  })),
  movePerson: defineAction(movePerson, (state, [first, second]) => ({
    personId: pickId(listPeople(state), first),
    unitOnSceneId: pickUnitId(state, second),
  })),
  checkOutPerson: defineAction(checkOutPerson, (state, [first]) => ({
    personId: pickId(listPeople(state), first),
  })),
  createDivision: defineAction(createDivision, (_state, [first]) => ({
    name: pickItem(['Floor 1', 'Roof'], first),
  })),
  moveUnit: defineAction(moveUnitToDivision, (state, [first, second]) => ({
    unitOnSceneId: pickUnitId(state, first),
    divisionId: pickId(listRecords(state, 'division'), second) || null,
  })),
  startPar: defineAction(startPar, () => undefined),
  markAccounted: defineAction(markAccounted, (state, [first]) => ({
    crewId: pickUnitId(state, first),
  })),
  markMissing: defineAction(markMissing, (state, [first]) => ({
    crewId: pickUnitId(state, first),
  })),
  declareMayday: defineAction(declareMayday, (state, [first]) => ({
    crewId: pickUnitId(state, first) || undefined,
  })),
  addVictim: defineAction(addVictim, () => ({})),
  updateVictim: defineAction(updateVictim, (state, [first, second]) => ({
    victimId: pickId(listVictims(state), first),
    status: pickItem(['removed', 'treated', 'transported'] as const, second),
  })),
  assumeCommand: defineAction(assumeCommand, () => undefined),
  recordRadioTransfer: defineAction(recordRadioTransfer, () => ({
    name: RADIO_COMMANDER_NAME,
    memberId: null,
  })),
  closeIncident: defineAction(closeIncident, () => undefined),
  undoOwnEntry,
  writeDueEntry,
} satisfies Record<string, Action>;
