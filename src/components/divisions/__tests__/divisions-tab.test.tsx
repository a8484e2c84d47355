import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';
import { pressUnitCard, renderDashboard } from '@dev/testing/dashboard';
import { layOutDropTargets, startDrag } from '@dev/testing/drag';
import { enterText, pressControl } from '@dev/testing/interactions';
import { screen } from '@testing-library/react-native';

const incident = withUnit(
  withUnit(buildIncidentWithTasks(), 'Engine 1', { crew: ['Ana Ortiz'], division: 'Floor 1' }),
  'Ladder 1',
);
const tab = 'divisions';

it('creates a suggested division with one tap', async () => {
  const app = await renderDashboard(incident, { tab });

  await pressControl('Roof');

  expect(app.listWrittenText()).toEqual(['Roof established']);
});

it('does not suggest a division that already exists', async () => {
  await renderDashboard(incident, { tab });

  expect(screen.queryByRole('button', { name: 'Floor 1', disabled: true })).not.toBeOnTheScreen();
});

it('keeps a suggestion in position, disabled, once it is tapped', async () => {
  await renderDashboard(incident, { tab });

  await pressControl('Roof');

  expect(screen.getByRole('button', { name: 'Roof', disabled: true })).toBeOnTheScreen();
});

it('creates a group by name', async () => {
  await renderDashboard(incident, { tab });

  await pressControl('New');
  await enterText('Name', 'Vent group');
  await pressControl('Create');

  expect(screen.getByRole('button', { name: 'Edit Vent group' })).toBeOnTheScreen();
});

it('refuses a name that a division already has', async () => {
  await renderDashboard(incident, { tab });

  await pressControl('New');
  await enterText('Name', 'floor 1');
  await pressControl('Create');

  expect(
    screen.getByText('This incident already has a division with that name.'),
  ).toBeOnTheScreen();
});

it('sets a supervisor from the people on scene', async () => {
  const app = await renderDashboard(incident, { tab });

  await pressControl('Edit Floor 1');
  await pressControl(/Ana Ortiz/);

  expect(app.listWrittenText()).toEqual(['FF Ortiz supervises Floor 1']);
});

it('takes a unit out of its division', async () => {
  const app = await renderDashboard(incident, { tab });

  await pressControl('Move Engine 1');
  await pressControl('Unassign Engine 1');

  expect(app.listWrittenText()).toEqual(['Engine 1 left Floor 1']);
});

const MOVE_METHODS: Record<string, () => Promise<void>> = {
  async drag() {
    layOutDropTargets([getUnit(incident, 'Engine 1').division?.id ?? '']);
    const drag = await startDrag('Ladder 1');
    await drag.moveTo(50);
    await drag.release();
  },
  async 'two taps'() {
    await pressControl('Move Ladder 1');
    await pressControl('Move to Floor 1');
  },
  async 'the unit sheet'() {
    await pressUnitCard('Ladder 1');
    await pressControl('Floor 1', 'radio');
  },
};

it.each(Object.entries(MOVE_METHODS))(
  'moves a unit with exactly one entry by %s',
  async (_method, moveUnit) => {
    const app = await renderDashboard(incident, { tab });

    await moveUnit();

    expect(app.listWrittenText()).toEqual(['Ladder 1 moved to Floor 1']);
  },
);

it.each(['tasks', 'divisions'])(
  'hints at more than seven units in a division on the %s tab',
  async (tabId) => {
    const callSigns = Array.from({ length: 7 }, (_, index) => `Engine ${index + 2}`);
    const crowded = callSigns.reduce(
      (state, callSign) => withUnit(state, callSign, { division: 'Floor 1' }),
      incident,
    );

    await renderDashboard(crowded, { tab: tabId });

    expect(screen.getByText(/^8 units/)).toBeOnTheScreen();
  },
);
