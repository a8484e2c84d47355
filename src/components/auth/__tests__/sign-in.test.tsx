import { FakeApiError } from '@dev/fake-server/route';
import { FAKE_INVITATION_CODE, FAKE_PASSWORD } from '@dev/fake-server/routes/auth';
import { ADMIN, DEPARTMENT } from '@dev/testing/builders/department';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceApp, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const INACTIVE_SETTINGS = { department: { ...DEPARTMENT, subscriptionActive: false } };

async function submitSignIn(password = FAKE_PASSWORD) {
  await enterText('Email', ` ${ADMIN.email} `);
  await enterText('Password', password);
  await pressControl('Sign in');
}

async function submitInvitation(code: string, password: string) {
  await pressControl('I have a code');
  await enterText('One-time code', code);
  await enterText('New password', password);
  await pressControl('Set password and sign in');
}

describe('sign-in', () => {
  it('opens the incident list', async () => {
    await renderApp({ member: null });

    await submitSignIn();

    expect(screen.getByRole('heading', { name: 'Incidents' })).toBeOnTheScreen();
  });

  it('asks for both fields before calling the server', async () => {
    const app = await renderApp({ member: null });

    await pressControl('Sign in');

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(app.server.requests).toEqual([]);
  });

  it('reports a wrong password and keeps what was typed', async () => {
    await renderApp({ member: null });

    await submitSignIn('guess');

    expect(screen.getByText(/^That email or password is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('guess');
  });

  it('reports an unreachable server', async () => {
    const app = await renderApp({ member: null });
    app.server.setRunning(false);

    await submitSignIn();

    expect(screen.getByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });

  it('succeeds on a retry after a network failure', async () => {
    const app = await renderApp({ member: null });
    app.server.injectFault('POST', '/auth/session', 'networkError');
    await submitSignIn();

    await pressControl('Sign in');

    expect(app.getPathname()).toBe('/');
  });

  it('asks the user to wait after too many attempts', async () => {
    const app = await renderApp({ member: null });
    app.server.injectFault('POST', '/auth/session', new FakeApiError(429, 'tooManyAttempts'));

    await submitSignIn();

    expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  it('explains a session that the server ended', async () => {
    const app = await renderApp();

    await advanceApp(60_000, () => app.server.database.sessions.clear());

    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  });
});

describe('inactive subscription', () => {
  it('blocks the app after sign-in', async () => {
    await renderApp({ member: null, settings: INACTIVE_SETTINGS });

    await submitSignIn();

    expect(screen.getByText('Subscription inactive')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Incidents' })).not.toBeOnTheScreen();
  });

  it('opens the app once a check finds it renewed', async () => {
    const app = await renderApp({ settings: INACTIVE_SETTINGS });
    app.server.database.settings.department = DEPARTMENT;

    await pressControl('Check again');

    expect(screen.getByRole('heading', { name: 'Incidents' })).toBeOnTheScreen();
  });
});

describe('invitation', () => {
  it('signs in with a valid code', async () => {
    const app = await renderApp({ member: null });

    await submitInvitation(FAKE_INVITATION_CODE, 'a long password');

    expect(app.getPathname()).toBe('/');
  });

  it('shows a refused code beside its field', async () => {
    await renderApp({ member: null });

    await submitInvitation('WRONG', 'a long password');

    expect(screen.getByText(/^That code is wrong, used or expired/)).toBeOnTheScreen();
  });

  it('refuses a short password', async () => {
    await renderApp({ member: null });

    await submitInvitation(FAKE_INVITATION_CODE, 'short');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });
});
