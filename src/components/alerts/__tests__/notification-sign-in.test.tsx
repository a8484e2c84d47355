import { FAKE_PASSWORD } from '@dev/fake-server/routes/auth';
import { ADMIN } from '@dev/testing/builders/department';
import { buildIncident, INCIDENT_ID } from '@dev/testing/builders/incident';
import { advanceApp, renderApp } from '@dev/testing/render-app';

it('opens the incident of a notification that was tapped before sign-in', async () => {
  const app = await renderApp({ member: null, incidents: [buildIncident()] });
  app.adapters.notifications.press({ incidentId: INCIDENT_ID });

  const credentials = { email: ADMIN.email ?? '', password: FAKE_PASSWORD };
  await advanceApp(100, () => app.runtime.sessionStore.getState().signIn(credentials));

  expect(app.getPathname()).toBe(`/incidents/${INCIDENT_ID}`);
});
