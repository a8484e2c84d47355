import { FakeApiError } from '@dev/fake-server/route';
import { buildIncident, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { closeIncident } from '@/domain/closing/close-incident';
import { addNote } from '@/domain/notes/notes';

const ROUTE = `/incidents/${INCIDENT_ID}`;

function renderClosedIncident(): Promise<RenderedApp> {
  return renderApp({
    route: ROUTE,
    incidents: [runCommand(buildIncident(), closeIncident, undefined)],
  });
}

async function openExportOfflineWithQueuedNote(): Promise<RenderedApp> {
  const app = await renderApp({ route: ROUTE, incidents: [buildIncident()] });
  await app.setConnected(false);
  const writer = app.runtime.sessionStore.getState().departmentServices?.writer;
  await advanceApp(0, () => writer?.runCommand(INCIDENT_ID, addNote, { text: 'Gas is off' }));
  await pressControl('Incident menu');
  await pressControl('Export');
  return app;
}

describe('export sheet', () => {
  it.each([
    ['Incident report', 'incident.pdf'],
    ['ICS 214', 'incident.ics214'],
    ['Excel workbook', 'incident.xlsx'],
    ['CSV file', 'incident.csv'],
  ])("hands %s to the share sheet under the server's file name", async (title, fileName) => {
    const { adapters } = await renderClosedIncident();

    await pressControl('Export');
    await pressControl(new RegExp(title));

    expect(adapters.sharing.sharedFiles).toMatchObject([{ fileName, mimeType: 'text/plain' }]);
  });

  it('shows a failure and lets the same format be tried again', async () => {
    const { adapters, server } = await renderClosedIncident();
    server.injectFault('GET', '/export/{incidentId}', new FakeApiError(500, 'internal'));
    await pressControl('Export');

    await pressControl(/CSV file/);
    expect(screen.getByText('The file could not be made')).toBeOnTheScreen();
    await pressControl(/CSV file/);

    expect(adapters.sharing.sharedFiles).toHaveLength(1);
  });

  it('is disabled offline, and says why', async () => {
    await openExportOfflineWithQueuedNote();

    expect(screen.getByText('Exporting needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /CSV file/ })).toBeDisabled();
  });

  it('warns of entries that have not uploaded', async () => {
    await openExportOfflineWithQueuedNote();

    expect(screen.getByText('1 entry has not uploaded yet')).toBeOnTheScreen();
  });

  it('keeps the session and the queue when it is opened offline', async () => {
    const app = await openExportOfflineWithQueuedNote();

    await app.setConnected(true);
    await pressControl(/CSV file/);

    expect(new TextDecoder().decode(app.adapters.sharing.sharedFiles[0]?.bytes)).toContain(
      'Gas is off',
    );
  });
});
