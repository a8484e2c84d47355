import type { AppStateAdapter } from './app-state/types';
import type { ClockAdapter } from './clock/types';
import type { DateTimePickerAdapter } from './date-time-picker/types';
import type { DeviceInfoAdapter } from './device-info/types';
import type { DocumentPickerAdapter } from './document-picker/types';
import type { FilesAdapter } from './files/types';
import type { HapticsAdapter } from './haptics/types';
import type { IdsAdapter } from './ids/types';
import type { KeepAwakeAdapter } from './keep-awake/types';
import type { LocationAdapter } from './location/types';
import type { MapAdapter } from './map/types';
import type { NetworkAdapter } from './network/types';
import type { NotificationsAdapter } from './notifications/types';
import type { OrientationAdapter } from './orientation/types';
import type { PagerAdapter } from './pager/types';
import type { PdfViewAdapter } from './pdf-view/types';
import type { PhotoPickerAdapter } from './photo-picker/types';
import type { SecureStoreAdapter } from './secure-store/types';
import type { SharingAdapter } from './sharing/types';
import type { SoundAdapter } from './sound/types';
import type { StorageAdapter } from './storage/types';
import type { WebViewAdapter } from './web-view/types';

/** Everything that the app needs from the device. The entry point hands in an implementation. */
export interface Adapters {
  appState: AppStateAdapter;
  clock: ClockAdapter;
  deviceInfo: DeviceInfoAdapter;
  files: FilesAdapter;
  haptics: HapticsAdapter;
  ids: IdsAdapter;
  network: NetworkAdapter;
  secureStore: SecureStoreAdapter;
  sharing: SharingAdapter;
  storage: StorageAdapter;
  notifications: NotificationsAdapter;
  sound: SoundAdapter;
  location: LocationAdapter;
  documentPicker: DocumentPickerAdapter;
  pdfView: PdfViewAdapter;
  map: MapAdapter;
  pager: PagerAdapter;
  keepAwake: KeepAwakeAdapter;
  orientation: OrientationAdapter;
  webView: WebViewAdapter;
  dateTimePicker: DateTimePickerAdapter;
  photoPicker: PhotoPickerAdapter;
}
