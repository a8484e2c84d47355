import { FakeApiError } from '@dev/fake-server/route';
import { FIREFIGHTER } from '@dev/testing/builders/department';
import { buildIncident, getTimestamp, INCIDENT_ID } from '@dev/testing/builders/incident';
import { pressControl } from '@dev/testing/interactions';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const SHARE_URL = '/incidents/{incidentId}/share';

function renderDashboard(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({
    route: `/incidents/${INCIDENT_ID}`,
    incidents: [buildIncident()],
    ...options,
  });
}

describe('share toggle', () => {
  it('starts sharing in one tap and shows the QR code', async () => {
    await renderDashboard();

    await pressControl('Share', 'switch');

    expect(await screen.findByLabelText('QR code of the link')).toBeOnTheScreen();
  });

  it('is in the menu on a phone', async () => {
    await renderDashboard({ layout: 'phone' });

    await pressControl('Incident menu');
    await pressControl('Share', 'switch');

    expect(await screen.findByLabelText('QR code of the link')).toBeOnTheScreen();
  });

  it('hands the link to the share sheet', async () => {
    const { adapters } = await renderDashboard({ incidents: [buildIncident({ isShared: true })] });
    await pressControl('Share', 'switch');
    await screen.findByLabelText('QR code of the link');

    await pressControl('Send link');

    expect(adapters.sharing.sharedTexts).toEqual([
      `Dashboard for 418 Alder Street: https://bugle.test/shared/${INCIDENT_ID}/report`,
    ]);
  });

  it('stops sharing only from the sheet', async () => {
    const { server } = await renderDashboard({ incidents: [buildIncident({ isShared: true })] });

    await pressControl('Share', 'switch');
    await screen.findByLabelText('QR code of the link');
    expect(server.listRequests('DELETE', SHARE_URL)).toEqual([]);
    await pressControl('Stop sharing');

    expect(await screen.findByRole('switch', { name: 'Share', checked: false })).toBeOnTheScreen();
  });

  it('keeps the link on screen when stopping fails', async () => {
    const { server } = await renderDashboard({ incidents: [buildIncident({ isShared: true })] });
    server.injectFault('DELETE', SHARE_URL, new FakeApiError(500, 'internal'));
    await pressControl('Share', 'switch');
    await screen.findByLabelText('QR code of the link');

    await pressControl('Stop sharing');

    expect(screen.getByText('Sharing is still on')).toBeOnTheScreen();
  });

  it('says that it needs a connection, and keeps the session', async () => {
    const app = await renderDashboard();
    await app.setConnected(false);

    await pressControl('Share', 'switch');

    expect(screen.getByText('Sharing needs a connection')).toBeOnTheScreen();
    expect(app.runtime.sessionStore.getState().status).toBe('signedIn');
  });

  it('tells a member who is not in command whom to ask', async () => {
    const { server } = await renderDashboard({ member: FIREFIGHTER });

    await pressControl('Share', 'switch');

    expect(
      screen.getByText('Only the IC or an officer can start or stop sharing.'),
    ).toBeOnTheScreen();
    expect(server.listRequests('POST', SHARE_URL)).toEqual([]);
  });

  it('is gone 24 hours after the close', async () => {
    const incident = buildIncident({ status: 'closed', closedAt: getTimestamp(0) });

    await renderDashboard({ incidents: [incident], now: getTimestamp(24 * 60) });

    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Share' })).not.toBeOnTheScreen();
  });
});
