import { FIREFIGHTER, OFFICER } from '@dev/testing/builders/department';
import { buildIncident, INCIDENT_ID } from '@dev/testing/builders/incident';
import { OFFERED, withTransfer } from '@dev/testing/builders/transfer';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import type { RecordFields } from '@/domain/log/types';

const DASHBOARD = `/incidents/${INCIDENT_ID}`;

function getStoredCommander({ server }: RenderedApp): RecordFields<'incident'> {
  const { icMemberId, icName } = server.database.getIncident(INCIDENT_ID).incident;
  return { icMemberId, icName };
}

describe('the IC', () => {
  it('sees the time left after offering command', async () => {
    await renderApp({ route: DASHBOARD, incidents: [buildIncident()] });

    await pressControl('Incident menu');
    await pressControl('Transfer command');
    await pressControl(/Lee Shaw/);

    expect(screen.getByText('Waiting for Capt Shaw')).toBeOnTheScreen();
    expect(screen.getByText(/^0(2:00|1:59) left to accept$/)).toBeOnTheScreen();
  });

  it('can cancel the offer', async () => {
    await renderApp({ route: DASHBOARD, incidents: [OFFERED] });

    await pressControl('Cancel transfer');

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

    await pressControl('Incident menu');
    await pressControl('Transfer command');

    expect(screen.getByText('An offer needs a connection')).toBeOnTheScreen();
  });

  it('records a radio transfer to a roster member offline', async () => {
    const app = await renderApp({ route: DASHBOARD, incidents: [buildIncident()] });
    await app.setConnected(false);
    await pressControl('Incident menu');
    await pressControl('Transfer command');
    await pressControl(/Record a radio transfer/);

    await pressControl('Capt Shaw', 'radio');
    await pressControl('Record transfer');
    await app.setConnected(true);

    expect(getStoredCommander(app)).toEqual({ icMemberId: OFFICER.id, icName: 'Capt Shaw' });
  });

  it('is asked for a name before a radio transfer is recorded', async () => {
    await renderApp({ route: DASHBOARD, incidents: [buildIncident()] });

    await pressControl('Incident menu');
    await pressControl('Transfer command');
    await pressControl(/Record a radio transfer/);
    await pressControl('Record transfer');

    expect(screen.getByText('Enter who has command now.')).toBeOnTheScreen();
  });
});

describe('a firefighter', () => {
  it('takes command of an incident that has no IC with one tap', async () => {
    const incidents = [buildIncident({ icMemberId: null, icName: null })];
    const app = await renderApp({ route: DASHBOARD, member: FIREFIGHTER, incidents });

    await pressControl('Take command');

    expect(getStoredCommander(app).icMemberId).toBe(FIREFIGHTER.id);
  });

  it("cannot transfer another member's command", async () => {
    await renderApp({ route: DASHBOARD, member: FIREFIGHTER, incidents: [buildIncident()] });

    await pressControl('Incident menu');

    expect(screen.getByRole('button', { name: 'Incident details' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Transfer command' })).not.toBeOnTheScreen();
  });
});
