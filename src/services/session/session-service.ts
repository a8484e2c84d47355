import { createStore } from 'zustand/vanilla';

import type { AppStateAdapter } from '@/adapters/app-state/types';
import type { ApiClient } from '@/api/client';
import { acceptInvitation, getSession, signIn, signOut } from '@/api/generated/sdk.gen';
import { addAbortListener, type Subscribe, waitForEvent } from '@/lib/async';
import type { ReadonlyStore } from '@/lib/readonly-store';

import type { Connection } from '../connection/connection';
import { runRetryLoop } from '../connection/retry-loop';
import type { DepartmentServices } from '../create-department-services';
import type { Credentials, Session, SessionStorage } from './session-storage';

export interface SessionState {
  /** `locked`: the keychain cannot be read yet. `inactive`: the subscription blocks the app. */
  status: 'restoring' | 'locked' | 'signedOut' | 'inactive' | 'signedIn';
  session: Session | null;
  /** True when the server, not the user, ended the previous session. */
  isExpired: boolean;
  /** These also run while `inactive`, so that queued entries still upload. */
  departmentServices: DepartmentServices | null;
}

export interface SessionActions {
  signIn(input: { email: string; password: string }): Promise<void>;
  acceptInvitation(input: { code: string; password: string }): Promise<void>;
  /** Works offline, and leaves the queue and the cache in place. */
  signOut(): Promise<void>;
  /** Opens the stored session. While `inactive`, asks the server again and may reject. */
  restore(): Promise<void>;
}

export interface SessionService extends SessionActions {
  store: ReadonlyStore<SessionState>;
  getToken(): string | null;
  /** Signs out after the server rejected the token. */
  expire(): void;
}

interface SessionDependencies {
  appState: AppStateAdapter;
  client: ApiClient;
  connection: Connection;
  device: { deviceId: string; deviceName?: string };
  sessionStorage: SessionStorage;
  openDepartment: (getSession: () => Session, signal: AbortSignal) => DepartmentServices;
}

function getStatus({ department }: Session): SessionState['status'] {
  return department.subscriptionActive ? 'signedIn' : 'inactive';
}

export function createSessionService(
  { appState, client, connection, device, sessionStorage, openDepartment }: SessionDependencies,
  appSignal: AbortSignal,
): SessionService {
  const signedOutState = { session: null, isExpired: false, departmentServices: null };
  const store = createStore<SessionState>(() => ({ ...signedOutState, status: 'restoring' }));
  let current: (Credentials & { controller: AbortController }) | undefined;

  /** A subscription that lapses while the app runs blocks only the next start. */
  async function refreshSession({ canBlock }: { canBlock: boolean }): Promise<void> {
    const refreshedCredentials = current;
    if (!refreshedCredentials) return;
    const { data } = await getSession({ client, signal: refreshedCredentials.controller.signal });
    if (refreshedCredentials !== current) return;

    const { member, department, mapboxAccessToken } = data;
    const session = { member, department, mapboxAccessToken };
    refreshedCredentials.session = session;
    sessionStorage.update(session);
    const isRunning = store.getState().status === 'signedIn' && !canBlock;
    store.setState({ session, status: isRunning ? 'signedIn' : getStatus(session) });
  }

  /** The member's role and the department's details are part of the settings. */
  function refreshOnSettingsChange({ sync }: DepartmentServices, signal: AbortSignal): void {
    const onSettingsChanged: Subscribe = (listener) =>
      sync.store.subscribe(({ resourceVersions }, previous) => {
        if (resourceVersions.settings !== previous.resourceVersions.settings) listener();
      });
    let attemptCount = 0;
    async function runStep(stepSignal: AbortSignal): Promise<void> {
      attemptCount += 1;
      await refreshSession({ canBlock: attemptCount === 1 });
      await waitForEvent([onSettingsChanged], stepSignal);
    }
    void runRetryLoop(runStep, connection, signal);
  }

  function openSession({ session, token }: Credentials): void {
    current?.controller.abort();
    if (appSignal.aborted) return;
    const openCredentials = { session, token, controller: new AbortController() };
    current = openCredentials;
    const departmentServices = openDepartment(
      () => openCredentials.session,
      openCredentials.controller.signal,
    );
    store.setState({ status: getStatus(session), session, isExpired: false, departmentServices });
    refreshOnSettingsChange(departmentServices, openCredentials.controller.signal);
  }

  async function saveAndOpenSession(response: Session & { token: string }): Promise<void> {
    const { token, member, department, mapboxAccessToken } = response;
    const credentials = { token, session: { member, department, mapboxAccessToken } };
    await sessionStorage.save(credentials);
    openSession(credentials);
  }

  function closeSession({ isExpired }: { isExpired: boolean }): Promise<void> {
    current?.controller.abort();
    current = undefined;
    store.setState({ ...signedOutState, status: 'signedOut', isExpired });
    return sessionStorage.clear();
  }

  async function restoreSession(): Promise<void> {
    if (current) return refreshSession({ canBlock: false });
    const credentials = await sessionStorage.load().catch(() => 'locked' as const);
    if (!['restoring', 'locked'].includes(store.getState().status)) return;
    if (credentials === 'locked') store.setState({ status: 'locked' });
    else if (credentials) openSession(credentials);
    else store.setState({ status: 'signedOut' });
  }

  const unsubscribe = appState.subscribe((isForeground) => {
    if (isForeground && store.getState().status === 'locked') void restoreSession();
  });
  addAbortListener(appSignal, unsubscribe);
  addAbortListener(appSignal, () => current?.controller.abort());

  return {
    store,
    getToken: () => current?.token ?? null,
    expire: () => void closeSession({ isExpired: true }),
    restore: restoreSession,
    async signIn(input) {
      const { data } = await signIn({ client, body: { ...input, ...device } });
      await saveAndOpenSession(data);
    },
    async acceptInvitation(input) {
      const { data } = await acceptInvitation({ client, body: { ...input, ...device } });
      await saveAndOpenSession(data);
    },
    signOut() {
      if (current) {
        const headers = { Authorization: `Bearer ${current.token}` };
        // Offline, the server's session stays until it expires or is revoked from another device.
        signOut({ client, headers }).catch(() => undefined);
      }
      return closeSession({ isExpired: false });
    },
  };
}
