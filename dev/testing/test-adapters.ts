import type { Adapters } from '@/adapters';

import { createTestDateTimePicker } from './adapters/date-time-picker';
import { createTestDocumentPicker, type TestDocumentPicker } from './adapters/document-picker';
import { createTestHaptics, type TestHaptics } from './adapters/haptics';
import { createTestKeepAwake, type TestKeepAwake } from './adapters/keep-awake';
import { createTestLocation, type TestLocation } from './adapters/location';
import { createTestMap, type TestMap } from './adapters/map';
import { createTestNotifications, type TestNotifications } from './adapters/notifications';
import { createTestOrientation, type TestOrientation } from './adapters/orientation';
import { createTestPager, type TestPager } from './adapters/pager';
import { testPdfView } from './adapters/pdf-view';
import { createTestPhotoPicker, type TestPhotoPicker } from './adapters/photo-picker';
import { createTestSharing, type TestSharing } from './adapters/sharing';
import { createTestSound, type TestSound } from './adapters/sound';
import { createTestWebView, type TestWebView } from './adapters/web-view';
import { createTestServiceAdapters, type TestServiceAdapters } from './service-adapters';

export interface TestAdapters
  extends TestServiceAdapters, Pick<Adapters, 'dateTimePicker' | 'pdfView'> {
  documentPicker: TestDocumentPicker;
  haptics: TestHaptics;
  keepAwake: TestKeepAwake;
  location: TestLocation;
  map: TestMap;
  notifications: TestNotifications;
  orientation: TestOrientation;
  pager: TestPager;
  photoPicker: TestPhotoPicker;
  sharing: TestSharing;
  sound: TestSound;
  webView: TestWebView;
}

/** One simulated device. Reuse the result across two renders to simulate a restart. */
export function createTestAdapters(): TestAdapters {
  return {
    ...createTestServiceAdapters(),
    haptics: createTestHaptics(),
    sharing: createTestSharing(),
    notifications: createTestNotifications(),
    sound: createTestSound(),
    location: createTestLocation(),
    documentPicker: createTestDocumentPicker(),
    pdfView: testPdfView,
    map: createTestMap(),
    pager: createTestPager(),
    keepAwake: createTestKeepAwake(),
    orientation: createTestOrientation(),
    webView: createTestWebView(),
    dateTimePicker: createTestDateTimePicker(),
    photoPicker: createTestPhotoPicker(),
  };
}
