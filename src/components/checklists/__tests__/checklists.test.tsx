import { getTimestamp, INCIDENT_ID } from '@dev/testing/builders/incident';
import { withChecklist } from '@dev/testing/builders/safety';
import { buildIncidentWithTasks } from '@dev/testing/builders/units';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const route = `/incidents/${INCIDENT_ID}`;
const checklist = { name: '10-minute check', trigger: { kind: 'elapsed', value: '10' } } as const;
const incident = withChecklist(buildIncidentWithTasks(), checklist);
const simulation = withChecklist(
  buildIncidentWithTasks({ isSimulation: true, source: 'simulation' }),
  checklist,
);

describe('checklists', () => {
  it('pop at their trigger with a tone and a notification', async () => {
    const { adapters } = await renderApp({ route, incidents: [incident], now: getTimestamp(9.95) });

    await advanceApp(4000);

    expect(screen.getByText('Checklist: 10-minute check')).toBeOnTheScreen();
    expect(adapters.sound.playedTones).toEqual(['notice']);
    expect([...adapters.notifications.displayed.values()]).toMatchObject([
      { title: 'Checklist: 10-minute check' },
    ]);
  });

  it('are offered only on the Tasks tab of a phone', async () => {
    await renderApp({ route, layout: 'phone', incidents: [incident], now: getTimestamp(11) });
    await advanceApp(1000);
    expect(screen.getByRole('button', { name: 'Open 10-minute check' })).toBeOnTheScreen();

    await pressControl('PAR', 'tab');

    expect(screen.queryByRole('button', { name: 'Open 10-minute check' })).not.toBeOnTheScreen();
  });

  it('are offered at a real incident on a short phone', async () => {
    await renderApp({ route, layout: 'shortPhone', incidents: [incident], now: getTimestamp(11) });
    await advanceApp(1000);

    expect(screen.getByRole('button', { name: 'Open 10-minute check' })).toBeOnTheScreen();
  });

  it('only badge the More tab in a simulation on a short phone', async () => {
    await renderApp({
      route,
      layout: 'shortPhone',
      incidents: [simulation],
      now: getTimestamp(11),
    });
    await advanceApp(1000);

    expect(screen.getByRole('tab', { name: /^More/ })).toHaveTextContent(/1/);
    expect(screen.queryByRole('button', { name: 'Open 10-minute check' })).not.toBeOnTheScreen();
  });

  it('stay open from the prompt while items are checked', async () => {
    await renderApp({ route, incidents: [incident], now: getTimestamp(11) });
    await advanceApp(1000);

    await pressControl('Open 10-minute check');
    await pressControl('Check the attic', 'checkbox');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('stay due on their tab after Later', async () => {
    await renderApp({ route, incidents: [incident], now: getTimestamp(11) });
    await advanceApp(1000);

    await pressControl('Later');
    expect(screen.queryByText('Checklist: 10-minute check')).not.toBeOnTheScreen();

    await pressControl('Checklists', 'tab');
    expect(screen.getByText('Due · 0 of 2')).toBeOnTheScreen();
  });

  it('show the time at which each item was checked', async () => {
    await renderApp({
      route: `${route}?tab=checklists`,
      incidents: [incident],
      now: getTimestamp(4.5),
    });

    await pressControl('Check the attic', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Check the attic' })).toHaveTextContent(/14:04:30/);
  });
});
