import { createTestPhotoPicker } from './adapters/photo-picker';
import { createTestDateTimePicker } from './adapters/date-time-picker';
import { createTestWebView } from './adapters/web-view';
import { createTestOrientation } from './adapters/orientation';
import { createTestKeepAwake } from './adapters/keep-awake';
import { createTestPager } from './adapters/pager';
import { createTestMap } from './adapters/map';
import { testPdfView } from './adapters/pdf-view';
import { createTestDocumentPicker } from './adapters/document-picker';
import { createTestLocation } from './adapters/location';
import { createTestSound } from './adapters/sound';
import { createTestNotifications } from './adapters/notifications';
import type { Adapters } from '@/adapters';

import { createTestHaptics } from './adapters/haptics';
import { createTestSharing } from './adapters/sharing';
import { createTestServiceAdapters } from './service-adapters';

export type TestAdapters = ReturnType<typeof createTestAdapters>;

/** One simulated device. Reuse the result across two renders to simulate a restart. */
export function createTestAdapters() {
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
  } satisfies Adapters;
}
