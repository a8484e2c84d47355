import { ADMIN, buildMember } from '@dev/testing/builders/department';
import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';
import { getUnitCard, pressUnitCard, renderDashboard } from '@dev/testing/dashboard';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { v4 } from 'uuid';

import type { Unit } from '@/api/generated/types.gen';
import { closeIncident } from '@/domain/closing/close-incident';
import { declareMayday } from '@/domain/mayday/mayday-commands';

const empty = buildIncidentWithTasks({ parIntervalMin: 120 });
const arrived = withUnit(empty, 'Engine 1', { crew: ['Ana Ortiz', 'Sam Bell'] });
const working = withUnit(empty, 'Engine 1', {
  crew: ['Ana Ortiz', 'Sam Bell'],
  task: 'Fire attack',
  at: getTimestamp(0.5),
});

describe('assigning by tap', () => {
  it.each(['tablet', 'phone'] as const)('takes a task and then a unit on a %s', async (layout) => {
    const app = await renderDashboard(arrived, { layout });

    await pressControl(/^Fire attack/);
    await pressUnitCard('Engine 1');

    expect(getUnitCard('Engine 1')).toHaveAccessibleName(
      'Engine 1, Fire attack, hazard zone, 2 people',
    );
    expect(app.listWrittenText()).toEqual(['Engine 1 assigned Fire attack']);
  });

  it('writes the same entry from the unit sheet', async () => {
    const app = await renderDashboard(arrived);

    await pressUnitCard('Engine 1');
    await pressControl('Assign task');
    await pressControl(/^Fire attack/);

    expect(app.listWrittenText()).toEqual(['Engine 1 assigned Fire attack']);
  });

  it('opens the unit instead once the task is tapped again', async () => {
    await renderDashboard(arrived);

    await pressControl(/^Fire attack/);
    await pressControl(/^Fire attack/);
    await pressUnitCard('Engine 1');

    expect(screen.getByText('Crew of 2')).toBeOnTheScreen();
  });

  it('is reversed by Undo', async () => {
    await renderDashboard(arrived);
    await pressControl(/^Fire attack/);
    await pressUnitCard('Engine 1');

    await pressControl('Undo');

    expect(getUnitCard('Engine 1')).toHaveAccessibleName('Engine 1, On scene, 2 people');
  });

  it('adds a second unit to a task after confirmation', async () => {
    await renderDashboard(withUnit(working, 'Ladder 1'));
    await pressControl(/^Fire attack, high risk/);
    await pressUnitCard('Ladder 1');

    await pressControl('Add second unit');

    expect(
      screen.getByLabelText('Fire attack, high risk, held by Engine 1, Ladder 1'),
    ).toBeOnTheScreen();
  });
});

describe('adding units', () => {
  const ortiz = buildMember({ name: 'Ana Ortiz' });
  const units = ['Engine 1', 'Ladder 1'].map<Unit>((callSign, index) => ({
    id: v4(),
    callSign,
    type: 'engine',
    capacity: 4,
    defaultCrewMemberIds: index === 0 ? [ortiz.id] : [],
    isRetired: false,
  }));

  it('brings each chosen unit with its default crew', async () => {
    const app = await renderDashboard(empty, { settings: { units, members: [ADMIN, ortiz] } });

    await pressControl('Add unit or person');
    await pressControl('Ladder 1', 'checkbox');
    await pressControl('Engine 1', 'checkbox');
    await pressControl('En route', 'radio');
    await pressControl('Add 2 units');

    expect(app.listWrittenText()).toEqual(['Ladder 1 en route; Engine 1 en route with 1']);
  });

  it('says where units come from when the department has none', async () => {
    await renderDashboard(empty);

    await pressControl('Add unit or person');

    expect(screen.getByText(/An admin adds them in Settings/)).toBeOnTheScreen();
  });
});

describe('a unit timer', () => {
  it('marks the card and logs one alarm at 20 minutes', async () => {
    const app = await renderDashboard(working, { now: getTimestamp(20.45) });
    expect(getUnitCard('Engine 1')).toHaveAccessibleName(/timer warning$/);

    await advanceApp(10_000);

    expect(getUnitCard('Engine 1')).toHaveAccessibleName(/timer alarm$/);
    expect(app.server.database.entries.filter(({ kind }) => kind === 'timerAlarm')).toMatchObject([
      { at: getTimestamp(20.5) },
    ]);
  });

  it('restarts and shows the second cycle after Fresh air', async () => {
    await renderDashboard(working, { now: getTimestamp(22) });

    await pressUnitCard('Engine 1');
    await pressControl('Fresh air');

    expect(getUnitCard('Engine 1')).toHaveTextContent(/00:00.*Cycle 2/);
  });

  it('shows a crew as ready after its rest', async () => {
    const app = await renderDashboard(working);
    await pressUnitCard('Engine 1');
    await pressControl('Rehab', 'radio');
    expect(getUnitCard('Engine 1')).toHaveTextContent(/Rehab/);

    await app.restart({ now: getTimestamp(21.1) });

    expect(getUnitCard('Engine 1')).toHaveTextContent(/Rested · ready/);
  });
});

describe('releasing a unit', () => {
  it('takes it off the board', async () => {
    await renderDashboard(working);

    await pressUnitCard('Engine 1');
    await pressControl('Release');

    expect(screen.getByText('No units yet')).toBeOnTheScreen();
  });

  it('is disabled during its Mayday', async () => {
    await renderDashboard(
      runCommand(working, declareMayday, { crewId: getUnit(working, 'Engine 1').id }),
    );

    await pressControl(/^Engine 1, MAYDAY/);

    expect(screen.getByRole('button', { name: 'Release' })).toBeDisabled();
  });
});

it('lists the tasks and the time on scene of each unit once the incident is closed', async () => {
  const closed = runCommand(working, closeIncident, undefined, { at: getTimestamp(48) });

  await renderDashboard(closed, { now: getTimestamp(60) });

  expect(screen.getByText('14:00–14:48')).toBeOnTheScreen();
  expect(screen.getByText('Fire attack')).toBeOnTheScreen();
});

it('offers no task to assign once the incident is closed', async () => {
  await renderDashboard(runCommand(working, closeIncident, undefined));

  expect(screen.queryByLabelText(/^Fire attack/)).not.toBeOnTheScreen();
});
