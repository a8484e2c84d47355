import { nativePhotoPicker } from '@/adapters/photo-picker/native';
import type { PhotoPickerAdapter } from '@/adapters/photo-picker/types';

import { isSimulated } from './simulated-conditions';

/** In a browser, expo-image-picker opens a file input and always reports the camera as granted. */
export const browserPhotoPicker: PhotoPickerAdapter = {
  ...nativePhotoPicker,
  getCameraPermission: () => Promise.resolve(isSimulated('cameraDenied') ? 'denied' : 'granted'),
};
