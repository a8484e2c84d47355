import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { AppRuntime } from '@/stores/app-runtime';

const AppRuntimeContext = createContext<AppRuntime | null>(null);

interface AppProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProvider({ runtime, children }: AppProviderProps): ReactElement {
  return (
    <AppRuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.translator}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </I18nextProvider>
    </AppRuntimeContext>
  );
}

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime must be called under AppProvider');
  return runtime;
}
