import type { ServiceAdapters } from '@/services/create-services';

import { createTestAppState, type TestAppState } from './adapters/app-state';
import { createTestClock, type TestClock } from './adapters/clock';
import { createTestFiles, type TestFiles } from './adapters/files';
import { testIds } from './adapters/ids';
import { createTestNetwork, type TestNetwork } from './adapters/network';
import { createTestSecureStore, type TestSecureStore } from './adapters/secure-store';
import { createTestStorage, type TestStorage } from './adapters/storage';

export interface TestServiceAdapters extends ServiceAdapters {
  appState: TestAppState;
  clock: TestClock;
  files: TestFiles;
  network: TestNetwork;
  secureStore: TestSecureStore;
  storage: TestStorage;
}

/** The adapters that the services need. Free of React Native imports, so they also run in Node. */
export function createTestServiceAdapters(): TestServiceAdapters {
  return {
    appState: createTestAppState(),
    clock: createTestClock(),
    deviceInfo: { getName: () => 'Test tablet' },
    files: createTestFiles(),
    ids: testIds,
    network: createTestNetwork(),
    secureStore: createTestSecureStore(),
    storage: createTestStorage(),
  };
}
