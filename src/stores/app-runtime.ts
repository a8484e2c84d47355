import { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import type { Adapters } from '@/adapters';
import { createServices, type ServiceOptions, type Services } from '@/services/create-services';
import { createTranslator } from '@/translations';

import { createSessionStore, type SessionStore } from './session-store';
import { createToastStore, type ToastStore } from './toast-store';

export interface AppOptions extends ServiceOptions {
  adapters: Adapters;
}

/** Everything that is created once, at the entry point, and passed down through context. */
export interface AppRuntime {
  adapters: Adapters;
  /** For reads that only work online. Anything needed offline is a cached resource. */
  queryClient: QueryClient;
  services: Services;
  sessionStore: SessionStore;
  toastStore: ToastStore;
  translator: i18n;
}

export function createAppRuntime(options: AppOptions): AppRuntime {
  const { adapters } = options;
  const services = createServices(options);
  const translator = createTranslator();
  const toastStore = createToastStore();
  const sessionStore = createSessionStore({ adapters, services, toastStore, translator });

  // A failed read shows its error and Retry at once, and loads again when the server is back.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  // Not on every return to `online`: a read that itself goes offline would then repeat without end.
  services.connection.onRetryRequested(() => {
    if (services.connection.store.getState().status !== 'online') return;
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  });
  sessionStore.subscribe(({ session }, previous) => {
    if (previous.session && !session) queryClient.clear();
  });

  return { adapters, queryClient, services, sessionStore, toastStore, translator };
}
