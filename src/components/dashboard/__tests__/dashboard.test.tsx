import { getTimestamp, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, withUnit } from '@dev/testing/builders/units';
import { pressUnitCard, renderDashboard } from '@dev/testing/dashboard';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { v4 } from 'uuid';

import { closeIncident } from '@/domain/closing/close-incident';

const inside = withUnit(buildIncidentWithTasks(), 'Engine 1', {
  crew: ['Ana Ortiz', 'Sam Bell'],
  task: 'Fire attack',
  division: 'Floor 1',
});
const incident = withUnit(inside, 'Engine 4', { crew: ['Lee Shaw'], task: 'RIT' });
const closed = runCommand(incident, closeIncident, undefined, { at: getTimestamp(48) });

describe('header', () => {
  it('shows the time since the start and the IC', async () => {
    await renderDashboard(incident, { now: getTimestamp(6.5) });

    expect(screen.getByLabelText('Incident clock 06:30')).toBeOnTheScreen();
    expect(screen.getByText('BC Morgan')).toBeOnTheScreen();
  });

  it('stops the clock at the close', async () => {
    await renderDashboard(closed, { now: getTimestamp(300) });

    expect(screen.getByLabelText('Incident clock 48:00')).toBeOnTheScreen();
  });

  it('goes back to the incident list from a deep link', async () => {
    const app = await renderDashboard(incident);

    await pressControl('Back');

    expect(app.getPathname()).toBe('/');
  });

  it('offers the theme one tap into the menu', async () => {
    await renderDashboard(incident);

    await pressControl('Incident menu');
    await pressControl('Dark', 'radio');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe.each(['tablet', 'phone'] as const)('on a %s', (layout) => {
  it.each([
    'tasks',
    'map',
    'par',
    'divisions',
    'benchmarks',
    'victims',
    'checklists',
    'photos',
    'log',
  ])(
    'the %s tab shows who is in the hazard zone, where, for how long, and the RIT',
    async (tab) => {
      await renderDashboard(incident, { layout, tab, now: getTimestamp(12.51) });

      const card = screen.getByLabelText(
        'Engine 1, Fire attack, hazard zone, Floor 1, 2 people, timer warning',
      );
      expect(card).toHaveTextContent(/12:3\d/);
      expect(screen.getByLabelText('2 in hazard zone')).toBeOnTheScreen();
      expect(screen.getByLabelText('3 on scene')).toBeOnTheScreen();
      expect(screen.getByLabelText(/^RIT (Engine 4|E4)$/)).toBeOnTheScreen();
    },
  );
});

describe('RIT warning', () => {
  it('leads from any tab to assigning one', async () => {
    const app = await renderDashboard(withUnit(inside, 'Engine 4'), { tab: 'log' });

    await pressControl('No RIT standing by');
    await pressUnitCard('Engine 4');

    expect(app.listWrittenText()).toEqual(['Engine 4 assigned RIT']);
    expect(screen.queryByText('No RIT')).not.toBeOnTheScreen();
  });

  it('returns when the RIT is deployed', async () => {
    await renderDashboard(incident);

    await pressUnitCard('Engine 4');
    await pressControl('Deploy RIT');

    expect(screen.getByText('No RIT')).toBeOnTheScreen();
  });
});

describe('tabs', () => {
  it('change on a swipe', async () => {
    const app = await renderDashboard(incident, { tab: 'par' });

    await advanceApp(0, () => app.adapters.pager.swipe(1));

    expect(screen.getByRole('tab', { name: 'Divisions' })).toBeSelected();
  });

  it('do not change on a swipe over the map', async () => {
    const app = await renderDashboard(incident, { tab: 'map' });

    await advanceApp(0, () => app.adapters.pager.swipe(1));

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('fall back to Tasks for an unknown name', async () => {
    await renderDashboard(incident, { tab: 'nonsense' });

    expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
  });

  it('are four and More on a phone', async () => {
    await renderDashboard(incident, { layout: 'phone' });
    expect(screen.getAllByRole('tab')).toHaveLength(5);

    await pressControl('More', 'tab');
    await pressControl('Divisions');

    expect(screen.getByRole('button', { name: 'Edit Floor 1' })).toBeOnTheScreen();
  });
});

describe('the screen', () => {
  it('stays awake until the dashboard is left', async () => {
    const app = await renderDashboard(incident);
    expect(app.adapters.keepAwake.isActive()).toBe(true);

    await pressControl('Back');

    expect(app.adapters.keepAwake.isActive()).toBe(false);
  });

  it('may sleep on a closed incident', async () => {
    const app = await renderDashboard(closed, { now: getTimestamp(60) });

    expect(app.adapters.keepAwake.isActive()).toBe(false);
  });

  it.each([
    ['tablet', 'landscape'],
    ['phone', 'portrait'],
  ] as const)('of a %s is locked to %s', async (layout, expected) => {
    const app = await renderDashboard(incident, { layout });

    expect(app.adapters.orientation.getLock()).toBe(expected);
  });
});

it('says that an unknown incident is gone', async () => {
  await renderApp({ route: `/incidents/${v4()}` });

  expect(await screen.findByText('This incident is gone')).toBeOnTheScreen();
});
