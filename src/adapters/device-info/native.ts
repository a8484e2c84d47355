import { deviceName, modelName } from 'expo-device';

import type { DeviceInfoAdapter } from './types';

export const nativeDeviceInfo: DeviceInfoAdapter = {
  getName: () => deviceName ?? modelName ?? undefined,
};
