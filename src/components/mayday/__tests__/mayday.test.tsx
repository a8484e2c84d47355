import { getTimestamp, INCIDENT_ID, mergeStates, runCommand } from '@dev/testing/builders/incident';
import {
  buildHouseFire,
  withChecklist,
  withDueEntries,
  withMayday,
} from '@dev/testing/builders/safety';
import { withTask } from '@dev/testing/builders/units';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { closeIncident } from '@/domain/closing/close-incident';

const route = `/incidents/${INCIDENT_ID}`;
const fire = buildHouseFire();
const mayday = withMayday(fire, 'Engine 1', getTimestamp(1));

describe('the Mayday button', () => {
  it.each(['tablet', 'phone'] as const)(
    'logs with one tap and names the unit with a second, on a %s',
    async (layout) => {
      const { server } = await renderApp({ route, layout, incidents: [fire] });

      await pressControl('Declare a Mayday');
      expect(server.database.entries.at(-1)?.kind).toBe('maydayDeclared');

      await pressControl('Mayday from Engine 1');
      expect(screen.getByText('Fire attack · FF Ortiz, FF Bell, FF Kim')).toBeOnTheScreen();
    },
  );

  it('works after a start with no server, before "Work offline"', async () => {
    const app = await renderApp({ route, incidents: [fire] });
    await app.setConnected(false);
    await app.restart();

    await pressControl('Declare a Mayday');

    expect(screen.getByRole('button', { name: 'MAYDAY, Unit not identified' })).toBeOnTheScreen();
  });
});

describe('an open Mayday', () => {
  it('says that Bugle does not transmit it', async () => {
    await renderApp({ route, incidents: [mayday] });
    expect(screen.getByText(/not transmitted/)).toBeOnTheScreen();
  });

  it('stays on screen when its sound is silenced', async () => {
    const { adapters } = await renderApp({ route, incidents: [mayday] });

    await pressControl('Silence');

    expect(adapters.sound.loopingTone).toBeNull();
    expect(screen.getByRole('button', { name: /^MAYDAY, Engine 1/ })).toBeOnTheScreen();
  });

  it('survives a restart offline, with its clock', async () => {
    const app = await renderApp({ route, incidents: [fire] });
    await app.setConnected(false);
    await pressControl('Declare a Mayday');

    await app.restart({ now: getTimestamp(3.5) });

    expect(screen.getByRole('button', { name: /^MAYDAY, / })).toHaveTextContent(/02:30/);
  });

  it('leaves the board usable', async () => {
    await renderApp({ route, incidents: [mayday] });

    await pressControl(/^Utilities/);
    await pressControl(/^Ladder 1, /);

    expect(screen.getByRole('button', { name: /^Ladder 1, Utilities/ })).toBeOnTheScreen();
  });

  it('saves typed details when their sheet closes', async () => {
    await renderApp({ route, incidents: [mayday] });

    await pressControl('Who, what, where, air');
    await enterText('Type a location', 'Rear bedroom');
    await pressControl('Close');

    expect(
      screen.getByRole('button', { name: 'MAYDAY, Engine 1 · Rear bedroom · Fire attack' }),
    ).toBeOnTheScreen();
  });

  it('holds back routine prompts', async () => {
    const prompted = withDueEntries(
      withChecklist(fire, { name: 'Size-up', trigger: { kind: 'elapsed', value: '0' } }),
      1,
    );
    const { server } = await renderApp({ route, incidents: [prompted] });
    expect(screen.getByText('Checklist: Size-up')).toBeOnTheScreen();

    await advanceApp(0, () => server.addIncident(withMayday(prompted, 'Engine 1')));

    expect(screen.queryByText('Checklist: Size-up')).not.toBeOnTheScreen();
    expect(screen.queryByText('PAR is running')).not.toBeOnTheScreen();
  });

  it('stays in view when a device that had not seen it closes the incident', async () => {
    const closed = runCommand(fire, closeIncident, undefined, { at: getTimestamp(2) });
    await renderApp({ route, incidents: [mergeStates(mayday, closed)], now: getTimestamp(3) });

    expect(screen.getByText('Closed without resolving')).toBeOnTheScreen();
    expect(screen.getByText('Mayday: Engine 1')).toBeOnTheScreen();
  });

  it('lets a tap in its details sheet through while the keyboard is open', async () => {
    await renderApp({ route, incidents: [mayday] });
    await pressControl(/^Who, what/);

    const enclosingViews = screen
      .UNSAFE_getAllByType(ScrollView)
      .filter((view) => view.findAllByProps({ role: 'group' }).length > 0);

    expect(enclosingViews.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
      'handled',
      'handled',
    ]);
  });

  it('ends with an outcome, which the PAR tab keeps', async () => {
    const { adapters } = await renderApp({ route: `${route}?tab=par`, incidents: [mayday] });

    await pressControl('Resolve Mayday…');
    await pressControl('False alarm', 'radio');
    await pressControl('Resolve');

    expect(adapters.sound.loopingTone).toBeNull();
    expect(screen.getByText('False alarm')).toBeOnTheScreen();
  });
});

describe('a closed incident', () => {
  it('names a crew that was sent inside by a device that the closing one had not seen', async () => {
    const assigned = withTask(fire, 'Engine 4', 'Fire attack', getTimestamp(1));
    const closed = runCommand(fire, closeIncident, undefined, { at: getTimestamp(2) });

    await renderApp({ route, incidents: [mergeStates(assigned, closed)], now: getTimestamp(3) });

    expect(screen.getByText('In the hazard zone: Engine 4')).toBeOnTheScreen();
  });
});
