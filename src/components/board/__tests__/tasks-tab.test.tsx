import { ADMIN, buildMember } from '@dev/testing/builders/department';
import { getTimestamp } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, withUnit } from '@dev/testing/builders/units';
import { getUnitCard, pressUnitCard, renderDashboard } from '@dev/testing/dashboard';
import { pressControl } from '@dev/testing/interactions';
import { screen } from '@testing-library/react-native';
import { v4 } from 'uuid';

import type { Unit } from '@/api/generated/types.gen';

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

it('leaves the tasks off an empty board on a phone', async () => {
  await renderDashboard(empty, { layout: 'phone' });

  expect(screen.queryByLabelText(/^Fire attack/)).not.toBeOnTheScreen();
});

it('tells apart task holders that have the same initials', async () => {
  const withBrush = withUnit(empty, 'Brush 1', { task: 'Water supply' });
  await renderDashboard(withUnit(withBrush, 'Battalion 1'));

  expect(screen.getByLabelText(/^Water supply/)).toHaveTextContent(/Br1$/);
});
