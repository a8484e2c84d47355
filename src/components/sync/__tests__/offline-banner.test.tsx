import { buildIncident } from '@dev/testing/builders/incident';
import { pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

describe('offline banner', () => {
  it('is absent while the server answers', async () => {
    await renderApp({ incidents: [buildIncident()] });

    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  });

  it('shows in airplane mode', async () => {
    const app = await renderApp();

    await app.setConnected(false);

    expect(screen.getByText('Offline — saving locally')).toBeOnTheScreen();
  });

  it('hides after reconnecting', async () => {
    const app = await renderApp();
    await app.setConnected(false);

    await app.setConnected(true);

    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  });

  it('says read-only after a start with no server, until "Work offline" is tapped', async () => {
    const app = await renderApp({ incidents: [buildIncident()] });
    await app.setConnected(false);
    await app.restart();
    expect(screen.getByText('Offline — read-only')).toBeOnTheScreen();

    await pressControl('Work offline');

    expect(screen.getByText('Offline — saving locally')).toBeOnTheScreen();
  });
});
