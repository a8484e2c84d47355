import { buildIncident, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { withUnit } from '@dev/testing/builders/units';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { closeIncident } from '@/domain/closing/close-incident';
import { addVictim, updateVictim } from '@/domain/victims/victim-commands';
import { listVictims } from '@/domain/victims/victims';

const INCIDENT = runCommand(withUnit(buildIncident(), 'Medic 1'), addVictim, {
  triage: 'immediate',
});

function renderVictims(incident = INCIDENT) {
  return renderApp({ route: `/incidents/${INCIDENT_ID}?tab=victims`, incidents: [incident] });
}

describe('Victims tab', () => {
  it('adds a victim with the next tag in one tap', async () => {
    await renderVictims();

    await pressControl('Add delayed victim');

    expect(screen.getByRole('button', { name: /^V2/ })).toHaveTextContent(/Delayed/);
    expect(screen.getByRole('button', { name: 'Add delayed victim' })).toHaveTextContent(
      '1Delayed',
    );
  });

  it('removes a victim added in error with Undo', async () => {
    await renderVictims(buildIncident());
    await pressControl('Add minor victim');

    await pressControl('Undo');

    expect(screen.getByText('No victims')).toBeOnTheScreen();
  });

  it('logs the next status in one tap', async () => {
    const app = await renderVictims();

    await pressControl('Mark V1 removed');

    expect(app.server.database.entries.at(-1)?.text).toBe('Victim V1 removed');
  });

  it('advances one status on a double tap', async () => {
    const app = await renderVictims();

    await pressControl('Mark V1 removed');
    await pressControl('Mark V1 treated');

    expect(app.server.database.entries.at(-1)?.text).toBe('Victim V1 removed');
  });

  it('advances again on a tap one second later', async () => {
    const app = await renderVictims();
    await pressControl('Mark V1 removed');
    await advanceApp(1000);

    await pressControl('Mark V1 treated');

    expect(app.server.database.entries.at(-1)?.text).toBe('Victim V1 treated');
  });

  it('saves the location, unit and destination', async () => {
    await renderVictims();
    await pressControl(/^V1/);

    await enterText('Location', 'Floor 2');
    await pressControl('Medic 1', 'radio');
    await enterText('Transport destination', 'Mercy General');
    await pressControl('Save');

    expect(screen.getByText('Floor 2 · Medic 1 · to Mercy General')).toBeOnTheScreen();
  });

  it('keeps a status that another device changed while the sheet was open', async () => {
    const { server } = await renderVictims();
    await pressControl(/^V1/);
    const edited = runCommand(INCIDENT, updateVictim, {
      victimId: listVictims(INCIDENT)[0]?.id ?? '',
      status: 'treated',
    });
    await advanceApp(0, () => server.addIncident(edited));

    await enterText('Location', 'Floor 2');
    await pressControl('Save');

    expect(listVictims(server.database.getIncident(INCIDENT_ID))).toMatchObject([
      { status: 'treated', location: 'Floor 2' },
    ]);
  });

  it('changes the triage color in the sheet', async () => {
    await renderVictims();
    await pressControl(/^V1/);

    await pressControl('Minor', 'radio');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^V1/ })).toHaveTextContent(/Minor/);
  });

  it('refuses a tag that is in use', async () => {
    await renderVictims();
    await pressControl('Add victim');

    await enterText('Tag', 'v1');
    await pressControl('Save');

    expect(screen.getByText('Another victim has this tag')).toBeOnTheScreen();
  });

  it('shows only totals on a closed incident', async () => {
    await renderVictims(runCommand(INCIDENT, closeIncident, undefined));

    expect(screen.getByRole('button', { name: 'Immediate: 1' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Mark V1 removed' })).not.toBeOnTheScreen();
  });
});
