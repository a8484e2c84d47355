import type { ApiSession } from '@dev/seed/accounts';
import {
  fetchIncidentState,
  type IncidentWriter,
  startSeededIncident,
} from '@dev/seed/incident-writer';
import { buildUnit, getTask, getUnit } from '@dev/testing/builders/units';
import type { Locator, Page } from '@playwright/test';

import {
  createDivision,
  findDivision,
  moveUnitToDivision,
} from '@/domain/divisions/division-commands';
import { assignTask } from '@/domain/tasks/assign-task';
import { listTasks } from '@/domain/tasks/tasks';
import { addUnits } from '@/domain/units/add-units';

export function getUnitCard(page: Page, callSign: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${callSign}, `) });
}

export function getTaskChip(page: Page, name: string): Locator {
  return page
    .getByRole('region', { name: 'Tasks' })
    .getByRole('button', { name: new RegExp(`^${name}(,|$)`) });
}

/** Returns the text of the entries of `kind` that the server holds, in time order. */
export async function fetchLogText(
  session: ApiSession,
  incidentId: string,
  kind: string,
): Promise<string[]> {
  const { entries } = await fetchIncidentState(session, incidentId);
  return entries.filter((entry) => entry.kind === kind).map(({ text }) => text);
}

interface UnitSeed {
  crew?: string[];
  task?: string;
  division?: string;
  minute?: number;
}

export function seedUnit(
  incident: IncidentWriter,
  callSign: string,
  { crew, task, division, minute }: UnitSeed = {},
): void {
  incident.run(addUnits, { units: [buildUnit(callSign, crew)], status: 'onScene' }, minute);
  const unitOnSceneId = getUnit(incident.getState(), callSign).id;
  if (division) {
    incident.run(createDivision, { name: division }, minute);
    const divisionId = findDivision(incident.getState(), division)?.id ?? null;
    incident.run(moveUnitToDivision, { unitOnSceneId, divisionId }, minute);
  }
  if (task) {
    const taskId = getTask(incident.getState(), task).id;
    incident.run(assignTask, { unitOnSceneId, taskId, isShared: true }, minute);
  }
}

const LARGE_FIRE_DIVISIONS = ['Floor 1', 'Floor 2', 'Floor 3', 'Roof', 'Side A'];

/** Seeds a commercial fire with working engines 1 to n, `divisionSizes[i]` of them in division i. */
export async function seedLargeFire(
  session: ApiSession,
  divisionSizes: number[],
): Promise<IncidentWriter> {
  const incident = await startSeededIncident(session, {
    incidentType: 'Commercial fire',
    address: '1260 Harbor Avenue',
    minutesAgo: 9,
  });
  const tasks = listTasks(incident.getState());
  const divisions = divisionSizes.flatMap((size, index) =>
    Array.from({ length: size }, () => LARGE_FIRE_DIVISIONS[index]),
  );
  divisions.forEach((division, index) => {
    const callSign = `Engine ${index + 1}`;
    const crew = ['A', 'B', 'C'].map((seat) => `Firefighter ${index + 1}${seat}`);
    // The last task stays free for a test to assign.
    const task = tasks[index % (tasks.length - 1)]?.name;
    seedUnit(incident, callSign, { crew, task, division, minute: 1 + index / 5 });
  });
  await incident.upload();
  return incident;
}
