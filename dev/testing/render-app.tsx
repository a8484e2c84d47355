import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Dimensions } from 'react-native';

import type { Member, Settings } from '@/api/generated/types.gen';
import type { IncidentState } from '@/domain/log/types';
import { AppProvider } from '@/hooks/app-provider';
import { createSessionStorage } from '@/services/session/session-storage';
import { createVersionedStorage } from '@/services/storage/versioned-storage';
import { type AppRuntime, createAppRuntime } from '@/stores/app-runtime';

import { createFakeServer, FAKE_API_URL, type FakeServer } from '../fake-server';
import { openSession } from '../fake-server/routes/auth';
import { ADMIN } from './builders/department';
import { getTimestamp } from './builders/incident';
import { createTestAdapters, type TestAdapters } from './test-adapters';

const WINDOWS = {
  tablet: { width: 1180, height: 820, scale: 2, fontScale: 1 },
  phone: { width: 390, height: 844, scale: 3, fontScale: 1 },
  shortPhone: { width: 360, height: 640, scale: 2, fontScale: 1 },
};

export interface RenderAppOptions {
  route?: string;
  layout?: keyof typeof WINDOWS;
  /** Who is signed in; one of the server's members. With null, the stored session decides. */
  member?: Member | null;
  /** Incidents that the server holds. */
  incidents?: IncidentState[];
  /** Overrides the default department. Ignored with `server`. */
  settings?: Partial<Settings>;
  /** The time at launch, as an ISO string. Defaults to one minute after `STARTED_AT`. */
  now?: string;
  server?: FakeServer;
  adapters?: TestAdapters;
  /** Route components by file name, which replace the app's routes. */
  routes?: Record<string, ComponentType | { default: ComponentType }>;
}

export interface RenderedApp {
  adapters: TestAdapters;
  runtime: AppRuntime;
  server: FakeServer;
  getPathname(): string;
  /** Switches airplane mode and waits for the app to react. */
  setConnected(isConnected: boolean): Promise<void>;
  /** Ends the process and launches another on the same device and server. */
  restart(options?: Pick<RenderAppOptions, 'route' | 'now'>): Promise<RenderedApp>;
}

const runningApps = new Set<AppRuntime>();

afterEach(() => {
  runningApps.forEach((runtime) => runtime.services.stop());
  runningApps.clear();
});

/** Runs `action`, then the timers due within `durationMs`, and renders what they change. */
export function advanceApp(durationMs = 0, action?: () => unknown): Promise<void> {
  return act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

function storeSession(server: FakeServer, adapters: TestAdapters, member: Member): Promise<void> {
  const { token, ...session } = openSession(server.database, member);
  const storage = createVersionedStorage(adapters.storage).createScope(FAKE_API_URL);
  return createSessionStorage(storage, adapters.secureStore).save({ token, session });
}

/** Launches the whole app on test adapters and a fake server, and waits for its first sync. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { route = '/', layout = 'tablet', member = ADMIN, now = getTimestamp(1) } = options;
  const { server = createFakeServer(options.settings), adapters = createTestAdapters() } = options;
  jest.useFakeTimers({ now: Date.parse(now) });
  Dimensions.set({ window: WINDOWS[layout], screen: WINDOWS[layout] });
  options.incidents?.forEach(server.addIncident);
  if (member) await storeSession(server, adapters, member);

  const httpAdapter = server.createHttpAdapter(adapters.network.isConnected);
  const runtime = createAppRuntime({ adapters, apiUrl: FAKE_API_URL, httpAdapter });
  runningApps.add(runtime);

  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    return <AppProvider runtime={runtime}>{children}</AppProvider>;
  }
  const view = renderRouter(options.routes ?? './src/app', { initialUrl: route, wrapper: Wrapper });
  // renderRouter installs a new fake clock, which would drop any timer started before it.
  await advanceApp(0, runtime.services.session.restore);
  // Runs the requests that the first screen made as it mounted.
  await advanceApp();

  return {
    adapters,
    runtime,
    server,
    getPathname: view.getPathname,
    setConnected: (isConnected) => advanceApp(0, () => adapters.network.setConnected(isConnected)),
    restart(restartOptions) {
      const launch = {
        route: view.getPathname(),
        now: new Date().toISOString(),
        ...restartOptions,
      };
      view.unmount();
      runtime.services.stop();
      return renderApp({
        layout,
        routes: options.routes,
        server,
        adapters,
        member: null,
        ...launch,
      });
    },
  };
}
