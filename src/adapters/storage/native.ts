import { createMMKV } from 'react-native-mmkv';

import type { StorageAdapter } from './types';

export function createNativeStorage(): StorageAdapter {
  // After a checksum error MMKV discards the whole file by default, queued entries included.
  return createMMKV({ id: 'bugle', recoveryStrategy: 'recover-on-error' });
}
