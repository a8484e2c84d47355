import { createStore } from 'zustand/vanilla';

import { addAbortListener } from '@/lib/async';
import type { ReadonlyStore } from '@/lib/readonly-store';
import type { DepartmentServices } from '@/services/create-department-services';
import type { SessionActions, SessionState } from '@/services/session/session-service';

import type { FeatureStoreContext } from './feature-store-context';
import { createFeatureStores, type FeatureStores } from './feature-stores';

export interface SessionStoreState extends SessionState, SessionActions {
  /** Null unless `status` is `signedIn`. */
  featureStores: FeatureStores | null;
}

export type SessionStore = ReadonlyStore<SessionStoreState>;

/** Exposes the session service to screens, and ties the feature stores' lifetime to the session. */
export function createSessionStore(
  context: Omit<FeatureStoreContext, 'departmentServices' | 'signal'>,
): SessionStore {
  const {
    store: serviceStore,
    signIn,
    acceptInvitation,
    signOut,
    restore,
  } = context.services.session;
  const store = createStore<SessionStoreState>(() => ({
    ...serviceStore.getState(),
    ...{ signIn, acceptInvitation, signOut, restore },
    featureStores: null,
  }));
  let activeServices: DepartmentServices | null = null;
  let featureController: AbortController | undefined;

  function startFeatureStores(departmentServices: DepartmentServices): FeatureStores {
    const controller = new AbortController();
    featureController = controller;
    addAbortListener(departmentServices.signal, () => controller.abort());
    return createFeatureStores({ ...context, departmentServices, signal: controller.signal });
  }

  serviceStore.subscribe((state) => {
    const nextServices = state.status === 'signedIn' ? state.departmentServices : null;
    if (nextServices === activeServices) return store.setState(state);

    activeServices = nextServices;
    featureController?.abort();
    // The previous member's toast may offer an Undo.
    context.toastStore.setState({ toast: null });
    store.setState({ ...state, featureStores: nextServices && startFeatureStores(nextServices) });
  });

  return store;
}
