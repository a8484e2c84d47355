import { INCIDENT_ID } from '@dev/testing/builders/incident';
import { buildHouseFire } from '@dev/testing/builders/safety';
import { pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal } from 'react-native';

const FIRE = buildHouseFire({ isShared: true });

describe('a link', () => {
  it('opens a shared dashboard without a session', async () => {
    const route = `/shared/${INCIDENT_ID}`;

    const app = await renderApp({ route, member: null, incidents: [FIRE] });

    expect(app.getPathname()).toBe(`/shared/${INCIDENT_ID}`);
  });

  it('to an incident leads to sign-in without a session', async () => {
    const route = `/incidents/${INCIDENT_ID}`;

    const app = await renderApp({ route, member: null, incidents: [FIRE] });

    expect(app.getPathname()).toBe('/sign-in');
  });
});

describe('a notification tapped while a sheet is open', () => {
  async function pressNotificationOverSheet(): Promise<void> {
    const app = await renderApp({ incidents: [FIRE] });
    await pressControl('New incident');
    await advanceApp(500, () => app.adapters.notifications.press({ incidentId: INCIDENT_ID }));
    await advanceApp(500);
  }

  it('shows the incident uncovered', async () => {
    await pressNotificationOverSheet();

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  it('shows the sheet again after Back', async () => {
    await pressNotificationOverSheet();

    await advanceApp(500, router.back);

    expect(screen.getByRole('heading', { name: 'New incident' })).toBeOnTheScreen();
  });
});
