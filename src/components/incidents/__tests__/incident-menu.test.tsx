import { FIREFIGHTER, OFFICER } from '@dev/testing/builders/department';
import { getTimestamp, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { buildHouseFire, withMayday, withMissing, withPar } from '@dev/testing/builders/safety';
import { buildTemplate } from '@dev/testing/builders/template';
import { buildIncidentWithTasks } from '@dev/testing/builders/units';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderAppOptions } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { closeIncident } from '@/domain/closing/close-incident';
import { updateIncidentDetails } from '@/domain/incidents/edit-incident';

const CRASH_TEMPLATE = buildTemplate({
  incidentType: 'Vehicle crash',
  category: 'crash',
  tasks: [{ id: INCIDENT_ID, name: 'Extrication', riskLevel: 'high', isRit: false }],
});

async function openMenu(options: RenderAppOptions = {}) {
  const app = await renderApp({
    route: `/incidents/${INCIDENT_ID}`,
    incidents: [buildIncidentWithTasks({ templateId: INCIDENT_ID })],
    settings: { templates: [CRASH_TEMPLATE] },
    ...options,
  });
  await pressControl('Incident menu');
  return app;
}

describe('incident details', () => {
  it('changes the address and type', async () => {
    const app = await openMenu();
    await pressControl('Incident details');

    await enterText('Address', 'Route 9');
    await pressControl('Vehicle crash', 'radio');
    await pressControl('Save');

    expect(app.server.database.getIncident(INCIDENT_ID).incident).toMatchObject({
      address: 'Route 9',
      type: 'Vehicle crash',
      category: 'crash',
    });
  });

  it('keeps an address that another device changed while the sheet was open', async () => {
    const { server } = await openMenu();
    await pressControl('Incident details');
    await pressControl('Vehicle crash', 'radio');
    const edited = runCommand(server.database.getIncident(INCIDENT_ID), updateIncidentDetails, {
      address: '9 Elm Road',
    });
    await advanceApp(0, () => server.addIncident(edited));

    await pressControl('Save');

    expect(server.database.getIncident(INCIDENT_ID).incident).toMatchObject({
      address: '9 Elm Road',
      type: 'Vehicle crash',
    });
  });
});

describe('Add task', () => {
  it('adds a one-off task to the palette', async () => {
    await openMenu();
    await pressControl('Add task');

    await enterText('Task name', 'Drone flight');
    await pressControl('Add task');

    expect(screen.getByRole('button', { name: /^Drone flight/ })).toBeOnTheScreen();
  });

  it('refuses a name that the incident already has', async () => {
    await openMenu();
    await pressControl('Add task');

    await enterText('Task name', 'fire attack');
    await pressControl('Add task');

    expect(screen.getByText('This incident already has that task.')).toBeOnTheScreen();
  });

  it('brings in the tasks of another template', async () => {
    await openMenu();
    await pressControl('Add task');

    await pressControl('From a template', 'radio');
    await pressControl(/Vehicle crash/);

    expect(screen.getByRole('button', { name: /^Extrication/ })).toBeOnTheScreen();
  });
});

describe('Delete incident', () => {
  const closedIncident = runCommand(buildIncidentWithTasks(), closeIncident, undefined, {
    at: getTimestamp(0.5),
  });

  it('lets an admin delete a closed incident, and returns to the list', async () => {
    await openMenu({ incidents: [closedIncident] });
    await pressControl('Delete incident');

    await pressControl('Delete');

    expect(screen.getByText('No incidents. Start one or wait for CAD.')).toBeOnTheScreen();
  });

  it('is offered to the member who started an active incident', async () => {
    await openMenu({ incidents: [buildHouseFire()] });

    expect(screen.getByText('Delete incident')).toBeOnTheScreen();
  });

  it.each([
    ['a Mayday', withMayday(buildHouseFire(), 'Engine 1')],
    ['a Missing alert', withMissing(withPar(buildHouseFire()), 'Engine 1')],
  ])('is not offered during %s', async (_name, incident) => {
    await openMenu({ incidents: [incident] });

    expect(screen.queryByText('Delete incident')).not.toBeOnTheScreen();
  });

  it('is not offered to an officer for a closed incident', async () => {
    await openMenu({ incidents: [closedIncident], member: OFFICER });

    expect(screen.queryByText('Delete incident')).not.toBeOnTheScreen();
  });

  it('is not offered for another member’s active incident', async () => {
    await openMenu({ member: FIREFIGHTER });

    expect(screen.queryByText('Delete incident')).not.toBeOnTheScreen();
  });
});
