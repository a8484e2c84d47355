import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from './types';

export const nativeKeepAwake: KeepAwakeAdapter = {
  activate: activateKeepAwakeAsync,
  deactivate: deactivateKeepAwake,
};
