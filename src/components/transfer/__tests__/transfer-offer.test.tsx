import { OFFICER } from '@dev/testing/builders/department';
import {
  buildIncident,
  getTimestamp,
  INCIDENT_ID,
  runCommand,
} from '@dev/testing/builders/incident';
import { OFFERED, PENDING_OFFER, withTransfer } from '@dev/testing/builders/transfer';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { v4 } from 'uuid';

import { assumeCommand } from '@/domain/transfer/command-changes';

const DASHBOARD = `/incidents/${INCIDENT_ID}`;
const OFFER_TITLE = 'BC Morgan offers you command';

describe('the receiver', () => {
  async function renderReceiver(route = '/'): Promise<RenderedApp> {
    const app = await renderApp({ route, member: OFFICER, incidents: [OFFERED] });
    await advanceApp(200);
    return app;
  }

  it('is prompted with a briefing away from the dashboard', async () => {
    await renderReceiver();

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Floor 1: Engine 1')).toBeOnTheScreen();
  });

  describe('with another sheet open', () => {
    async function receiveOfferInMenu(): Promise<void> {
      const state = buildIncident();
      const { server } = await renderApp({ route: DASHBOARD, member: OFFICER, incidents: [state] });
      await pressControl('Incident menu');
      await advanceApp(200, () => server.addIncident(withTransfer(state, PENDING_OFFER)));
    }

    it('keeps that sheet', async () => {
      await receiveOfferInMenu();

      expect(screen.getByText('Incident menu')).toBeOnTheScreen();
    });

    it.each(['Close', 'Review'])('sees the offer after pressing %s', async (name) => {
      await receiveOfferInMenu();

      await pressControl(name);

      expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
    });
  });

  it('is prompted only after the camera has closed', async () => {
    const { adapters, server } = await renderApp({
      route: `${DASHBOARD}?tab=photos`,
      member: OFFICER,
      incidents: [{ ...OFFERED, entries: OFFERED.entries.slice(0, -1) }],
    });
    let closeCamera = (): void => undefined;
    adapters.photoPicker.takePhoto = () =>
      new Promise((resolve) => (closeCamera = () => resolve([])));
    await pressControl('Take photo');

    await advanceApp(200, () => server.addIncident(OFFERED));
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();

    await advanceApp(200, closeCamera);
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('becomes the IC and lands on the dashboard after accepting', async () => {
    const app = await renderReceiver();

    await pressControl('Accept command');

    expect(app.server.database.getIncident(INCIDENT_ID).incident.icName).toBe('Capt Shaw');
    expect(app.getPathname()).toBe(DASHBOARD);
  });

  it('stays where they were after declining', async () => {
    const app = await renderReceiver();

    await pressControl('Decline');

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });

  it('can reopen a dismissed offer from the dashboard', async () => {
    await renderReceiver(DASHBOARD);

    await pressControl('Close');
    await pressControl('Review');

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('loses the prompt after two minutes, even offline', async () => {
    const app = await renderReceiver();
    await app.setConnected(false);

    await advanceApp(1000, () => jest.setSystemTime(Date.parse(getTimestamp(3))));

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  it('loses the prompt when someone else assumes command', async () => {
    const { server } = await renderReceiver();
    const member = { ...OFFICER, id: v4(), name: 'Pat Ellis' };

    await advanceApp(0, () =>
      server.addIncident(runCommand(OFFERED, assumeCommand, undefined, { member })),
    );

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });
});
