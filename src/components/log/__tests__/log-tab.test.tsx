import { OFFICER } from '@dev/testing/builders/department';
import { buildIncident, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { withUnit } from '@dev/testing/builders/units';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp, type RenderAppOptions } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { closeIncident } from '@/domain/closing/close-incident';
import { addNote } from '@/domain/notes/notes';

const INCIDENT = runCommand(withUnit(buildIncident(), 'Engine 1'), addNote, {
  text: 'Smoke from the eaves',
});

function renderLog(options: RenderAppOptions = {}) {
  return renderApp({
    route: `/incidents/${INCIDENT_ID}?tab=log`,
    incidents: [INCIDENT],
    ...options,
  });
}

async function submitNote(text: string) {
  await pressControl('Add note');
  await enterText('Note', text);
  await pressControl('Add to log');
}

describe('Log tab', () => {
  it('filters by kind', async () => {
    await renderLog();

    await pressControl('Notes', 'radio');

    expect(screen.getByText('Smoke from the eaves')).toBeOnTheScreen();
    expect(screen.queryByText('Engine 1 on scene')).not.toBeOnTheScreen();
  });

  it('adds a note with its time', async () => {
    await renderLog();

    await submitNote('Gas is off');

    expect(screen.getByText('Gas is off')).toBeOnTheScreen();
    expect(screen.getByText('14:01:00')).toBeOnTheScreen();
  });

  it.each([
    ['an empty note', '  ', 'Write the note first.'],
    ['a note that is too long', 'a'.repeat(4001), 'Use no more than 4000 characters.'],
  ])('refuses %s', async (_name, text, expectedError) => {
    await renderLog();

    await submitNote(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('marks an offline note until it is sent', async () => {
    const app = await renderLog();
    await app.setConnected(false);
    await submitNote('Gas is off');
    expect(screen.getByLabelText('Not sent yet')).toBeOnTheScreen();

    await app.setConnected(true);

    expect(screen.queryByLabelText('Not sent yet')).not.toBeOnTheScreen();
  });

  it('keeps a deleted note, marked as deleted', async () => {
    await renderLog();

    await pressControl('Delete note');
    await pressControl('Delete');

    expect(screen.getByText('Smoke from the eaves')).toBeOnTheScreen();
    expect(screen.getByText('Deleted')).toBeOnTheScreen();
  });

  it('offers no deletion of another member’s note', async () => {
    await renderLog({ member: OFFICER });

    expect(screen.queryByRole('button', { name: 'Delete note' })).not.toBeOnTheScreen();
  });

  it('offers no new note on a closed incident', async () => {
    await renderLog({ incidents: [runCommand(INCIDENT, closeIncident, undefined)] });

    expect(screen.getByText('Smoke from the eaves')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add note' })).not.toBeOnTheScreen();
  });
});
