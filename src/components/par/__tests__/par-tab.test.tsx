import { getTimestamp, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { buildHouseFire, withAccounted, withMissing, withPar } from '@dev/testing/builders/safety';
import { buildIncidentWithTasks } from '@dev/testing/builders/units';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { closeIncident } from '@/domain/closing/close-incident';

const route = `/incidents/${INCIDENT_ID}?tab=par`;
const openPar = withPar(buildHouseFire(), getTimestamp(1));

describe('the PAR tab', () => {
  it('says what to do with nobody on scene', async () => {
    await renderApp({ route, incidents: [buildIncidentWithTasks()] });
    expect(screen.getByText('No crews on scene')).toBeOnTheScreen();
  });

  it('counts down to the next PAR in the header', async () => {
    await renderApp({
      route,
      incidents: [buildHouseFire({ parIntervalMin: 12 })],
      now: getTimestamp(4.5),
    });
    expect(screen.getByText('07:30')).toBeOnTheScreen();
  });

  it('accounts for a crew with one tap, offline, and offers Undo', async () => {
    const app = await renderApp({ route, layout: 'phone', incidents: [openPar] });
    await app.setConnected(false);

    await pressControl('Engine 1 accounted');
    expect(screen.getByText('PAR · 1 of 3 crews')).toBeOnTheScreen();

    await pressControl('Undo');
    expect(screen.getByText('PAR · 0 of 3 crews')).toBeOnTheScreen();
  });

  it('prompts for the crews that are pending after 3 minutes', async () => {
    await renderApp({
      route,
      incidents: [withAccounted(openPar, ['Engine 1'])],
      now: getTimestamp(3.95),
    });
    expect(screen.queryByText('No PAR answer after 3 minutes')).not.toBeOnTheScreen();

    await advanceApp(3000);

    expect(screen.getByLabelText('No PAR answer after 3 minutes')).toHaveTextContent(
      /Ladder 1, Engine 4$/,
    );
  });

  it("takes a supervisor's answer for a division", async () => {
    await renderApp({ route, incidents: [openPar] });

    await pressControl('By division');
    await pressControl('Floor 2 accounted');

    expect(screen.getByRole('button', { name: /^Ladder 1, 2 of 2/ })).toBeOnTheScreen();
  });

  it('shows the answers of every PAR after closing', async () => {
    const closed = runCommand(withAccounted(openPar, ['Engine 1']), closeIncident, undefined);
    await renderApp({ route, incidents: [closed] });

    await pressControl(/1 of 3 crews answered/);

    expect(screen.getByText('Accounted · 3 of 3')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start PAR' })).not.toBeOnTheScreen();
  });
});

describe('Missing', () => {
  it('takes who, and derives the count', async () => {
    await renderApp({ route, incidents: [openPar] });

    await pressControl('Engine 1 missing');
    await pressControl('FF Kim', 'checkbox');
    await pressControl('Close');

    expect(
      screen.getByRole('button', { name: 'MISSING, Engine 1 · Floor 1 · 2 of 3 · FF Kim' }),
    ).toBeOnTheScreen();
  });

  it('keeps a reported count that is lower than the names explain', async () => {
    await renderApp({ route, incidents: [openPar] });

    await pressControl('Engine 1 missing');
    await pressControl('1 of 3', 'radio');
    await pressControl('FF Kim', 'checkbox');

    expect(screen.getByRole('radio', { name: '1 of 3', checked: true })).toBeOnTheScreen();
  });

  it('becomes a Mayday for the same crew and person', async () => {
    await renderApp({ route, incidents: [openPar] });

    await pressControl('Engine 1 missing');
    await pressControl('FF Kim', 'checkbox');
    await pressControl('Declare Mayday');

    expect(screen.getByRole('heading', { name: 'FF Kim, Engine 1' })).toBeOnTheScreen();
  });

  it('ends with Found, from the red bar', async () => {
    await renderApp({ route, layout: 'phone', incidents: [withMissing(openPar, 'Engine 1')] });

    await pressControl(/^MISSING, Engine 1/);
    await pressControl('Found');

    expect(screen.queryByRole('button', { name: /^MISSING/ })).not.toBeOnTheScreen();
  });
});
