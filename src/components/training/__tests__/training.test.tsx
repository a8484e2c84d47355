import { createFakeServer } from '@dev/fake-server';
import { FakeApiError } from '@dev/fake-server/route';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

async function openLesson() {
  const app = await renderApp({ route: '/training' });
  await advanceApp(1);
  await pressControl(/Starting an incident/);
  return app;
}

describe('lesson list', () => {
  it('shows each lesson with its length', async () => {
    await renderApp();

    await pressControl('Training', 'tab');

    expect(screen.getByRole('button', { name: /PAR and Mayday/ })).toHaveTextContent(/1:06/);
  });

  it('says that lessons need a connection, and stays signed in', async () => {
    const app = await renderApp();
    await app.setConnected(false);

    await pressControl('Training', 'tab');

    expect(screen.getByText('Lessons need a connection')).toBeOnTheScreen();
    expect(app.runtime.sessionStore.getState().status).toBe('signedIn');
  });

  it('loads when the connection returns', async () => {
    const app = await renderApp();
    await app.setConnected(false);
    await pressControl('Training', 'tab');

    await app.setConnected(true);

    expect(await screen.findByText('PAR and Mayday')).toBeOnTheScreen();
  });

  it('loads on a retry after a server error', async () => {
    const server = createFakeServer();
    server.injectFault('GET', '/lessons', new FakeApiError(500, 'internal'));
    await renderApp({ server });
    await pressControl('Training', 'tab');

    await pressControl('Retry');

    expect(screen.getByText('PAR and Mayday')).toBeOnTheScreen();
  });
});

describe('lesson player', () => {
  it('opens the URL that the server returned', async () => {
    const { adapters } = await openLesson();

    expect(adapters.webView.getUri()).toBe(
      'https://bugle.test/lessons/starting-an-incident/player',
    );
  });

  it('counts the lesson once the page reports it watched', async () => {
    const { adapters } = await openLesson();

    await advanceApp(1, () => adapters.webView.postMessage('watched'));
    await pressControl('Back');

    expect(screen.getByText('1 of 2 lessons watched')).toBeOnTheScreen();
  });

  it('plays again on a retry after a failure', async () => {
    const { adapters } = await openLesson();
    await advanceApp(0, adapters.webView.failLoading);
    expect(screen.getByText('The video didn’t load')).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByLabelText('Video: Starting an incident')).toBeOnTheScreen();
  });

  it('reports a failure when the video is not ready within 20 seconds', async () => {
    await openLesson();

    await advanceApp(20_000);

    expect(screen.getByText('The video didn’t load')).toBeOnTheScreen();
  });

  it('says when a lesson no longer exists', async () => {
    await renderApp({ route: '/lessons/removed' });

    expect(await screen.findByText('This lesson is no longer available')).toBeOnTheScreen();
  });
});
