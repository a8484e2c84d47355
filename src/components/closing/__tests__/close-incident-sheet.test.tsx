import { FIREFIGHTER } from '@dev/testing/builders/department';
import { INCIDENT_ID } from '@dev/testing/builders/incident';
import { buildIncidentWithTasks, withUnit } from '@dev/testing/builders/units';
import { pressControl } from '@dev/testing/interactions';
import { renderApp, type RenderAppOptions } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

async function openMenu(task: string, options: RenderAppOptions = {}) {
  const incident = withUnit(buildIncidentWithTasks(), 'Engine 1', { task });
  const app = await renderApp({
    route: `/incidents/${INCIDENT_ID}`,
    incidents: [incident],
    ...options,
  });
  await pressControl('Incident menu');
  return app;
}

describe('closing an incident', () => {
  it('makes the incident read-only', async () => {
    await openMenu('Water supply');
    await pressControl('Close incident');

    await pressControl('Close incident');

    expect(screen.getByText('Read-only')).toBeOnTheScreen();
  });

  it('first lists the crews in the hazard zone', async () => {
    await openMenu('Fire attack');

    await pressControl('Close incident');

    expect(screen.getByText('Crews are in the hazard zone')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close anyway' })).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    const app = await openMenu('Fire attack');
    await pressControl('Close incident');

    await pressControl('Cancel');

    expect(app.server.database.getIncident(INCIDENT_ID).incident.status).toBe('active');
  });

  it('cancels the scheduled alerts', async () => {
    const { notifications } = (await openMenu('Fire attack')).adapters;
    expect(notifications.scheduled.size).toBeGreaterThan(0);
    await pressControl('Close incident');

    await pressControl('Close anyway');

    expect(notifications.scheduled.size).toBe(0);
  });

  it('is not offered to a member who is not the IC', async () => {
    await openMenu('Water supply', { member: FIREFIGHTER });

    expect(screen.queryByText('Close incident')).not.toBeOnTheScreen();
  });
});
