import { getTimestamp, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, withTask, withUnit } from '@dev/testing/builders/units';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { closeIncident } from '@/domain/closing/close-incident';

const ARRIVED = withUnit(buildIncidentWithTasks(), 'Engine 1', { at: getTimestamp(4) });
const ACTIVE = withTask(ARRIVED, 'Engine 1', 'Fire attack', getTimestamp(5));
const CLOSED = runCommand(ACTIVE, closeIncident, undefined, { at: getTimestamp(40) });

function renderReplay(minute = 0, incident = CLOSED): Promise<RenderedApp> {
  const route = `/incidents/${INCIDENT_ID}/replay?time=${Date.parse(getTimestamp(minute))}`;
  return renderApp({ route, incidents: [incident], now: getTimestamp(60) });
}

describe('replay', () => {
  it('opens from a closed incident', async () => {
    const app = await renderApp({
      route: `/incidents/${INCIDENT_ID}`,
      incidents: [CLOSED],
      now: getTimestamp(60),
    });

    await pressControl('Replay');

    expect(app.getPathname()).toBe(`/incidents/${INCIDENT_ID}/replay`);
  });

  it('shows the board and its timers at the point that is touched', async () => {
    await renderReplay();
    fireEvent(screen.getByRole('slider', { name: 'Timeline' }), 'layout', {
      nativeEvent: { layout: { width: 400 } },
    });
    await advanceApp();

    await advanceApp(0, () =>
      fireGestureHandler(getByGestureTestId('timeline-pan'), [{ x: 260 }, { x: 260 }, { x: 260 }]),
    );

    expect(screen.getByLabelText(/^Engine 1, Fire attack.*timer alarm/)).toBeOnTheScreen();
  });

  it('steps from entry to entry', async () => {
    await renderReplay(4);

    await pressControl('Next entry');

    expect(screen.getByLabelText(/^Engine 1, Fire attack/)).toBeOnTheScreen();
  });

  it('says so when it rewinds to before the first entry of the filtered kind', async () => {
    await renderReplay(5);
    await pressControl('Log', 'tab');
    await pressControl('Tasks', 'radio');

    await pressControl('Previous entry');

    expect(screen.getByText('Nothing of this kind yet')).toBeOnTheScreen();
  });

  it('stands still until it is played', async () => {
    await renderReplay(10);

    await advanceApp(5000);

    expect(screen.getByText('10:00 of 39:59')).toBeOnTheScreen();
  });

  it('plays at ten times the real speed', async () => {
    await renderReplay(10);

    await pressControl('Play');
    await advanceApp(3000);

    expect(screen.getByText('10:30 of 39:59')).toBeOnTheScreen();
  });

  it('stops at the end', async () => {
    await renderReplay(39.9);

    await pressControl('Play');
    await advanceApp(2000);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('writes nothing while timers pass their limits', async () => {
    const { server } = await renderReplay(24.9);

    await pressControl('Play');
    await advanceApp(2000);

    expect(server.database.entries).toHaveLength(CLOSED.entries.length);
  });

  it('is refused while the incident is active', async () => {
    await renderReplay(0, ACTIVE);

    expect(screen.getByText('This incident is still running')).toBeOnTheScreen();
  });
});
