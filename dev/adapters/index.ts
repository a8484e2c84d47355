import type { Adapters } from '@/adapters';
import { nativeAppState } from '@/adapters/app-state/native';
import { nativeClock } from '@/adapters/clock/native';
import { nativeIds } from '@/adapters/ids/native';
import { nativeKeepAwake } from '@/adapters/keep-awake/native';
import { nativeLocation } from '@/adapters/location/native';
import { createNativeStorage } from '@/adapters/storage/native';

import { browserDateTimePicker } from './date-time-picker';
import { browserDocumentPicker } from './document-picker';
import { browserFiles } from './files';
import { browserMap } from './map';
import { browserNetwork } from './network';
import { createBrowserNotifications } from './notifications';
import { browserOrientation } from './orientation';
import { browserPager } from './pager';
import { browserPdfView } from './pdf-view';
import { browserPhotoPicker } from './photo-picker';
import { browserSecureStore } from './secure-store';
import { browserSharing } from './sharing';
import { createBrowserSound } from './sound';
import { browserWebView } from './web-view';

/** Uses the native adapter wherever its library also runs in a browser. */
export const browserAdapters: Adapters = {
  // A page cannot open the browser's settings.
  appState: { ...nativeAppState, openSettings: () => Promise.resolve() },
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
  photoPicker: browserPhotoPicker,
};
