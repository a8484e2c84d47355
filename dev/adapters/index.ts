import { nativePhotoPicker } from '@/adapters/photo-picker/native';
import { browserDateTimePicker } from './date-time-picker';
import { browserWebView } from './web-view';
import { browserOrientation } from './orientation';
import { nativeKeepAwake } from '@/adapters/keep-awake/native';
import { browserPager } from './pager';
import { browserMap } from './map';
import { browserPdfView } from './pdf-view';
import { browserDocumentPicker } from './document-picker';
import { nativeLocation } from '@/adapters/location/native';
import { createBrowserSound } from './sound';
import { createBrowserNotifications } from './notifications';
import type { Adapters } from '@/adapters';
import { nativeAppState } from '@/adapters/app-state/native';
import { nativeClock } from '@/adapters/clock/native';
import { nativeIds } from '@/adapters/ids/native';
import { createNativeStorage } from '@/adapters/storage/native';

import { browserFiles } from './files';
import { browserNetwork } from './network';
import { browserSecureStore } from './secure-store';
import { browserSharing } from './sharing';

/** Uses the native adapter wherever its library also runs in a browser. */
export const browserAdapters: Adapters = {
  appState: nativeAppState,
  clock: nativeClock,
  deviceInfo: { getName: () => 'Browser preview' },
  files: browserFiles,
  haptics: { play: () => undefined },
  ids: nativeIds,
  network: browserNetwork,
  secureStore: browserSecureStore,
  sharing: browserSharing,
  storage: createNativeStorage(),
  notifications: createBrowserNotifications(),
  sound: createBrowserSound(),
  location: nativeLocation,
  documentPicker: browserDocumentPicker,
  pdfView: browserPdfView,
  map: browserMap,
  pager: browserPager,
  keepAwake: nativeKeepAwake,
  orientation: browserOrientation,
  webView: browserWebView,
  dateTimePicker: browserDateTimePicker,
  photoPicker: nativePhotoPicker,
};
