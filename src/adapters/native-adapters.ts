import { nativePhotoPicker } from './photo-picker/native';
import { nativeDateTimePicker } from './date-time-picker/native';
import { nativeWebView } from './web-view/native';
import { nativeOrientation } from './orientation/native';
import { nativeKeepAwake } from './keep-awake/native';
import { nativePager } from './pager/native';
import { nativeMap } from './map/native';
import { nativePdfView } from './pdf-view/native';
import { nativeDocumentPicker } from './document-picker/native';
import { nativeLocation } from './location/native';
import { createNativeSound } from './sound/native';
import { createNativeNotifications } from './notifications/native';
import { nativeAppState } from './app-state/native';
import { nativeClock } from './clock/native';
import { nativeDeviceInfo } from './device-info/native';
import { nativeFiles } from './files/native';
import { nativeHaptics } from './haptics/native';
import { nativeIds } from './ids/native';
import type { Adapters } from './index';
import { createNativeNetwork } from './network/native';
import { nativeSecureStore } from './secure-store/native';
import { nativeSharing } from './sharing/native';
import { createNativeStorage } from './storage/native';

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
