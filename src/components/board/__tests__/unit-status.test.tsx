import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, getUnit, withUnit } from '@dev/testing/builders/units';
import { getUnitCard, pressUnitCard, renderDashboard } from '@dev/testing/dashboard';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { closeIncident } from '@/domain/closing/close-incident';
import { declareMayday } from '@/domain/mayday/mayday-commands';

const empty = buildIncidentWithTasks({ parIntervalMin: 120 });
const working = withUnit(empty, 'Engine 1', {
  crew: ['Ana Ortiz', 'Sam Bell'],
  task: 'Fire attack',
  at: getTimestamp(0.5),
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
