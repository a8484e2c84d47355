import { buildTemplate } from '@dev/testing/builders/template';
import { pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';

import * as rootLayout from '../../../app/_layout';

describe('app shell', () => {
  it.each(['tablet', 'phone'] as const)('moves between destinations on a %s', async (layout) => {
    const app = await renderApp({ layout });

    await pressControl('Training', 'tab');

    expect(app.getPathname()).toBe('/training');
    expect(screen.getByRole('tab', { name: 'Training' })).toBeSelected();
  });

  it('keeps the theme override across a restart', async () => {
    const app = await renderApp();
    await pressControl('Account: Dana Morgan');
    await pressControl('Dark', 'radio');

    await app.restart();
    await pressControl('Account: Dana Morgan');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('offers the incident list for an unknown link', async () => {
    const app = await renderApp({ route: '/no-such-page' });

    await pressControl('Go to incidents');

    expect(app.getPathname()).toBe('/');
  });
});

describe('sign-out', () => {
  it('returns to sign-in after a confirmation', async () => {
    const app = await renderApp();
    await pressControl('Account: Dana Morgan');
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('warns about changes that are not sent', async () => {
    const app = await renderApp({ settings: { templates: [buildTemplate()] } });
    await app.setConnected(false);
    await pressControl('New incident');
    await pressControl('Start Structure fire');
    await pressControl('Back');
    await pressControl('Account: Dana Morgan');

    await pressControl('Sign out');

    expect(screen.getByText('1 change hasn’t been sent')).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  let isBroken: boolean;

  function ThrowingScreen() {
    if (isBroken) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }

  function renderBrokenScreen() {
    const routes = {
      _layout: rootLayout,
      index: () => <Text>Incident list</Text>,
      throwing: ThrowingScreen,
    };
    return renderApp({ route: '/throwing', routes });
  }

  beforeEach(() => {
    isBroken = true;
    jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('reloads the screen that threw', async () => {
    await renderBrokenScreen();
    isBroken = false;

    await pressControl('Reload');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  it('shows the error message only on request', async () => {
    await renderBrokenScreen();
    expect(screen.queryByText('render failed')).not.toBeOnTheScreen();

    await pressControl('Show details for support');

    expect(screen.getByText('render failed')).toBeOnTheScreen();
  });

  it('leads to the incident list from a screen that keeps throwing', async () => {
    await renderBrokenScreen();

    await pressControl('Go to incidents');

    expect(screen.getByText('Incident list')).toBeOnTheScreen();
  });
});
