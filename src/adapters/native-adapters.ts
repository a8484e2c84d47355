import { nativeAppState } from './app-state/native';
import { nativeClock } from './clock/native';
import { nativeDateTimePicker } from './date-time-picker/native';
import { nativeDeviceInfo } from './device-info/native';
import { nativeDocumentPicker } from './document-picker/native';
import { nativeFiles } from './files/native';
import { nativeHaptics } from './haptics/native';
import { nativeIds } from './ids/native';
import type { Adapters } from './index';
import { nativeKeepAwake } from './keep-awake/native';
import { nativeLocation } from './location/native';
import { nativeMap } from './map/native';
import { createNativeNetwork } from './network/native';
import { createNativeNotifications } from './notifications/native';
import { nativeOrientation } from './orientation/native';
import { nativePager } from './pager/native';
import { nativePdfView } from './pdf-view/native';
import { nativePhotoPicker } from './photo-picker/native';
import { nativeSecureStore } from './secure-store/native';
import { nativeSharing } from './sharing/native';
import { createNativeSound } from './sound/native';
import { createNativeStorage } from './storage/native';
import { nativeWebView } from './web-view/native';

export const nativeAdapters: Adapters = {
  appState: nativeAppState,
  clock: nativeClock,
  deviceInfo: nativeDeviceInfo,
  files: nativeFiles,
  haptics: nativeHaptics,
  ids: nativeIds,
  network: createNativeNetwork(),
  secureStore: nativeSecureStore,
  sharing: nativeSharing,
  storage: createNativeStorage(),
  notifications: createNativeNotifications(),
  sound: createNativeSound(),
  location: nativeLocation,
  documentPicker: nativeDocumentPicker,
  pdfView: nativePdfView,
  map: nativeMap,
  pager: nativePager,
  keepAwake: nativeKeepAwake,
  orientation: nativeOrientation,
  webView: nativeWebView,
  dateTimePicker: nativeDateTimePicker,
  photoPicker: nativePhotoPicker,
};
