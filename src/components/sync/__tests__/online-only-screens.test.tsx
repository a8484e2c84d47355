import { buildIncident, INCIDENT_ID } from '@dev/testing/builders/incident';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';
import { listStoredNotes } from '@dev/testing/sync-scenario';
import { router } from 'expo-router';

async function goOfflineWithQueuedNote(): Promise<RenderedApp> {
  const app = await renderApp({
    route: `/incidents/${INCIDENT_ID}?tab=log`,
    layout: 'phone',
    incidents: [buildIncident()],
  });
  await app.setConnected(false);
  await pressControl('Add note');
  await enterText('Note', 'Queued');
  await pressControl('Add to log');
  return app;
}

async function expectSessionAndQueueRetained(app: RenderedApp): Promise<void> {
  await advanceApp(2000);
  await app.setConnected(true);
  expect(app.runtime.sessionStore.getState().status).toBe('signedIn');
  expect(listStoredNotes(app.server)).toEqual(['Queued']);
}

describe('offline, the session and the queue survive', () => {
  it.each(['/training', '/shared'] as const)('opening %s', async (route) => {
    const app = await goOfflineWithQueuedNote();

    await advanceApp(200, () => router.navigate(route));

    expect(app.getPathname()).toBe(route);
    await expectSessionAndQueueRetained(app);
  });

  it.each([
    ['Export', 'button'],
    ['EOC requests', 'button'],
    ['Share', 'switch'],
  ] as const)('opening %s', async (name, role) => {
    const app = await goOfflineWithQueuedNote();

    await pressControl('Incident menu');
    await pressControl(name, role);

    await expectSessionAndQueueRetained(app);
  });
});
