import { buildIncident, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';

import { closeIncident } from '@/domain/closing/close-incident';

/** One more than the fake server's page size. */
const CLOSED_INCIDENT_COUNT = 51;

/** Jest lays nothing out, so the list is always at its end, as a hidden list is on a device. */
async function renderIncidentOverList(): Promise<RenderedApp> {
  const closedIncidents = Array.from({ length: CLOSED_INCIDENT_COUNT }, (_, index) => {
    const id = `55555555-5555-4555-8555-${String(index).padStart(12, '0')}`;
    return runCommand(buildIncident({}, id), closeIncident, undefined);
  });
  const app = await renderApp({
    route: `/incidents/${INCIDENT_ID}`,
    incidents: [buildIncident(), ...closedIncidents],
  });
  await advanceApp(1000);
  return app;
}

function countLaterPageRequests({ server }: RenderedApp): number {
  return server.listRequests('GET', '/incidents').filter(({ query }) => query.cursor).length;
}

it('requests no older incidents while another screen covers the list', async () => {
  const app = await renderIncidentOverList();

  expect(countLaterPageRequests(app)).toBe(0);
});

it('requests older incidents at the end of the visible list', async () => {
  const app = await renderIncidentOverList();

  await pressControl('Back');

  expect(countLaterPageRequests(app)).toBe(1);
});
