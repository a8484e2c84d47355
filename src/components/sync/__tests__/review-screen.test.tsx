import { buildIncident, INCIDENT_ID } from '@dev/testing/builders/incident';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp, type RenderedApp } from '@dev/testing/render-app';
import { listStoredNotes } from '@dev/testing/sync-scenario';
import { screen } from '@testing-library/react-native';

import { addNote } from '@/domain/notes/notes';

const NOTE = 'Gas meter shut off';

async function openReviewOfRefusedNote(code = 'incidentClosed'): Promise<RenderedApp> {
  const app = await renderApp({
    route: `/incidents/${INCIDENT_ID}?tab=log`,
    incidents: [buildIncident()],
  });
  app.server.database.getRejection = () => ({ code, message: 'refused' });
  await pressControl('Add note');
  await enterText('Note', NOTE);
  await pressControl('Add to log');
  await pressControl('Review');
  await advanceApp(200);
  return app;
}

describe('review screen', () => {
  it('shows the refused entry with its reason', async () => {
    await openReviewOfRefusedNote();

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
    expect(screen.getByText('The incident was already closed.')).toBeOnTheScreen();
  });

  it('offers no Retry for a deleted incident', async () => {
    await openReviewOfRefusedNote('incidentDeleted');

    expect(screen.getByText('The incident was deleted.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('uploads the entry on Retry', async () => {
    const { server } = await openReviewOfRefusedNote();
    server.database.getRejection = () => undefined;

    await pressControl('Retry');

    expect(listStoredNotes(server)).toEqual([NOTE]);
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });

  it("retries together an incident's entries that have the same reason", async () => {
    const { runtime, server } = await openReviewOfRefusedNote();
    const writer = runtime.sessionStore.getState().departmentServices?.writer;
    await advanceApp(200, () => writer?.runCommand(INCIDENT_ID, addNote, { text: 'Second' }));
    server.database.getRejection = () => undefined;

    await pressControl('Retry');

    expect(listStoredNotes(server)).toEqual([NOTE, 'Second']);
  });

  it('shares the entry as text', async () => {
    const { adapters } = await openReviewOfRefusedNote();

    await pressControl('Share');

    expect(adapters.sharing.sharedTexts).toEqual([
      `418 Alder Street\nMar 14, 14:01  ${NOTE}\nThe incident was already closed.`,
    ]);
  });

  it('discards the entry only after confirmation', async () => {
    await openReviewOfRefusedNote();

    await pressControl('Discard');
    await pressControl('Cancel');
    expect(screen.getByText(NOTE)).toBeOnTheScreen();

    await pressControl('Discard');
    await pressControl('Discard for good');
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});
