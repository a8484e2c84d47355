import type { AxiosAdapter } from 'axios';
import { z } from 'zod';

import type { AppStateAdapter } from '@/adapters/app-state/types';
import type { ClockAdapter } from '@/adapters/clock/types';
import type { DeviceInfoAdapter } from '@/adapters/device-info/types';
import type { FilesAdapter } from '@/adapters/files/types';
import type { IdsAdapter } from '@/adapters/ids/types';
import type { NetworkAdapter } from '@/adapters/network/types';
import type { SecureStoreAdapter } from '@/adapters/secure-store/types';
import type { StorageAdapter } from '@/adapters/storage/types';
import { type ApiClient, createApiClient } from '@/api/client';
import type { ReadonlyStore } from '@/lib/readonly-store';

import { createServerClock, type ServerClock } from './clock/server-clock';
import { createTicker } from './clock/ticker';
import { type Connection, createConnection } from './connection/connection';
import { createDepartmentServices } from './create-department-services';
import { createSessionService, type SessionService } from './session/session-service';
import { createSessionStorage } from './session/session-storage';
import { createVersionedStorage, type VersionedStorage } from './storage/versioned-storage';

const DEVICE_ID_KEY = 'deviceId';
const DEVICE_NAME_MAX_LENGTH = 100;

export interface ServiceAdapters {
  appState: AppStateAdapter;
  clock: ClockAdapter;
  deviceInfo: DeviceInfoAdapter;
  files: FilesAdapter;
  ids: IdsAdapter;
  network: NetworkAdapter;
  secureStore: SecureStoreAdapter;
  storage: StorageAdapter;
}

export interface ServiceOptions {
  adapters: ServiceAdapters;
  apiUrl: string;
  /** Replaces the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
}

/** The services that live as long as the app. None imports React or React Native. */
export interface Services {
  apiClient: ApiClient;
  apiUrl: string;
  clock: ServerClock;
  connection: Connection;
  session: SessionService;
  ticker: ReadonlyStore<number>;
  /** Ends every loop and request, as the end of the process would. */
  stop(): void;
}

function loadDeviceId(storage: VersionedStorage, ids: IdsAdapter): string {
  const storedId = storage.read(DEVICE_ID_KEY, z.string());
  const deviceId = storedId ?? ids.createId();
  if (!storedId) storage.tryWrite(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** Creates the services, idle until `session.restore()` or a sign-in. */
export function createServices({ adapters, apiUrl, httpAdapter }: ServiceOptions): Services {
  const controller = new AbortController();
  const deviceStorage = createVersionedStorage(adapters.storage);
  const serverStorage = deviceStorage.createScope(apiUrl);
  const clock = createServerClock(adapters.clock, serverStorage);
  const connection = createConnection(adapters, controller.signal);
  const getDeviceTime = (): number => adapters.clock.getTime();
  const createId = (): string => adapters.ids.createId();

  const client = createApiClient({
    apiUrl,
    httpAdapter,
    getDeviceTime,
    getToken: () => session.getToken(),
    onServerTime: clock.addSample,
    onReachabilityChange: connection.setReachable,
    onTokenRejected: () => session.expire(),
  });

  const session: SessionService = createSessionService(
    {
      appState: adapters.appState,
      client,
      connection,
      device: {
        deviceId: loadDeviceId(deviceStorage, adapters.ids),
        deviceName: adapters.deviceInfo.getName()?.slice(0, DEVICE_NAME_MAX_LENGTH),
      },
      sessionStorage: createSessionStorage(serverStorage, adapters.secureStore),
      openDepartment(getSession, signal) {
        const storage = serverStorage.createScope(getSession().department.id);
        return createDepartmentServices(
          {
            client,
            clock,
            connection,
            storage,
            createId,
            getDeviceTime,
            getSession,
            filesAdapter: adapters.files,
          },
          signal,
        );
      },
    },
    controller.signal,
  );

  return {
    apiClient: client,
    apiUrl,
    clock,
    connection,
    session,
    ticker: createTicker(clock, adapters.appState),
    stop: () => controller.abort(),
  };
}
