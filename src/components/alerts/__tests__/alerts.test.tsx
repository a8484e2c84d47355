import { FIREFIGHTER } from '@dev/testing/builders/department';
import { getTimestamp, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { buildHouseFire, getTime, withMayday } from '@dev/testing/builders/safety';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';
import { createTestAdapters } from '@dev/testing/test-adapters';
import { screen } from '@testing-library/react-native';

import { closeIncident } from '@/domain/closing/close-incident';

const route = `/incidents/${INCIDENT_ID}`;
const fire = buildHouseFire();
const SECONDS_BEFORE_PAR = getTimestamp(14.95);

function listScheduledTitles({ adapters }: RenderedApp): string[] {
  return [...adapters.notifications.scheduled.values()].map(({ title }) => title);
}

function listStoredKinds({ server }: RenderedApp): string[] {
  return server.database.entries.map(({ kind }) => kind);
}

describe('background alerts', () => {
  it("are scheduled for the PAR and each working crew's timer", async () => {
    const app = await renderApp({ route, incidents: [fire] });

    expect([...app.adapters.notifications.scheduled.values()]).toContainEqual(
      expect.objectContaining({
        title: 'PAR is due',
        body: '418 Alder Street',
        deviceTime: getTime(15),
      }),
    );
    expect(listScheduledTitles(app)).toContain('Engine 1: timer alarm');
  });

  it('are scheduled for an incident that its IC started on another device', async () => {
    const app = await renderApp();

    await advanceApp(1000, () => app.server.addIncident(fire));

    expect(listScheduledTitles(app)).toContain('PAR is due');
  });

  it('are canceled when another device closes the incident', async () => {
    const app = await renderApp({ route, incidents: [fire] });

    await advanceApp(0, () => app.server.addIncident(runCommand(fire, closeIncident, undefined)));

    expect(listScheduledTitles(app)).toEqual([]);
  });

  it('are canceled at sign-out, along with the Mayday tone', async () => {
    const app = await renderApp({ route, incidents: [withMayday(fire, 'Engine 1')] });

    await advanceApp(2000, app.runtime.sessionStore.getState().signOut);

    expect(listScheduledTitles(app)).toEqual([]);
    expect(app.adapters.notifications.displayed.size).toBe(0);
    expect(app.adapters.sound.loopingTone).toBeNull();
  });

  it('are not scheduled for an incident that this device has no part in', async () => {
    expect(
      listScheduledTitles(await renderApp({ member: FIREFIGHTER, incidents: [fire] })),
    ).toEqual([]);
  });

  it('are not scheduled for a simulation', async () => {
    const simulation = buildHouseFire({ isSimulation: true, source: 'simulation' });
    expect(listScheduledTitles(await renderApp({ route, incidents: [simulation] }))).toEqual([]);
  });
});

describe('without the exact-alarm permission', () => {
  function renderWithoutPermission(): Promise<RenderedApp> {
    const adapters = createTestAdapters();
    adapters.notifications.permission = 'inexact';
    return renderApp({ route, adapters, incidents: [fire], now: SECONDS_BEFORE_PAR });
  }

  it('the PAR still starts and sounds on time in the foreground', async () => {
    const app = await renderWithoutPermission();

    await advanceApp(3000);

    expect(screen.getByText('PAR is running')).toBeOnTheScreen();
    expect(app.adapters.sound.playedTones).toEqual(['alarm']);
  });

  it('the IC is told, and Allow opens the system settings', async () => {
    const app = await renderWithoutPermission();
    expect(screen.getByText('Background alerts are off')).toBeOnTheScreen();

    await pressControl('Allow');

    expect(app.adapters.notifications.settingsOpenCount).toBe(1);
  });

  it('the warning goes when the app returns with the permission', async () => {
    const { adapters } = await renderWithoutPermission();

    adapters.notifications.permission = 'granted';
    await advanceApp(0, () => adapters.appState.setForeground(true));

    expect(screen.queryByText('Background alerts are off')).not.toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  it("opens the incident's tab from a cold start, and Back reaches the list", async () => {
    const adapters = createTestAdapters();
    adapters.notifications.press({ incidentId: INCIDENT_ID, tab: 'par' });

    const app = await renderApp({ adapters, incidents: [fire] });
    expect(screen.getByRole('tab', { name: 'PAR', selected: true })).toBeOnTheScreen();

    await pressControl('Back');
    expect(app.getPathname()).toBe('/');
  });

  it('changes the tab of the open dashboard without stacking another', async () => {
    const app = await renderApp({ route, incidents: [fire] });

    await advanceApp(0, () =>
      app.adapters.notifications.press({ incidentId: INCIDENT_ID, tab: 'par' }),
    );
    expect(screen.getByRole('tab', { name: 'PAR', selected: true })).toBeOnTheScreen();

    await pressControl('Back');
    expect(app.getPathname()).toBe('/');
  });
});

describe('automatic entries', () => {
  it("are written offline by the IC's device, on any screen", async () => {
    const app = await renderApp({ incidents: [fire], now: SECONDS_BEFORE_PAR });
    await app.setConnected(false);

    await advanceApp(4000);
    await pressControl(/418 Alder Street/);

    expect(screen.getByText('PAR is running')).toBeOnTheScreen();
  });

  it('are not written by a watching device while it is offline', async () => {
    const app = await renderApp({
      route,
      member: FIREFIGHTER,
      incidents: [fire],
      now: SECONDS_BEFORE_PAR,
    });
    await app.setConnected(false);

    await advanceApp(4000);

    expect(screen.queryByText('PAR is running')).not.toBeOnTheScreen();
  });

  it('are written by a watching device that is in sync', async () => {
    const app = await renderApp({
      route,
      member: FIREFIGHTER,
      incidents: [fire],
      now: SECONDS_BEFORE_PAR,
    });

    await advanceApp(4000);

    expect(listStoredKinds(app).filter((kind) => kind === 'parStarted')).toHaveLength(1);
  });
});

describe('a Mayday from another device', () => {
  it('sounds and shows on a device that has left the dashboard', async () => {
    const app = await renderApp({ route, member: FIREFIGHTER, incidents: [fire] });
    await pressControl('Back');

    await advanceApp(0, () => app.server.addIncident(withMayday(fire, 'Engine 1')));

    expect(screen.getByText('MAYDAY Engine 1')).toBeOnTheScreen();
    expect(app.adapters.sound.loopingTone).toBe('emergency');
  });

  it('becomes an emergency notification in the background', async () => {
    const { adapters, server } = await renderApp({ route, incidents: [fire] });
    await advanceApp(0, () => adapters.appState.setForeground(false));

    await advanceApp(0, () => server.addIncident(withMayday(fire, 'Engine 1')));

    expect([...adapters.notifications.displayed.values()]).toMatchObject([
      { title: 'MAYDAY Engine 1', channel: 'emergency' },
    ]);
  });
});
