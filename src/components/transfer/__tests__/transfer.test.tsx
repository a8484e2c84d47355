import { ADMIN, FIREFIGHTER, OFFICER } from '@dev/testing/builders/department';
import {
  applyDraft,
  buildIncident,
  getTimestamp,
  INCIDENT_ID,
  runCommand,
} from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, withUnit } from '@dev/testing/builders/units';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { v4 } from 'uuid';

import { updateRecord } from '@/domain/log/changes';
import type { IncidentState, RecordFields } from '@/domain/log/types';
import { assumeCommand } from '@/domain/transfer/command-changes';

const DASHBOARD = `/incidents/${INCIDENT_ID}`;
const TRANSFER_ID = v4();
const OFFER_TITLE = 'BC Morgan offers you command';

function withTransfer(state: IncidentState, fields: RecordFields<'transfer'>): IncidentState {
  return applyDraft(state, {
    kind: 'transferRequested',
    text: 'Transfer',
    changes: [updateRecord('transfer', TRANSFER_ID, fields)],
  });
}

const PENDING_OFFER: RecordFields<'transfer'> = {
  fromMemberId: ADMIN.id,
  fromName: 'BC Morgan',
  toMemberId: OFFICER.id,
  toName: 'Capt Shaw',
  requestedAt: getTimestamp(1),
  expiresAt: getTimestamp(3),
  status: 'pending',
};
const OFFERED = withTransfer(
  withUnit(buildIncidentWithTasks(), 'Engine 1', { task: 'Fire attack', division: 'Floor 1' }),
  PENDING_OFFER,
);

async function pressInOrder(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressControl(name);
    await advanceApp(200);
  }
}

function getStoredCommander({ server }: RenderedApp): RecordFields<'incident'> {
  const { icMemberId, icName } = server.database.getIncident(INCIDENT_ID).incident;
  return { icMemberId, icName };
}

describe('the IC', () => {
  it('sees the time left after offering command', async () => {
    await renderApp({ route: DASHBOARD, incidents: [buildIncident()] });

    await pressInOrder('Incident menu', 'Transfer command', /Lee Shaw/);

    expect(screen.getByText('Waiting for Capt Shaw')).toBeOnTheScreen();
    expect(screen.getByText(/^0(2:00|1:59) left to accept$/)).toBeOnTheScreen();
  });

  it('can cancel the offer', async () => {
    await renderApp({ route: DASHBOARD, incidents: [OFFERED] });

    await pressInOrder('Cancel transfer');

    expect(screen.getByText('Offer to Capt Shaw canceled')).toBeOnTheScreen();
  });

  it('is told when the offer is declined', async () => {
    const { server } = await renderApp({ route: DASHBOARD, incidents: [OFFERED] });

    await advanceApp(0, () => server.addIncident(withTransfer(OFFERED, { status: 'declined' })));

    expect(screen.getByText('Capt Shaw declined. Command has not changed.')).toBeOnTheScreen();
  });

  it('is told offline that an offer needs a connection', async () => {
    const app = await renderApp({ route: DASHBOARD, incidents: [buildIncident()] });
    await app.setConnected(false);

    await pressInOrder('Incident menu', 'Transfer command');

    expect(screen.getByText('An offer needs a connection')).toBeOnTheScreen();
  });

  it('records a radio transfer to a roster member offline', async () => {
    const app = await renderApp({ route: DASHBOARD, incidents: [buildIncident()] });
    await app.setConnected(false);
    await pressInOrder('Incident menu', 'Transfer command', /Record a radio transfer/);

    await pressControl('Capt Shaw', 'radio');
    await pressInOrder('Record transfer');
    await app.setConnected(true);

    expect(getStoredCommander(app)).toEqual({ icMemberId: OFFICER.id, icName: 'Capt Shaw' });
  });

  it('is asked for a name before a radio transfer is recorded', async () => {
    await renderApp({ route: DASHBOARD, incidents: [buildIncident()] });

    await pressInOrder(
      'Incident menu',
      'Transfer command',
      /Record a radio transfer/,
      'Record transfer',
    );

    expect(screen.getByText('Enter who has command now.')).toBeOnTheScreen();
  });
});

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
      await pressInOrder('Incident menu');
      await advanceApp(200, () => server.addIncident(withTransfer(state, PENDING_OFFER)));
    }

    it('keeps that sheet', async () => {
      await receiveOfferInMenu();

      expect(screen.getByText('Incident menu')).toBeOnTheScreen();
    });

    it.each(['Close', 'Review'])('sees the offer after pressing %s', async (name) => {
      await receiveOfferInMenu();

      await pressInOrder(name);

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

    await pressInOrder('Accept command');

    expect(getStoredCommander(app).icName).toBe('Capt Shaw');
    expect(app.getPathname()).toBe(DASHBOARD);
  });

  it('stays where they were after declining', async () => {
    const app = await renderReceiver();

    await pressInOrder('Decline');

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });

  it('can reopen a dismissed offer from the dashboard', async () => {
    await renderReceiver(DASHBOARD);

    await pressInOrder('Close', 'Review');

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

describe('a firefighter', () => {
  it('takes command of an incident that has no IC with one tap', async () => {
    const incidents = [buildIncident({ icMemberId: null, icName: null })];
    const app = await renderApp({ route: DASHBOARD, member: FIREFIGHTER, incidents });

    await pressInOrder('Take command');

    expect(getStoredCommander(app).icMemberId).toBe(FIREFIGHTER.id);
  });

  it("cannot transfer another member's command", async () => {
    await renderApp({ route: DASHBOARD, member: FIREFIGHTER, incidents: [buildIncident()] });

    await pressInOrder('Incident menu');

    expect(screen.getByRole('button', { name: 'Incident details' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Transfer command' })).not.toBeOnTheScreen();
  });
});
