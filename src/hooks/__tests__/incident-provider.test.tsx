import { createFakeServer } from '@dev/fake-server';
import { FakeApiError } from '@dev/fake-server/route';
import { buildIncident, INCIDENT_ID, runCommand } from '@dev/testing/builders/incident';
import { pressControl } from '@dev/testing/interactions';
import {
  advanceApp,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '@dev/testing/render-app';
import { LOG_URL } from '@dev/testing/sync-scenario';
import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Button, Text } from 'react-native';

import { closeIncident } from '@/domain/closing/close-incident';
import { deleteIncident } from '@/domain/incidents/delete-incident';
import { updateIncidentDetails } from '@/domain/incidents/edit-incident';

import { IncidentProvider } from '../incident-provider';
import { SignedInProvider } from '../signed-in-provider';
import { useIncidentState } from '../use-incident-state';
import { useIsReadOnly } from '../use-is-read-only';
import { useRunCommand } from '../use-run-command';
import { useToastStore } from '../use-toast-store';

const CLOSED_INCIDENT = runCommand(buildIncident(), closeIncident, undefined);

function AddressEditor(): ReactElement {
  const run = useRunCommand();
  const toast = useToastStore((state) => state.toast);
  return (
    <>
      <Text>{useIncidentState(({ incident }) => incident.address)}</Text>
      <Text>{useIsReadOnly() ? 'read-only' : 'writable'}</Text>
      <Button
        title="Edit"
        onPress={() => run(updateIncidentDetails, { address: '9 Birch Street' })}
      />
      <Text>{toast?.message}</Text>
      {toast?.action && <Button title={toast.action.label} onPress={toast.action.onPress} />}
    </>
  );
}

function EditorRoute(): ReactElement {
  return (
    <SignedInProvider fallback={null}>
      <IncidentProvider
        incidentId={INCIDENT_ID}
        renderFallback={({ status }) => <Text>{status}</Text>}
      >
        <AddressEditor />
      </IncidentProvider>
    </SignedInProvider>
  );
}

async function renderEditor(
  options: RenderAppOptions = { incidents: [buildIncident()] },
): Promise<RenderedApp> {
  const app = await renderApp({ routes: { index: EditorRoute }, ...options });
  await advanceApp(100);
  return app;
}

describe('running a command', () => {
  it('shows the change with haptic feedback', async () => {
    const { adapters } = await renderEditor();

    await pressControl('Edit');

    expect(screen.getByText('9 Birch Street')).toBeOnTheScreen();
    expect(adapters.haptics.playedFeedback).toEqual(['success']);
  });

  it('offers Undo', async () => {
    await renderEditor();
    await pressControl('Edit');

    await pressControl('Undo');

    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
  });

  it('explains that Undo cannot reverse what another device has changed since', async () => {
    const { server } = await renderEditor();
    await pressControl('Edit');
    const editedState = runCommand(
      server.database.getIncident(INCIDENT_ID),
      updateIncidentDetails,
      { address: '1 Cedar Court' },
    );
    await advanceApp(0, () => server.addIncident(editedState));

    await pressControl('Undo');

    expect(screen.getByText('Can’t undo. This has changed since.')).toBeOnTheScreen();
    expect(screen.getByText('1 Cedar Court')).toBeOnTheScreen();
  });

  it('says that nothing was saved when storage is full', async () => {
    const { adapters } = await renderEditor();
    adapters.storage.isFull = true;

    await pressControl('Edit');

    expect(screen.getByText(/^Not saved. This device is out of storage/)).toBeOnTheScreen();
    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
  });

  it('is refused in a closed incident', async () => {
    await renderEditor({ incidents: [CLOSED_INCIDENT] });

    await pressControl('Edit');

    expect(screen.getByText('Not saved. This incident is closed.')).toBeOnTheScreen();
  });
});

describe('after a restart in airplane mode', () => {
  it('an incident that was only being watched is read-only', async () => {
    const app = await renderEditor();
    await app.setConnected(false);

    await app.restart();

    expect(screen.getByText('read-only')).toBeOnTheScreen();
  });

  it('an incident that was being written to is writable, with its queued change', async () => {
    const app = await renderEditor();
    await app.setConnected(false);
    await pressControl('Edit');

    await app.restart();

    expect(screen.getByText('writable')).toBeOnTheScreen();
    expect(screen.getByText('9 Birch Street')).toBeOnTheScreen();
  });
});

describe('an incident that the device does not hold', () => {
  it('is fetched', async () => {
    await renderEditor({ incidents: [CLOSED_INCIDENT] });

    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'networkError'],
    ['error', new FakeApiError(500, 'internal')],
    ['notFound', new FakeApiError(404, 'notFound')],
  ] as const)('shows the %s fallback', async (status, fault) => {
    const server = createFakeServer();
    server.injectFault('GET', LOG_URL, fault, Infinity);

    await renderEditor({ server, incidents: [CLOSED_INCIDENT] });

    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  it('loads by itself when the connection returns', async () => {
    const server = createFakeServer();
    server.injectFault('GET', LOG_URL, 'networkError');
    const app = await renderEditor({ server, incidents: [CLOSED_INCIDENT] });
    await app.setConnected(false);

    await app.setConnected(true);
    await advanceApp(100);

    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
  });

  it('is not found once another device deletes it', async () => {
    const { server } = await renderEditor();

    await advanceApp(100, () =>
      server.addIncident(
        runCommand(server.database.getIncident(INCIDENT_ID), deleteIncident, undefined),
      ),
    );
    await advanceApp(100);

    expect(screen.getByText('notFound')).toBeOnTheScreen();
  });
});
