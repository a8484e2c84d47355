import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProvider } from '@/hooks/app-provider';
import { type AppOptions, createAppRuntime } from '@/stores/app-runtime';

/** Starts the app with the device adapters and the server address that the entry point chose. */
export function registerApp(options: AppOptions): void {
  const runtime = createAppRuntime(options);
  const routes = require.context('./app');
  void runtime.services.session.restore();

  function App(): ReactElement {
    return (
      <AppProvider runtime={runtime}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  }

  registerRootComponent(App);
}
